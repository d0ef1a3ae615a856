import { t } from 'i18next';

import type { QualityRecord, RecordOfType, RoadProject } from '../../../shared/domain/models';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema/localTables';
import {
  canCreateRecord,
  getActionLabel,
  getWorkflowPosition,
  listAllowedActions,
  type RecordState,
  type RequestedAction,
} from '../../records';
import type { Submission } from './submissions';

export interface RecordDetail extends Submission {
  id: string;
  /** Null while the record exists only in the outbox. */
  record: QualityRecord | null;
  outboxItem: OutboxItem | null;
  /** The approved sample that a team first piece is compared with. */
  sample: RecordOfType<'firstPiece'> | null;
  /** Whether the author has edits that are not submitted yet. */
  hasDraft: boolean;
  /** Empty while a write is queued or in conflict, and in an archived project. */
  allowedActions: RequestedAction[];
  /** Whether the record is returned and its author is no longer a contractor on the project. */
  isOrphaned: boolean;
}

export function listAvailableActions(
  { record, outboxItem }: RecordState,
  project: RoadProject,
  userId: string,
): RequestedAction[] {
  const isBlocked = project.archived || (outboxItem !== null && outboxItem.state !== 'failed');
  if (!record || isBlocked) return [];
  return listAllowedActions(getWorkflowPosition(record, project.role, userId));
}

export function canDecide({ allowedActions }: RecordDetail): boolean {
  // Every status that awaits a decision allows `return`.
  return allowedActions.includes('return');
}

/** Returns whether the user can still make the write that the server refused. */
export function canCorrectWrite(
  { record, content, outboxItem, allowedActions }: RecordDetail,
  project: RoadProject,
): boolean {
  if (!record) return !project.archived && canCreateRecord(project.role, content.type);
  const payload = outboxItem?.payload;
  return allowedActions.includes(payload?.kind === 'action' ? payload.action : 'submit');
}

/** Returns the latest timeline entry as the parameters of a translation. */
export function getLatestActionTexts({ type, actions }: QualityRecord): {
  action?: string;
  name?: string;
} {
  const latest = actions.at(-1);
  return { action: latest && getActionLabel(type, latest.action), name: latest?.actorName };
}

/** Returns who must act next, or null when the record is final or orphaned. */
export function describeNextActor({
  record,
  outboxItem,
  allowedActions,
  isOrphaned,
}: RecordDetail): string | null {
  if (!record || outboxItem || isOrphaned) return null;
  const { status, actions } = record;
  switch (status) {
    case 'submitted':
    case 'returned':
    case 'issued':
    case 'replied':
      return t(
        `approvals.timeline.${allowedActions.length > 0 ? 'waitingForUser' : 'waitingForOther'}.${status}`,
        { name: actions[0]?.actorName },
      );
    default:
      return null;
  }
}
