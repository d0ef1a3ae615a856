import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { BYTES_PER_MEGABYTE } from '../../domain/limits';

/** More than the largest attachment. */
const LOW_SPACE_BYTES = 64 * BYTES_PER_MEGABYTE;

export function getAbsolutePath(fileStorePath: string): string {
  return `${DocumentDirectoryPath}/${fileStorePath}`;
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs removes the scheme of a URI, but does not decode it. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

/** Creates the parent directories and deletes an existing file, which iOS refuses to replace. */
export async function prepareTarget(absolutePath: string): Promise<void> {
  await mkdir(getParentPath(absolutePath));
  await deleteIfExists(absolutePath);
}

/** Rethrows `cause`, as ENOSPC on a full disk: iOS reports that only in localized text. */
export async function rethrowWriteError(cause: unknown): Promise<never> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace >= LOW_SPACE_BYTES) throw cause;
  throw new Error(`ENOSPC: a write failed with ${freeSpace} bytes free`, { cause });
}
