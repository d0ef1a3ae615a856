import { useWorkspace } from '../../../shared/application/workspaceContext';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES, type SizedFile } from '../domain/fileRules';
import { useDownloadQuery } from './useDownloadQuery';

/**
 * Returns why a draft's file cannot be submitted. It is missing when neither the phone nor the
 * server has it. A large PDF is not downloaded to check that: its upload reports it.
 */
export function useFileProblem(file: SizedFile, isRefused: boolean): 'missing' | 'refused' | null {
  const { attachmentStore } = useWorkspace();
  const { error } = useDownloadQuery(['existenceCheck', file.id], async () => {
    const isLarge = file.sizeBytes > MAX_AUTOMATIC_DOWNLOAD_BYTES;
    if (isLarge || (await attachmentStore.hasFile(file))) return null;
    return attachmentStore.fetchFile(file, file.kind === 'photo' ? 'preview' : 'original');
  });
  if (hasErrorCode(error, 'not_found')) return 'missing';
  return isRefused ? 'refused' : null;
}
