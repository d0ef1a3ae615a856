import { type AxiosAdapter, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { HttpRequest, HttpResponse } from '../fake-server/http';
import type { FakeFileStore } from './FakeFileStore';
import { type FakeNetwork, NetworkError } from './FakeNetwork';

/** As on a phone, a file part is a URI that is read when the request is sent. */
function readBody(data: unknown, fileStore: FakeFileStore): HttpRequest['body'] {
  if (typeof data === 'string') return JSON.parse(data) as HttpRequest['body'];
  if (!(data instanceof FormData)) return undefined;
  const fields = Object.fromEntries(data as unknown as Iterable<[string, string]>);
  const file = fileStore.findBytesByUri(fields.file ?? '');
  if (!file) throw new NetworkError(`file part ${fields.file} is unreadable`);
  return { ...fields, file };
}

function createRequest(config: InternalAxiosRequestConfig, fileStore: FakeFileStore): HttpRequest {
  const parameters = Object.entries(config.params ?? {}).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  const queryText = new URLSearchParams(parameters as [string, string][]).toString();
  const headers = Object.entries(config.headers.toJSON()).map(([name, value]) => [
    name.toLowerCase(),
    String(value),
  ]);
  return {
    method: String(config.method).toUpperCase(),
    url: queryText ? `${config.url}?${queryText}` : String(config.url),
    headers: Object.fromEntries(headers),
    body: readBody(config.data, fileStore),
  };
}

export function createHttpAdapter(network: FakeNetwork, fileStore: FakeFileStore): AxiosAdapter {
  return async config => {
    const reportProgress = (progress: number): void =>
      config.onUploadProgress?.({
        progress,
        loaded: progress,
        total: 1,
        bytes: 0,
        lengthComputable: true,
      });
    try {
      const { status, headers, body } = await new Promise<HttpResponse>((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
        network.sendRequest(createRequest(config, fileStore), reportProgress).then(resolve, reject);
      });
      return { status, statusText: '', headers, data: body, config };
    } catch (error) {
      // The app would take a defect in the fake server for a lost connection.
      if (!(error instanceof NetworkError || error instanceof CanceledError)) console.error(error);
      throw error;
    }
  };
}
