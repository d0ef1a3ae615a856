import { and, count, desc, eq, gte, inArray, lte, notInArray, type SQL, sql } from 'drizzle-orm';

import type { RecordType } from '../../../shared/domain/models';
import { createContainsCondition } from '../../../shared/infrastructure/database/createContainsCondition';
import { listDrafts } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import {
  listOutboxHeaders,
  listOutboxItems,
  UNSETTLED_STATES,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { findWorkItem, getWorkItemPaths, selectSubtreeIds } from '../../work-items';
import {
  createLocalEntry,
  createServerEntry,
  getSearchWords,
  getTimeBounds,
  type RecordFilter,
  type RecordListEntry,
} from '../domain/listEntries';
import type { RecordFormValues } from '../domain/recordForm';
import { findRecordSummary } from './recordQueries';

export interface ModuleQuery extends RecordFilter {
  projectId: string;
  type: RecordType;
}

export interface ModulePage {
  entries: RecordListEntry[];
  hasMore: boolean;
  /** The number of all matches, or null where counting them would read the whole module. */
  totalCount: number | null;
}

function createCondition(query: ModuleQuery): SQL | undefined {
  const summaries = recordSummaryTable;
  const { projectId, status, workItemId, authorId } = query;
  const { minTime, maxTime } = getTimeBounds(query);
  // The two columns differ only for a standby, and only `occurredAt` is indexed.
  const endColumn = query.type === 'standby' ? summaries.endedAt : summaries.occurredAt;
  return and(
    eq(summaries.projectId, projectId),
    eq(summaries.type, query.type),
    status ? eq(summaries.status, status) : undefined,
    authorId ? eq(summaries.createdBy, authorId) : undefined,
    workItemId ? inArray(summaries.workItemId, selectSubtreeIds(projectId, workItemId)) : undefined,
    minTime ? gte(endColumn, minTime) : undefined,
    maxTime ? lte(summaries.occurredAt, maxTime) : undefined,
    ...getSearchWords(query.searchText).map(word =>
      createContainsCondition(summaries.searchText, word),
    ),
  );
}

/** The counterpart of `createCondition` for local entries, whose author is always the user. */
function filterLocalEntries(
  database: LocalDatabase,
  entries: RecordListEntry[],
  query: ModuleQuery,
): RecordListEntry[] {
  const { projectId, status, workItemId } = query;
  const { minTime, maxTime } = getTimeBounds(query);
  const searchWords = getSearchWords(query.searchText);
  const matches = entries.filter(
    entry =>
      entry.type === query.type &&
      (!status || entry.status === status) &&
      (!minTime || (entry.endAt ?? entry.occurredAt) >= minTime) &&
      (!maxTime || entry.occurredAt <= maxTime) &&
      searchWords.every(word =>
        `${entry.title}\n${entry.serialNo ?? ''}`.toLowerCase().includes(word),
      ),
  );
  if (!workItemId || matches.length === 0) return matches;

  const subtreeIds = database
    .values<[string]>(sql`select id from ${selectSubtreeIds(projectId, workItemId)}`)
    .flat();
  return matches.filter(
    entry => entry.workItemId !== null && subtreeIds.includes(entry.workItemId),
  );
}

/** Returns the project's drafts and then its queued submissions, each with the latest first. */
export function listLocalEntries(database: LocalDatabase, projectId: string): RecordListEntry[] {
  const queuedEntries = listOutboxItems(database, {
    projectId,
    entity: 'record',
    states: UNSETTLED_STATES,
  })
    .reverse()
    .flatMap(({ entityId, payload, state }) => {
      if (payload.kind !== 'submit') return [];
      const summary = findRecordSummary(database, entityId);
      return {
        ...createLocalEntry(entityId, payload.content, payload.files, summary),
        outboxState: state,
      };
    });
  const draftEntries = listDrafts<RecordFormValues>(database, 'record', projectId)
    .filter(draft => !queuedEntries.some(entry => entry.id === draft.id))
    .map(({ id, values }) => ({
      ...createLocalEntry(id, values, values.files, findRecordSummary(database, id)),
      hasDraft: true,
    }));
  return [...draftEntries, ...queuedEntries].map(entry => ({
    ...entry,
    alignment: findWorkItem(database, entry.workItemId ?? '')?.alignment ?? '',
  }));
}

function addWorkItemPaths(database: LocalDatabase, entries: RecordListEntry[]): RecordListEntry[] {
  const paths = getWorkItemPaths(
    database,
    entries.flatMap(entry => entry.workItemId ?? []),
  );
  return entries.map(entry => ({
    ...entry,
    workItemPath: paths.get(entry.workItemId ?? '') ?? [],
  }));
}

/** Returns the cards of server records, with the state of any decision or reply that is queued. */
export function getRecordListEntries(
  database: LocalDatabase,
  summaries: RecordSummary[],
): RecordListEntry[] {
  const queuedItems = listOutboxHeaders(database, { entity: 'record', states: UNSETTLED_STATES });
  const outboxStates = new Map(queuedItems.map(item => [item.entityId, item.state]));
  return addWorkItemPaths(
    database,
    summaries.map(summary => ({
      ...createServerEntry(summary),
      outboxState: outboxStates.get(summary.id),
    })),
  );
}

function listSummaries(
  database: LocalDatabase,
  condition: SQL | undefined,
  limit?: number,
): RecordSummary[] {
  const query = database
    .select()
    .from(recordSummaryTable)
    .where(condition)
    .orderBy(desc(recordSummaryTable.occurredAt), desc(recordSummaryTable.serialNo));
  return limit === undefined ? query.all() : query.limit(limit).all();
}

/** Returns null for a filter that no index covers. */
function countFromIndex(database: LocalDatabase, query: ModuleQuery): number | null {
  const { projectId, type, status, ...unindexedFilter } = query;
  if (Object.values(unindexedFilter).some(Boolean)) return null;
  const row = database
    .select({ rowCount: count() })
    .from(recordSummaryTable)
    .where(createCondition(query))
    .get();
  return row?.rowCount ?? 0;
}

/** Returns the matching drafts and queued submissions, then the latest `limit` server records. */
export function getModulePage(
  database: LocalDatabase,
  query: ModuleQuery,
  limit: number,
): ModulePage {
  const localEntries = filterLocalEntries(
    database,
    listLocalEntries(database, query.projectId),
    query,
  );
  const localIds = localEntries.map(entry => entry.id);
  const condition = createCondition(query);
  const summaries = listSummaries(
    database,
    and(condition, notInArray(recordSummaryTable.id, localIds)),
    limit + 1,
  );
  const entries = [
    ...addWorkItemPaths(database, localEntries),
    ...getRecordListEntries(database, summaries.slice(0, limit)),
  ];
  if (summaries.length <= limit) return { entries, hasMore: false, totalCount: entries.length };

  const serverCount = countFromIndex(database, query);
  const newEntries = localEntries.filter(entry => entry.serialNo === null);
  return {
    entries,
    hasMore: true,
    totalCount: serverCount === null ? null : serverCount + newEntries.length,
  };
}

/** Returns every matching server record. Only an export needs them all. */
export function listModuleSummaries(database: LocalDatabase, query: ModuleQuery): RecordSummary[] {
  return listSummaries(database, createCondition(query));
}
