import { finished, type Readable } from 'node:stream';
import busboy from 'busboy';
import type { Request } from 'express';
import { ApiError, createFieldError } from './errors.js';
import { BYTES_PER_MEGABYTE } from './sizeLimits.js';

const PARSER_LIMITS = { fields: 20, fieldSize: 16_384, files: 1 };
const MAX_DISCARDED_BYTES = 100 * BYTES_PER_MEGABYTE;

interface MultipartBody {
  /** The text fields that precede the file. */
  fields: Record<string, string>;
  /** The bytes of the part `file`. Iterating throws 422 if the request ends before the part does. */
  file: AsyncIterable<Buffer>;
}

function createMalformedBodyError(): ApiError {
  return createFieldError('file', 'must be the last part of a multipart/form-data body');
}

function createParser(request: Request): busboy.Busboy {
  try {
    return busboy({ headers: request.headers, limits: PARSER_LIMITS });
  } catch {
    throw createMalformedBodyError();
  }
}

async function* readFilePart(stream: Readable): AsyncIterable<Buffer> {
  try {
    yield* stream;
  } catch {
    throw new ApiError('file_invalid', 'the request ended before the end of the file');
  }
}

/** Resolves at the start of the file. The socket is read only as fast as `file` is consumed. */
export function readMultipartBody(request: Request): Promise<MultipartBody> {
  return new Promise((resolve, reject) => {
    const parser = createParser(request);
    const fields = new Map<string, string>();
    const rejectBody = (): void => reject(createMalformedBodyError());

    parser.on('field', (name, value) => fields.set(name, value));
    parser.on('file', (name, stream) => {
      stream.on('error', rejectBody);
      if (name === 'file') {
        resolve({ fields: Object.fromEntries(fields), file: readFilePart(stream) });
      } else {
        rejectBody();
      }
    });
    parser.on('error', rejectBody);
    parser.on('close', rejectBody);

    // pipeline() would destroy the request, and with it the socket that the error response needs.
    request.pipe(parser);
    finished(request, error => error && parser.destroy(error));
  });
}

/**
 * Reads the rest of the body. A client that is still sending sees an early response as a network
 * failure, and would retry a refused upload for ever.
 */
export function discardBody(request: Request): Promise<void> {
  return new Promise(resolve => {
    let discardedBytes = 0;
    request.unpipe();
    request.on('data', (chunk: Buffer) => {
      discardedBytes += chunk.length;
      if (discardedBytes > MAX_DISCARDED_BYTES) {
        resolve();
      }
    });
    finished(request, () => resolve());
    request.resume();
  });
}
