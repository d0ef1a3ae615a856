import { TransportError } from '../api/errors';
import { findPullState, pullChanges, pullOpenRecords } from './pullChanges';
import { pullProjectList } from './pullProjectList';
import type { SyncContext } from './SyncContext';

/** Brings every project up to date. One project's error is thrown after the others are pulled. */
export async function pullProjects(context: SyncContext): Promise<void> {
  const projects = await pullProjectList(context);
  context.statusStore.updateStatus({ hasProjectList: true });

  const errors: unknown[] = [];
  const collectError = (error: unknown): void => {
    if (error instanceof TransportError) throw error;
    errors.push(error);
  };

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
