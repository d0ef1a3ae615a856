import { useQuery } from '@tanstack/react-query';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { FileVariant } from '../../../shared/infrastructure/files/AttachmentStore';
import { fetchPhoto, findSmallerPhoto } from '../infrastructure/photoCopies';
import { useDownloadQuery } from './useDownloadQuery';

interface PhotoSource {
  uri: string | null;
  error: Error | null;
}

/** Returns the URI of `variant`, or of a smaller copy until `variant` is on the phone. */
export function usePhotoSource(photoId: string, variant: FileVariant): PhotoSource {
  const workspace = useWorkspace();
  const { fileStore } = useServices();
  const { data: uri, error } = useDownloadQuery(
    ['photo', photoId, variant],
    async () => fileStore.getUri(await fetchPhoto(workspace, photoId, variant)),
    { shouldRetainResult: true },
  );
  const { data: fallbackUri = null } = useQuery({
    queryKey: createFileKey(['smallerPhoto', photoId, variant, workspace.userId]),
    queryFn: async () => {
      const path = await findSmallerPhoto(workspace, photoId, variant);
      return path && fileStore.getUri(path);
    },
    enabled: variant !== 'thumbnail' && uri === undefined,
  });
  return { uri: uri ?? fallbackUri, error };
}
