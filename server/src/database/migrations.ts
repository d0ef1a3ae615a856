import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Knex } from 'knex';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Names migrations without their extension, so that source and compiled runs share one history. */
const migrationSource: Knex.MigrationSource<string> = {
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
