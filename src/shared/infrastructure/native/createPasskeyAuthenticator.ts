import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type {
  PasskeyAuthenticator,
  PasskeyResult,
} from '../../application/ports/PasskeyAuthenticator';

async function mapOutcome(pendingCredential: Promise<object>): Promise<PasskeyResult> {
  try {
    return { status: 'completed', credential: { ...(await pendingCredential) } };
  } catch (cause) {
    // The library rejects with plain objects.
    const { error, message } = cause as PasskeyError;
    if (error === 'UserCancelled') return { status: 'cancelled' };
    if (error === 'NoCredentials') return { status: 'noCredential' };
    if (error === 'CredentialAlreadyExists') return { status: 'alreadyRegistered' };
    throw new Error(`the passkey request failed with ${error}: ${message}`, { cause });
  }
}

/** Both platforms refuse passkeys unless the app is associated with `passkeyDomain`. */
export function createPasskeyAuthenticator(
  passkeyDomain: string | undefined,
): PasskeyAuthenticator {
  return {
    isSupported: () => Boolean(passkeyDomain) && Passkey.isSupported(),
    createCredential: options =>
      mapOutcome(Passkey.create(options as unknown as PasskeyCreateRequest)),
    getCredential: options => mapOutcome(Passkey.get(options as unknown as PasskeyGetRequest)),
  };
}
