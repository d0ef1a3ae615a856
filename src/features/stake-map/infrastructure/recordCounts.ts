import { count } from 'drizzle-orm';

import type { WorkItem } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordSummaryTable } from '../../../shared/infrastructure/database/schema';
import type { RecordCount } from '../domain/workItemProgress';
import { createSubtreeCondition } from './recordConditions';

/** Counts the records of a work item and its descendants by type and status. */
export function listRecordCounts(database: LocalDatabase, workItem: WorkItem): RecordCount[] {
  const { status, type } = recordSummaryTable;
  return database
    .select({ type, status, recordCount: count() })
    .from(recordSummaryTable)
    .where(createSubtreeCondition(workItem))
    .groupBy(status, type)
    .all();
}
