import { and, count, desc, eq, exists, inArray, or, type SQL } from 'drizzle-orm';

import type { RecordType, WorkItem } from '../../../shared/domain/models';
import { createContainsCondition } from '../../../shared/infrastructure/database/createContainsCondition';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  approvedTextTable,
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { RECORD_TYPES } from '../../records';
import { createSearchCondition, getWorkItemPaths } from '../../work-items';

/** A search text that this many work items have is a common word. */
export const MIN_COMMON_MATCH_COUNT = 200;

/** The approved records of one work item. */
export interface DocumentGroup {
  workItem: WorkItem;
  ancestorNames: string[];
  typeCounts: { type: RecordType; count: number }[];
}

const { occurredAt, status, type, workItemId } = recordSummaryTable;
const isApproved = eq(status, 'approved');

/** Matches the project's work items by their own text, or that of an approved record. */
function createMatchCondition(
  database: LocalDatabase,
  projectId: string,
  searchText: string,
): SQL | undefined {
  const isInProject = eq(workItemTable.projectId, projectId);
  if (searchText === '') return isInProject;
  const isMatchingWorkItem = createSearchCondition(database, projectId, searchText);
  const hasMatchingRecord = createContainsCondition(
    approvedTextTable.searchText,
    searchText.toLowerCase(),
  );

  const matchIds = database
    .select({ id: approvedTextTable.workItemId })
    .from(approvedTextTable)
    .where(and(hasMatchingRecord, eq(approvedTextTable.projectId, projectId)))
    .unionAll(
      database
        .select({ id: workItemTable.id })
        .from(workItemTable)
        .where(and(isInProject, isMatchingWorkItem)),
    )
    .limit(MIN_COMMON_MATCH_COUNT)
    .all()
    .map(match => match.id);
  if (matchIds.length < MIN_COMMON_MATCH_COUNT) return inArray(workItemTable.id, matchIds);

  // A common word fills a page early, so testing each work item is faster than listing all matches.
  const recordMatches = database
    .select({ id: approvedTextTable.workItemId })
    .from(approvedTextTable)
    .where(and(hasMatchingRecord, eq(approvedTextTable.workItemId, workItemTable.id)));
  return and(isInProject, or(isMatchingWorkItem, exists(recordMatches)));
}

export function countApprovedRecords(database: LocalDatabase, projectId: string): number {
  return (
    database
      .select({ count: count() })
      .from(recordSummaryTable)
      .where(and(eq(recordSummaryTable.projectId, projectId), isApproved))
      .get()?.count ?? 0
  );
}

/** Returns the first `limit` groups along the road. `searchText` matches work items and records. */
export function listDocumentGroups(
  database: LocalDatabase,
  projectId: string,
  searchText: string,
  limit: number,
): DocumentGroup[] {
  const approvedRecords = database
    .select({ workItemId })
    .from(recordSummaryTable)
    .where(and(eq(workItemId, workItemTable.id), isApproved));
  const workItems = database
    .select()
    .from(workItemTable)
    .where(
      and(createMatchCondition(database, projectId, searchText.trim()), exists(approvedRecords)),
    )
    .orderBy(workItemTable.alignment, workItemTable.fromMeters, workItemTable.toMeters)
    .limit(limit)
    .all();
  const ids = workItems.map(workItem => workItem.id);
  const paths = getWorkItemPaths(database, ids);
  const countRows = database
    .select({ workItemId, type, count: count() })
    .from(recordSummaryTable)
    .where(and(inArray(workItemId, ids), isApproved))
    .groupBy(workItemId, type)
    .all();
  const countsByKey = new Map(countRows.map(row => [`${row.workItemId}:${row.type}`, row]));
  return workItems.map(workItem => ({
    workItem,
    ancestorNames: paths.get(workItem.id)?.slice(0, -1) ?? [],
    typeCounts: RECORD_TYPES.flatMap(name => countsByKey.get(`${workItem.id}:${name}`) ?? []),
  }));
}

/** Returns the first `limit` approved records of a work item, latest first. */
export function listGroupRecords(
  database: LocalDatabase,
  groupWorkItemId: string,
  limit: number,
): RecordSummary[] {
  return database
    .select()
    .from(recordSummaryTable)
    .where(and(eq(workItemId, groupWorkItemId), isApproved))
    .orderBy(desc(occurredAt))
    .limit(limit)
    .all();
}
