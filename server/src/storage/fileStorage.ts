import { createReadStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface ReadableFile {
  sizeBytes: number;
  createStream(): Readable;
}

export interface FileStorage {
  /** Runs `callback` with an empty directory, which is deleted afterwards. */
  runWithTemporaryDirectory<Result>(
    callback: (directory: string) => Promise<Result>,
  ): Promise<Result>;
  /** Moves a file out of a temporary directory. Once it resolves, the file survives a power loss. */
  storeFile(temporaryPath: string, key: string): Promise<void>;
  getFile(key: string): Promise<ReadableFile>;
  /** Deletes the temporary directories older than `maxAgeMs`, which a killed process leaves. */
  deleteTemporaryFiles(maxAgeMs: number): Promise<void>;
}

async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Temporary files share the volume of the stored ones, so that storing is an atomic rename. */
export async function createDiskStorage(rootDirectory: string): Promise<FileStorage> {
  const temporaryRoot = path.join(rootDirectory, 'temporary');
  const fileRoot = path.join(rootDirectory, 'files');
  for (const directory of [temporaryRoot, fileRoot]) {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  }
  const getFilePath = (key: string): string => path.join(fileRoot, key.slice(0, 2), key);

  return {
    async runWithTemporaryDirectory(callback) {
      const directory = await mkdtemp(path.join(temporaryRoot, 'upload-'));
      try {
        return await callback(directory);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },

    async storeFile(temporaryPath, key) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await flushToDisk(temporaryPath);
      await rename(temporaryPath, filePath);
      await flushToDisk(path.dirname(filePath));
    },

    async getFile(key) {
      const filePath = getFilePath(key);
      const { size } = await stat(filePath);
      return { sizeBytes: size, createStream: () => createReadStream(filePath) };
    },

    async deleteTemporaryFiles(maxAgeMs) {
      for (const name of await readdir(temporaryRoot)) {
        const directory = path.join(temporaryRoot, name);
        // An upload that has ended since readdir has deleted its own directory.
        const stats = await stat(directory).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > maxAgeMs) {
          await rm(directory, { recursive: true, force: true });
        }
      }
    },
  };
}
