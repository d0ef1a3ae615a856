import { buffer } from 'node:stream/consumers';
import { acquireLock } from '../database/locks.js';
import type { UploadContext } from '../http/fileRoute.js';
import { limitFileSize } from '../http/sizeLimits.js';
import { InvalidFileError } from './errors.js';
import { MAX_FILE_BYTES } from './limits.js';
import { planImport } from './plan.js';
import { authorizeImport, insertNewNodes, listStoredItems } from './queries.js';
import type { ImportReport } from './schemas.js';
import { readTable } from './table.js';

interface ImportRequest extends UploadContext {
  projectId: string;
  isDryRun: boolean;
}

/** Adds the file's new nodes in one transaction. It never changes a stored work item. */
export async function importFile(request: ImportRequest): Promise<ImportReport> {
  const { projectId, isDryRun, file, runTransaction } = request;
  await runTransaction(({ transaction }) => authorizeImport(transaction, projectId));
  try {
    const table = await readTable(await buffer(limitFileSize(file, MAX_FILE_BYTES)));
    const nodes = await runTransaction(async ({ transaction }) => {
      // Of two concurrent imports, the later one must see the earlier one's rows.
      await acquireLock(transaction, `work-item-import:${projectId}`);
      const plannedNodes = planImport(table, await listStoredItems(transaction, projectId));
      if (!isDryRun) {
        await insertNewNodes(transaction, projectId, plannedNodes);
      }
      return plannedNodes.map(({ node }) => node);
    });
    const { ignoredHeaders, ignoredSheetNames, hiddenRowNumbers } = table;
    return {
      isApplied: !isDryRun,
      nodes,
      ignoredHeaders,
      ignoredSheetNames,
      hiddenRowNumbers,
      errors: [],
    };
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return {
        isApplied: false,
        nodes: [],
        ignoredHeaders: [],
        ignoredSheetNames: [],
        hiddenRowNumbers: [],
        errors: error.errors,
      };
    }
    throw error;
  }
}
