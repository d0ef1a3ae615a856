import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ApiError } from '../http/errors.js';
import type { PhotoSize } from './schemas.js';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 360, preview: 1280 };
const JPEG_QUALITY = 70;

// The default, 'warning', refuses the harmless irregularities in some phones' JPEG files.
const DECODER_OPTIONS = { failOn: 'error', limitInputPixels: 64_000_000 } as const;

// Each photo is read once, and the cache would keep its temporary file open.
sharp.cache(false);

/** Writes an upright JPEG copy without metadata. Decoding also proves that the photo is whole. */
export async function writeReducedPhoto(
  inputPath: string,
  outputPath: string,
  size: PhotoSize,
): Promise<void> {
  const edgePixels = MAX_EDGE_PIXELS[size];
  const reducedPhoto = await sharp(inputPath, DECODER_OPTIONS)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => {
      throw new ApiError(
        'file_invalid',
        `photo is truncated, corrupt or larger than ${DECODER_OPTIONS.limitInputPixels} pixels`,
      );
    });
  // Written separately, so that a full disk is not reported as an invalid file.
  await writeFile(outputPath, reducedPhoto);
}
