import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { callOperation, type ApiRequest } from '../../requests/apiRequest.js';
import { signInWithoutCode } from '../../signInWithoutCode.js';
import type { TestLogin } from '../../testLogins.js';

/** Calls the real API as one user, so that the demo data obeys every rule. */
export interface SeedClient {
  /** `request.id` defaults to a new id, with which a save operation creates its resource. */
  callOperation<Result>(operationId: string, request?: ApiRequest): Promise<Result>;
}

export interface SeedTarget {
  apiUrl: string;
  authSecret: string;
  ownerDatabase: Knex;
}

/** Signs in, which creates the account, and sets its profile. */
export async function createSeedClient(
  { apiUrl, authSecret, ownerDatabase }: SeedTarget,
  { email, ...profile }: TestLogin,
): Promise<SeedClient> {
  const { token } = await signInWithoutCode(ownerDatabase, authSecret, email);
  await callOperation(apiUrl, 'updateProfile', { token, body: profile });
  return {
    callOperation: (operationId, request) =>
      callOperation(apiUrl, operationId, { token, id: randomUUID(), ...request }),
  };
}
