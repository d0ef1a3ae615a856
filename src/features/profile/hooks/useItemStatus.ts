import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useUploadProgress } from '../../../shared/application/useUploadProgress';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { findProject } from '../../projects';
import { describeIdleItem, describeProgress } from '../domain/labels';

interface ItemStatus {
  statusText: string;
  /** Null unless the item is being sent. */
  uploadFraction: number | null;
}

export function useItemStatus(item: OutboxItem): ItemStatus {
  const upload = useUploadProgress(item.id);
  const isSessionExpired = useSyncStatus('isSessionExpired');
  const { data: isProjectLost = false } = useLocalQuery(
    ['isProjectLost', item.projectId],
    database => findProject(database, item.projectId) === null,
  );
  return upload
    ? { statusText: describeProgress(item, upload), uploadFraction: upload.fraction }
    : {
        statusText: describeIdleItem(item, { isSessionExpired, isProjectLost }),
        uploadFraction: null,
      };
}
