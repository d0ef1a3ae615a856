import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { Knex } from 'knex';
import { generateToken, hashCredential } from '../auth/credentials.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import type { Session } from '../auth/schemas.js';
import { completeSignIn } from '../auth/signIn.js';
import { selectValue } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import {
  CEREMONY_TIMEOUT_MS,
  completeCredential,
  consumeChallenge,
  rejectCredential,
  storeChallenge,
} from './ceremony.js';
import { requireRelyingParty } from './relyingParty.js';
import type { PasskeyChallenge, PasskeySignInInput } from './schemas.js';

interface PasskeyRow {
  id: string;
  publicKey: Buffer<ArrayBuffer>;
  counter: number;
}

async function lockPasskey(
  transaction: Knex.Transaction,
  credentialId: string,
): Promise<PasskeyRow> {
  const passkey = await transaction
    .from<object>(transaction.raw('app.lock_passkey(?)', [credentialId]))
    .first<PasskeyRow | undefined>('id', 'public_key as publicKey', 'signature_count as counter');
  if (!passkey) {
    throw new ApiError('passkey_unknown', 'credential.id was removed or never registered');
  }
  return passkey;
}

/** The options name no credential: the phone offers the passkeys that it holds for the domain. */
export async function createSignInChallenge(
  services: Services,
  ipAddress: string,
): Promise<PasskeyChallenge> {
  const { domain } = requireRelyingParty(services);
  await consumeRateLimit(services, 'challengesPerIpAddress', ipAddress);
  const options = await generateAuthenticationOptions({
    rpID: domain,
    timeout: CEREMONY_TIMEOUT_MS,
    userVerification: 'required',
  });
  return storeChallenge(services.database, options);
}

export async function signInWithPasskey(
  services: Services,
  { challengeId, credential }: PasskeySignInInput,
): Promise<Session> {
  const { domain, origins } = requireRelyingParty(services);
  // Outside the transaction, so that a failed attempt also consumes the challenge.
  const expectedChallenge = await consumeChallenge(services.database, challengeId);

  return services.database.transaction(async transaction => {
    const { id, publicKey, counter } = await lockPasskey(transaction, credential.id);
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: completeCredential(credential),
      credential: { id: credential.id, publicKey, counter },
      expectedChallenge,
      expectedOrigin: origins,
      expectedRPID: domain,
      requireUserVerification: true,
    }).catch(rejectCredential);
    if (!verified) {
      throw new ApiError('passkey_invalid', "signature does not match the passkey's public key");
    }

    const token = generateToken();
    await selectValue(transaction, 'app.create_passkey_session(?, ?, ?)', [
      id,
      authenticationInfo.newCounter,
      hashCredential(services.authSecret, token),
    ]);
    return completeSignIn(transaction, token);
  });
}
