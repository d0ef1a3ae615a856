import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { FileSharer } from '../../application/ports/FileSharer';
import { convertPathToUri, getAbsolutePath, prepareTarget, rethrowWriteError } from './fileSystem';

/** A file name has at most 255 bytes, and a character up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/\s+/g, ' ').replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length).replace(/^[. ]+/, '');
  const shortBaseName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trimEnd();
  return (shortBaseName || 'Kilopost') + extension;
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ path, fileName, mimeType }) {
    // Android's FileProvider serves only the cache directory. The copy is left for the system to
    // purge, because the receiving app may read it after the share sheet has closed.
    const sharedPath = `${CachesDirectoryPath}/shared/${sanitizeFileName(fileName)}`;
    await prepareTarget(sharedPath);
    await copyFile(getAbsolutePath(path), sharedPath).catch(rethrowWriteError);
    await Share.open({ url: convertPathToUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
