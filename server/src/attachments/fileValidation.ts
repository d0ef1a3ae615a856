import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../http/errors.js';
import { BYTES_PER_MEGABYTE, limitFileSize } from '../http/sizeLimits.js';
import type { FileMetadata } from './queries.js';
import type { AttachmentFields, AttachmentKind } from './schemas.js';

const PDF_TRAILER_BYTES = 2048;

const FILE_RULES: Record<AttachmentKind, { maxBytes: number; mediaTypes: string[] }> = {
  photo: { maxBytes: 2 * BYTES_PER_MEGABYTE, mediaTypes: ['image/jpeg', 'image/png'] },
  pdf: { maxBytes: 50 * BYTES_PER_MEGABYTE, mediaTypes: ['application/pdf'] },
};

async function writeHashedFile(
  chunks: AsyncIterable<Buffer>,
  filePath: string,
): Promise<Pick<FileMetadata, 'sizeBytes' | 'sha256'>> {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureChunks(): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }

  await writeFile(filePath, measureChunks());
  return { sizeBytes, sha256: hash.digest('hex') };
}

async function detectMediaType(filePath: string): Promise<string> {
  // file-type throws on some truncated headers.
  const fileType = await fileTypeFromFile(filePath).catch(() => undefined);
  return fileType?.mime ?? 'an unknown type';
}

async function hasPdfTrailer(filePath: string, sizeBytes: number): Promise<boolean> {
  const start = Math.max(0, sizeBytes - PDF_TRAILER_BYTES);
  const trailer = await buffer(createReadStream(filePath, { start }));
  return trailer.includes('%%EOF');
}

/** Streams an upload to `filePath`, and checks its size, checksum and type by its bytes. */
export async function receiveFile(
  chunks: AsyncIterable<Buffer>,
  filePath: string,
  { kind, sha256: expectedSha256 }: AttachmentFields,
): Promise<FileMetadata> {
  const { maxBytes, mediaTypes } = FILE_RULES[kind];
  const { sizeBytes, sha256 } = await writeHashedFile(limitFileSize(chunks, maxBytes), filePath);
  if (sizeBytes === 0) {
    throw new ApiError('file_invalid', 'file is empty');
  }
  if (expectedSha256 !== undefined && sha256 !== expectedSha256) {
    throw new ApiError('file_invalid', `file has sha256 ${sha256}, expected ${expectedSha256}`);
  }

  const mediaType = await detectMediaType(filePath);
  if (!mediaTypes.includes(mediaType)) {
    throw new ApiError(
      'file_invalid',
      `file must be ${mediaTypes.join(' or ')}, received ${mediaType}`,
    );
  }
  if (kind === 'pdf' && !(await hasPdfTrailer(filePath, sizeBytes))) {
    throw new ApiError('file_invalid', 'file is a truncated PDF: it does not end with %%EOF');
  }
  return { kind, mediaType, sizeBytes, sha256 };
}
