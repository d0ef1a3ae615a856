import { ApiError } from './errors.js';

export const BYTES_PER_MEGABYTE = 1_048_576;
export const MAX_JSON_BYTES = 2 * BYTES_PER_MEGABYTE;

/** Passes the chunks of an uploaded file on, and throws 413 once they exceed `maxBytes`. */
export async function* limitFileSize(
  chunks: AsyncIterable<Buffer>,
  maxBytes: number,
): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) {
      throw new ApiError('file_too_large', `file must have at most ${maxBytes} bytes`);
    }
    yield chunk;
  }
}
