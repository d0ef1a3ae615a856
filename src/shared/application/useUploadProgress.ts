import { useSyncExternalStore } from 'react';

import type { UploadProgress } from '../infrastructure/sync/SyncStatusStore';
import { useWorkspace } from './workspaceContext';

/** Returns null unless the outbox item is being sent. */
export function useUploadProgress(itemId: string | undefined): UploadProgress | null {
  const { statusStore } = useWorkspace();
  return useSyncExternalStore(statusStore.addListener, () =>
    itemId === undefined ? null : statusStore.findUpload(itemId),
  );
}
