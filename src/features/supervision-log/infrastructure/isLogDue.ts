import dayjs from 'dayjs';
import { and, eq, gte } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { logEntryTable, recordActionTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';

/** Returns whether a supervisor has written a record today and no log entry yet. */
export function isLogDue(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  nowMs: number,
): boolean {
  if (project.role !== 'supervisor' || project.archived) return false;

  const today = dayjs(nowMs).startOf('day');
  const { action, actorId, at, projectId } = recordActionTable;
  const submission = database
    .select()
    .from(recordActionTable)
    .where(
      and(
        eq(projectId, project.id),
        eq(actorId, userId),
        gte(at, today.toISOString()),
        eq(action, 'submit'),
      ),
    )
    .limit(1)
    .get();
  if (!submission) return false;

  const date = today.format('YYYY-MM-DD');
  const serverCopies = database
    .select()
    .from(logEntryTable)
    .where(and(eq(logEntryTable.projectId, project.id), eq(logEntryTable.date, date)))
    .all();
  const entries = applyQueuedWrites(
    database,
    { entity: 'logEntry', projectId: project.id },
    serverCopies,
  );
  return !entries.some(entry => entry.authorId === userId && entry.date === date);
}
