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
 * - `reentered`: it has been sent again since the restore
 * - `outdated`: the server has the record, without its latest timeline entries
 * - `missing`: somebody else has to enter it again, or its project is unavailable
 */
export type RecoveryStatus =
  'ownRecord' | 'ownReply' | 'ownLogEntry' | 'drafted' | 'reentered' | 'outdated' | 'missing';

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

/** Returns the first timeline entry of `lostRecord` that the server's `record` lacks. */
export function findFirstLostAction(
  lostRecord: QualityRecord,
  record: QualityRecord,
): ApprovalAction | undefined {
  return lostRecord.actions.find(({ id }) => !record.actions.some(action => action.id === id));
}
