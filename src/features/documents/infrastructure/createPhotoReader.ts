import type { Services } from '../../../shared/application/ports/Services';
import type { FileReference } from '../../../shared/infrastructure/files/AttachmentStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { classifyError } from '../../../shared/infrastructure/outbox/failures';

/** About 270 dots per inch at the printed size. */
const PRINT_OPTIONS = { maxDimension: 800, quality: 0.55 };

/**
 * Returns a function that reads a reduced, upright copy of a photo, or null when the photo cannot be
 * downloaded or decoded. It rejects only when the storage is full.
 */
export function createPhotoReader(
  { attachmentStore }: Workspace,
  { fileStore, jpegEncoder, operatingSystem }: Services,
): (photoId: string) => Promise<Uint8Array | null> {
  const reducedPath = attachmentStore.getTemporaryPath(`${operatingSystem.createUuid()}.jpg`);
  // After one network failure, each further download would only wait for its own timeout.
  let canDownload = true;

  async function findSourcePath(photo: FileReference): Promise<string | null> {
    for (const variant of ['preview', 'original'] as const) {
      if (await attachmentStore.hasFile(photo, variant))
        return attachmentStore.getPath(photo, variant);
    }
    return canDownload ? attachmentStore.fetchFile(photo, 'preview') : null;
  }

  async function readReducedCopy(sourcePath: string): Promise<Uint8Array> {
    const uri = await jpegEncoder.encodeJpeg(await fileStore.getUri(sourcePath), PRINT_OPTIONS);
    await fileStore.importFile(uri, reducedPath);
    const bytes = await fileStore.readBytes(reducedPath);
    await fileStore.deleteFile(reducedPath);
    return bytes;
  }

  return async photoId => {
    try {
      const sourcePath = await findSourcePath({ id: photoId, kind: 'photo' });
      return sourcePath === null ? null : await readReducedCopy(sourcePath);
    } catch (error) {
      const { code } = classifyError(error);
      if (code === 'storage_full') throw error;
      if (code === 'network') canDownload = false;
      return null;
    }
  };
}
