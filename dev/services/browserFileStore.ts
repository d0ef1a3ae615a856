import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../src/shared/application/ports/FileStore';
import { FONT_URLS } from '../loadFonts';
import { assertOnline } from './browserNetwork';

const blobStore = createStore('kilopost-files', 'files');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) throw new Error(`ENOENT: no file at ${path}`);
  return blob;
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await set(targetPath, await readBlob(sourcePath), blobStore);
}

/** Files as blobs in IndexedDB, keyed by path. */
export const browserFileStore: FileStore = {
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  getSize: async path => (await get<Blob>(path, blobStore))?.size ?? null,
  listFileNames: async directoryPath => {
    const prefix = `${directoryPath}/`;
    const paths = await keys<string>(blobStore);
    return paths.filter(path => path.startsWith(prefix)).map(path => path.slice(prefix.length));
  },
  readBytes: async (path, range) => {
    const blob = await readBlob(path);
    return readBytes(range ? blob.slice(range.offset, range.offset + range.length) : blob);
  },
  writeBytes: (path, bytes) => set(path, new Blob([bytes.slice()]), blobStore),
  importFile: async (temporaryUri, path) => {
    // The bytes are copied, since a picked file's blob refers to the file on disk.
    const bytes = await (await fetch(temporaryUri)).arrayBuffer();
    await set(path, new Blob([bytes]), blobStore);
  },
  copyFile,
  moveFile: async (sourcePath, targetPath) => {
    await copyFile(sourcePath, targetPath);
    await del(sourcePath, blobStore);
  },
  deleteFile: path => del(path, blobStore),
  computeSha256: async path => {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readBlob(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  appendFilePart: async (formData, path, mimeType) => {
    formData.append('file', new File([await readBlob(path)], 'file', { type: mimeType }));
  },
  downloadFile: async ({ url, headers, path, onProgress }) => {
    assertOnline();
    const response = await fetch(url, { headers });
    await set(path, await response.blob(), blobStore);
    onProgress?.(1);
    return { status: response.status, headers: Object.fromEntries(response.headers) };
  },
  readBundledFont: async fileName => {
    const url = FONT_URLS[fileName];
    if (!url) throw new Error(`fileName ${fileName} is not a bundled font`);
    return readBytes(await fetchBlob(url));
  },
};
