import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * The signed-in user's database, or a transaction on it. The driver is synchronous: end a query
 * with `.all()`, `.get()` or `.run()`, and never pass an async callback to `transaction`.
 */
export type LocalDatabase = BaseSQLiteDatabase<'sync', { changes: number }>;
