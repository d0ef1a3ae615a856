import type {
  ApiSchemas,
  AttachedFile,
  Change,
  QualityRecord,
  RoadProject,
} from '../../domain/models';
import { hasErrorCode } from '../api/errors';
import type { OutboxItem } from '../database/schema';
import { checkLinkedRecord } from '../outbox/linkedSubmissions';
import {
  type ActionOperation,
  NEW_VERSION,
  type PutOperation,
  type SubmitOperation,
} from '../outbox/operations';
import { updateOutboxItem } from '../outbox/outboxStore';
import type { SyncContext } from './SyncContext';
import { uploadMissingFiles, uploadUnsentFiles } from './uploadFiles';

const COLLECTION_PATHS: Record<OutboxItem['entity'], string> = {
  project: '/projects',
  member: '/members',
  workItem: '/work-items',
  workTeam: '/work-teams',
  workProcess: '/work-processes',
  logEntry: '/log-entries',
  drawing: '/drawings',
  record: '/records',
};

/** The entity as the server has it after the write. */
export type ConfirmedChange = Change | { entity: 'project'; id: string; data: RoadProject };

function getEntityPath(item: OutboxItem): string {
  return `${COLLECTION_PATHS[item.entity]}/${item.entityId}`;
}

/** Somebody else has changed the record's status, which the last request reports as a conflict. */
function ignoreStatusChange(error: unknown): void {
  if (!hasErrorCode(error, 'invalid_transition')) throw error;
}

/** Uploads the item's files, then sends the request that refers to them. */
async function sendWithFiles(
  context: SyncContext,
  item: OutboxItem,
  method: 'PUT' | 'POST',
  path: string,
  body: object,
): Promise<object> {
  const sendRequest = (): Promise<object> =>
    context.api.sendRequest(method, path, { body, idempotencyKey: item.id });
  await uploadUnsentFiles(context, item).catch(ignoreStatusChange);
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'attachment_missing')) throw error;
    await uploadMissingFiles(context, item, error.body.attachmentIds ?? []);
    return sendRequest();
  }
}

function sendPut(context: SyncContext, item: OutboxItem, { data }: PutOperation): Promise<object> {
  const isNew = 'version' in data && data.version === NEW_VERSION;
  return sendWithFiles(
    context,
    item,
    'PUT',
    getEntityPath(item),
    isNew ? { ...data, version: null } : data,
  );
}

/** Captions go with the action, since one may have changed after its file was uploaded. */
function createActionInput(
  version: number,
  comment: string,
  files: AttachedFile[],
): ApiSchemas['ActionInput'] {
  return {
    version,
    comment,
    attachmentIds: files.map(file => file.id),
    attachmentCaptions: Object.fromEntries(files.map(file => [file.id, file.caption])),
  };
}

function sendAction(
  context: SyncContext,
  item: OutboxItem,
  { action, version, lastActionId, comment, files }: ActionOperation,
): Promise<object> {
  const body = { ...createActionInput(version, comment, files), lastActionId };
  return sendWithFiles(context, item, 'POST', `${getEntityPath(item)}/${action}`, body);
}

async function sendSubmission(
  context: SyncContext,
  item: OutboxItem,
  { content, version, comment, files }: SubmitOperation,
): Promise<object> {
  const { api, database } = context;
  checkLinkedRecord(database, item);
  const savedRecord = await api.sendRequest<QualityRecord>('PUT', getEntityPath(item), {
    body: { ...content, version: version === NEW_VERSION ? null : version },
    idempotencyKey: `${item.id}:record`,
  });
  updateOutboxItem(database, item.id, { savedVersion: savedRecord.version });

  // Files that the author took off would count toward the record's limit during the uploads.
  const attachmentIds = files.map(file => file.id);
  for (const { id, isRemoved } of savedRecord.attachments) {
    if (isRemoved || attachmentIds.includes(id)) continue;
    await api
      .sendRequest('DELETE', `/attachments/${id}`, { idempotencyKey: `${item.id}:${id}` })
      .catch(ignoreStatusChange);
  }

  const body = createActionInput(savedRecord.version, comment, files);
  return sendWithFiles(context, item, 'POST', `${getEntityPath(item)}/submit`, body);
}

async function sendDeletion({ api }: SyncContext, item: OutboxItem): Promise<null> {
  try {
    await api.sendRequest('DELETE', getEntityPath(item), { idempotencyKey: item.id });
  } catch (error) {
    // Somebody else deleted it first.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  return null;
}

async function sendOperation(context: SyncContext, item: OutboxItem): Promise<object | null> {
  const { payload } = item;
  switch (payload.kind) {
    case 'put':
      return sendPut(context, item, payload);
    case 'submit':
      return sendSubmission(context, item, payload);
    case 'action':
      return sendAction(context, item, payload);
    case 'delete':
      return sendDeletion(context, item);
  }
}

/** Every request is idempotent, so an interrupted item is simply sent again from the start. */
export async function sendOutboxItem(
  context: SyncContext,
  item: OutboxItem,
): Promise<ConfirmedChange> {
  const data = await sendOperation(context, item);
  return { entity: item.entity, id: item.entityId, data } as ConfirmedChange;
}
