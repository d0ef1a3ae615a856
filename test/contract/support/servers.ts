import type { Session } from '../../../src/shared/domain/models';
import { FakeServer, type TestUser } from '../../fake-server/FakeServer';
import type { HttpRequest, HttpResponse, HttpServer } from '../../fake-server/http';
import { readOperationResponse } from '../../fake-server/operationMessages';

/** What the fake server and the real one's dev entry both offer. */
export interface ContractServer extends HttpServer {
  signIn(email: string, profile: { canCreateProjects: boolean }): TestUser | Promise<TestUser>;
  getSignInCode(email: string): string | Promise<string>;
}

function createFormData({ file, ...fields }: Record<string, unknown>): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  formData.append('file', new Blob([file as BlobPart]));
  return formData;
}

async function handleRequest({ method, url, headers, body }: HttpRequest): Promise<HttpResponse> {
  const content = body?.file
    ? { headers, body: createFormData(body) }
    : { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(process.env.REAL_SERVER_URL + url, { method, ...content });
  const isFile = response.headers.get('content-type')?.includes('json') === false;
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isFile ? new Uint8Array(await response.arrayBuffer()) : await response.text(),
  };
}

export const realServer: ContractServer = {
  handleRequest,

  async signIn(email, profile) {
    const response = await handleRequest({
      method: 'POST',
      url: '/dev/sign-in',
      headers: {},
      body: { email, ...profile },
    });
    const { token, user } = readOperationResponse<Session>(response);
    return { ...user, token };
  },

  async getSignInCode(email) {
    const response = await handleRequest({
      method: 'GET',
      url: `/dev/latest-code?email=${email}`,
      headers: {},
    });
    return readOperationResponse<{ code: string }>(response).code;
  },
};

export function createFakeServer(): ContractServer {
  const server = new FakeServer();
  server.clock.setTime(new Date().toISOString());
  return server;
}
