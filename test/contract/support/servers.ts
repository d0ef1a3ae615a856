import type { Session } from '../../../src/shared/domain/models';
import { FakeServer, type TestUser } from '../../fake-server/FakeServer';
import type { HttpRequest, HttpResponse, HttpServer } from '../../fake-server/http';
import { readOperationResponse } from '../../fake-server/operationMessages';
import { sendHttpRequest } from '../../real-server/sendHttpRequest';

/** The dev entry's mailer refuses the domain `.invalid`. */
export const REFUSED_EMAIL = 'nobody@example.invalid';

/** What the fake server and the real one's dev entry both offer. */
export interface ContractServer extends HttpServer {
  signIn(email: string, profile: { canCreateProjects: boolean }): TestUser | Promise<TestUser>;
  getSignInCode(email: string): string | Promise<string>;
}

function handleRequest(request: HttpRequest): Promise<HttpResponse> {
  return sendHttpRequest(String(process.env.REAL_SERVER_URL), request);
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
  server.refuseMailTo(REFUSED_EMAIL);
  return server;
}
