import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { DocumentContent } from '../domain/documentModel';
import { type GeneratedDocument, generateDocument } from '../infrastructure/generateDocument';

interface DocumentGeneration {
  query: UseQueryResult<GeneratedDocument>;
  /** From 0 to 1. */
  progress: number;
}

/** Generates the PDF on mount. Unmounting cancels the generation and deletes the file. */
export function useGeneratedDocument(content: DocumentContent): DocumentGeneration {
  const services = useServices();
  const workspace = useWorkspace();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: createFileKey(['generatedDocument', useId()]),
    queryFn: ({ signal }) => {
      setProgress(0);
      return generateDocument(workspace, services, content, { signal, onProgress: setProgress });
    },
  });

  const path = query.data?.path;
  useEffect(() => {
    if (path === undefined) return undefined;
    // The next launch deletes a temporary file that remains.
    return () => void services.fileStore.deleteFile(path).catch(() => undefined);
  }, [path, services]);

  return { query, progress };
}
