import type { Account } from '../../src/shared/domain/models';
import { ApiError } from '../../src/shared/infrastructure/api/errors';
import { FakeClock } from '../fake-services/FakeClock';
import { createApiError } from './errors';
import type { HttpRequest, HttpResponse, HttpServer } from './http';
import { createOperationRequest, readOperationResponse } from './operationMessages';
import {
  type Call,
  type OperationId,
  type OperationInput,
  type ResponseBody,
  ROUTES,
} from './operations';
import { parseJson } from './parseJson';
import { HANDLERS } from './resources';
import { createSession } from './resources/auth';
import { copyServerState, createServerState, type ServerState } from './state';

export interface TestUser extends Account {
  token: string;
}

/** The API in memory. Its routes and request validation come from the server's OpenAPI file. */
export class FakeServer implements HttpServer {
  /** Each write advances it by 1 ms, so that no two have the same timestamp. */
  readonly clock = new FakeClock();
  state = createServerState();

  /** Signs in without a code. A new address gets an account with `profile`. */
  signIn(email: string, profile: Partial<Account> = {}): TestUser {
    const { token, user } = createSession(this.createCall(), email, profile);
    return { ...user, token };
  }

  getSignInCode(email: string): string {
    const stored = this.state.signInCodeByEmail.get(email);
    if (!stored) throw new Error(`no sign-in code was sent to ${email}`);
    return stored.code;
  }

  /** Makes the mail server refuse later sign-in codes and invitations to `email` permanently. */
  refuseMailTo(email: string): void {
    this.state.isUndeliverableByEmail.set(email, true);
  }

  expireSession({ token }: TestUser): void {
    this.state.userIdByToken.delete(token);
  }

  createBackup(): ServerState {
    return copyServerState(this.state);
  }

  restoreBackup(backup: ServerState): void {
    this.state = backup;
  }

  /** Calls an operation directly, as from another phone. A refusal is thrown as an ApiError. */
  callOperation<Id extends OperationId>(
    user: TestUser,
    operationId: Id,
    input?: OperationInput<Id>,
  ): ResponseBody<Id> {
    return readOperationResponse(
      this.handleRequest(createOperationRequest(user.token, operationId, input)),
    );
  }

  handleRequest(request: HttpRequest): HttpResponse {
    if (request.method !== 'GET') this.clock.advanceTime(1);
    const headers = { 'x-server-time': this.clock.getTimestamp() };
    const stateBefore = this.createBackup();
    try {
      const result = this.runOperation(request);
      if (result === undefined) return { status: 204, headers, body: '' };
      if (!ArrayBuffer.isView(result))
        return { status: 200, headers, body: JSON.stringify(result) };
      const fileHeaders = { ...headers, 'content-length': String(result.byteLength) };
      return { status: 200, headers: fileHeaders, body: result as Uint8Array };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A wrong sign-in code commits its failed attempt.
      if (error.code !== 'code_invalid') this.restoreBackup(stateBefore);
      return { status: error.status, headers, body: JSON.stringify(error.body) };
    }
  }

  private createCall(token = ''): Call {
    const userId = this.state.userIdByToken.get(token) ?? '';
    const timestamp = this.clock.getTimestamp();
    return { state: this.state, userId, token, timestamp, id: '', query: {}, body: undefined };
  }

  private runOperation(request: HttpRequest): unknown {
    const [path = '', queryText] = request.url.split('?');
    const route = ROUTES.find(
      ({ method, pathPattern }) => method === request.method && pathPattern.test(path),
    );
    if (!route) throw createApiError('not_found');
    const handleCall = HANDLERS[route.operationId] as ((call: Call) => unknown) | undefined;
    if (!handleCall) throw new Error(`the fake server has no handler for ${route.operationId}`);

    const call = this.createCall(request.headers.authorization?.replace('Bearer ', ''));
    if (!route.isPublic && !call.userId) throw createApiError('unauthenticated');
    call.id = route.pathPattern.exec(path)?.[1] ?? '';
    call.query = Object.fromEntries(new URLSearchParams(queryText));
    call.body = route.bodySchema && parseJson(route.bodySchema, request.body);
    return this.runIdempotently(request, call.userId, () => handleCall(call));
  }

  private runIdempotently(
    { method, url, headers, body }: HttpRequest,
    userId: string,
    runHandler: () => unknown,
  ): unknown {
    if (!headers['idempotency-key']) return runHandler();
    const key = `${userId}:${headers['idempotency-key']}`;
    const requestText = JSON.stringify([method, url, body]);
    const stored = this.state.resultByIdempotencyKey.get(key) ?? {
      requestText,
      result: runHandler(),
    };
    if (stored.requestText !== requestText) throw createApiError('idempotency_key_reused');
    this.state.resultByIdempotencyKey.set(key, stored);
    return stored.result;
  }
}
