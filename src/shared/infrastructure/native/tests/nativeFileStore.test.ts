import { classifyError } from '../../outbox/failures';
import { nativeFileStore } from '../nativeFileStore';
import { copyFile, filesByPath, getFSInfo } from './fileSystemMock';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));

beforeEach(() => {
  filesByPath.clear();
  filesByPath.set('/documents/a', Buffer.from([1, 2, 3]));
});

it('writes a file of several chunks without changing a byte', async () => {
  const bytes = Buffer.alloc(1_100_000, 'kilopost!');

  await nativeFileStore.writeBytes('a', bytes);

  expect(bytes.equals(await nativeFileStore.readBytes('a'))).toBe(true);
});

it.each([
  [{ offset: 1, length: 10 }, [2, 3]],
  [{ offset: 3, length: 10 }, []],
])('limits the range %j to the size of the file', async (range, expected) => {
  expect([...(await nativeFileStore.readBytes('a', range))]).toEqual(expected);
});

it('returns null as the size of a missing file', async () => {
  expect(await nativeFileStore.getSize('missing')).toBeNull();
});

it.each(['copyFile', 'moveFile'] as const)('%s replaces an existing file', async method => {
  filesByPath.set('/documents/b', Buffer.from([9]));

  await nativeFileStore[method]('a', 'b');

  expect(await nativeFileStore.getSize('b')).toBe(3);
});

it('imports a file from a percent-encoded URI', async () => {
  filesByPath.set('/cache/图 1.pdf', Buffer.from([9]));

  await nativeFileStore.importFile('file:///cache/%E5%9B%BE%201.pdf', 'b');

  expect(await nativeFileStore.getSize('b')).toBe(1);
});

it('reports a full disk whatever the language of the system error', async () => {
  copyFile.mockRejectedValueOnce(new Error('未能拷贝，因为空间不足。'));
  getFSInfo.mockResolvedValueOnce({ freeSpace: 0 });

  expect(await nativeFileStore.copyFile('a', 'b').catch(classifyError)).toEqual({
    code: 'storage_full',
  });
});

it('appends a file part that React Native can stream', async () => {
  const append = jest.fn();

  await nativeFileStore.appendFilePart({ append } as unknown as FormData, 'a', 'image/jpeg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/a',
    name: 'a',
    type: 'image/jpeg',
  });
});

it('refuses to upload a missing file', async () => {
  await expect(
    nativeFileStore.appendFilePart(new FormData(), 'missing', 'image/jpeg'),
  ).rejects.toThrow('no such file');
});

it('reads a font from the iOS bundle', async () => {
  filesByPath.set('/bundle/Inter.ttf', Buffer.from([7]));

  expect([...(await nativeFileStore.readBundledFont('Inter.ttf'))]).toEqual([7]);
});

describe('on Android', () => {
  runOnAndroid();

  it('reads a font from the assets', async () => {
    filesByPath.set('/assets/Inter.ttf', Buffer.from([8]));

    expect([...(await nativeFileStore.readBundledFont('Inter.ttf'))]).toEqual([8]);
  });
});
