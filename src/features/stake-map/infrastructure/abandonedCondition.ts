import { and, eq, type SQL, sql } from 'drizzle-orm';

import { memberTable, recordSummaryTable } from '../../../shared/infrastructure/database/schema';

/** Matches returned records that nobody can resubmit, as their author is no longer a contractor. */
export function createAbandonedCondition(projectId: string): SQL {
  const { createdBy, status } = recordSummaryTable;
  const isContractor = and(
    eq(memberTable.projectId, projectId),
    eq(memberTable.role, 'contractor'),
    eq(memberTable.status, 'active'),
  );
  const contractorIds = sql`select ${memberTable.userId} from ${memberTable} where ${isContractor}`;
  return sql`(${status} = 'returned' and ${createdBy} not in (${contractorIds}))`;
}
