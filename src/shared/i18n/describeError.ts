import { t } from 'i18next';

import { classifyError } from '../infrastructure/outbox/failures';
import type { FailureCode } from '../infrastructure/outbox/operations';

/** An error whose message is already translated and in the user's words. */
export class UserFacingError extends Error {}

export function describeFailure(code: FailureCode): string {
  // A newer server may send a code that this version of the app does not know.
  return t([`errors.${code}`, 'errors.unexpected']);
}

/** Returns the cause of any error and what to do about it, in the user's words. */
export function describeError(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : describeFailure(classifyError(error).code);
}
