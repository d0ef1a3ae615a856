import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const SAMPLE_JPEG = readFileSync(join(__dirname, 'sample.jpg'));
const END_MARKER_LENGTH = 2;

/** Returns a valid JPEG of 8 × 6 pixels, padded to `minSizeBytes` with fill bytes. */
export function createJpegBytes(minSizeBytes = 0): Uint8Array {
  const bytes = new Uint8Array(Math.max(SAMPLE_JPEG.length, minSizeBytes)).fill(0xff);
  bytes.set(SAMPLE_JPEG.subarray(0, -END_MARKER_LENGTH));
  bytes.set(SAMPLE_JPEG.subarray(-END_MARKER_LENGTH), bytes.length - END_MARKER_LENGTH);
  return bytes;
}

function createBytesWithSignature(signature: string, sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(Buffer.from(signature, 'latin1'));
  return bytes;
}

/** Only the signature is valid. */
export function createPngBytes(sizeBytes = 100): Uint8Array {
  return createBytesWithSignature('\x89PNG\r\n\x1a\n', sizeBytes);
}

/** Only the signature is valid. */
export function createHeicBytes(sizeBytes = 100): Uint8Array {
  return createBytesWithSignature('\0\0\0\x18ftypheic', sizeBytes);
}

export function encodeText(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}

export function createPdfBytes({ pageCount = 1, isEncrypted = false } = {}): Uint8Array {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 3);
  const pageReferences = pageNumbers.map(number => `${number} 0 R`).join(' ');
  const lines = [
    '%PDF-1.4',
    '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj',
    `2 0 obj << /Type /Pages /Count ${pageCount} /Kids [${pageReferences}] >> endobj`,
    ...pageNumbers.map(
      number => `${number} 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj`,
    ),
    `trailer << /Root 1 0 R ${isEncrypted ? '/Encrypt 99 0 R' : ''} >>`,
    '%%EOF\n',
  ];
  return encodeText(lines.join('\n'));
}

function decodeLatin1(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('latin1');
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns null for a file that the server refuses: empty, truncated or of another type. */
export function detectFileKind(bytes: Uint8Array): 'photo' | 'pdf' | null {
  const text = decodeLatin1(bytes);
  if (text.startsWith('%PDF-') && text.includes('%%EOF')) return 'pdf';
  const isJpeg = text.startsWith('\xff\xd8\xff') && text.includes('\xff\xd9');
  return isJpeg || text.startsWith('\x89PNG') ? 'photo' : null;
}

export function isDecodableImage(bytes: Uint8Array): boolean {
  return detectFileKind(bytes) === 'photo' || decodeLatin1(bytes.subarray(4, 12)) === 'ftypheic';
}

export function inspectPdf(
  bytes: Uint8Array = new Uint8Array(),
): { pageCount: number } | 'passwordProtected' | 'unreadable' {
  if (detectFileKind(bytes) !== 'pdf') return 'unreadable';
  const text = decodeLatin1(bytes);
  if (text.includes('/Encrypt')) return 'passwordProtected';
  return { pageCount: Number(/\/Count (\d+)/.exec(text)?.[1] ?? 1) };
}
