import type { Knex } from 'knex';
import { selectValue } from './connection.js';

/** Waits until no other transaction holds `lockName`, and holds it until this one ends. */
export async function acquireLock(transaction: Knex.Transaction, lockName: string): Promise<void> {
  await selectValue(transaction, 'pg_advisory_xact_lock(hashtextextended(?, 0))', [lockName]);
}
