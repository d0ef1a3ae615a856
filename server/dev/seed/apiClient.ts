import { randomUUID } from 'node:crypto';
import type { Session } from '../../src/auth/schemas.js';
import type { ActionInput, RequestedAction } from '../../src/records/actionSchemas.js';
import type { QualityRecord } from '../../src/records/schemas.js';
import type { TestLogin } from '../testLogins.js';

/** Calls the real API as one user, so that the demo data obeys every rule. */
export interface SeedClient {
  /** Sends PUT to a new id under `collectionPath`. */
  createResource<Resource>(collectionPath: string, input: object): Promise<Resource>;
  applyAction(
    record: QualityRecord,
    action: RequestedAction,
    input?: Partial<ActionInput>,
  ): Promise<QualityRecord>;
}

async function sendRequest<Result>(
  method: string,
  url: string,
  body: object,
  token = '',
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

/** Signs in, which activates the login's invitations, and sets its profile. */
export async function createSeedClient(
  apiUrl: string,
  { email, ...profile }: TestLogin,
): Promise<SeedClient> {
  const { token } = await sendRequest<Session>('POST', `${apiUrl}/dev/sign-in`, { email });
  await sendRequest('PATCH', `${apiUrl}/me`, profile, token);

  return {
    createResource: (collectionPath, input) =>
      sendRequest('PUT', `${apiUrl}${collectionPath}/${randomUUID()}`, input, token),
    applyAction: ({ id, version }, action, input) =>
      sendRequest('POST', `${apiUrl}/records/${id}/${action}`, { version, ...input }, token),
  };
}
