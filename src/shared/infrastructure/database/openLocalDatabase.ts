import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteClient } from '../../application/ports/SqliteClient';
import migrations from './generated/migrations';
import type { LocalDatabase } from './LocalDatabase';

/** The default of 2 MiB holds too few of the index pages that a sync of a large project writes. */
const CACHE_SIZE_KIB = 16_384;

/** Applies the pending migrations. A failed migration rolls back and leaves the data as it was. */
export async function openLocalDatabase(client: SqliteClient): Promise<LocalDatabase> {
  const database = drizzle(client as Parameters<typeof drizzle>[0], { casing: 'snake_case' });
  database.all(sql`pragma journal_mode = wal`);
  database.run(sql.raw(`pragma cache_size = -${CACHE_SIZE_KIB}`));
  await migrate(database, migrations);
  return database;
}
