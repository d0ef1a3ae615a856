import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativePhotoPicker } from '../nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///cache/a.jpg' }] });
});

it('returns the photo that the camera took', async () => {
  expect(await nativePhotoPicker.takePhoto()).toEqual({
    status: 'picked',
    temporaryUris: ['file:///cache/a.jpg'],
  });
});

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'maps the permission %s to %s without opening the camera',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativePhotoPicker.takePhoto()).toEqual({ status });
});

it('rejects on any other failure', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(nativePhotoPicker.takePhoto()).rejects.toThrow('Activity error');
});

it('cancels a call made while a picker is open', async () => {
  const results = await Promise.all([
    nativePhotoPicker.takePhoto(),
    nativePhotoPicker.pickPhotos(1),
  ]);

  expect(results.map(result => result.status)).toEqual(['picked', 'cancelled']);
});

it('opens again after a failure', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'others' });
  await expect(nativePhotoPicker.takePhoto()).rejects.toThrow();

  expect(await nativePhotoPicker.takePhoto()).toMatchObject({ status: 'picked' });
});

it('returns at most maxCount photos when the gallery ignores the limit', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await nativePhotoPicker.pickPhotos(2)).toEqual({
    status: 'picked',
    temporaryUris: ['a', 'b'],
  });
});
