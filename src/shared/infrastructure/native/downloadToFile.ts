import { downloadFile, type DownloadResultT } from '@dr.pogodin/react-native-fs';

import type { DownloadRequest, DownloadResponse } from '../../application/ports/FileStore';
import { getAbsolutePath, prepareTarget, rethrowWriteError } from './fileSystem';

const INACTIVITY_TIMEOUT_MS = 30_000;
/** iOS applies `backgroundTimeout` to the whole transfer, in the foreground too. */
const TRANSFER_TIMEOUT_MS = 6 * 60 * 60_000;
const PROGRESS_INTERVAL_MS = 250;

function transferFile(request: DownloadRequest, targetPath: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: request.url,
      toFile: targetPath,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      readTimeout: INACTIVITY_TIMEOUT_MS,
      backgroundTimeout: TRANSFER_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) request.onProgress?.(bytesWritten / contentLength);
      },
      // When iOS could resume a failed transfer, the library calls this and never settles.
      resumable: () => reject(new Error(`download of ${request.url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

export async function downloadToFile(request: DownloadRequest): Promise<DownloadResponse> {
  const targetPath = getAbsolutePath(request.path);
  await prepareTarget(targetPath);
  const { statusCode, headers = {} } = await transferFile(request, targetPath).catch(
    rethrowWriteError,
  );
  return {
    status: statusCode,
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
}
