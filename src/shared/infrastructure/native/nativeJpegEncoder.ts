import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { JpegEncoder } from '../../application/ports/JpegEncoder';
import { rethrowWriteError } from './fileSystem';

/** The library applies the EXIF orientation while it decodes, so the result is upright. */
export const nativeJpegEncoder: JpegEncoder = {
  async encodeJpeg(sourceUri, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxDimension) {
        const size =
          image.width > image.height ? { width: maxDimension } : { height: maxDimension };
        image = await context.resize(size).renderAsync();
        nativeObjects.push(image);
      }
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .catch(rethrowWriteError);
      return uri;
    } finally {
      // A decoded photo takes about 50 MB, too much to leave until the next garbage collection.
      nativeObjects.forEach(nativeObject => nativeObject.release());
    }
  },
};
