import { t } from 'i18next';

import { formatTime } from '../../../shared/i18n/dateFormats';
import { describeFailure } from '../../../shared/i18n/describeError';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import {
  getOperationFiles,
  type OutboxOperation,
} from '../../../shared/infrastructure/outbox/operations';
import type { UploadProgress } from '../../../shared/infrastructure/sync/SyncStatusStore';
import type { DraftHeader } from './draftBlocker';

export function getOperationLabel(operation: OutboxOperation): string {
  switch (operation.kind) {
    case 'submit':
      return t(`records.types.${operation.content.type}.name`);
    case 'action':
      return t(`profile.kinds.${operation.action}`);
    case 'delete':
      return t('profile.kinds.removal');
    case 'put':
      return t(`profile.kinds.${operation.entity}`);
  }
}

export function getDraftLabel({ kind, type }: DraftHeader): string {
  if (kind !== 'record') return t(`profile.kinds.${kind}`);
  return type ? t(`records.types.${type}.name`) : t('records.untitled');
}

export function describeProgress(
  item: OutboxItem,
  { fileNumber, fileCount }: UploadProgress,
): string {
  const file = getOperationFiles(item.payload)[fileNumber - 1];
  return file
    ? t(`profile.status.uploadingFile.${file.kind}`, { fileNumber, fileCount })
    : t('profile.status.uploading');
}

function describeWait({ lastError, nextAttemptAtMs }: OutboxItem): string {
  if (!lastError || nextAttemptAtMs === 0) return t('profile.status.nextInLine');
  const { code } = lastError;
  const cause = code === 'network' || code === 'storage_full' ? code : 'server';
  return t(`profile.status.retrying.${cause}`, { time: formatTime(nextAttemptAtMs) });
}

/** Returns why an item that is not being sent right now is still on the phone. */
export function describeIdleItem(
  item: OutboxItem,
  { isSessionExpired, isProjectLost }: { isSessionExpired: boolean; isProjectLost: boolean },
): string {
  switch (item.state) {
    case 'pending':
      return isSessionExpired ? t('profile.status.signInNeeded') : describeWait(item);
    case 'failed':
      return isProjectLost
        ? t('profile.status.projectLost')
        : describeFailure(item.lastError?.code ?? 'unexpected');
    case 'conflict':
      return t('sync.states.conflict');
    case 'kept':
      return t('profile.status.kept');
  }
}
