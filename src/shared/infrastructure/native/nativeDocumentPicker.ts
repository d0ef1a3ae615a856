import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../../application/ports/DocumentPicker';
import { convertPathToUri, convertUriToPath, getParentPath, rethrowWriteError } from './fileSystem';

/** An .xls file can be picked so that the import explains how to convert it. */
const FILE_TYPES = {
  pdf: [types.pdf],
  spreadsheet: [types.xlsx, types.xls, types.csv, types.plainText].flat(),
};
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
const DEFAULT_FILE_NAME = 'document';

/** Copies a provider's document, which is a content:// URI on Android, into the cache directory. */
async function copyToTemporaryFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return rethrowWriteError(new Error(`cannot copy ${uri}: ${copy.copyError}`));
  }

  // The library creates a uniquely named directory for each copy and never deletes it.
  const copyPath = convertUriToPath(copy.localUri);
  const directoryPath = getParentPath(copyPath);
  const temporaryPath = `${directoryPath}.tmp`;
  await moveFile(copyPath, temporaryPath);
  await unlink(directoryPath);
  return convertPathToUri(temporaryPath);
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [{ uri, name }] = await pick({ type: FILE_TYPES[kind] });
      return { temporaryUri: await copyToTemporaryFile(uri), name: name ?? DEFAULT_FILE_NAME };
    } catch (error) {
      if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) return null;
      throw error;
    }
  },
};
