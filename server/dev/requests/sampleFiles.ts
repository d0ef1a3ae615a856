import sharp, { type Sharp } from 'sharp';

export function createImage(width = 64, height = 48, background = 'gray'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PHOTO_BYTES = await createImage().jpeg().toBuffer();

/** Returns `sizeBytes` bytes with a PDF's header and trailer. */
export function buildPdfBytes(sizeBytes = 5000): Buffer {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.7\n');
  bytes.write('%%EOF\n', sizeBytes - 6);
  return bytes;
}
