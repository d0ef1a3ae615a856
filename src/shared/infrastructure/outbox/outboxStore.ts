import { and, asc, eq, gte, inArray, type SQL } from 'drizzle-orm';

import type { LocalDatabase } from '../database/LocalDatabase';
import { type OutboxItem, outboxTable } from '../database/schema';
import type { OutboxFailure, OutboxOperation, OutboxState } from './operations';
import type { ScheduledItem } from './retrySchedule';

export type OutboxRequest = Pick<OutboxItem, 'projectId' | 'entityId' | 'title' | 'payload'>;

/** The states in which an item still stands for its entity's latest content or action. */
export const UNSETTLED_STATES: OutboxState[] = ['pending', 'failed', 'conflict'];

interface OutboxFilter {
  projectId?: string;
  entity?: OutboxItem['entity'];
  entityId?: string;
  states?: OutboxState[];
}

function createCondition({ projectId, entity, entityId, states }: OutboxFilter): SQL | undefined {
  return and(
    projectId === undefined ? undefined : eq(outboxTable.projectId, projectId),
    entity === undefined ? undefined : eq(outboxTable.entity, entity),
    entityId === undefined ? undefined : eq(outboxTable.entityId, entityId),
    states === undefined ? undefined : inArray(outboxTable.state, states),
  );
}

/** Returns the matching items, oldest first. */
export function listOutboxItems(database: LocalDatabase, filter: OutboxFilter = {}): OutboxItem[] {
  return database
    .select()
    .from(outboxTable)
    .where(createCondition(filter))
    .orderBy(asc(outboxTable.sequence))
    .all();
}

/** Like `listOutboxItems`, without parsing the payloads. */
export function listOutboxHeaders(
  database: LocalDatabase,
  filter: OutboxFilter = {},
): (ScheduledItem & Pick<OutboxItem, 'state'>)[] {
  const { id, projectId, entity, entityId, attempts, nextAttemptAtMs, state } = outboxTable;
  return database
    .select({ id, projectId, entity, entityId, attempts, nextAttemptAtMs, state })
    .from(outboxTable)
    .where(createCondition(filter))
    .orderBy(asc(outboxTable.sequence))
    .all();
}

export function findOutboxItem(database: LocalDatabase, id: string): OutboxItem | null {
  return database.select().from(outboxTable).where(eq(outboxTable.id, id)).get() ?? null;
}

export function updateOutboxItem(
  database: LocalDatabase,
  id: string,
  fields: Partial<Omit<OutboxItem, 'id' | 'payload'>>,
): void {
  database.update(outboxTable).set(fields).where(eq(outboxTable.id, id)).run();
}

export function markPulledChanges(database: LocalDatabase, entityIds: string[]): void {
  database
    .update(outboxTable)
    .set({ hasPulledChange: true })
    .where(inArray(outboxTable.entityId, entityIds))
    .run();
}

export function markProjectPulled(database: LocalDatabase, projectId: string): void {
  database
    .update(outboxTable)
    .set({ hasPulledChange: true })
    .where(createCondition({ projectId }))
    .run();
}

export function deleteOutboxItem(database: LocalDatabase, id: string): void {
  database.delete(outboxTable).where(eq(outboxTable.id, id)).run();
}

/** A correction starts from the version that the refused write started from. */
function rebaseOperation(
  operation: OutboxOperation,
  refused: OutboxOperation | undefined,
): OutboxOperation {
  if (operation.kind !== 'put' || refused?.kind !== 'put' || !('version' in refused.data))
    return operation;
  return {
    ...operation,
    data: { ...operation.data, version: refused.data.version },
  } as OutboxOperation;
}

/**
 * An editor that opened on a queued write presumes the version after it. If that write has since met
 * a conflict, the same version is somebody else's edit, which must not be overwritten.
 */
function isBasedOnQueuedWrite(operation: OutboxOperation): boolean {
  return (
    operation.kind === 'put' &&
    'outboxState' in operation.data &&
    operation.data.outboxState === 'pending'
  );
}

/** Appends an item. It replaces the entity's failed items and sets its conflicting ones aside. */
export function insertOutboxItem(
  database: LocalDatabase,
  item: OutboxRequest & Pick<OutboxItem, 'id' | 'createdAt'>,
): void {
  const failedFilter: OutboxFilter = { entityId: item.entityId, states: ['failed'] };
  database.transaction(transaction => {
    const [refusedItem] = listOutboxItems(transaction, {
      entityId: item.entityId,
      states: isBasedOnQueuedWrite(item.payload) ? ['failed', 'conflict'] : ['failed'],
    });
    const payload = rebaseOperation(item.payload, refusedItem?.payload);
    transaction.delete(outboxTable).where(createCondition(failedFilter)).run();
    keepConflictingItems(transaction, item.entityId);
    transaction
      .insert(outboxTable)
      .values({ ...item, entity: payload.entity, payload })
      .run();
  });
}

/** Later items of the entity were written on top of `item`, so they are refused with it. */
export function markRefused(
  database: LocalDatabase,
  item: OutboxItem,
  state: OutboxState,
  lastError: OutboxFailure,
): void {
  database
    .update(outboxTable)
    .set({ state, lastError })
    .where(
      and(
        createCondition({ entityId: item.entityId, states: ['pending'] }),
        gte(outboxTable.sequence, item.sequence),
      ),
    )
    .run();
}

/** Sets the local copy aside, so that screens show the server's. Profile can still recover it. */
export function keepConflictingItems(database: LocalDatabase, entityId: string): void {
  database
    .update(outboxTable)
    .set({ state: 'kept' })
    .where(createCondition({ entityId, states: ['conflict'] }))
    .run();
}

/** Without `entityId`, it queues every refused item again. */
export function requeueFailedItems(database: LocalDatabase, entityId?: string): void {
  database
    .update(outboxTable)
    .set({ state: 'pending', attempts: 0, nextAttemptAtMs: 0, lastError: null })
    .where(createCondition({ entityId, states: ['failed'] }))
    .run();
}

/**
 * Queues again what was refused while the user was not a member. A member or a drawing has no
 * `version`, so its stale write would replace a later role or revision: only the user retries those.
 */
export function requeueAfterRejoining(database: LocalDatabase, projectId: string): void {
  const items = listOutboxItems(database, { projectId, states: ['failed'] }).filter(
    ({ entity, lastError }) =>
      lastError?.code === 'not_found' && entity !== 'member' && entity !== 'drawing',
  );
  for (const { entityId } of items) requeueFailedItems(database, entityId);
}

export function clearRetryDelays(database: LocalDatabase): void {
  database
    .update(outboxTable)
    .set({ nextAttemptAtMs: 0 })
    .where(createCondition({ states: ['pending'] }))
    .run();
}
