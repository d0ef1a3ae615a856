import dayjs from 'dayjs';

import type { JpegOptions } from '../../../shared/application/ports/JpegEncoder';
import type { Services } from '../../../shared/application/ports/Services';
import type { AttachedFile } from '../../../shared/domain/models';
import type { FileReference } from '../../../shared/infrastructure/files/AttachmentStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { FileRejectedError, MAX_PHOTO_BYTES } from '../domain/fileRules';
import { hasJpegSignature } from '../domain/fileSignatures';
import { readFileSample, runWithTemporaryPath, throwRejection } from './importSteps';
import { storeThumbnail } from './thumbnails';

const ENCODING_STEPS: JpegOptions[] = [
  { maxDimension: 2_560, quality: 0.8 },
  { maxDimension: 2_048, quality: 0.7 },
  { maxDimension: 1_600, quality: 0.6 },
  { maxDimension: 1_280, quality: 0.5 },
];

/** Writes the best encoding within MAX_PHOTO_BYTES to `targetPath` and returns its size. */
async function encodeWithinLimit(
  { fileStore, jpegEncoder }: Services,
  sourcePath: string,
  targetPath: string,
): Promise<number> {
  const sourceUri = await fileStore.getUri(sourcePath);
  for (const options of ENCODING_STEPS) {
    const encodedUri = await jpegEncoder
      .encodeJpeg(sourceUri, options)
      .catch((cause: unknown) => throwRejection('photoUndecodable', cause));
    await fileStore.importFile(encodedUri, targetPath);

    const sample = await readFileSample(fileStore, targetPath);
    if (!sample) throw new FileRejectedError('photoEmpty');
    if (!hasJpegSignature(sample.head)) throw new FileRejectedError('photoUndecodable');
    if (sample.sizeBytes <= MAX_PHOTO_BYTES) return sample.sizeBytes;
  }
  throw new FileRejectedError('photoTooLarge');
}

/** Stores a picked image of any format as an upright JPEG. A rejected image leaves no file. */
export async function importPhoto(
  workspace: Workspace,
  services: Services,
  temporaryUri: string,
): Promise<AttachedFile> {
  const { fileStore, operatingSystem } = services;
  const file: FileReference = { id: operatingSystem.createUuid(), kind: 'photo' };
  const path = workspace.attachmentStore.getPath(file);
  const takenAt = workspace.serverClock.getTimestamp();
  const name = `IMG_${dayjs(takenAt).format('YYYYMMDD_HHmmss')}.jpg`;

  try {
    const sizeBytes = await runWithTemporaryPath(workspace, services, async sourcePath => {
      // On a full disk, the picker returns the URI of an empty or absent file without an error.
      await fileStore
        .importFile(temporaryUri, sourcePath)
        .catch((cause: unknown) => throwRejection('photoEmpty', cause));
      if (!(await fileStore.getSize(sourcePath))) throw new FileRejectedError('photoEmpty');
      return encodeWithinLimit(services, sourcePath, path);
    });
    // Without a thumbnail, the original is shown. That is no reason to lose the photo.
    await storeThumbnail(workspace, services, file, path).catch(() => undefined);
    const sha256 = await fileStore.computeSha256(path);
    return { ...file, name, caption: '', sizeBytes, sha256, takenAt };
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
}
