import { and, count, desc, eq, gt, inArray, lt, type SQL } from 'drizzle-orm';

import { CONTRACTOR_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';

export type RecordSelection = 'approved' | 'overdue' | 'passedFirstTime' | 'notPassedFirstTime';

export interface SummaryFigures {
  approvedCount: number;
  overdueCount: number;
  /** Rounded down, so that 100 means every record. Null until a record has been reviewed. */
  passedFirstTimePercentage: number | null;
}

/** A selection is the union of disjoint conditions, each of which is one range of an index. */
function createConditions(
  projectId: string,
  selection: RecordSelection,
  nowMs: number,
): (SQL | undefined)[] {
  const { dueAt, returnCount, status, type } = recordSummaryTable;
  const isInProject = eq(recordSummaryTable.projectId, projectId);
  const isSubmission = and(isInProject, inArray(type, CONTRACTOR_TYPES));
  switch (selection) {
    case 'approved':
      return [and(isSubmission, eq(status, 'approved'))];
    case 'overdue':
      return [and(isInProject, eq(status, 'issued'), lt(dueAt, new Date(nowMs).toISOString()))];
    case 'passedFirstTime':
      return [and(isSubmission, eq(status, 'approved'), eq(returnCount, 0))];
    case 'notPassedFirstTime':
      return [
        and(
          isSubmission,
          inArray(status, ['submitted', 'returned', 'approved']),
          gt(returnCount, 0),
        ),
        and(isSubmission, eq(status, 'rejected')),
      ];
  }
}

export function countSelectedRecords(
  database: LocalDatabase,
  projectId: string,
  selection: RecordSelection,
  nowMs: number,
): number {
  return createConditions(projectId, selection, nowMs)
    .flatMap(condition =>
      database.select({ rowCount: count() }).from(recordSummaryTable).where(condition).all(),
    )
    .reduce((total, { rowCount }) => total + rowCount, 0);
}

/** Returns the records behind a figure, with the latest action first. */
export function listSelectedRecords(
  database: LocalDatabase,
  projectId: string,
  selection: RecordSelection,
  nowMs: number,
  limit: number,
): RecordSummary[] {
  return createConditions(projectId, selection, nowMs)
    .flatMap(condition =>
      database
        .select()
        .from(recordSummaryTable)
        .where(condition)
        .orderBy(desc(recordSummaryTable.statusChangedAt))
        .limit(limit)
        .all(),
    )
    .sort((first, second) => Date.parse(second.statusChangedAt) - Date.parse(first.statusChangedAt))
    .slice(0, limit);
}

export function getSummaryFigures(
  database: LocalDatabase,
  projectId: string,
  nowMs: number,
): SummaryFigures {
  const countRecords = (selection: RecordSelection): number =>
    countSelectedRecords(database, projectId, selection, nowMs);
  const passedCount = countRecords('passedFirstTime');
  const reviewedCount = passedCount + countRecords('notPassedFirstTime');
  return {
    approvedCount: countRecords('approved'),
    overdueCount: countRecords('overdue'),
    passedFirstTimePercentage:
      reviewedCount === 0 ? null : Math.floor((passedCount * 100) / reviewedCount),
  };
}
