import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { listAwaitingRecords } from '../../approvals';
import { findRecordSummary } from '../../records';
import { isLogDue } from '../../supervision-log';
import {
  type RecordTodo,
  type RefusedTodo,
  sortByUrgency,
  TODO_GROUPS,
  type TodoItem,
} from '../domain/todoItems';

function getRefusedModule(
  database: LocalDatabase,
  { entityId, payload }: OutboxItem,
): RefusedTodo['module'] {
  if (payload.kind === 'submit') return payload.content.type;
  if (payload.entity === 'logEntry') return 'log';
  return findRecordSummary(database, entityId)?.type ?? null;
}

/** Returns what waits for the user, most urgent first and each record once. Badges count these. */
export function listTodoItems(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  nowMs: number,
): TodoItem[] {
  if (project.role === 'admin') return [];

  const refusedItems = listOutboxItems(database, {
    projectId: project.id,
    states: ['failed', 'conflict'],
  });
  const refusedByEntityId = new Map(refusedItems.map(item => [item.entityId, item]));
  const awaitingRecords = listAwaitingRecords(database, project, userId).filter(
    record => !refusedByEntityId.has(record.id),
  );

  const items: TodoItem[] = sortByUrgency(awaitingRecords, nowMs).map(({ id, status, type }) => ({
    group: status as RecordTodo['group'],
    id,
    module: type,
  }));
  for (const item of refusedByEntityId.values()) {
    items.push({
      group: 'refused',
      id: item.id,
      module: getRefusedModule(database, item),
      title: item.title,
      state: item.state,
    });
  }
  if (isLogDue(database, project, userId, nowMs))
    items.push({ group: 'log', id: 'log', module: 'log' });

  return TODO_GROUPS.flatMap(group => items.filter(item => item.group === group));
}
