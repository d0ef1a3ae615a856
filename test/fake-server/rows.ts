import { randomUUID } from 'node:crypto';

import type { Role } from '../../src/shared/domain/models';
import { getStakeMeters } from '../../src/shared/domain/stakes';
import { checkProjectWritable, requireRole } from './access';
import { createApiError, createFieldError } from './errors';
import type { Call } from './operations';
import type { Entity, EntityTables, RowByEntity } from './state';

const DEFAULT_PAGE_SIZE = 50;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function getTable<Name extends Entity>(call: Call, entity: Name): EntityTables[Name] {
  const tables: EntityTables = call.state;
  return tables[entity];
}

export function listRows<Name extends Entity>(
  call: Call,
  entity: Name,
  projectId: string,
): RowByEntity[Name][] {
  return [...getTable(call, entity).values()].filter(row => row.projectId === projectId);
}

/** Returns the row that the path names. */
export function requireRow<Name extends Entity>(
  call: Call,
  entity: Name,
  allowedRoles?: Role[],
): RowByEntity[Name] {
  const row = getTable(call, entity).get(call.id);
  if (!row) throw createApiError('not_found');
  requireRole(call, row.projectId, allowedRoles);
  return row;
}

/** Stores the row and adds it to the change feed, even in an archived project. */
export function publishRow<Name extends Entity>(
  call: Call,
  entity: Name,
  row: RowByEntity[Name],
): void {
  getTable(call, entity).set(row.id, row);
  call.state.changeByNonce.set(randomUUID(), { projectId: row.projectId, entity, id: row.id });
}

export function saveRow<Name extends Entity>(
  call: Call,
  entity: Name,
  row: RowByEntity[Name],
): RowByEntity[Name] {
  checkProjectWritable(call, row.projectId);
  publishRow(call, entity, row);
  return row;
}

export function deleteRow<Name extends Entity>(
  call: Call,
  entity: Name,
  row: RowByEntity[Name],
): void {
  saveRow(call, entity, row);
  getTable(call, entity).delete(row.id);
}

/** Returns the version that a PUT gives its row, or throws when the body's version is stale. */
export function getNextVersion(
  { state, id, body }: Call<{ version: number | null }>,
  entity: Exclude<Entity, 'member' | 'drawing'> | 'project',
): number {
  const stored = state[entity].get(id);
  if (stored && stored.version !== body.version) throw createApiError('version_conflict');
  if (stored) return stored.version + 1;

  const isEditOfDeletedRow =
    body.version && [...state.changeByNonce.values()].some(change => change.id === id);
  if (isEditOfDeletedRow) throw createApiError('not_found');
  return 1;
}

export function selectPage<Item>({ query }: Call, items: Item[]): Page<Item> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function listProjectRows<Name extends Entity>(
  call: Call,
  entity: Name,
  allowedRoles?: Role[],
): Page<RowByEntity[Name]> {
  requireRole(call, call.id, allowedRoles);
  return selectPage(call, listRows(call, entity, call.id));
}

export function checkStakeOrder(fromStake: string, toStake: string, toFieldName = 'stakeTo'): void {
  if (getStakeMeters(fromStake) > getStakeMeters(toStake)) {
    throw createFieldError(toFieldName, `must not be less than ${fromStake}`);
  }
}
