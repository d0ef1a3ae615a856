import type { Services } from '../../../shared/application/ports/Services';
import type { AttachedFile } from '../../../shared/domain/models';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';

/**
 * Copies `files` to new ids, because an id belongs to one record. A file that only the server has
 * is downloaded first. One that exists nowhere stays in the list, where the editor marks it.
 */
export async function copyAttachedFiles(
  { attachmentStore }: Workspace,
  { fileStore, operatingSystem }: Services,
  files: AttachedFile[],
): Promise<AttachedFile[]> {
  const copies: AttachedFile[] = [];
  for (const file of files) {
    const copy = { ...file, id: operatingSystem.createUuid() };
    try {
      const sourcePath = await attachmentStore.fetchFile(file, 'original');
      await fileStore.copyFile(sourcePath, attachmentStore.getPath(copy));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    copies.push(copy);
  }
  return copies;
}
