import type { RoadProject, WorkItem } from '../../../shared/domain/models';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';
import { getEnclosingRange } from '../domain/workItemForm';

interface BlankWorkItemOptions {
  id: string;
  level: WorkItem['level'];
  project: RoadProject;
  parent: WorkItem | undefined;
}

export function createBlankWorkItem({
  id,
  level,
  project,
  parent,
}: BlankWorkItemOptions): WorkItem {
  const { stakeFrom, stakeTo } = getEnclosingRange(project, parent);
  return {
    id,
    projectId: project.id,
    parentId: parent?.id ?? null,
    level,
    name: '',
    stakeFrom,
    stakeTo,
    code: '',
    alignment: parent?.alignment ?? '',
    workProcess: '',
    archived: false,
    version: NEW_VERSION,
  };
}

export function createWorkItemRequest(workItem: WorkItem): OutboxRequest {
  return {
    projectId: workItem.projectId,
    entityId: workItem.id,
    title: workItem.name,
    payload: { kind: 'put', entity: 'workItem', data: workItem },
  };
}

export function createWorkItemDeletion(workItem: WorkItem): OutboxRequest {
  return { ...createWorkItemRequest(workItem), payload: { kind: 'delete', entity: 'workItem' } };
}
