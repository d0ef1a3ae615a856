import type { JpegOptions } from '../../../shared/application/ports/JpegEncoder';
import type { Services } from '../../../shared/application/ports/Services';
import type { FileReference } from '../../../shared/infrastructure/files/AttachmentStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { runWithTemporaryPath } from './importSteps';

const THUMBNAIL_OPTIONS: JpegOptions = { maxDimension: 360, quality: 0.8 };

let previousRender: Promise<unknown> = Promise.resolve();

/** Renders one page at a time, because the bitmap of a large sheet takes tens of megabytes. */
function enqueueFirstPageRender({ pdfThumbnailer }: Services, pdfUri: string): Promise<string> {
  const render = previousRender.then(() => pdfThumbnailer.renderFirstPage(pdfUri));
  previousRender = render.catch(() => undefined);
  return render;
}

/** Stores a reduced copy of the image at `imagePath` as the thumbnail of `file`. */
export async function storeThumbnail(
  { attachmentStore }: Workspace,
  { fileStore, jpegEncoder }: Services,
  file: FileReference,
  imagePath: string,
): Promise<void> {
  const path = attachmentStore.getPath(file, 'thumbnail');
  const imageUri = await fileStore.getUri(imagePath);
  await fileStore.importFile(await jpegEncoder.encodeJpeg(imageUri, THUMBNAIL_OPTIONS), path);
  const sizeBytes = (await fileStore.getSize(path)) ?? 0;
  attachmentStore.markCached({ ...file, sizeBytes }, 'thumbnail');
}

/** Stores the first page of a PDF on the phone as its thumbnail. Rejects if it cannot be rendered. */
export async function storePdfThumbnail(
  workspace: Workspace,
  services: Services,
  file: FileReference,
): Promise<void> {
  const pdfUri = await services.fileStore.getUri(workspace.attachmentStore.getPath(file));
  const pageUri = await enqueueFirstPageRender(services, pdfUri);
  await runWithTemporaryPath(workspace, services, async pagePath => {
    await services.fileStore.importFile(pageUri, pagePath);
    await storeThumbnail(workspace, services, file, pagePath);
  });
}
