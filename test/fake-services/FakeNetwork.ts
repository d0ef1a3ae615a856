import type { ApiSchemas, ErrorCode } from '../../src/shared/domain/models';
import { createApiError } from '../fake-server/errors';
import type { HttpRequest, HttpResponse, HttpServer } from '../fake-server/http';
import type { FakeClock } from './FakeClock';

export interface Exchange {
  request: HttpRequest;
  /** Passes the request, or a changed one, to the server. */
  forwardRequest: (request?: HttpRequest) => Promise<HttpResponse>;
  reportProgress: (fraction: number) => void;
}

type ExchangeHandler = (exchange: Exchange) => HttpResponse | Promise<HttpResponse>;

export class NetworkError extends Error {}

/**
 * One phone's connection to the server. A fault applies to the next `count` requests whose
 * `METHOD /path?query` matches `pattern`.
 */
export class FakeNetwork {
  isOffline = false;
  private readonly server: HttpServer & { clock: FakeClock };
  private readonly sentRequests: HttpRequest[] = [];
  private faults: { pattern: RegExp; handleExchange: ExchangeHandler; count: number }[] = [];

  constructor(server: HttpServer & { clock: FakeClock }) {
    this.server = server;
  }

  /** Returns the matching requests that were sent while online. */
  listRequests(pattern = /./): HttpRequest[] {
    return this.sentRequests.filter(({ method, url }) => pattern.test(`${method} ${url}`));
  }

  interceptRequests(pattern: RegExp, handleExchange: ExchangeHandler, count = 1): void {
    this.faults.push({ pattern, handleExchange, count });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** The request never reaches the server. */
  dropRequest(pattern: RegExp, count = 1): void {
    this.interceptRequests(
      pattern,
      () => Promise.reject(new NetworkError('request dropped')),
      count,
    );
  }

  /** The server commits, and its response is lost. */
  dropResponse(pattern: RegExp, count = 1): void {
    const handleExchange: ExchangeHandler = async ({ forwardRequest }) => {
      await forwardRequest();
      throw new NetworkError('response dropped');
    };
    this.interceptRequests(pattern, handleExchange, count);
  }

  /** The server commits, and its response arrives when the returned function is called, if ever. */
  holdResponse(pattern: RegExp): () => void {
    let releaseResponse = (): void => {};
    const release = new Promise<void>(resolve => (releaseResponse = resolve));
    this.interceptRequests(pattern, ({ forwardRequest }) =>
      forwardRequest().finally(() => release),
    );
    return releaseResponse;
  }

  respondWithError(
    pattern: RegExp,
    error: ErrorCode | Omit<ApiSchemas['ApiErrorBody'], 'message'>,
    count = 1,
  ): void {
    const { status, body } =
      typeof error === 'string' ? createApiError(error) : createApiError(error.code, error);
    const handleExchange: ExchangeHandler = () => ({
      status,
      headers: { 'x-server-time': this.server.clock.getTimestamp() },
      body: JSON.stringify(body),
    });
    this.interceptRequests(pattern, handleExchange, count);
  }

  /** Answers as a captive portal or a proxy does. */
  respondWithHtml(pattern: RegExp, status: number, count = 1): void {
    const response = {
      status,
      headers: { 'content-type': 'text/html' },
      body: '<html>Wi-Fi login</html>',
    };
    this.interceptRequests(pattern, () => response, count);
  }

  async sendRequest(
    request: HttpRequest,
    reportProgress: Exchange['reportProgress'] = () => {},
  ): Promise<HttpResponse> {
    if (this.isOffline) throw new NetworkError('the phone is offline');
    this.sentRequests.push(request);
    const forwardRequest = async (forwarded = request) => this.server.handleRequest(forwarded);
    const fault = this.faults.find(
      ({ pattern, count }) => count > 0 && pattern.test(`${request.method} ${request.url}`),
    );
    if (!fault) return forwardRequest();
    fault.count -= 1;
    return fault.handleExchange({ request, forwardRequest, reportProgress });
  }
}
