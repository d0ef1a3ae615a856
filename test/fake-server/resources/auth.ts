import { randomInt, randomUUID } from 'node:crypto';

import type { Account, Session } from '../../../src/shared/domain/models';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers } from '../operations';
import { activateInvitations } from './members';

const CODE_LIFETIME_MS = 600_000;
const MAX_FAILED_ATTEMPT_COUNT = 5;

export function createSession(call: Call, email: string, profile: Partial<Account> = {}): Session {
  const { state, timestamp } = call;
  const user: Account = [...state.user.values()].find(stored => stored.email === email) ?? {
    id: randomUUID(),
    email,
    displayName: '',
    organisation: '',
    createdAt: timestamp,
    canCreateProjects: false,
    language: 'en',
    isDigestEnabled: true,
    ...profile,
  };
  const token = randomUUID();
  state.user.set(user.id, user);
  state.userIdByToken.set(token, user.id);
  activateInvitations(call, user);
  return { token, user };
}

export const authHandlers: Handlers = {
  requestSignInCode({ state, timestamp, body }) {
    const email = body.email.toLowerCase();
    if (state.isUndeliverableByEmail.has(email))
      throw createFieldError('email', 'was refused permanently by the mail server');
    state.signInCodeByEmail.set(email, {
      code: String(randomInt(200_000, 900_000)),
      language: body.language,
      expiresAtMs: Date.parse(timestamp) + CODE_LIFETIME_MS,
      failedAttemptCount: 0,
    });
  },

  verifySignInCode(call) {
    const { signInCodeByEmail } = call.state;
    const email = call.body.email.toLowerCase();
    const stored = signInCodeByEmail.get(email);
    if (!stored) throw createApiError('code_invalid');
    const { code, expiresAtMs, failedAttemptCount, language } = stored;
    if (
      expiresAtMs <= Date.parse(call.timestamp) ||
      failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT
    ) {
      throw createApiError('code_expired');
    }
    if (code !== call.body.code) {
      signInCodeByEmail.set(email, { ...stored, failedAttemptCount: failedAttemptCount + 1 });
      throw createApiError('code_invalid');
    }
    signInCodeByEmail.delete(email);
    return createSession(call, email, { language });
  },

  signOut({ state, token }) {
    state.userIdByToken.delete(token);
  },

  signOutOtherDevices({ state, userId, token }) {
    for (const [storedToken, ownerId] of state.userIdByToken) {
      if (ownerId === userId && storedToken !== token) state.userIdByToken.delete(storedToken);
    }
    for (const [id, row] of state.passkey) {
      if (row.userId === userId) state.passkey.delete(id);
    }
  },
};
