import { eq } from 'drizzle-orm';

import type { Role, RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  drawingTable,
  workItemTable,
  workProcessTable,
} from '../../../shared/infrastructure/database/schema';
import { listOutboxHeaders } from '../../../shared/infrastructure/outbox/outboxStore';
import { listMembers } from '../../members';

const TABLES = { workItem: workItemTable, workProcess: workProcessTable, drawing: drawingTable };

export interface SetupStep {
  key: 'workItems' | 'workProcesses' | 'members' | 'drawings';
  isDone: boolean;
}

function hasResource(
  database: LocalDatabase,
  projectId: string,
  entity: keyof typeof TABLES,
): boolean {
  const table = TABLES[entity];
  const serverCopy = database
    .select({ id: table.id })
    .from(table)
    .where(eq(table.projectId, projectId))
    .limit(1)
    .get();
  return (
    serverCopy !== undefined ||
    listOutboxHeaders(database, { projectId, entity, states: ['pending'] }).length > 0
  );
}

export function hasWorkItems(database: LocalDatabase, projectId: string): boolean {
  return hasResource(database, projectId, 'workItem');
}

/** Returns the admin's set-up checklist, or no steps once all are done and for other roles. */
export function listSetupSteps(database: LocalDatabase, project: RoadProject): SetupStep[] {
  if (project.role !== 'admin' || project.archived) return [];

  const members = listMembers(database, project.id).filter(member => member.status !== 'removed');
  const hasRole = (role: Role): boolean => members.some(member => member.role === role);
  const steps: SetupStep[] = [
    { key: 'workItems', isDone: hasWorkItems(database, project.id) },
    { key: 'workProcesses', isDone: hasResource(database, project.id, 'workProcess') },
    { key: 'members', isDone: hasRole('contractor') && hasRole('supervisor') },
    { key: 'drawings', isDone: hasResource(database, project.id, 'drawing') },
  ];
  return steps.every(step => step.isDone) ? [] : steps;
}
