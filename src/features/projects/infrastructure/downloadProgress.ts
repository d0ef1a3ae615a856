import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { findPullState } from '../../../shared/infrastructure/sync/pullChanges';

/** Returns how much of the project's first sync is done, from 0 to 1, or null when none is due. */
export function getDownloadFraction(
  database: LocalDatabase,
  project: WithOutboxState<RoadProject>,
): number | null {
  const state = findPullState(database, project.id);
  // A project that is itself waiting to upload has nothing to download.
  if (!state) return project.outboxState ? null : 0;
  if (state.completedAt) return null;
  return state.receivedCount / Math.max(state.receivedCount + state.remainingCount, 1);
}
