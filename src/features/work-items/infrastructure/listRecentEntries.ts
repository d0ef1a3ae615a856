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
const SCANNED_ROW_COUNT = 30;

interface RecentFilter {
  projectId: string;
  userId: string;
  selectedId: string | null;
}

function listQueuedIds(database: LocalDatabase, projectId: string): string[] {
  return listOutboxItems(database, { projectId, entity: 'record' })
    .flatMap(({ payload }) => (payload.kind === 'submit' ? [payload.content.workItemId] : []))
    .reverse();
}

function listIdsByActor(database: LocalDatabase, projectId: string, userId: string): string[] {
  return database
    .select({ workItemId: recordSummaryTable.workItemId })
    .from(recordActionTable)
    .innerJoin(recordSummaryTable, eq(recordSummaryTable.id, recordActionTable.recordId))
    .where(and(eq(recordActionTable.projectId, projectId), eq(recordActionTable.actorId, userId)))
    .orderBy(desc(recordActionTable.at))
    .limit(SCANNED_ROW_COUNT)
    .all()
    .map(row => row.workItemId);
}

function listBriefedIds(database: LocalDatabase, projectId: string): string[] {
  const { occurredAt, type, workItemId } = recordSummaryTable;
  return database
    .select({ workItemId })
    .from(recordSummaryTable)
    .where(and(eq(recordSummaryTable.projectId, projectId), eq(type, 'briefing')))
    .orderBy(desc(occurredAt))
    .limit(SCANNED_ROW_COUNT)
    .all()
    .map(row => row.workItemId);
}

/**
 * Returns the selected node, then those of the records that the user last submitted or decided.
 * The nodes of the latest briefings by anyone complete the list, since work starts there next.
 */
export function listRecentEntries(
  database: LocalDatabase,
  { projectId, userId, selectedId }: RecentFilter,
): WorkItemEntry[] {
  const ids = [
    ...(selectedId ? [selectedId] : []),
    ...listQueuedIds(database, projectId),
    ...listIdsByActor(database, projectId, userId),
    ...listBriefedIds(database, projectId),
  ];
  return listFlatEntries(database, ids, false).slice(0, MAX_RECENT_COUNT);
}
