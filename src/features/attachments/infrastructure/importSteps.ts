import type { FileStore } from '../../../shared/application/ports/FileStore';
import type { Services } from '../../../shared/application/ports/Services';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { classifyError } from '../../../shared/infrastructure/outbox/failures';
import { FileRejectedError, type RejectionReason } from '../domain/fileRules';

const SAMPLE_BYTES = 16_384;

interface FileSample {
  sizeBytes: number;
  head: Uint8Array;
  tail: Uint8Array;
}

/** Reads both ends of a file, never all of a large one. Returns null when it is empty or absent. */
export async function readFileSample(
  fileStore: FileStore,
  path: string,
): Promise<FileSample | null> {
  const sizeBytes = await fileStore.getSize(path);
  if (!sizeBytes) return null;
  const length = Math.min(sizeBytes, SAMPLE_BYTES);
  return {
    sizeBytes,
    head: await fileStore.readBytes(path, { offset: 0, length }),
    tail: await fileStore.readBytes(path, { offset: sizeBytes - length, length }),
  };
}

/** Runs `task` with an unused path, and deletes the file that it leaves there. */
export async function runWithTemporaryPath<Result>(
  { attachmentStore }: Workspace,
  { fileStore, operatingSystem }: Services,
  task: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = attachmentStore.getTemporaryPath(operatingSystem.createUuid());
  try {
    return await task(temporaryPath);
  } finally {
    await fileStore.deleteFile(temporaryPath);
  }
}

/** Attributes a failed step to the file, unless `cause` is a full disk. */
export function throwRejection(reason: RejectionReason, cause: unknown): never {
  throw classifyError(cause).code === 'storage_full'
    ? cause
    : new FileRejectedError(reason, { cause });
}
