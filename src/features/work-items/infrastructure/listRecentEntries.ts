import { and, desc, eq } from 'drizzle-orm';

import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  recordActionTable,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import type { WorkItemEntry } from '../domain/workItemTree';
import { listFlatEntries } from './searchWorkItems';

const MAX_RECENT_COUNT = 3;
const SCANNED_ACTION_COUNT = 30;

interface RecentFilter {
  projectId: string;
  userId: string;
  selectedId: string | null;
}

/** Returns the selected node, then those of the records that the user last submitted or decided. */
export function listRecentEntries(
  database: LocalDatabase,
  { projectId, userId, selectedId }: RecentFilter,
): WorkItemEntry[] {
  const queuedIds = listOutboxItems(database, { projectId, entity: 'record' })
    .flatMap(({ payload }) => (payload.kind === 'submit' ? [payload.content.workItemId] : []))
    .reverse();
  const confirmedIds = database
    .select({ workItemId: recordSummaryTable.workItemId })
    .from(recordActionTable)
    .innerJoin(recordSummaryTable, eq(recordSummaryTable.id, recordActionTable.recordId))
    .where(and(eq(recordActionTable.projectId, projectId), eq(recordActionTable.actorId, userId)))
    .orderBy(desc(recordActionTable.at))
    .limit(SCANNED_ACTION_COUNT)
    .all()
    .map(row => row.workItemId);
  const ids = [...(selectedId ? [selectedId] : []), ...queuedIds, ...confirmedIds];
  return listFlatEntries(database, ids, false).slice(0, MAX_RECENT_COUNT);
}
