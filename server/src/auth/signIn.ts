import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { describeError } from '../http/logging.js';
import { UndeliverableMailError } from '../mail/mailer.js';
import { activateInvitations } from '../members/queries.js';
import type { Services } from '../services.js';
import { getCurrentUser } from '../users/queries.js';
import {
  generateSignInCode,
  generateToken,
  hashCredential,
  hashSignInCode,
} from './credentials.js';
import { consumeRateLimit, refundRateLimit } from './rateLimits.js';
import type { CodeRequestInput, CodeVerificationInput, Session } from './schemas.js';
import { createSignInMail } from './signInMail.js';

export async function sendSignInCode(
  services: Services,
  { email, language }: CodeRequestInput,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(services, 'codesPerIpAddress', ipAddress);
  await consumeRateLimit(services, 'codesPerAddress', email);

  const code = generateSignInCode();
  await selectValue(services.database, 'app.store_sign_in_code(?, ?, ?)', [
    email,
    hashSignInCode(services.authSecret, email, code),
    language,
  ]);

  try {
    await services.mailer.sendMail(createSignInMail(email, code, language));
  } catch (error) {
    services.logger.error({ error: describeError(error) }, 'sending a sign-in code failed');
    if (error instanceof UndeliverableMailError) {
      throw createFieldError('email', 'was refused permanently by the mail server');
    }
    // Retries during an outage must not lock the address out afterwards.
    await refundRateLimit(services, 'codesPerAddress', email);
    throw new ApiError('mail_unavailable', 'the mail server did not accept the message');
  }
}

/** Ends any kind of sign-in, in the transaction in which `app.create_session` stored `token`. */
export async function completeSignIn(
  transaction: Knex.Transaction,
  token: string,
): Promise<Session> {
  await activateInvitations(transaction);
  return { token, user: await getCurrentUser(transaction) };
}

export async function verifySignInCode(
  services: Services,
  { email, code }: CodeVerificationInput,
): Promise<Session> {
  // Counted in advance, so that concurrent attempts cannot exceed the limit.
  await consumeRateLimit(services, 'failedAttemptsPerAddress', email);

  // A refusal is thrown only after commit, which keeps the code's failed attempt count.
  const result = await services.database.transaction(async transaction => {
    const token = generateToken();
    const outcome = await selectValue<'verified' | 'invalid' | 'expired'>(
      transaction,
      'app.verify_sign_in_code(?, ?, ?)',
      [
        email,
        hashSignInCode(services.authSecret, email, code),
        hashCredential(services.authSecret, token),
      ],
    );
    return outcome === 'verified' ? completeSignIn(transaction, token) : outcome;
  });

  if (result === 'invalid') {
    throw new ApiError('code_invalid', 'code is not the latest unused one sent to this address');
  }
  await refundRateLimit(services, 'failedAttemptsPerAddress', email);
  if (result === 'expired') {
    throw new ApiError('code_expired', 'code is over 10 minutes old or had 5 failed attempts');
  }
  return result;
}
