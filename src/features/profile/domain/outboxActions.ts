import type { RoadProject } from '../../../shared/domain/models';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { canCreateRecord } from '../../records';

const MIN_SERVER_ERROR_COUNT = 3;

export type OutboxAction = 'correct' | 'merge' | 'recover' | 'reload' | 'retry' | 'discard';

/**
 * The server rolls back a request that ends in `internal_error`, so the outcome is known. After any
 * other failure of a pending item, the server may have applied it.
 */
export function hasRepeatedServerErrors({ state, attempts, lastError }: OutboxItem): boolean {
  return (
    state === 'pending' &&
    lastError?.code === 'internal_error' &&
    attempts >= MIN_SERVER_ERROR_COUNT
  );
}

/** Returns whether a log entry was refused because another phone wrote the same day. */
export function isLogConflict({ entity, state, lastError }: OutboxItem): boolean {
  const hasVersionConflict = entity === 'logEntry' && (state === 'conflict' || state === 'kept');
  return hasVersionConflict || lastError?.code === 'duplicate_log_entry';
}

function listEditActions(
  { payload, state, lastError }: OutboxItem,
  project: RoadProject | null,
): OutboxAction[] {
  if (!project || project.archived) return [];
  const hasRecordMovedOn = state === 'kept' || lastError?.code === 'invalid_transition';
  if (payload.kind === 'submit') {
    if (!canCreateRecord(project.role, payload.content.type)) return [];
    return [hasRecordMovedOn ? 'recover' : 'correct'];
  }
  const hasEditor = payload.kind !== 'delete' && payload.entity !== 'drawing';
  return hasEditor && !hasRecordMovedOn && lastError?.code !== 'forbidden' ? ['correct'] : [];
}

/** Returns what the user can do, with the main action first. `project` is null once it is lost. */
export function listOutboxActions(item: OutboxItem, project: RoadProject | null): OutboxAction[] {
  if (isLogConflict(item) && project?.role === 'supervisor' && !project.archived) {
    return ['merge', 'discard'];
  }
  switch (item.state) {
    case 'pending':
      return hasRepeatedServerErrors(item)
        ? ['retry', ...listEditActions(item, project), 'discard']
        : ['retry'];
    case 'failed':
      return [...listEditActions(item, project), 'retry', 'discard'];
    case 'conflict':
      return project ? ['reload', 'discard'] : ['discard'];
    case 'kept':
      return [...listEditActions(item, project), 'discard'];
  }
}
