import type { Knex } from 'knex';
import { createOwnerDatabase } from '../src/database/connection.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/kilopost_dev';

/** Returns the address of another database on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `callback` on a short-lived connection with the login's own privileges. */
export async function runWithOwnerDatabase<Result>(
  databaseName: string,
  callback: (database: Knex) => Promise<Result>,
): Promise<Result> {
  const database = createOwnerDatabase(getDatabaseUrl(databaseName));
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runWithOwnerDatabase('postgres', database =>
    database.raw("create database ?? encoding 'UTF8' template ??", [databaseName, templateName]),
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runWithOwnerDatabase('postgres', database =>
    database.raw('drop database if exists ?? with (force)', [databaseName]),
  );
}
