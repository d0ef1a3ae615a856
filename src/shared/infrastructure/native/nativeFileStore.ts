import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { FileStore } from '../../application/ports/FileStore';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { downloadToFile } from './downloadToFile';
import {
  convertPathToUri,
  convertUriToPath,
  deleteIfExists,
  getAbsolutePath,
  prepareTarget,
  rethrowWriteError,
} from './fileSystem';

/** Bounds the base64 text that is in memory while a large PDF is written. */
const WRITE_CHUNK_BYTES = BYTES_PER_MEGABYTE;

async function moveToStore(absoluteSourcePath: string, targetPath: string): Promise<void> {
  await prepareTarget(getAbsolutePath(targetPath));
  await fs.moveFile(absoluteSourcePath, getAbsolutePath(targetPath)).catch(rethrowWriteError);
}

/** AppDelegate.swift and data_extraction_rules.xml exclude these files from backups. */
export const nativeFileStore: FileStore = {
  getUri: path => Promise.resolve(convertPathToUri(getAbsolutePath(path))),

  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
  },

  async listFileNames(directoryPath) {
    const absolutePath = getAbsolutePath(directoryPath);
    const entries = (await fs.exists(absolutePath)) ? await fs.readDir(absolutePath) : [];
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  async readBytes(path, range) {
    const absolutePath = getAbsolutePath(path);
    if (!range) return toByteArray(await fs.readFile(absolutePath, 'base64'));

    const { size } = await fs.stat(absolutePath);
    const length = Math.min(range.length, size - range.offset);
    // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
    if (length <= 0) return new Uint8Array();
    return toByteArray(await fs.read(absolutePath, length, range.offset, 'base64'));
  },

  async writeBytes(path, bytes) {
    const absolutePath = getAbsolutePath(path);
    await prepareTarget(absolutePath);
    await fs.writeFile(absolutePath, '').catch(rethrowWriteError);
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
      await fs.appendFile(absolutePath, fromByteArray(chunk), 'base64').catch(rethrowWriteError);
    }
  },

  importFile: (temporaryUri, path) => moveToStore(convertUriToPath(temporaryUri), path),

  async copyFile(sourcePath, targetPath) {
    await prepareTarget(getAbsolutePath(targetPath));
    await fs
      .copyFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath))
      .catch(rethrowWriteError);
  },

  moveFile: (sourcePath, targetPath) => moveToStore(getAbsolutePath(sourcePath), targetPath),

  deleteFile: path => deleteIfExists(getAbsolutePath(path)),

  computeSha256: path => fs.hash(getAbsolutePath(path), 'sha256'),

  async appendFilePart(formData, path, mimeType) {
    const absolutePath = getAbsolutePath(path);
    // The HTTP client would report a missing file as a network error, which is retried forever.
    if (!(await fs.exists(absolutePath))) throw new Error(`cannot upload ${path}: no such file`);
    const part = {
      uri: convertPathToUri(absolutePath),
      name: path.split('/').pop(),
      type: mimeType,
    };
    // React Native's FormData takes this object where the DOM's type declares a Blob.
    formData.append('file', part as unknown as Blob);
  },

  downloadFile: downloadToFile,

  async readBundledFont(fileName) {
    return toByteArray(
      Platform.OS === 'android'
        ? await fs.readFileAssets(fileName, 'base64')
        : await fs.readFile(`${fs.MainBundlePath}/${fileName}`, 'base64'),
    );
  },
};
