/** WebAuthn options or a credential, in the JSON form that the server produces and verifies. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyResult =
  | { status: 'completed'; credential: WebAuthnJson }
  | { status: 'cancelled' | 'noCredential' | 'alreadyRegistered' };

export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(creationOptions: WebAuthnJson): Promise<PasskeyResult>;
  getCredential(requestOptions: WebAuthnJson): Promise<PasskeyResult>;
}
