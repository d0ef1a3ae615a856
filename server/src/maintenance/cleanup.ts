import { selectValue } from '../database/connection.js';
import type { Services } from '../services.js';

// Far above the request timeout, so that no process is still writing to the file.
const MAX_TEMPORARY_FILE_AGE_MS = 24 * 3_600_000;

export async function deleteExpiredData({ database, fileStorage }: Services): Promise<void> {
  await selectValue(database, 'app.delete_expired_rows()');
  await fileStorage.deleteTemporaryFiles(MAX_TEMPORARY_FILE_AGE_MS);
}
