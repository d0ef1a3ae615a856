import sharp from 'sharp';
import { ApiError } from '../http/errors.js';
import type { PhotoSize } from './schemas.js';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 360, preview: 1280 };

// Optimized Huffman tables would add a second pass to save about 1% of the bytes.
const ENCODER_OPTIONS = { quality: 70, optimizeCoding: false };

// The default, 'warning', refuses the harmless irregularities in some phones' JPEG files.
const DECODER_OPTIONS = { failOn: 'error', limitInputPixels: 64_000_000 } as const;

// Each photo is read once, and the cache would keep its temporary file open.
sharp.cache(false);

function reducePhoto(pathOrBytes: string | Buffer, size: PhotoSize): Promise<Buffer> {
  const edgePixels = MAX_EDGE_PIXELS[size];
  return sharp(pathOrBytes, DECODER_OPTIONS)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(ENCODER_OPTIONS)
    .toBuffer();
}

/** Returns upright JPEG copies without metadata. Decoding also proves that the photo is whole. */
export async function createReducedPhotos(inputPath: string): Promise<Map<PhotoSize, Buffer>> {
  const preview = await reducePhoto(inputPath, 'preview').catch(() => {
    throw new ApiError(
      'file_invalid',
      `photo is truncated, corrupt or larger than ${DECODER_OPTIONS.limitInputPixels} pixels`,
    );
  });
  // The thumbnail comes from the preview, so that the original is decoded once.
  return new Map([
    ['preview', preview],
    ['thumbnail', await reducePhoto(preview, 'thumbnail')],
  ]);
}
