import { and, eq, inArray, not, type SQL, sql } from 'drizzle-orm';

import type { WorkItem } from '../../../shared/domain/models';
import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import { memberTable, recordSummaryTable } from '../../../shared/infrastructure/database/schema';
import { selectSubtreeIds } from '../../work-items';

/** Matches returned records that nobody can resubmit, as their author is no longer a contractor. */
function createAbandonedCondition(projectId: string): SQL {
  const { createdBy, status } = recordSummaryTable;
  const isContractor = and(
    eq(memberTable.projectId, projectId),
    eq(memberTable.role, 'contractor'),
    eq(memberTable.status, 'active'),
  );
  const contractorIds = sql`select ${memberTable.userId} from ${memberTable} where ${isContractor}`;
  return sql`(${status} = 'returned' and ${createdBy} not in (${contractorIds}))`;
}

/** Matches the records on which somebody still has to act, and can. */
export function createOpenCondition(projectId: string): SQL {
  const hasOpenStatus = inArray(recordSummaryTable.status, OPEN_STATUSES);
  return sql`(${hasOpenStatus} and not ${createAbandonedCondition(projectId)})`;
}

/** Matches the records of a work item and its descendants, except abandoned ones. */
export function createSubtreeCondition({ projectId, id }: WorkItem): SQL | undefined {
  return and(
    inArray(recordSummaryTable.workItemId, selectSubtreeIds(projectId, id)),
    not(createAbandonedCondition(projectId)),
  );
}
