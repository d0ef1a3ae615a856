import { randomUUID } from 'node:crypto';
import type { Attachment } from '../../../src/attachments/schemas.js';
import type { Session } from '../../../src/auth/schemas.js';
import type { ActionInput, RequestedAction } from '../../../src/records/actionSchemas.js';
import type { QualityRecord } from '../../../src/records/schemas.js';
import type { TestLogin } from '../../testLogins.js';

/** Calls the real API as one user, so that the demo data obeys every rule. */
export interface SeedClient {
  /** Sends PUT to `id` under `collectionPath`; the default, a new id, creates the resource. */
  saveResource<Resource>(collectionPath: string, input: object, id?: string): Promise<Resource>;
  applyAction(
    record: QualityRecord,
    action: RequestedAction,
    input: Partial<ActionInput>,
  ): Promise<QualityRecord>;
  uploadFile(fields: Record<string, string>, bytes: Uint8Array): Promise<Attachment>;
  acceptInvitations(): Promise<unknown>;
}

async function sendRequest<Result>(
  method: string,
  url: string,
  token: string,
  body?: object,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      // Compression only costs time on loopback.
      'Accept-Encoding': 'identity',
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

/** Signs in, which creates the account, and sets its profile. */
export async function createSeedClient(
  apiUrl: string,
  { email, ...profile }: TestLogin,
): Promise<SeedClient> {
  const { token } = await sendRequest<Session>('POST', `${apiUrl}/dev/sign-in`, '', { email });
  await sendRequest('PATCH', `${apiUrl}/me`, token, profile);

  return {
    saveResource: (collectionPath, input, id = randomUUID()) =>
      sendRequest('PUT', `${apiUrl}${collectionPath}/${id}`, token, input),
    applyAction: ({ id, version }, action, input) =>
      sendRequest('POST', `${apiUrl}/records/${id}/${action}`, token, { version, ...input }),
    uploadFile(fields, bytes) {
      const form = new FormData();
      for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
        form.append(name, value);
      }
      form.append('file', new Blob([bytes]));
      return sendRequest('POST', `${apiUrl}/attachments`, token, form);
    },
    acceptInvitations: () => sendRequest('GET', `${apiUrl}/projects`, token),
  };
}
