import type {
  PasskeyAuthenticator,
  PasskeyResult,
  WebAuthnJson,
} from '../../src/shared/application/ports/PasskeyAuthenticator';

async function getCeremonyResult(ceremony: Promise<Credential | null>): Promise<PasskeyResult> {
  try {
    // Serializing a PublicKeyCredential gives the JSON form that the server verifies.
    return {
      status: 'completed',
      credential: JSON.parse(JSON.stringify(await ceremony)) as WebAuthnJson,
    };
  } catch (error) {
    const errorName = error instanceof DOMException ? error.name : '';
    if (errorName === 'NotAllowedError') return { status: 'cancelled' };
    if (errorName === 'InvalidStateError') return { status: 'alreadyRegistered' };
    throw error;
  }
}

export const browserPasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options: unknown) => {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return getCeremonyResult(navigator.credentials.create({ publicKey }));
  },
  getCredential: (options: unknown) => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return getCeremonyResult(navigator.credentials.get({ publicKey }));
  },
};
