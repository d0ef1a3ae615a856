import { eq } from 'drizzle-orm';

import type { ApiSchemas, Change, QualityRecord } from '../../domain/models';
import { OPEN_STATUSES } from '../../domain/recordFields';
import type { LocalDatabase } from '../database/LocalDatabase';
import { type PullState, pullStateTable, unverifiedWriteTable } from '../database/schema';
import { markPulledChanges, markProjectPulled } from '../outbox/outboxStore';
import { listUnverifiedWrites, releaseVerifiedCopies, retainCopiesAsLost } from './lostCopies';
import { applyChanges, deleteServerCopies } from './serverCopies';
import type { SyncContext } from './SyncContext';

const PAGE_SIZE = 250;
/** SQLite blocks the JavaScript thread, so one transaction writes this many changes at most. */
const BATCH_SIZE = 25;

type ResetReason = NonNullable<ApiSchemas['ChangePage']['reset']>;

interface RecordPage {
  items: QualityRecord[];
  nextCursor: string | null;
}

export function findPullState(database: LocalDatabase, projectId: string): PullState | null {
  return (
    database.select().from(pullStateTable).where(eq(pullStateTable.projectId, projectId)).get() ??
    null
  );
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function applyInBatches(database: LocalDatabase, changes: Change[]): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    const batch = changes.slice(offset, offset + BATCH_SIZE);
    database.transaction(transaction => {
      applyChanges(transaction, batch);
      releaseVerifiedCopies(transaction, batch);
      markPulledChanges(
        transaction,
        batch.map(change => change.id),
      );
    });
  }
}

/** Stores the records that wait for somebody, so that the to-do list works before history arrives. */
export async function pullOpenRecords(
  { api, database, notifyDataChanged }: SyncContext,
  projectId: string,
): Promise<void> {
  let cursor: string | null = null;
  do {
    const params = { status: OPEN_STATUSES.join(','), limit: PAGE_SIZE, cursor };
    const page: RecordPage = await api.sendRequest('GET', `/projects/${projectId}/records`, {
      params,
    });
    await applyInBatches(
      database,
      page.items.map(data => ({ entity: 'record', id: data.id, data })),
    );
    notifyDataChanged();
    cursor = page.nextCursor;
  } while (cursor !== null);
}

/** Deletes the cursor with the copies, so that an interrupted resync starts from the beginning. */
function resetProject(database: LocalDatabase, projectId: string, reason: ResetReason): void {
  database.transaction(transaction => {
    if (reason === 'server_restored') retainCopiesAsLost(transaction, projectId);
    deleteServerCopies(transaction, projectId);
    for (const table of [pullStateTable, unverifiedWriteTable]) {
      transaction.delete(table).where(eq(table.projectId, projectId)).run();
    }
    markProjectPulled(transaction, projectId);
  });
}

/** Applies one page of the change feed and returns whether more follow. */
async function pullChangePage(context: SyncContext, projectId: string): Promise<boolean> {
  const { api, database, serverClock } = context;
  const storedState = findPullState(database, projectId);
  const listUnverifiedIds = (): string[] =>
    listUnverifiedWrites(database, projectId).map(write => write.outboxItemId);
  const expectedIds = listUnverifiedIds();
  const page = await api.sendRequest<ApiSchemas['ChangePage']>(
    'GET',
    `/projects/${projectId}/changes`,
    {
      params: { cursor: storedState?.cursor, limit: PAGE_SIZE },
    },
  );

  if (page.reset) resetProject(database, projectId, page.reset);
  await applyInBatches(database, page.items);

  // The feed has ended without a write that was confirmed before this request. The server was
  // restored from a backup that is newer than the cursor, which therefore still looks valid.
  if (!page.hasMore && listUnverifiedIds().some(id => expectedIds.includes(id))) {
    resetProject(database, projectId, 'server_restored');
    return true;
  }

  // The cursor is stored last: after an interruption the page is applied again, with the same result.
  const previousState = page.reset ? null : storedState;
  const state: PullState = {
    projectId,
    cursor: page.nextCursor,
    receivedCount: page.hasMore ? (previousState?.receivedCount ?? 0) + page.items.length : 0,
    remainingCount: page.hasMore ? page.remainingCount : 0,
    completedAt: page.hasMore ? (previousState?.completedAt ?? null) : serverClock.getTimestamp(),
  };
  database
    .insert(pullStateTable)
    .values(state)
    .onConflictDoUpdate({ target: pullStateTable.projectId, set: state })
    .run();

  const wasComplete = Boolean(previousState?.completedAt) && previousState?.remainingCount === 0;
  if (page.items.length > 0 || !wasComplete) context.notifyDataChanged();
  return page.hasMore;
}

export async function pullChanges(context: SyncContext, projectId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullChangePage(context, projectId);
}
