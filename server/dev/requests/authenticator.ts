import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { PasskeyRegistrationInput, PasskeySignInInput } from '../../src/passkeys/schemas.js';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const AAGUID = Buffer.alloc(16);

export interface CreationOptions {
  challenge: string;
  rp: { id: string };
}

export interface RequestOptions {
  challenge: string;
  rpId: string;
}

interface Overrides {
  origin?: string;
  isUserVerified?: boolean;
}

interface Authenticator {
  createCredential(
    options: CreationOptions,
    overrides?: Overrides,
  ): PasskeyRegistrationInput['credential'];
  getCredential(options: RequestOptions, overrides?: Overrides): PasskeySignInInput['credential'];
}

function computeSha256(data: string): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeBase64Url(bytes: string | Uint8Array): string {
  return Buffer.from(bytes).toString('base64url');
}

/** The labels are key type (EC2), algorithm (ES256), curve (P-256), x and y. */
function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map<number, number | Buffer>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

function encodeAuthenticatorData(domain: string, flags: number): Buffer {
  // Synced passkeys always report a signature count of 0.
  return Buffer.concat([computeSha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);
}

/** Returns a software authenticator that holds one passkey and makes real signatures. */
export function createAuthenticator(): Authenticator {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = encodeBase64Url(rawId);

  return {
    createCredential({ challenge, rp }, { origin = `https://${rp.id}` } = {}) {
      const flags = FLAGS.userPresent | FLAGS.userVerified | FLAGS.attestedCredential;
      const authData = Buffer.concat([
        encodeAuthenticatorData(rp.id, flags),
        AAGUID,
        Buffer.from([0, rawId.length]),
        rawId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientData = JSON.stringify({ type: 'webauthn.create', challenge, origin });
      return {
        id,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
        },
      };
    },

    getCredential({ challenge, rpId }, { origin = `https://${rpId}`, isUserVerified = true } = {}) {
      const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);
      const authenticatorData = encodeAuthenticatorData(rpId, flags);
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const signedBytes = Buffer.concat([authenticatorData, computeSha256(clientData)]);
      return {
        id,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          authenticatorData: encodeBase64Url(authenticatorData),
          signature: encodeBase64Url(sign('sha256', signedBytes, privateKey)),
        },
      };
    },
  };
}
