import { eq } from 'drizzle-orm';

import type { RoadProject } from '../../domain/models';
import type { LocalDatabase } from '../database/LocalDatabase';
import { projectTable } from '../database/schema';
import { requeueAfterRejoining } from '../outbox/outboxStore';
import { storeProject } from './serverCopies';
import type { SyncContext } from './SyncContext';

interface ProjectList {
  projects: RoadProject[];
  /** The projects that the phone lists and the server no longer does. */
  removedIds: string[];
  /** The projects that the server lists again after the user was removed from them. */
  rejoinedIds: string[];
}

function getRevision(project: RoadProject): string {
  return `${project.version}:${project.role}`;
}

function getListedRevisions(database: LocalDatabase): Map<string, string> {
  const projects = database
    .select()
    .from(projectTable)
    .all()
    .filter(project => project.isListed);
  return new Map(projects.map(project => [project.id, getRevision(project)]));
}

/** Stores the user's projects. */
export async function pullProjectList({
  api,
  database,
  notifyDataChanged,
}: SyncContext): Promise<ProjectList> {
  const revisionsBefore = getListedRevisions(database);
  const { items: projects } = await api.sendRequest<{ items: RoadProject[] }>('GET', '/projects');
  const revisions = getListedRevisions(database);

  // A push that completed during the request stored something newer than this list.
  const isUnchangedByPush = (id: string): boolean => revisions.get(id) === revisionsBefore.get(id);
  const changedProjects = projects.filter(
    project => isUnchangedByPush(project.id) && revisions.get(project.id) !== getRevision(project),
  );
  const removedIds = [...revisions.keys()].filter(
    id => isUnchangedByPush(id) && !projects.some(project => project.id === id),
  );
  const rejoinedIds = database
    .select({ id: projectTable.id })
    .from(projectTable)
    .where(eq(projectTable.isListed, false))
    .all()
    .map(row => row.id)
    .filter(id => changedProjects.some(project => project.id === id));

  if (changedProjects.length > 0) {
    database.transaction(transaction => {
      changedProjects.forEach(project => storeProject(transaction, project));
      rejoinedIds.forEach(id => requeueAfterRejoining(transaction, id));
    });
    notifyDataChanged();
  }
  return { projects, removedIds, rejoinedIds };
}
