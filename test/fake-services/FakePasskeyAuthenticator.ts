import { randomUUID } from 'node:crypto';

import type {
  PasskeyAuthenticator,
  PasskeyResult,
} from '../../src/shared/application/ports/PasskeyAuthenticator';

function createResult(id: string, response: object): PasskeyResult {
  return {
    status: 'completed',
    credential: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
  };
}

/** Holds one passkey. Its credentials have WebAuthn's shape and no valid signature. */
export class FakePasskeyAuthenticator implements PasskeyAuthenticator {
  hasSupport = true;
  shouldCancel = false;
  credentialId: string | null = null;

  isSupported(): boolean {
    return this.hasSupport;
  }

  async createCredential({
    excludeCredentials = [],
  }: {
    excludeCredentials?: { id: string }[];
  }): Promise<PasskeyResult> {
    if (this.shouldCancel) return { status: 'cancelled' };
    if (excludeCredentials.some(({ id }) => id === this.credentialId))
      return { status: 'alreadyRegistered' };
    this.credentialId = randomUUID();
    return createResult(this.credentialId, { clientDataJSON: 'e30', attestationObject: 'e30' });
  }

  async getCredential(): Promise<PasskeyResult> {
    if (this.shouldCancel) return { status: 'cancelled' };
    if (!this.credentialId) return { status: 'noCredential' };
    return createResult(this.credentialId, {
      clientDataJSON: 'e30',
      authenticatorData: 'e30',
      signature: 'e30',
    });
  }
}
