import { randomUUID } from 'node:crypto';

import { getCaller } from '../access';
import { createApiError } from '../errors';
import type { Call, Handlers } from '../operations';
import { createSession } from './auth';

function listOwnRows({ state, userId }: Call) {
  return [...state.passkey.values()].filter(row => row.userId === userId);
}

function storeChallenge({ state, userId }: Call): string {
  const challengeId = randomUUID();
  state.userIdByChallengeId.set(challengeId, userId);
  return challengeId;
}

function consumeChallenge({ state, userId, body }: Call<{ challengeId: string }>): void {
  if (state.userIdByChallengeId.get(body.challengeId) !== userId)
    throw createApiError('passkey_invalid');
  state.userIdByChallengeId.delete(body.challengeId);
}

/** Like the dev server, the fake is associated with no phone build. */
function rejectAssociationRequest(): never {
  throw createApiError('not_found');
}

/** Signatures are not verified here; the server's tests and the end-to-end flow cover them. */
export const passkeyHandlers: Handlers = {
  getPasskeySupport: () => ({ isEnabled: true }),
  getAppleAssociation: rejectAssociationRequest,
  getAndroidAssociation: rejectAssociationRequest,

  createPasskeyRegistrationChallenge: call => ({
    challengeId: storeChallenge(call),
    options: { excludeCredentials: listOwnRows(call).map(row => ({ id: row.credentialId })) },
  }),

  registerPasskey(call) {
    consumeChallenge(call);
    const { state, userId, timestamp, body } = call;
    const passkey = { id: randomUUID(), name: body.name, createdAt: timestamp, lastUsedAt: null };
    state.passkey.set(passkey.id, { passkey, userId, credentialId: body.credential.id });
    return passkey;
  },

  createPasskeySignInChallenge: call => ({
    challengeId: storeChallenge({ ...call, userId: '' }),
    options: {},
  }),

  signInWithPasskey(call) {
    consumeChallenge({ ...call, userId: '' });
    const { state, timestamp, body } = call;
    const row = [...state.passkey.values()].find(
      ({ credentialId }) => credentialId === body.credential.id,
    );
    if (!row) throw createApiError('passkey_unknown');
    state.passkey.set(row.passkey.id, {
      ...row,
      passkey: { ...row.passkey, lastUsedAt: timestamp },
    });
    return createSession(call, getCaller({ ...call, userId: row.userId }).email);
  },

  listPasskeys: call => ({
    items: listOwnRows(call)
      .map(row => row.passkey)
      .reverse(),
    nextCursor: null,
  }),

  deletePasskey({ state, userId, id }) {
    if (state.passkey.get(id)?.userId === userId) state.passkey.delete(id);
  },
};
