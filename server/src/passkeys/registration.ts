import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import type { Knex } from 'knex';
import { ApiError } from '../http/errors.js';
import { getCurrentUser } from '../users/queries.js';
import {
  CEREMONY_TIMEOUT_MS,
  completeCredential,
  consumeChallenge,
  rejectCredential,
  storeChallenge,
} from './ceremony.js';
import { insertPasskey } from './queries.js';
import type { RelyingParty } from './relyingParty.js';
import type { Passkey, PasskeyChallenge, PasskeyRegistrationInput } from './schemas.js';

export async function createRegistrationChallenge(
  transaction: Knex.Transaction,
  relyingParty: RelyingParty,
): Promise<PasskeyChallenge> {
  const user = await getCurrentUser(transaction);
  const options = await generateRegistrationOptions({
    rpName: 'Kilopost',
    rpID: relyingParty.domain,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    timeout: CEREMONY_TIMEOUT_MS,
    excludeCredentials:
      await transaction('passkeys').select<{ id: string }[]>('credential_id as id'),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(transaction, options);
}

export async function registerPasskey(
  transaction: Knex.Transaction,
  relyingParty: RelyingParty,
  { challengeId, name, credential }: PasskeyRegistrationInput,
): Promise<Passkey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: completeCredential(credential),
    expectedChallenge: await consumeChallenge(transaction, challengeId),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.domain,
    requireUserVerification: true,
  }).catch(rejectCredential);
  if (registrationInfo?.credential.id !== credential.id) {
    throw new ApiError('passkey_invalid', 'attestationObject does not attest credential.id');
  }
  return insertPasskey(transaction, name, registrationInfo.credential);
}
