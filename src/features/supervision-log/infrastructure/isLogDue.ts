import dayjs from 'dayjs';
import { and, eq, gte } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { recordActionTable } from '../../../shared/infrastructure/database/schema';
import { getLocalDate } from '../domain/logDates';
import { canWriteLog } from '../domain/logForm';
import { listDayEntries } from './entryQueries';

/** Returns whether a supervisor has written a record today and no log entry yet. */
export function isLogDue(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  nowMs: number,
): boolean {
  if (!canWriteLog(project)) return false;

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

  return !listDayEntries(database, project.id, getLocalDate(nowMs)).some(
    entry => entry.authorId === userId,
  );
}
