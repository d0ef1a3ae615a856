import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, runWithOwnerDatabase } from '../../dev/databaseServer.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Migrates the template that each test file copies, and afterwards drops it and every copy. */
export default async function createTemplateDatabase(project) {
  const templateName = `kilopost_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(templateName);
  await runWithOwnerDatabase(templateName, database => migrateDatabase(database, []));
  project.provide('templateName', templateName);

  return async () => {
    const databaseNames = await runWithOwnerDatabase('postgres', database =>
      database('pg_database').whereLike('datname', `${templateName}%`).pluck('datname'),
    );
    // Each drop forces a checkpoint. In sequence, the first would write all the others to disk.
    await Promise.all(databaseNames.map(dropDatabase));
  };
}
