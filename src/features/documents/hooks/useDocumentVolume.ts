import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import {
  type DocumentSubject,
  type DocumentVolume,
  findDocumentVolume,
} from '../infrastructure/documentQueries';

/** Reads once, unlike `useLocalQuery`, so that a sync does not replace the open document. */
export function useDocumentVolume(
  subject: DocumentSubject,
  volumeNumber: number,
): UseQueryResult<DocumentVolume | null> {
  const project = useCurrentProject();
  const { database } = useWorkspace();
  return useQuery({
    queryKey: createFileKey(['documentVolume', subject, volumeNumber]),
    queryFn: () => findDocumentVolume(database, project, subject, volumeNumber),
    structuralSharing: false,
  });
}
