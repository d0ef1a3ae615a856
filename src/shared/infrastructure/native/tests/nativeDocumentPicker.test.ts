import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from '../nativeDocumentPicker';
import { filesByPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://documents/1', name: '图纸.pdf' }]),
  types: {},
}));

const sourceUri = 'content://documents/1';

it('returns a local copy with the name of the document', async () => {
  filesByPath.set('/cache/1234/document', Buffer.from('%PDF'));
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri: 'file:///cache/1234/document' }]);

  expect(await nativeDocumentPicker.pickDocument('pdf')).toEqual({
    temporaryUri: 'file:///cache/1234.tmp',
    name: '图纸.pdf',
  });
  expect([...filesByPath.keys()]).toEqual(['/cache/1234.tmp']);
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async code => {
  jest.mocked(pick).mockRejectedValueOnce({ code });

  expect(await nativeDocumentPicker.pickDocument('pdf')).toBeNull();
});

it('rejects when the provider cannot deliver the file', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'offline' }]);

  await expect(nativeDocumentPicker.pickDocument('pdf')).rejects.toThrow('offline');
});
