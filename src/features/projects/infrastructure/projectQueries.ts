import { eq } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import { compareNames } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { projectTable } from '../../../shared/infrastructure/database/schema';
import {
  applyQueuedWrites,
  type WithOutboxState,
} from '../../../shared/infrastructure/outbox/applyQueuedWrites';

/** Returns the user's projects by name, with those that are waiting to upload. */
export function listProjects(database: LocalDatabase): WithOutboxState<RoadProject>[] {
  const serverCopies = database
    .select()
    .from(projectTable)
    .where(eq(projectTable.isListed, true))
    .all();
  return applyQueuedWrites(database, { entity: 'project' }, serverCopies).sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

export function findProject(
  database: LocalDatabase,
  projectId: string,
): WithOutboxState<RoadProject> | null {
  return listProjects(database).find(project => project.id === projectId) ?? null;
}
