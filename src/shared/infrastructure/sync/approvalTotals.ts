import { sql } from 'drizzle-orm';

import { CONTRACTOR_TYPES } from '../../domain/recordFields';
import { createPlaceholders } from '../database/createPlaceholders';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  approvalCountTable,
  approvedRangeTable,
  approvedTextTable,
  type RecordSummary,
} from '../database/schema';

const APPROVED_RANGE_BUCKET_METERS = 50;

function extendApprovedRanges(database: LocalDatabase, approvals: RecordSummary[]): void {
  const { workItemId, bucketIndex, fromMeters, toMeters } = approvedRangeTable;
  const set = {
    fromMeters: sql`min(${fromMeters}, excluded.from_meters)`,
    toMeters: sql`max(${toMeters}, excluded.to_meters)`,
  };
  const statement = database
    .insert(approvedRangeTable)
    .values(createPlaceholders(approvedRangeTable))
    .onConflictDoUpdate({ target: [workItemId, bucketIndex], set })
    .prepare();
  // A briefing is not work on the road.
  for (const approval of approvals.filter(({ type }) => type !== 'briefing')) {
    statement.run({
      ...approval,
      bucketIndex: Math.floor(approval.fromMeters / APPROVED_RANGE_BUCKET_METERS),
    });
  }
}

function incrementApprovalCounts(database: LocalDatabase, approvals: RecordSummary[]): void {
  const set = {
    approvedCount: sql`${approvalCountTable.approvedCount} + 1`,
    firstTimeCount: sql`${approvalCountTable.firstTimeCount} + excluded.first_time_count`,
  };
  const statement = database
    .insert(approvalCountTable)
    .values(createPlaceholders(approvalCountTable))
    .onConflictDoUpdate({ target: approvalCountTable.projectId, set })
    .prepare();
  for (const { projectId, returnCount } of approvals) {
    statement.run({ projectId, approvedCount: 1, firstTimeCount: returnCount === 0 ? 1 : 0 });
  }
}

function appendApprovedTexts(database: LocalDatabase, approvals: RecordSummary[]): void {
  const { workItemId, searchText } = approvedTextTable;
  const set = { searchText: sql`${searchText} || char(10) || excluded.search_text` };
  const statement = database
    .insert(approvedTextTable)
    .values(createPlaceholders(approvedTextTable))
    .onConflictDoUpdate({ target: workItemId, set })
    .prepare();
  for (const approval of approvals) statement.run(approval);
}

/** Approval is final, so these tables only grow. Pass each approved record exactly once. */
export function addToApprovalTotals(database: LocalDatabase, approvals: RecordSummary[]): void {
  if (approvals.length === 0) return;
  const contractorApprovals = approvals.filter(({ type }) => CONTRACTOR_TYPES.includes(type));
  extendApprovedRanges(database, contractorApprovals);
  incrementApprovalCounts(database, contractorApprovals);
  appendApprovedTexts(database, approvals);
}
