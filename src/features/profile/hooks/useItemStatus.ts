import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { describeIdleItem, describeProgress } from '../domain/labels';

interface ItemStatus {
  statusText: string;
  /** Null unless the item is being sent. */
  uploadFraction: number | null;
}

export function useItemStatus(item: OutboxItem): ItemStatus {
  const upload = useSyncStatus('upload');
  const isSessionExpired = useSyncStatus('isSessionExpired');
  return upload?.itemId === item.id
    ? { statusText: describeProgress(item, upload), uploadFraction: upload.fraction }
    : { statusText: describeIdleItem(item, isSessionExpired), uploadFraction: null };
}
