import { hasErrorCode, TransportError } from '../api/errors';
import { findPullState, pullChanges, pullOpenRecords } from './pullChanges';
import { pullProjectList } from './pullProjectList';
import { unlistProject } from './serverCopies';
import type { SyncContext } from './SyncContext';

/** The feed refuses a removed member, and reports a restore if the server lost the whole project. */
async function hideProject(context: SyncContext, projectId: string): Promise<void> {
  try {
    await pullChanges(context, projectId);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  unlistProject(context.database, projectId);
  context.notifyDataChanged();
}

/** Brings every project up to date. One project's error is thrown after the others are pulled. */
export async function pullProjects(
  context: SyncContext,
  onProjectRejoined: () => void,
): Promise<void> {
  const { projects, removedIds, rejoinedIds } = await pullProjectList(context);
  context.statusStore.updateStatus({ hasProjectList: true });
  if (rejoinedIds.length > 0) onProjectRejoined();

  const errors: unknown[] = [];
  const collectError = (error: unknown): void => {
    if (error instanceof TransportError) throw error;
    errors.push(error);
  };

  for (const id of removedIds) await hideProject(context, id).catch(collectError);

  const activeProjects = projects.filter(project => !project.archived);
  const archivedProjects = projects.filter(project => project.archived);
  for (const { id } of activeProjects) {
    if (!findPullState(context.database, id))
      await pullOpenRecords(context, id).catch(collectError);
  }
  for (const { id } of [...activeProjects, ...archivedProjects]) {
    await pullChanges(context, id).catch(collectError);
  }
  if (errors.length > 0) throw errors[0];
}
