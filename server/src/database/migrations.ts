import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Knex } from 'knex';
import { selectValue } from './connection.js';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Names migrations without their extension, so that source and compiled runs share one history. */
export const migrationSource: Knex.MigrationSource<string> = {
  async getMigrations() {
    const fileNames = await readdir(MIGRATION_DIRECTORY);
    return fileNames.filter(fileName => /\.[jt]s$/.test(fileName)).sort();
  },
  getMigrationName(fileName) {
    return path.parse(fileName).name;
  },
  async getMigration(fileName) {
    const { up } = (await import(new URL(fileName, MIGRATION_DIRECTORY).href)) as Knex.Migration;
    return {
      up,
      down: () => Promise.reject(new Error('Migrations are forward-only; restore a backup.')),
    };
  },
};

async function listAppliedMigrations(database: Knex): Promise<string[]> {
  const hasFunction = await selectValue<boolean>(
    database,
    "to_regproc('app.list_applied_migrations') is not null",
  );
  return hasFunction ? selectValue(database, 'app.list_applied_migrations()') : [];
}

/** Accepts a database that is ahead of this build, as it is during a rolling upgrade. */
export async function assertMigrated(database: Knex): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const pendingName = (await migrationSource.getMigrations([]))
    .map(fileName => migrationSource.getMigrationName(fileName))
    .find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(`migration ${pendingName} is not applied; run "npm run migrate".`);
  }
}

/** Applies pending migrations and makes `adminEmails` the addresses that may create projects. */
export async function migrateDatabase(ownerDatabase: Knex, adminEmails: string[]): Promise<void> {
  await ownerDatabase.migrate.latest({ migrationSource });
  await ownerDatabase.transaction(async transaction => {
    await transaction('project_creators').delete();
    await transaction.raw('insert into project_creators select distinct unnest(?::text[])', [
      adminEmails,
    ]);
  });
}
