import { idParamsSchema } from '../http/fieldSchemas.js';
import { defineUploadRoute } from '../http/fileRoute.js';
import { importFile } from './importFile.js';
import { importQuerySchema, importReportSchema } from './schemas.js';

export const workItemImportRoutes = [
  defineUploadRoute({
    operationId: 'importWorkItems',
    summary: 'Add the work items of an XLSX or CSV file; a dry run or any error adds none',
    method: 'post',
    path: '/projects/:id/work-items/import',
    params: idParamsSchema,
    query: importQuerySchema,
    response: importReportSchema,
    handle: ({ params, query, file, runTransaction }) =>
      importFile({ projectId: params.id, isDryRun: query.dryRun === 'true', file, runTransaction }),
  }),
];
