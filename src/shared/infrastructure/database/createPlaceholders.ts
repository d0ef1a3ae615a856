import { getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

type Placeholders<Table extends SQLiteTable> = Record<keyof Table['$inferSelect'], Placeholder>;

/**
 * Returns the values of a prepared insert that takes whole rows of `table`. For a batch of rows,
 * Drizzle otherwise spends more time building the SQL than SQLite spends running it.
 */
export function createPlaceholders<Table extends SQLiteTable>(table: Table): Placeholders<Table> {
  const entries = Object.keys(getTableColumns(table)).map(key => [key, sql.placeholder(key)]);
  return Object.fromEntries(entries) as Placeholders<Table>;
}
