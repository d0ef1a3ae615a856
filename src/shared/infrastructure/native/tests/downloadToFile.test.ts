import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';

import { classifyError } from '../../outbox/failures';
import { downloadToFile } from '../downloadToFile';
import { downloadFile, getFSInfo } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));

const request = { url: 'https://api.invalid/file', headers: {}, path: 'drawing.pdf' };

function mockTransfer(runTransfer: (options: DownloadFileOptionsT) => Promise<object>): void {
  downloadFile.mockImplementation(options => ({ promise: runTransfer(options) }));
}

function mockProgress(bytesWritten: number, contentLength: number): void {
  mockTransfer(async ({ progress }) => {
    progress?.({ jobId: 1, bytesWritten, contentLength });
    return { statusCode: 200 };
  });
}

it('resolves an HTTP error with lower-case header names', async () => {
  mockTransfer(async () => ({ statusCode: 404, headers: { 'Content-Length': '2' } }));

  expect(await downloadToFile(request)).toEqual({
    status: 404,
    headers: { 'content-length': '2' },
  });
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockProgress(50, 200);

  await downloadToFile({ ...request, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('reports no progress when the length is unknown', async () => {
  const onProgress = jest.fn();
  mockProgress(50, -1);

  await downloadToFile({ ...request, onProgress });

  expect(onProgress).not.toHaveBeenCalled();
});

it('rejects on a timeout', async () => {
  mockTransfer(() => Promise.reject(new Error('timeout')));

  await expect(downloadToFile(request)).rejects.toThrow('timeout');
});

it('rejects when iOS leaves an interrupted transfer unsettled', async () => {
  mockTransfer(({ resumable }) => new Promise(() => resumable?.({ jobId: 1 })));

  await expect(downloadToFile(request)).rejects.toThrow('interrupted');
});

it('reports a full disk whatever the language of the system error', async () => {
  mockTransfer(() => Promise.reject(new Error('设备上没有剩余空间')));
  getFSInfo.mockResolvedValueOnce({ freeSpace: 0 });

  expect(await downloadToFile(request).catch(classifyError)).toEqual({ code: 'storage_full' });
});
