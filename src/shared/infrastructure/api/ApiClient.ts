import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Services } from '../../application/ports/Services';
import type { ApiSchemas } from '../../domain/models';
import { isStorageFull } from '../isStorageFull';
import { ApiError, TransportError } from './errors';

const INACTIVITY_TIMEOUT_MS = 30_000;
/** Progress ends when the last byte enters the socket's buffer, which a slow link has yet to send. */
const UPLOAD_RESPONSE_TIMEOUT_MS = 120_000;
/** Only our server sends this header. A captive portal or a proxy's error page does not. */
const SERVER_TIME_HEADER = 'x-server-time';

interface ApiObserver {
  onServerResponse(status: number): void;
  onServerTime(serverTimeMs: number): void;
  onTransportError(): void;
}

interface ApiClientOptions {
  token?: string;
  observer?: ApiObserver;
}

interface RequestOptions {
  body?: object;
  params?: Record<string, string | number | boolean | null | undefined>;
  idempotencyKey?: string;
  onUploadProgress?: (fraction: number) => void;
}

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

function readServerTimeMs(headers: Record<string, unknown>): number | null {
  const timeMs = Date.parse(String(headers[SERVER_TIME_HEADER]));
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Calls the API. Every failure but a full disk is an ApiError or a TransportError. */
export class ApiClient {
  private readonly services: Pick<Services, 'apiUrl' | 'fileStore'>;
  private readonly http: AxiosInstance;
  private readonly authorizationHeaders: Record<string, string>;
  private readonly observer?: ApiObserver;
  private readonly openRequests = new Set<AbortController>();
  private isClosed = false;

  constructor(
    services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'fileStore'>,
    { token, observer }: ApiClientOptions = {},
  ) {
    this.services = services;
    this.observer = observer;
    this.authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};
    this.http = axios.create({
      baseURL: services.apiUrl,
      adapter: services.httpAdapter,
      headers: this.authorizationHeaders,
      validateStatus: null,
    });
  }

  /** `body` is JSON or FormData. */
  async sendRequest<Result = void>(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Result> {
    const { body, params, idempotencyKey, onUploadProgress } = options;
    const headers = {
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    const response = await this.sendWithTimeout(
      { method, url: path, data: body, params, headers },
      onUploadProgress,
    );
    const serverTimeMs = readServerTimeMs(response.headers);
    if (serverTimeMs !== null) this.observer?.onServerTime(serverTimeMs);
    this.checkOrigin(path, response.status, response.headers);

    if (response.status === 204) return undefined as Result;
    if (typeof response.data !== 'object' || response.data === null) {
      throw this.reportTransportError(`${path} returned a body that is not a JSON object`);
    }
    if (response.status >= 400)
      throw new ApiError(response.status, response.data as ApiSchemas['ApiErrorBody']);
    return response.data as Result;
  }

  /** Streams the response to `filePath`, which holds no usable content after a failure. */
  async downloadFile(
    path: string,
    filePath: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { apiUrl, fileStore } = this.services;
    const { status, headers } = await fileStore
      .downloadFile({
        url: apiUrl + path,
        headers: this.authorizationHeaders,
        path: filePath,
        onProgress,
      })
      .catch((cause: unknown) => {
        if (isStorageFull(cause)) throw cause;
        throw this.reportTransportError(`download of ${path} failed`, cause);
      });
    // The server's time is not reported: the header is as old as the download was long.
    this.checkOrigin(path, status, headers);

    if (status !== 200) {
      const code = status === 404 ? 'not_found' : 'internal_error';
      throw new ApiError(status, {
        code: status === 401 ? 'unauthenticated' : code,
        message: `download of ${path} returned ${status}`,
      });
    }
    const expectedSize = headers['content-length'];
    if (expectedSize && Number(expectedSize) !== (await fileStore.getSize(filePath))) {
      throw this.reportTransportError(`download of ${path} ended before ${expectedSize} bytes`);
    }
  }

  open(): void {
    this.isClosed = false;
  }

  /** Aborts the running requests and refuses new ones. */
  close(): void {
    this.isClosed = true;
    this.openRequests.forEach(controller => controller.abort());
  }

  /** The timeout restarts whenever bytes move, so a slow transfer completes and a stalled one ends. */
  private async sendWithTimeout(
    config: AxiosRequestConfig,
    onUploadProgress?: (fraction: number) => void,
  ): Promise<{ status: number; headers: Record<string, unknown>; data: unknown }> {
    if (this.isClosed) throw new TransportError(`${config.url} was not sent: the client is closed`);
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (timeoutMs = INACTIVITY_TIMEOUT_MS): void => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), timeoutMs);
    };

    this.openRequests.add(controller);
    restartTimer();
    try {
      return await this.http.request<unknown>({
        ...config,
        signal: controller.signal,
        onDownloadProgress: () => restartTimer(),
        onUploadProgress: event => {
          const isFileSent = config.data instanceof FormData && event.progress === 1;
          restartTimer(isFileSent ? UPLOAD_RESPONSE_TIMEOUT_MS : INACTIVITY_TIMEOUT_MS);
          onUploadProgress?.(event.progress ?? 0);
        },
      });
    } catch (cause) {
      throw this.reportTransportError(`${config.method} ${config.url} received no response`, cause);
    } finally {
      clearTimeout(timer);
      this.openRequests.delete(controller);
    }
  }

  private checkOrigin(path: string, status: number, headers: Record<string, unknown>): void {
    if (readServerTimeMs(headers) !== null) {
      this.observer?.onServerResponse(status);
    } else if (status === 413) {
      // A proxy's size limit is as final as the server's own.
      throw new ApiError(status, {
        code: 'file_too_large',
        message: `a proxy refused the size of ${path}`,
      });
    } else {
      throw this.reportTransportError(`${path} returned ${status} without ${SERVER_TIME_HEADER}`);
    }
  }

  private reportTransportError(message: string, cause?: unknown): TransportError {
    this.observer?.onTransportError();
    return new TransportError(message, { cause });
  }
}
