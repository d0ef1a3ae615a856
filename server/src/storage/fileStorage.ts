import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface ReadableFile {
  sizeBytes: number;
  createStream(): Readable;
}

export interface FileStorage {
  /** Runs `callback` with an empty directory, which is deleted afterwards. */
  withTemporaryDirectory<Result>(callback: (directory: string) => Promise<Result>): Promise<Result>;
  /** Moves a file out of a temporary directory. Once it resolves, the file survives a power loss. */
  storeFile(temporaryPath: string, key: string): Promise<void>;
  getFile(key: string): Promise<ReadableFile>;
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
  await mkdir(temporaryRoot, { recursive: true });
  const getFilePath = (key: string): string => path.join(fileRoot, key.slice(0, 2), key);

  return {
    async withTemporaryDirectory(callback) {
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
  };
}
