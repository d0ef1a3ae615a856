import { idParamsSchema } from '../http/fieldSchemas.js';
import { defineDownloadRoute, defineUploadRoute } from '../http/fileRoute.js';
import { defineRoute } from '../http/route.js';
import { getFileMetadata, removeAttachment } from './queries.js';
import { attachmentFieldsSchema, attachmentSchema, downloadQuerySchema } from './schemas.js';
import { getDownload, storeAttachment } from './transfers.js';

export const attachmentRoutes = [
  defineUploadRoute({
    operationId: 'uploadAttachment',
    summary: 'Store a photo or PDF; repeating an id with the same bytes returns the stored one',
    method: 'post',
    path: '/attachments',
    body: attachmentFieldsSchema,
    response: attachmentSchema,
    handle: ({ services, body, file, runTransaction }) =>
      storeAttachment(services.fileStorage, body, { file, runTransaction }),
  }),
  defineDownloadRoute({
    operationId: 'downloadAttachment',
    summary: 'Get the stored bytes, or a reduced copy of a photo',
    method: 'get',
    path: '/attachments/:id',
    params: idParamsSchema,
    query: downloadQuerySchema,
    async handle({ services, transaction, params, query }) {
      const metadata = await getFileMetadata(transaction, params.id);
      return getDownload(services.fileStorage, metadata, query.size);
    },
  }),
  defineRoute({
    operationId: 'removeAttachment',
    summary: 'Take a file off an editable record; an earlier submission keeps it',
    method: 'delete',
    path: '/attachments/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => removeAttachment(transaction, params.id),
  }),
];
