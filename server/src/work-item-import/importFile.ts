import { ApiError } from '../http/errors.js';
import type { UploadContext } from '../http/fileRoute.js';
import { InvalidFileError } from './errors.js';
import { MAX_FILE_BYTES } from './limits.js';
import { planImport } from './plan.js';
import { authorizeImport, insertNewNodes, listStoredItems, lockImports } from './queries.js';
import type { ImportReport } from './schemas.js';
import { readTable } from './table.js';

interface ImportRequest extends UploadContext {
  projectId: string;
  isDryRun: boolean;
}

async function readFileBytes(file: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of file) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `file must have at most ${MAX_FILE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Adds the file's new nodes in one transaction. It never changes a stored work item. */
export async function importFile(request: ImportRequest): Promise<ImportReport> {
  const { projectId, isDryRun, file, runTransaction } = request;
  await runTransaction(({ transaction }) => authorizeImport(transaction, projectId));
  try {
    const table = await readTable(await readFileBytes(file));
    const nodes = await runTransaction(async ({ transaction }) => {
      await lockImports(transaction, projectId);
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
