import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { Knex } from 'knex';
import { ApiError } from '../http/errors.js';
import type { Page } from '../http/pageSchemas.js';
import type { Passkey } from './schemas.js';

const PASSKEY_COLUMNS = ['id', 'name', 'created_at as createdAt', 'last_used_at as lastUsedAt'];

export async function listPasskeys(transaction: Knex.Transaction): Promise<Page<Passkey>> {
  const items = await transaction('passkeys')
    .select<Passkey[]>(PASSKEY_COLUMNS)
    .orderBy('created_at', 'desc');
  return { items, nextCursor: null };
}

export async function insertPasskey(
  transaction: Knex.Transaction,
  name: string,
  credential: WebAuthnCredential,
): Promise<Passkey> {
  const [passkey] = await transaction('passkeys')
    .insert({
      name,
      credential_id: credential.id,
      public_key: Buffer.from(credential.publicKey),
      signature_count: credential.counter,
    })
    .onConflict()
    .ignore()
    .returning<Passkey[]>(PASSKEY_COLUMNS);
  if (!passkey) {
    throw new ApiError('passkey_invalid', 'credential.id is already registered');
  }
  return passkey;
}

/** Succeeds for a passkey that is already gone, so that a repeated request does too. */
export async function deletePasskey(transaction: Knex.Transaction, id: string): Promise<void> {
  await transaction('passkeys').where({ id }).delete();
}
