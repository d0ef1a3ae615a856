import type { Knex } from 'knex';
import { selectValue } from '../src/database/connection.js';
import {
  createDatabase,
  DEV_DATABASE_URL,
  dropDatabase,
  runWithOwnerDatabase,
} from './databaseServer.js';
import { StartupError } from './startupError.js';

/** The database's comment says whether its data came from the seed. */
const SEED_COMMENTS = { started: 'Kilopost demo data, incomplete', complete: 'Kilopost demo data' };

/** Returns null when the database does not exist. */
async function findDatabaseComment(databaseName: string): Promise<string | null> {
  try {
    return await runWithOwnerDatabase('postgres', database =>
      selectValue<string | null>(
        database,
        `(select coalesce(shobj_description(oid, 'pg_database'), '')
          from pg_database where datname = ?)`,
        [databaseName],
      ),
    );
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  }
}

/** A migrated Kilopost database without users counts as empty; any other table counts as data. */
async function hasData(database: Knex): Promise<boolean> {
  const tableNames = await database('pg_stat_user_tables').pluck<string[]>('relname');
  return tableNames.includes('project_creators')
    ? selectValue<boolean>(database, 'exists (select from users)')
    : tableNames.length > 0;
}

/** Leaves the database either seeded or empty, and never touches data that the seed didn't make. */
export async function prepareDevDatabase(
  databaseName: string,
  shouldReset: boolean,
): Promise<{ isSeeded: boolean }> {
  const comment = await findDatabaseComment(databaseName);
  if (comment === SEED_COMMENTS.complete && !shouldReset) {
    return { isSeeded: true };
  }

  if (comment === null) {
    await createDatabase(databaseName);
  } else if (Object.values(SEED_COMMENTS).includes(comment)) {
    await dropDatabase(databaseName);
    await createDatabase(databaseName);
  } else if (await runWithOwnerDatabase(databaseName, hasData)) {
    throw new StartupError(
      `Database ${databaseName} holds data that the dev server did not seed. ` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }
  return { isSeeded: false };
}

export async function setSeedState(
  ownerDatabase: Knex,
  databaseName: string,
  state: keyof typeof SEED_COMMENTS,
): Promise<void> {
  await ownerDatabase.raw(`comment on database ?? is '${SEED_COMMENTS[state]}'`, [databaseName]);
}
