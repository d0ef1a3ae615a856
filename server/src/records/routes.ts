import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema } from '../http/pageSchemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { actionInputSchema, type RequestedAction } from './actionSchemas.js';
import { applyRecordAction, deleteRecord, saveRecord } from './commands.js';
import { getRecord, listRecords } from './queries.js';
import { qualityRecordSchema, recordInputSchema, recordListQuerySchema } from './schemas.js';

function defineActionRoute(action: RequestedAction, summary: string): Route {
  return defineRoute({
    operationId: `${action}Record`,
    summary,
    method: 'post',
    path: `/records/:id/${action}`,
    params: idParamsSchema,
    body: actionInputSchema,
    response: qualityRecordSchema,
    handle: ({ transaction, params, body }) =>
      applyRecordAction(transaction, params.id, action, body),
  });
}

export const recordRoutes = [
  defineRoute({
    operationId: 'listRecords',
    summary: "List a project's records, the latest created first",
    method: 'get',
    path: '/projects/:id/records',
    params: idParamsSchema,
    query: recordListQuerySchema,
    response: createPageSchema(qualityRecordSchema),
    handle: ({ transaction, params, query }) => listRecords(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'getRecord',
    summary: 'Get a record with its timeline and attachments',
    method: 'get',
    path: '/records/:id',
    params: idParamsSchema,
    response: qualityRecordSchema,
    handle: ({ transaction, params }) => getRecord(transaction, params.id),
  }),
  defineRoute({
    operationId: 'saveRecord',
    summary: "Create a draft, or edit the caller's draft or returned record",
    method: 'put',
    path: '/records/:id',
    params: idParamsSchema,
    body: recordInputSchema,
    response: qualityRecordSchema,
    handle: ({ transaction, params, body }) => saveRecord(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteRecord',
    summary: "Delete the caller's draft",
    method: 'delete',
    path: '/records/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => deleteRecord(transaction, params.id),
  }),
  defineActionRoute('submit', 'Submit or resubmit a record, save it as final, or issue it'),
  defineActionRoute('approve', 'Approve a submitted record'),
  defineActionRoute('return', 'Return a submitted record, or send a replied instruction back'),
  defineActionRoute('reject', 'Reject a submitted record'),
  defineActionRoute('reply', 'Reply to an issued instruction; the comment is the reply'),
  defineActionRoute('close', 'Close a replied instruction'),
];
