import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { findDrawings } from '../drawings/queries.js';
import { createNotFoundError } from '../http/errors.js';
import { findLogEntries } from '../log-entries/queries.js';
import { findMembers } from '../members/queries.js';
import { findRole } from '../members/roles.js';
import type { Role } from '../members/schemas.js';
import { findRecords } from '../records/queries.js';
import { findWorkItems } from '../work-items/queries.js';
import { findWorkProcesses } from '../work-processes/queries.js';
import { findWorkTeams } from '../work-teams/queries.js';
import { decodeCursor, encodeCursor, type ChangeCursor } from './cursor.js';
import type { Change, ChangePage, ChangeQuery } from './schemas.js';

interface ChangeRow {
  changeNumber: number;
  entity: Change['entity'];
  entityId: string;
  isDeleted: boolean;
}

type EntityFinder = (
  transaction: Knex.Transaction,
  ids: string[],
) => Promise<NonNullable<Change['data']>[]>;

const FINDER_BY_ENTITY: Record<Change['entity'], EntityFinder> = {
  member: findMembers,
  workItem: findWorkItems,
  workTeam: findWorkTeams,
  workProcess: findWorkProcesses,
  record: findRecords,
  logEntry: findLogEntries,
  drawing: findDrawings,
};

function selectChangesAfter(
  transaction: Knex.Transaction,
  projectId: string,
  cursor: ChangeCursor | null,
): Knex.QueryBuilder {
  const changes = transaction('changes').where('project_id', projectId);
  if (cursor) {
    changes.whereRaw('(change_number, entity, entity_id) > (?, ?, ?)', [
      cursor.changeNumber,
      cursor.entity,
      cursor.entityId,
    ]);
  }
  return changes;
}

async function countChangesAfter(
  transaction: Knex.Transaction,
  projectId: string,
  cursor: ChangeCursor | null,
): Promise<number> {
  const changes = selectChangesAfter(transaction, projectId, cursor);
  return selectValue(transaction, '?', [changes.count()]);
}

function findNonce(
  transaction: Knex.Transaction,
  projectId: string,
  changeNumber: number,
): Promise<string | null> {
  return selectValue(
    transaction,
    '(select nonce from change_transactions where project_id = ? and change_number = ?)',
    [projectId, changeNumber],
  );
}

async function getResetReason(
  transaction: Knex.Transaction,
  projectId: string,
  role: Role,
  cursor: ChangeCursor,
): Promise<ChangePage['reset']> {
  if ((await findNonce(transaction, projectId, cursor.changeNumber)) !== cursor.nonce) {
    return 'server_restored';
  }
  return cursor.role === role ? null : 'role_changed';
}

async function createCursor(
  transaction: Knex.Transaction,
  projectId: string,
  role: Role,
  { changeNumber, entity, entityId }: ChangeRow,
): Promise<ChangeCursor> {
  const nonce = await findNonce(transaction, projectId, changeNumber);
  if (nonce === null) {
    // The caller was removed during this request, so the page may lack rows.
    throw createNotFoundError('project', projectId);
  }
  return { role, changeNumber, nonce, entity, entityId };
}

/** Attaches each row's current data, and omits what the caller may not read, such as a draft. */
async function loadChanges(transaction: Knex.Transaction, rows: ChangeRow[]): Promise<Change[]> {
  const dataByKey = new Map<string, Change['data']>();
  for (const entity of new Set(rows.map(row => row.entity))) {
    const ids = rows.filter(row => row.entity === entity).map(row => row.entityId);
    for (const data of await FINDER_BY_ENTITY[entity](transaction, ids)) {
      dataByKey.set(`${entity}:${data.id}`, data);
    }
  }

  return rows.flatMap(({ entity, entityId, isDeleted }) => {
    const data = isDeleted ? null : dataByKey.get(`${entity}:${entityId}`);
    return data === undefined ? [] : ({ entity, id: entityId, data } as Change);
  });
}

/**
 * Projects are never deleted, so a cursor of one that does not exist predates a restore. Any other
 * request by a non-member throws 404.
 */
async function getLostProjectPage(
  transaction: Knex.Transaction,
  projectId: string,
  cursor: ChangeCursor | null,
): Promise<ChangePage> {
  if (!cursor || (await selectValue(transaction, 'app.is_project_id_taken(?)', [projectId]))) {
    throw createNotFoundError('project', projectId);
  }
  return { items: [], nextCursor: '', hasMore: false, remainingCount: 0, reset: 'server_restored' };
}

export async function listChanges(
  transaction: Knex.Transaction,
  projectId: string,
  query: ChangeQuery,
): Promise<ChangePage> {
  const receivedCursor = decodeCursor(query.cursor);
  const role = await findRole(transaction, projectId);
  if (role === null) {
    return getLostProjectPage(transaction, projectId, receivedCursor);
  }
  const reset =
    receivedCursor && (await getResetReason(transaction, projectId, role, receivedCursor));
  const startCursor = reset ? null : receivedCursor;

  const rows = await selectChangesAfter(transaction, projectId, startCursor)
    .orderBy(['change_number', 'entity', 'entity_id'])
    .limit(query.limit + 1)
    .select<ChangeRow[]>(
      'change_number as changeNumber',
      'entity',
      'entity_id as entityId',
      'is_deleted as isDeleted',
    );
  const pageRows = rows.slice(0, query.limit);
  const items = await loadChanges(transaction, pageRows);

  const lastRow = pageRows.at(-1);
  const endCursor = lastRow
    ? await createCursor(transaction, projectId, role, lastRow)
    : startCursor;
  const hasMore = rows.length > query.limit;
  const remainingCount = hasMore ? await countChangesAfter(transaction, projectId, endCursor) : 0;
  return { items, nextCursor: encodeCursor(endCursor), hasMore, remainingCount, reset };
}
