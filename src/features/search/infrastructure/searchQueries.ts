import { and, desc, eq, exists, gte, inArray, lt, or, type SQL } from 'drizzle-orm';

import { MAIN_ALIGNMENTS } from '../../../shared/domain/stakes';
import { createContainsCondition } from '../../../shared/infrastructure/database/createContainsCondition';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { createRecordsInRangeCondition } from '../../../shared/infrastructure/database/recordsInRange';
import {
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { yieldToEventLoop } from '../../../shared/infrastructure/sync/yieldToEventLoop';
import { searchWorkItems, type WorkItemEntry } from '../../work-items';
import {
  formatSearchQuery,
  type SearchQuery,
  type StakeQuery,
  type TextQuery,
} from '../domain/searchQuery';

/** SQLite blocks the JavaScript thread, so one statement scans the text of about this many records. */
const BATCH_SIZE = 5_000;

export interface SearchMatches {
  records: RecordSummary[];
  workItems: WorkItemEntry[];
}

interface SearchRequest<Query = SearchQuery> {
  projectId: string;
  query: Query;
  /** Of the matching records, the latest `limit` are returned. */
  limit: number;
  batchSize?: number;
  /** Stops the scan after the current batch, with the matches so far. */
  signal?: AbortSignal;
}

function createWordCondition(word: string): SQL {
  return createContainsCondition(recordSummaryTable.searchText, word);
}

function listLatestRecords(
  database: LocalDatabase,
  condition: SQL | undefined,
  limit: number,
): RecordSummary[] {
  return database
    .select()
    .from(recordSummaryTable)
    .where(condition)
    .orderBy(desc(recordSummaryTable.occurredAt))
    .limit(limit)
    .all();
}

export function listRecordsAtStake(
  database: LocalDatabase,
  { projectId, query: { alignment, meters, words }, limit }: SearchRequest<StakeQuery>,
): RecordSummary[] {
  const workItem = database
    .select({ id: workItemTable.id })
    .from(workItemTable)
    .where(
      and(
        eq(workItemTable.id, recordSummaryTable.workItemId),
        inArray(workItemTable.alignment, alignment === '' ? MAIN_ALIGNMENTS : [alignment]),
      ),
    );
  const isAtStake = createRecordsInRangeCondition(projectId, {
    fromMeters: meters,
    toMeters: meters,
  });
  const isMatch = and(isAtStake, exists(workItem), ...words.map(createWordCondition));
  return listLatestRecords(database, isMatch, limit);
}

/** Searches the latest batch before `endTime`. The last batch has no `startTime`. */
export function searchRecordBatch(
  database: LocalDatabase,
  {
    projectId,
    query: { serialNo, words },
    limit,
    batchSize = BATCH_SIZE,
  }: SearchRequest<TextQuery>,
  endTime?: string,
): { records: RecordSummary[]; startTime?: string } {
  const { occurredAt } = recordSummaryTable;
  const isBeforeEnd = and(
    eq(recordSummaryTable.projectId, projectId),
    endTime ? lt(occurredAt, endTime) : undefined,
  );
  const startTime = database
    .select({ occurredAt })
    .from(recordSummaryTable)
    .where(isBeforeEnd)
    .orderBy(desc(occurredAt))
    .limit(1)
    .offset(batchSize - 1)
    .get()?.occurredAt;
  const isMatch = and(
    isBeforeEnd,
    startTime ? gte(occurredAt, startTime) : undefined,
    or(
      and(...words.map(createWordCondition)),
      serialNo ? createWordCondition(serialNo) : undefined,
    ),
  );
  return { records: listLatestRecords(database, isMatch, limit), startTime };
}

/** A rare word scans every record, so keystrokes and frames get a turn between the batches. */
async function searchRecordText(
  database: LocalDatabase,
  request: SearchRequest<TextQuery>,
): Promise<RecordSummary[]> {
  let batch = searchRecordBatch(database, request);
  const records = [...batch.records];
  while (batch.startTime && records.length < request.limit) {
    await yieldToEventLoop();
    if (request.signal?.aborted) break;
    batch = searchRecordBatch(database, request, batch.startTime);
    records.push(...batch.records);
  }
  return records.slice(0, request.limit);
}

/** A stake also matches the units above each work item, which the work item's path already names. */
export function listMatchingWorkItems(
  database: LocalDatabase,
  { projectId, query }: SearchRequest,
): WorkItemEntry[] {
  const searchText = formatSearchQuery(query);
  const entries = searchWorkItems(database, {
    projectId,
    searchText,
    shouldIncludeArchived: false,
  });
  if (query.kind === 'text') return entries;
  const parentIds = new Set(entries.map(({ workItem }) => workItem.parentId));
  return entries.filter(({ workItem }) => !parentIds.has(workItem.id));
}

export async function searchProject(
  database: LocalDatabase,
  request: SearchRequest,
): Promise<SearchMatches> {
  const { query } = request;
  const workItems = listMatchingWorkItems(database, request);
  const records =
    query.kind === 'stake'
      ? listRecordsAtStake(database, { ...request, query })
      : await searchRecordText(database, { ...request, query });
  return { records, workItems };
}
