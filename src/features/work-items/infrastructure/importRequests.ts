import { t } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';
import { UserFacingError } from '../../../shared/i18n/describeError';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { ImportReport } from '../domain/importPreview';

const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

interface ImportRequest {
  projectId: string;
  filePath: string;
  isDryRun: boolean;
  onUploadProgress?: (fraction: number) => void;
}

/** Safe to repeat: the server adds only the work items that the project lacks. */
export async function sendImportFile(
  { api, fileStore }: Workspace,
  { projectId, filePath, isDryRun, onUploadProgress }: ImportRequest,
): Promise<ImportReport> {
  const sizeError = new UserFacingError(t('workItemImport.tooLarge'));
  if (((await fileStore.getSize(filePath)) ?? 0) > MAX_FILE_BYTES) throw sizeError;

  const body = new FormData();
  await fileStore.appendFilePart(body, filePath, 'application/octet-stream');
  try {
    return await api.sendRequest<ImportReport>('POST', `/projects/${projectId}/work-items/import`, {
      body,
      params: { dryRun: isDryRun },
      onUploadProgress,
    });
  } catch (error) {
    throw hasErrorCode(error, 'file_too_large') ? sizeError : error;
  }
}
