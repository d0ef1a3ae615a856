import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useUploadProgress } from '../../../shared/application/useUploadProgress';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { describeIdleItem, describeProgress } from '../domain/labels';

interface ItemStatus {
  statusText: string;
  /** Null unless the item is being sent. */
  uploadFraction: number | null;
}

export function useItemStatus(item: OutboxItem): ItemStatus {
  const upload = useUploadProgress(item.id);
  const isSessionExpired = useSyncStatus('isSessionExpired');
  return upload
    ? { statusText: describeProgress(item, upload), uploadFraction: upload.fraction }
    : { statusText: describeIdleItem(item, isSessionExpired), uploadFraction: null };
}
