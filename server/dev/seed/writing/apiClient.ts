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

/** Signs in, which creates the account, and sets its profile. */
export async function createSeedClient(
  apiUrl: string,
  { email, ...profile }: TestLogin,
): Promise<SeedClient> {
  const headers = new Headers();

  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: FormData | Blob,
  ): Promise<Result> {
    const response = await fetch(apiUrl + path, { method, headers, body });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  function sendJson<Result>(method: string, path: string, body: object): Promise<Result> {
    return sendRequest(
      method,
      path,
      new Blob([JSON.stringify(body)], { type: 'application/json' }),
    );
  }

  const { token } = await sendJson<Session>('POST', '/dev/sign-in', { email });
  headers.set('Authorization', `Bearer ${token}`);
  await sendJson('PATCH', '/me', profile);

  return {
    saveResource: (collectionPath, input, id = randomUUID()) =>
      sendJson('PUT', `${collectionPath}/${id}`, input),
    applyAction: ({ id, version }, action, input) =>
      sendJson('POST', `/records/${id}/${action}`, { version, ...input }),
    uploadFile(fields, bytes) {
      const form = new FormData();
      for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
        form.append(name, value);
      }
      form.append('file', new Blob([bytes]));
      return sendRequest('POST', '/attachments', form);
    },
    acceptInvitations: () => sendRequest('GET', '/projects'),
  };
}
