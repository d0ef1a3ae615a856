import type { RoadProject } from '../../../shared/domain/models';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import type {
  DeleteOperation,
  FailureCode,
  PutOperation,
} from '../../../shared/infrastructure/outbox/operations';
import { canCreateRecord } from '../../records';

const MIN_SERVER_ERROR_COUNT = 3;
/** Refusals that no edit of the write can resolve. */
const FINAL_REFUSAL_CODES: FailureCode[] = ['forbidden', 'member_removed'];

export type OutboxAction =
  'correct' | 'merge' | 'openRecord' | 'recover' | 'reload' | 'retry' | 'discard';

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

/** A removal or a role change has no form that could be reopened. */
function hasEditor(operation: PutOperation | DeleteOperation): boolean {
  if (operation.kind === 'delete') return false;
  return operation.entity !== 'member' || operation.data.status === 'invited';
}

function listEditActions(
  { payload, state, lastError }: OutboxItem,
  project: RoadProject | null,
): OutboxAction[] {
  if (!project || project.archived) return [];
  const isSuperseded = state === 'kept' || lastError?.code === 'invalid_transition';
  if (payload.kind === 'submit') {
    if (!canCreateRecord(project.role, payload.content.type)) return [];
    return [isSuperseded ? 'recover' : 'correct'];
  }
  const isCorrectable =
    !isSuperseded && !FINAL_REFUSAL_CODES.some(code => code === lastError?.code);
  if (payload.kind === 'action') {
    // A decision is made again only on the record's screen, with its latest version in view.
    return [payload.action === 'reply' && isCorrectable ? 'correct' : 'openRecord'];
  }
  return isCorrectable && hasEditor(payload) ? ['correct'] : [];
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
