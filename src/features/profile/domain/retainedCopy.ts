import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type {
  ApprovalAction,
  AttachedFile,
  Drawing,
  QualityRecord,
  SupervisionLogEntry,
} from '../../../shared/domain/models';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { getTypedText } from '../../../shared/infrastructure/outbox/getOperationText';
import { getRecordText } from './recordText';

/** A server copy that the server lost when it was restored from a backup. */
export type RetainedCopy = { id: string; projectId: string } & (
  | { entity: 'record'; data: QualityRecord }
  | { entity: 'logEntry'; data: SupervisionLogEntry }
  | { entity: 'drawing'; data: Drawing }
);

/**
 * - `ownRecord`, `ownReply`, `ownLogEntry`: the user wrote it and can send it again
 * - `drafted`: the user has a draft of the record
 * - `queued`: the outbox has a write of it, which the server has not accepted yet
 * - `reentered`: it has been sent again since the restore
 * - `outdated`: the server has the record, without its latest timeline entries
 * - `missing`: somebody else has to enter it again, or its project is unavailable
 */
export type RecoveryStatus =
  | 'ownRecord'
  | 'ownReply'
  | 'ownLogEntry'
  | 'drafted'
  | 'queued'
  | 'reentered'
  | 'outdated'
  | 'missing';

export function getCopyTitle({ entity, data }: RetainedCopy): string {
  if (entity === 'logEntry') return joinParts(formatFullDate(data.date), data.authorName);
  return data.title;
}

export function getCopyLabel({ entity, data }: RetainedCopy): string {
  if (entity === 'logEntry') return t('profile.kinds.logEntry');
  return entity === 'record'
    ? joinParts(data.serialNo, t(`records.types.${data.type}.name`))
    : joinParts(`${data.number} ${data.revision}`, t('profile.kinds.drawing'));
}

export function getCopySavedAt({ entity, data }: RetainedCopy): string {
  return entity === 'drawing' ? data.createdAt : data.updatedAt;
}

export function getCopyText({ entity, data }: RetainedCopy): string {
  if (entity !== 'record') return getTypedText(data);
  const latestSnapshot = data.actions.flatMap(action => action.snapshot ?? []).at(-1);
  return getRecordText(data, latestSnapshot?.workItemPath);
}

/** Of these files, only those that were uploaded or viewed on this phone still open. */
export function getCopyFiles({ entity, data }: RetainedCopy): AttachedFile[] {
  if (entity === 'logEntry') return [];
  if (entity === 'record') return data.attachments.filter(file => !file.isRemoved);
  const { fileAttachmentId: id, fileSizeBytes: sizeBytes, createdAt: takenAt } = data;
  return [
    { id, kind: 'pdf', name: `${data.number}.pdf`, caption: '', sha256: '', sizeBytes, takenAt },
  ];
}

/** Returns the timeline entries of `record` that `otherRecord` lacks. */
function listExclusiveActions(record: QualityRecord, otherRecord: QualityRecord): ApprovalAction[] {
  return record.actions.filter(({ id }) => !otherRecord.actions.some(action => action.id === id));
}

/** Returns whether anybody has acted on the server's `record` since the restore. */
export function hasNewActions(lostRecord: QualityRecord, record: QualityRecord): boolean {
  return listExclusiveActions(record, lostRecord).length > 0;
}

/** Returns whether the server lost a submission and has received none in its place. */
export function hasLostSubmission(lostRecord: QualityRecord, record: QualityRecord): boolean {
  const isSubmission = ({ action }: ApprovalAction): boolean =>
    action === 'submit' || action === 'resubmit';
  return (
    listExclusiveActions(lostRecord, record).some(isSubmission) &&
    !listExclusiveActions(record, lostRecord).some(isSubmission)
  );
}

/** Returns the earliest lost reply that no reply since the restore has replaced. */
export function findNextLostReply(
  lostRecord: QualityRecord,
  record: QualityRecord,
): ApprovalAction | undefined {
  const isReply = ({ action }: ApprovalAction): boolean => action === 'reply';
  const newReplyCount = listExclusiveActions(record, lostRecord).filter(isReply).length;
  return listExclusiveActions(lostRecord, record).filter(isReply)[newReplyCount];
}
