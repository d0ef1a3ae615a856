import Share from 'react-native-share';

import { nativeFileSharer } from '../nativeFileSharer';
import { filesByPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const request = { path: 'a', fileName: 'Summary.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  filesByPath.clear();
  filesByPath.set('/documents/a', Buffer.from('%PDF'));
});

it.each([
  ['K1+200/路基: 96%.pdf', 'K1+200-路基- 96-.pdf'],
  ['../log.csv', '-log.csv'],
  ['.pdf', 'Kilopost.pdf'],
  ['路'.repeat(100) + '.pdf', '路'.repeat(60) + '.pdf'],
])('shares %s from the cache directory under a valid name', async (fileName, expectedName) => {
  await nativeFileSharer.shareFile({ ...request, fileName });

  expect(filesByPath.has('/cache/shared/' + expectedName)).toBe(true);
  expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toBe(
    'file:///cache/shared/' + encodeURIComponent(expectedName),
  );
});

it('resolves when the share sheet is cancelled', async () => {
  jest.mocked(Share.open).mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, message: '' };
  });

  await expect(nativeFileSharer.shareFile(request)).resolves.toBeUndefined();
});

it('rejects when the file is missing', async () => {
  await expect(nativeFileSharer.shareFile({ ...request, path: 'missing' })).rejects.toThrow(
    'ENOENT',
  );
});
