import type { PickedDocument } from '../../../shared/application/ports/DocumentPicker';
import type { Services } from '../../../shared/application/ports/Services';
import type { AttachedFile } from '../../../shared/domain/models';
import type { FileReference } from '../../../shared/infrastructure/files/AttachmentStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { FileRejectedError, MAX_PDF_BYTES } from '../domain/fileRules';
import { hasPdfEncryptionEntry, hasPdfEndMarker, hasPdfSignature } from '../domain/fileSignatures';
import { readFileSample, throwRejection } from './importSteps';
import { storePdfThumbnail } from './thumbnails';

/** The server accepts 255 UTF-16 code units, and a code point takes up to two. */
const MAX_NAME_CODE_POINTS = 127;

/** Stores a picked PDF that is complete and renders. A rejected document leaves no file. */
export async function importPdf(
  workspace: Workspace,
  services: Services,
  pickedDocument: PickedDocument,
): Promise<AttachedFile> {
  const { fileStore, operatingSystem } = services;
  const file: FileReference = { id: operatingSystem.createUuid(), kind: 'pdf' };
  const path = workspace.attachmentStore.getPath(file);

  try {
    await fileStore.importFile(pickedDocument.temporaryUri, path);
    const sample = await readFileSample(fileStore, path);
    if (!sample) throw new FileRejectedError('pdfEmpty');
    if (!hasPdfSignature(sample.head)) throw new FileRejectedError('notPdf');
    if (sample.sizeBytes > MAX_PDF_BYTES) throw new FileRejectedError('pdfTooLarge');
    if (!hasPdfEndMarker(sample.tail)) throw new FileRejectedError('pdfTruncated');

    // A PDF that only restricts editing is also encrypted, but renders without a password.
    await storePdfThumbnail(workspace, services, file).catch((cause: unknown) => {
      const isEncrypted = [sample.head, sample.tail].some(hasPdfEncryptionEntry);
      throwRejection(isEncrypted ? 'pdfPasswordProtected' : 'pdfDamaged', cause);
    });

    return {
      ...file,
      name: Array.from(pickedDocument.name).slice(0, MAX_NAME_CODE_POINTS).join(''),
      caption: '',
      sizeBytes: sample.sizeBytes,
      sha256: await fileStore.computeSha256(path),
      takenAt: workspace.serverClock.getTimestamp(),
    };
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
}
