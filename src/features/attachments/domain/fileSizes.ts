import { t } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';

const BYTES_PER_KILOBYTE = 1_024;
const MAX_DISPLAYED_KILOBYTES = 999;

/** `340 KB` or `12.4 MB` */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes <= MAX_DISPLAYED_KILOBYTES
    ? t('attachments.size.kilobytes', { size: kilobytes })
    : t('attachments.size.megabytes', { size: (byteCount / BYTES_PER_MEGABYTE).toFixed(1) });
}
