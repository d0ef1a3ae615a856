import { t } from 'i18next';

import type { AttachedFile } from '../../../shared/domain/models';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';

export function getPdfTitle(file: AttachedFile): string {
  return file.name || t('attachments.field.pdf');
}

/** Returns a PDF's name, or a photo's number among the photos of `files`. */
export function getFileTitle(file: AttachedFile, files: AttachedFile[]): string {
  if (file.kind === 'pdf') return getPdfTitle(file);
  const photoIndex = files.filter(({ kind }) => kind === 'photo').indexOf(file);
  return t('attachments.photoNumber', { number: photoIndex + 1 });
}

/** `takenAt` is the time of the import. A photo from the gallery can be much older. */
export function formatAddedTime({ takenAt }: AttachedFile): string {
  return t('attachments.addedAt', { time: formatFullDateTime(takenAt) });
}
