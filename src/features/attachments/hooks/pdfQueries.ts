import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { SizedFile } from '../domain/fileRules';
import { fetchPdf, fetchPdfThumbnail } from '../infrastructure/pdfCopies';
import { useDownloadQuery } from './useDownloadQuery';

type PdfFetcher = (file: SizedFile, onProgress: (fraction: number) => void) => Promise<string>;

function createThumbnailKey(file: SizedFile): QueryKey {
  return ['pdfThumbnail', file.id];
}

/** Returns the URI of the first page's image, or null while there is none. */
export function usePdfThumbnailUri(file: SizedFile): string | null {
  const workspace = useWorkspace();
  const services = useServices();
  const { data: uri = null } = useDownloadQuery(
    createThumbnailKey(file),
    async () => {
      const path = await fetchPdfThumbnail(workspace, services, file);
      return path && services.fileStore.getUri(path);
    },
    { shouldRetainResult: true },
  );
  return uri;
}

/** Returns a function that puts a PDF on the phone, refreshes its thumbnail and returns its path. */
export function usePdfFetcher(): PdfFetcher {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return async (file, onProgress) => {
    const path = await fetchPdf(workspace, file, onProgress);
    void queryClient.invalidateQueries({ queryKey: createFileKey(createThumbnailKey(file)) });
    return path;
  };
}
