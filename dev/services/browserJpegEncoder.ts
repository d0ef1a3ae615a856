import type { JpegEncoder } from '../../src/shared/application/ports/JpegEncoder';

export const browserJpegEncoder: JpegEncoder = {
  encodeJpeg: async (sourceUri, { maxDimension, quality }) => {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const scale = Math.min(maxDimension / Math.max(bitmap.width, bitmap.height), 1);
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
};
