import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type {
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
  if (entity === 'record') return data.attachments;
  const { fileAttachmentId: id, fileSizeBytes: sizeBytes, createdAt: takenAt } = data;
  return [
    { id, kind: 'pdf', name: `${data.number}.pdf`, caption: '', sha256: '', sizeBytes, takenAt },
  ];
}
