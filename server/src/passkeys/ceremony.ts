import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import type { PasskeyChallenge } from './schemas.js';

/** Equal to the lifetime of a row in `passkey_challenges`. */
export const CEREMONY_TIMEOUT_MS = 300_000;

interface ReceivedCredential<Response> {
  id: string;
  response: Response;
}

interface CompleteCredential<Response> extends ReceivedCredential<Response> {
  rawId: string;
  type: 'public-key';
  clientExtensionResults: object;
}

/** Adds the fields that the library requires, which carry no information and which phones may omit. */
export function completeCredential<Response>(
  credential: ReceivedCredential<Response>,
): CompleteCredential<Response> {
  return { ...credential, rawId: credential.id, type: 'public-key', clientExtensionResults: {} };
}

/** The library throws a plain error that names the failed check, such as an unexpected origin. */
export function rejectCredential(error: Error): never {
  throw new ApiError('passkey_invalid', error.message);
}

export async function storeChallenge(
  database: Knex,
  options: { challenge: string },
): Promise<PasskeyChallenge> {
  const challengeId = await selectValue<string>(database, 'app.store_passkey_challenge(?)', [
    options.challenge,
  ]);
  return { challengeId, options };
}

export async function consumeChallenge(database: Knex, challengeId: string): Promise<string> {
  const challenge = await selectValue<string | null>(database, 'app.consume_passkey_challenge(?)', [
    challengeId,
  ]);
  if (challenge === null) {
    throw new ApiError('passkey_invalid', `challenge ${challengeId} is unknown, used or expired`);
  }
  return challenge;
}
