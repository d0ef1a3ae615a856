import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '../infrastructure/sync/SyncStatusStore';
import { useWorkspace } from './workspaceContext';

/** Returns one field of the sync status, and renders again only when that field changes. */
export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  const { statusStore } = useWorkspace();
  return useSyncExternalStore(statusStore.addListener, () => statusStore.getStatus()[key]);
}
