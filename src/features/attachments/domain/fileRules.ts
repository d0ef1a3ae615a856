import { t } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';
import type { AttachedFile } from '../../../shared/domain/models';
import { UserFacingError } from '../../../shared/i18n/describeError';

export const MAX_ATTACHMENT_COUNT = 30;
export const MAX_CAPTION_LENGTH = 1_000;
export const MAX_PHOTO_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_PDF_BYTES = 50 * BYTES_PER_MEGABYTE;
/** A larger file is downloaded only when the user asks for it. */
export const MAX_AUTOMATIC_DOWNLOAD_BYTES = 2 * BYTES_PER_MEGABYTE;

export type SizedFile = Pick<AttachedFile, 'id' | 'kind' | 'sizeBytes'>;

export type RejectionReason =
  | 'photoEmpty'
  | 'photoUndecodable'
  | 'photoTooLarge'
  | 'pdfEmpty'
  | 'pdfTooLarge'
  | 'notPdf'
  | 'pdfTruncated'
  | 'pdfPasswordProtected'
  | 'pdfDamaged';

/** A picked file cannot be attached. */
export class FileRejectedError extends UserFacingError {
  constructor(reason: RejectionReason, options?: ErrorOptions) {
    super(t(`attachments.rejections.${reason}`), options);
    this.name = 'FileRejectedError';
  }
}
