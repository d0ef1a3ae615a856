import { useEffect, useMemo } from 'react';

import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { createSerialRunner } from '../../../shared/infrastructure/sync/createSerialRunner';
import { prefetchPreviews } from '../../attachments';
import { listPrefetchPhotoIds } from '../infrastructure/prefetchQueries';

/** After each successful pull, downloads the previews that the user will want without a signal. */
export function PhotoPrefetchEffect(): null {
  const workspace = useWorkspace();
  const hasProjectList = useSyncStatus('hasProjectList');
  const isPulling = useSyncStatus('isPulling');
  const pullError = useSyncStatus('pullError');
  const prefetchPhotos = useMemo(
    () =>
      createSerialRunner(() =>
        prefetchPreviews(workspace, listPrefetchPhotoIds(workspace.database, workspace.userId)),
      ),
    [workspace],
  );

  useEffect(() => {
    if (hasProjectList && !isPulling && !pullError) void prefetchPhotos();
  }, [hasProjectList, isPulling, prefetchPhotos, pullError]);
  return null;
}
