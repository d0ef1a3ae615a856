import { randomUUID } from 'node:crypto';

import type { AttachedFile, QualityRecord, RecordContent } from '../../src/shared/domain/models';
import type { Workspace } from '../../src/shared/infrastructure/openWorkspace';
import {
  type ActionOperation,
  NEW_VERSION,
  type PutOperation,
  type ResourceByEntity,
  type ResourceEntity,
  type SubmitOperation,
} from '../../src/shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../src/shared/infrastructure/outbox/outboxStore';
import { computeSha256, createJpegBytes } from './sampleFiles';

/** Stores a photo that only this phone has, as an editor does after a capture. */
export async function storeLocalPhoto(
  workspace: Workspace,
  bytes = createJpegBytes(),
): Promise<AttachedFile> {
  const photo: AttachedFile = {
    id: randomUUID(),
    kind: 'photo',
    name: '',
    caption: '',
    sizeBytes: bytes.length,
    sha256: computeSha256(bytes),
    takenAt: workspace.serverClock.getTimestamp(),
  };
  await workspace.fileStore.writeBytes(workspace.attachmentStore.getPath(photo), bytes);
  return photo;
}

export function createPutRequest<Entity extends ResourceEntity>(
  entity: Entity,
  data: ResourceByEntity[Entity],
  files?: AttachedFile[],
): OutboxRequest {
  const projectId = 'projectId' in data ? data.projectId : data.id;
  return {
    projectId,
    entityId: data.id,
    title: entity,
    payload: { kind: 'put', entity, data, files } as PutOperation,
  };
}

export function createSubmitRequest(
  content: RecordContent,
  { recordId = randomUUID(), ...fields }: Partial<SubmitOperation> & { recordId?: string } = {},
): OutboxRequest {
  return {
    projectId: content.projectId,
    entityId: recordId,
    title: content.title,
    payload: {
      kind: 'submit',
      entity: 'record',
      content,
      version: NEW_VERSION,
      comment: '',
      files: [],
      ...fields,
    },
  };
}

export function createActionRequest(
  { id, projectId, title, version, actions }: QualityRecord,
  action: ActionOperation['action'],
  fields: Partial<ActionOperation> = {},
): OutboxRequest {
  return {
    projectId,
    entityId: id,
    title,
    payload: {
      kind: 'action',
      entity: 'record',
      action,
      version,
      lastActionId: actions.at(-1)?.id,
      comment: '',
      files: [],
      ...fields,
    },
  };
}
