const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
/** The server looks for the end marker in the same range. */
const PDF_END_MARKER_RANGE_BYTES = 2_048;

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

export function hasJpegSignature(head: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => head[index] === byte);
}

export function hasPdfSignature(head: Uint8Array): boolean {
  return decodeLatin1(head).startsWith('%PDF-');
}

export function hasPdfEndMarker(tail: Uint8Array): boolean {
  return decodeLatin1(tail.subarray(-PDF_END_MARKER_RANGE_BYTES)).includes('%%EOF');
}

export function hasPdfEncryptionEntry(bytes: Uint8Array): boolean {
  return decodeLatin1(bytes).includes('/Encrypt');
}
