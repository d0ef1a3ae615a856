import { ImageManipulator } from 'expo-image-manipulator';

import { nativeJpegEncoder } from '../nativeJpegEncoder';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const options = { maxDimension: 2_000, quality: 0.8 };

function mockSourceImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/b.jpg' })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

it.each([
  [4_000, 3_000, { width: 2_000 }],
  [3_000, 4_000, { height: 2_000 }],
])('limits the longest side of a %i × %i image', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await nativeJpegEncoder.encodeJpeg('file:///a', options);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('encodes a small image without enlarging it', async () => {
  const { context } = mockSourceImage(800, 600);

  expect(await nativeJpegEncoder.encodeJpeg('file:///a', options)).toBe('file:///cache/b.jpg');
  expect(context.resize).not.toHaveBeenCalled();
});

it('releases the decoded image when saving fails', async () => {
  const { image } = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('cannot write'));

  await expect(nativeJpegEncoder.encodeJpeg('file:///a', options)).rejects.toThrow('cannot write');
  expect(image.release).toHaveBeenCalled();
});
