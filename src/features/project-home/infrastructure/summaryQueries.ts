import { and, count, desc, eq, gt, inArray, lt, type SQL } from 'drizzle-orm';

import { CONTRACTOR_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  approvalCountTable,
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';

export type RecordSelection = 'approved' | 'overdue' | 'passedFirstTime' | 'notPassedFirstTime';

interface SummaryFigures {
  approvedCount: number;
  overdueCount: number;
  /** Rounded down, so that 100 means every record. Null until a record has been reviewed. */
  passedFirstTimePercentage: number | null;
}

/** Disjoint sets of records, each of which is one range of an index. */
type Outcome =
  'approvedFirstTime' | 'approvedAfterReturn' | 'resubmitted' | 'returned' | 'rejected' | 'overdue';

const OUTCOMES_BY_SELECTION: Record<RecordSelection, Outcome[]> = {
  approved: ['approvedFirstTime', 'approvedAfterReturn'],
  overdue: ['overdue'],
  passedFirstTime: ['approvedFirstTime'],
  notPassedFirstTime: ['approvedAfterReturn', 'resubmitted', 'returned', 'rejected'],
};

function createOutcomeCondition(
  projectId: string,
  outcome: Outcome,
  nowMs: number,
): SQL | undefined {
  const { dueAt, returnCount, status, type } = recordSummaryTable;
  const conditions: Record<Outcome, SQL[]> = {
    approvedFirstTime: [eq(status, 'approved'), eq(returnCount, 0)],
    approvedAfterReturn: [eq(status, 'approved'), gt(returnCount, 0)],
    resubmitted: [eq(status, 'submitted'), gt(returnCount, 0)],
    returned: [eq(status, 'returned')],
    rejected: [eq(status, 'rejected')],
    overdue: [eq(status, 'issued'), lt(dueAt, new Date(nowMs).toISOString())],
  };
  return and(
    eq(recordSummaryTable.projectId, projectId),
    inArray(type, outcome === 'overdue' ? ['instruction'] : CONTRACTOR_TYPES),
    ...conditions[outcome],
  );
}

/** Returns the size of every selection. Sync counts the approvals, which are nearly every record. */
export function countSelections(
  database: LocalDatabase,
  projectId: string,
  nowMs: number,
): Record<RecordSelection, number> {
  const countOutcome = (outcome: Outcome): number =>
    database
      .select({ rowCount: count() })
      .from(recordSummaryTable)
      .where(createOutcomeCondition(projectId, outcome, nowMs))
      .get()?.rowCount ?? 0;
  const { approvedCount = 0, firstTimeCount = 0 } =
    database
      .select()
      .from(approvalCountTable)
      .where(eq(approvalCountTable.projectId, projectId))
      .get() ?? {};
  const unapprovedCount =
    countOutcome('resubmitted') + countOutcome('returned') + countOutcome('rejected');
  return {
    approved: approvedCount,
    overdue: countOutcome('overdue'),
    passedFirstTime: firstTimeCount,
    notPassedFirstTime: approvedCount - firstTimeCount + unapprovedCount,
  };
}

/** Returns the records behind a figure, with the latest action first. */
export function listSelectedRecords(
  database: LocalDatabase,
  projectId: string,
  selection: RecordSelection,
  nowMs: number,
  limit: number,
): RecordSummary[] {
  return OUTCOMES_BY_SELECTION[selection]
    .flatMap(outcome =>
      database
        .select()
        .from(recordSummaryTable)
        .where(createOutcomeCondition(projectId, outcome, nowMs))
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
  const counts = countSelections(database, projectId, nowMs);
  const reviewedCount = counts.passedFirstTime + counts.notPassedFirstTime;
  return {
    approvedCount: counts.approved,
    overdueCount: counts.overdue,
    passedFirstTimePercentage:
      reviewedCount === 0 ? null : Math.floor((counts.passedFirstTime * 100) / reviewedCount),
  };
}
