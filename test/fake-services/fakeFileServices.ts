import type { FileSharer, ShareRequest } from '../../src/shared/application/ports/FileSharer';
import type { JpegEncoder } from '../../src/shared/application/ports/JpegEncoder';
import type { PdfThumbnailer } from '../../src/shared/application/ports/PdfThumbnailer';
import { createJpegBytes, inspectPdf, isDecodableImage } from '../support/sampleFiles';
import type { FakeFileStore } from './FakeFileStore';

/** About what a detailed site photo takes at the highest quality. */
const BYTES_PER_PIXEL = 0.4;

export function createFakeJpegEncoder(fileStore: FakeFileStore): JpegEncoder {
  return {
    async encodeJpeg(sourceUri, { maxDimension, quality }) {
      const bytes = fileStore.findBytesByUri(sourceUri);
      if (!bytes || !isDecodableImage(bytes)) throw new Error(`${sourceUri} is not an image`);
      const sizeBytes = Math.min(
        bytes.length,
        Math.round(maxDimension ** 2 * quality * BYTES_PER_PIXEL),
      );
      return fileStore.createTemporaryFile(createJpegBytes(sizeBytes));
    },
  };
}

export function createFakePdfThumbnailer(fileStore: FakeFileStore): PdfThumbnailer {
  return {
    async renderFirstPage(pdfUri) {
      const result = inspectPdf(fileStore.findBytesByUri(pdfUri));
      if (typeof result === 'string') throw new Error(`${pdfUri} is ${result}`);
      return fileStore.createTemporaryFile(createJpegBytes());
    },
  };
}

export function createFakeFileSharer(fileStore: FakeFileStore) {
  const sharedFiles: (ShareRequest & { bytes: Uint8Array })[] = [];
  const shareFile: FileSharer['shareFile'] = async request => {
    sharedFiles.push({ ...request, bytes: await fileStore.readBytes(request.path) });
  };
  return { sharedFiles, shareFile };
}
