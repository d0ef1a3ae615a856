import type { Knex } from 'knex';
import { ApiError, createNotFoundError } from '../http/errors.js';

type ColumnValues = Record<string, Knex.Value | undefined>;

interface VersionedRow {
  table: string;
  id: string;
  projectId: string;
  expectedVersion: number | null | undefined;
  values: ColumnValues;
  /** Written on insert only. */
  immutableValues?: ColumnValues;
}

export function createVersionConflictError(expectedVersion: number | null | undefined): ApiError {
  return new ApiError(
    'version_conflict',
    `version must be the row's current one, received ${expectedVersion ?? 'none'}`,
  );
}

async function isDeleted(transaction: Knex.Transaction, row: VersionedRow): Promise<boolean> {
  const tombstone = await transaction('changes')
    .where({ project_id: row.projectId, entity_id: row.id, is_deleted: true })
    .first<object | undefined>('entity');
  return tombstone !== undefined;
}

/**
 * Implements PUT: updates the row if `expectedVersion` is current, or inserts it if its id is new.
 * A trigger increments the version. An edit of a deleted row is refused, while an edit of a row
 * that the server never had, as after a restore from backup, creates it.
 */
export async function saveVersionedRow(
  transaction: Knex.Transaction,
  row: VersionedRow,
): Promise<void> {
  const { table, id, expectedVersion, values } = row;
  const key = { id, project_id: row.projectId };

  if (expectedVersion) {
    const updatedCount = await transaction(table)
      .where({ ...key, version: expectedVersion })
      .update(values);
    if (updatedCount === 1) {
      return;
    }
    if (await isDeleted(transaction, row)) {
      throw createNotFoundError(`${table} row`, id);
    }
  }

  const insertedRows = await transaction(table)
    .insert({ ...key, ...row.immutableValues, ...values })
    .onConflict('id')
    .ignore()
    .returning('id');
  if (insertedRows.length === 1) {
    return;
  }

  const visibleRow = await transaction(table).where(key).first<object | undefined>('id');
  throw visibleRow
    ? createVersionConflictError(expectedVersion)
    : createNotFoundError(`${table} row`, id);
}
