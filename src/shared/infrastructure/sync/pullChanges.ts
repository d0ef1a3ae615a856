import { eq, max } from 'drizzle-orm';

import type { ApiSchemas, Change, QualityRecord } from '../../domain/models';
import { OPEN_STATUSES } from '../../domain/recordFields';
import type { LocalDatabase } from '../database/LocalDatabase';
import { type PullState, pullStateTable } from '../database/schema';
import { markPulledChanges } from '../outbox/outboxStore';
import { listUnverifiedWrites, releaseVerifiedCopies } from './lostCopies';
import { resetProject } from './resetProject';
import { applyChanges } from './serverCopies';
import type { SyncContext } from './SyncContext';
import { throttleNotifications } from './throttleNotifications';
import { yieldToEventLoop } from './yieldToEventLoop';

const PAGE_SIZE = 250;
/** SQLite blocks the JavaScript thread, so one transaction writes this many changes at most. */
const BATCH_SIZE = 25;

type ChangePage = ApiSchemas['ChangePage'];

interface FetchedPage extends ChangePage {
  /** The unverified writes that were confirmed before this page was requested. */
  confirmedItemIds: string[];
}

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

/** Returns when a pull last reached the end of a project's feed, or null before the first did. */
export function findLastPullTime(database: LocalDatabase): string | null {
  const row = database
    .select({ completedAt: max(pullStateTable.completedAt) })
    .from(pullStateTable)
    .get();
  return row?.completedAt ?? null;
}

async function applyInBatches(database: LocalDatabase, changes: Change[]): Promise<void> {
  // Parsing a large page, each batch and the screens' queries all get a turn of their own.
  const shouldYield = changes.length > BATCH_SIZE;
  if (shouldYield) await yieldToEventLoop();
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    const batch = changes.slice(offset, offset + BATCH_SIZE);
    database.transaction(transaction => {
      applyChanges(transaction, batch);
      releaseVerifiedCopies(transaction, batch);
      markPulledChanges(
        transaction,
        batch.map(change => change.id),
      );
    });
    if (shouldYield) await yieldToEventLoop();
  }
}

/** Returns the last page, which is the one for which `fetchNextPage` returns null. */
async function storePages<Page>(
  firstPage: Page,
  fetchNextPage: (page: Page) => Promise<Page> | null,
  storePage: (page: Page) => Promise<void>,
): Promise<Page> {
  let page = firstPage;
  while (true) {
    // The next page downloads while this one is stored. Its failure is thrown after that.
    const nextPage = fetchNextPage(page);
    nextPage?.catch(() => undefined);
    await storePage(page);
    if (nextPage === null) return page;
    page = await nextPage;
  }
}

/** Stores the records that wait for somebody, so that the to-do list works before history arrives. */
export async function pullOpenRecords(
  { api, database, notifyDataChanged }: SyncContext,
  projectId: string,
): Promise<void> {
  const fetchPage = (cursor?: string): Promise<RecordPage> =>
    api.sendRequest('GET', `/projects/${projectId}/records`, {
      params: { status: OPEN_STATUSES.join(','), limit: PAGE_SIZE, cursor },
    });
  await storePages(
    await fetchPage(),
    page => (page.nextCursor === null ? null : fetchPage(page.nextCursor)),
    async page => {
      await applyInBatches(
        database,
        page.items.map(data => ({ entity: 'record', id: data.id, data })),
      );
      notifyDataChanged();
    },
  );
}

function listUnverifiedIds(database: LocalDatabase, projectId: string): string[] {
  return listUnverifiedWrites(database, projectId).map(write => write.outboxItemId);
}

async function fetchChangePage(
  { api, database }: SyncContext,
  projectId: string,
  cursor?: string,
): Promise<FetchedPage> {
  const confirmedItemIds = listUnverifiedIds(database, projectId);
  const page = await api.sendRequest<ChangePage>('GET', `/projects/${projectId}/changes`, {
    params: { cursor, limit: PAGE_SIZE },
  });
  return { ...page, confirmedItemIds };
}

async function storeChangePage(
  context: SyncContext,
  projectId: string,
  page: ChangePage,
): Promise<void> {
  const { database, serverClock } = context;
  if (page.reset) await resetProject(database, projectId, page.reset);
  await applyInBatches(database, page.items);

  // The cursor is stored last: after an interruption the page is applied again, with the same result.
  const previousState = findPullState(database, projectId);
  const state: PullState = {
    projectId,
    cursor: page.nextCursor,
    receivedCount: page.hasMore ? (previousState?.receivedCount ?? 0) + page.items.length : 0,
    remainingCount: page.hasMore ? page.remainingCount : 0,
    completedAt: page.hasMore ? (previousState?.completedAt ?? null) : serverClock.getTimestamp(),
    pendingReset: null,
  };
  database
    .insert(pullStateTable)
    .values(state)
    .onConflictDoUpdate({ target: pullStateTable.projectId, set: state })
    .run();

  const wasComplete = Boolean(previousState?.completedAt) && previousState?.remainingCount === 0;
  if (page.items.length > 0 || !wasComplete) context.notifyDataChanged();
}

/** Also finishes an interrupted reset, which the server may not report again. */
async function fetchFirstPage(context: SyncContext, projectId: string): Promise<FetchedPage> {
  const state = findPullState(context.database, projectId);
  // The old cursor is sent even then, because only it can reveal a restore since the interruption.
  const page = await fetchChangePage(context, projectId, state?.cursor);
  if (!state?.pendingReset || page.reset === 'server_restored') return page;
  await resetProject(context.database, projectId, state.pendingReset);
  return fetchChangePage(context, projectId);
}

/** Stores the feed from the stored cursor to its end, and returns the last page. */
async function storeChangePages(context: SyncContext, projectId: string): Promise<FetchedPage> {
  const { notifyDataChanged, flushNotification } = throttleNotifications(context);
  return storePages(
    await fetchFirstPage(context, projectId),
    page => (page.hasMore ? fetchChangePage(context, projectId, page.nextCursor) : null),
    page => storeChangePage({ ...context, notifyDataChanged }, projectId, page),
  ).finally(flushNotification);
}

export async function pullChanges(context: SyncContext, projectId: string): Promise<void> {
  const { confirmedItemIds } = await storeChangePages(context, projectId);
  const isConfirmedWriteMissing = (): boolean =>
    listUnverifiedIds(context.database, projectId).some(id => confirmedItemIds.includes(id));

  // A page omits a row that is deleted while the server reads it. The next page has the deletion.
  if (isConfirmedWriteMissing()) await storeChangePages(context, projectId);

  // If the feed has ended without a confirmed write, the server was restored from a backup that is
  // newer than the cursor, which therefore still looks valid.
  if (isConfirmedWriteMissing()) {
    await resetProject(context.database, projectId, 'server_restored');
    await pullChanges(context, projectId);
  }
}
