import { t } from 'i18next';

import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../../../shared/domain/timeUnits';
import { formatElapsedTime } from '../../../shared/i18n/dateFormats';
import { describeError } from '../../../shared/i18n/describeError';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';

export function describeSignInError(error: Error): string {
  if (hasErrorCode(error, 'validation_failed') && error.body.fields?.email) {
    return t('auth.undeliverable');
  }
  // A rate limit lasts up to a day after many wrong codes, so its message names the duration.
  const seconds = hasErrorCode(error, 'rate_limited') ? error.body.retryAfterSeconds : undefined;
  if (!seconds) return describeError(error);
  const waitMs = Math.ceil(seconds / SECONDS_PER_MINUTE) * MS_PER_MINUTE;
  return t('auth.rateLimited', { duration: formatElapsedTime(0, waitMs) });
}
