import type { Services } from '../../../shared/application/ports/Services';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES, type SizedFile } from '../domain/fileRules';
import { storePdfThumbnail } from './thumbnails';

/** Returns the PDF's path. After a download, the queries that show what is on the phone run again. */
export async function fetchPdf(
  { attachmentStore, notifyDataChanged }: Workspace,
  file: SizedFile,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const isOnPhone = await attachmentStore.hasFile(file);
  const path = await attachmentStore.fetchFile(file, 'original', onProgress);
  if (!isOnPhone) notifyDataChanged();
  return path;
}

/** Returns the path of the first page's image, or null for a large PDF that is not on the phone. */
export async function fetchPdfThumbnail(
  workspace: Workspace,
  services: Services,
  file: SizedFile,
): Promise<string | null> {
  const { attachmentStore } = workspace;
  if (!(await attachmentStore.hasFile(file, 'thumbnail'))) {
    const isLarge = file.sizeBytes > MAX_AUTOMATIC_DOWNLOAD_BYTES;
    if (isLarge && !(await attachmentStore.hasFile(file))) return null;
    await fetchPdf(workspace, file);
    await storePdfThumbnail(workspace, services, file);
  }
  return attachmentStore.getPath(file, 'thumbnail');
}
