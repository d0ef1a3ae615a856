import { randomUUID } from 'node:crypto';

import { canCreateRecord, type RequestedAction } from '../../src/features/records/domain/workflow';
import type {
  QualityRecord,
  RecordInput,
  RecordOfType,
  RecordStatus,
  RecordType,
  WorkItem,
} from '../../src/shared/domain/models';
import type { FakeServer, TestUser } from '../fake-server/FakeServer';
import type { RequestBody } from '../fake-server/operations';
import { createRecordContent, getActionsByStatus, type RecordFields } from './recordSamples';
import { createJpegBytes, createPdfBytes } from './sampleFiles';

interface RecordDefaults {
  server: FakeServer;
  contractor: TestUser;
  supervisor: TestUser;
  workItem: WorkItem;
}

interface RecordOptions {
  /** Defaults to the status that follows submission. */
  status?: RecordStatus;
  author?: TestUser;
  photoCount?: number;
}

interface ActionOptions {
  actor?: TestUser;
  comment?: string;
  /** Photos added with a resubmission or a reply. */
  photoCount?: number;
}

const DEFAULT_COMMENTS: Partial<Record<RequestedAction, string>> = {
  return: 'Add a photo of the spacers',
  reject: 'The wrong steel grade was used',
  reply: 'The drain has been cleared',
};

export function createRecordBuilders({ server, contractor, supervisor, workItem }: RecordDefaults) {
  const getAuthor = (type: RecordType) =>
    canCreateRecord('contractor', type) ? contractor : supervisor;

  /** Returns the record as the server has it now. */
  function getRecord(id: string): QualityRecord {
    const record = server.state.record.get(id);
    if (!record) throw new Error(`the server has no record ${id}`);
    return record;
  }

  function listRecords(): QualityRecord[] {
    return [...server.state.record.values()].filter(
      record => record.projectId === workItem.projectId,
    );
  }

  function addAttachment(
    { id: recordId, projectId, type }: QualityRecord,
    {
      uploader = getAuthor(type),
      kind = 'photo',
      ...fields
    }: Partial<RequestBody<'uploadAttachment'> & { uploader: TestUser }> = {},
  ) {
    const file = kind === 'photo' ? createJpegBytes() : createPdfBytes();
    const body = { id: randomUUID(), projectId, recordId, kind, file, ...fields };
    return server.callOperation(uploader, 'uploadAttachment', { body });
  }

  function applyAction(
    { id }: { id: string },
    action: RequestedAction,
    options: ActionOptions = {},
  ): QualityRecord {
    const record = getRecord(id);
    const responder = action === 'reply' ? contractor : supervisor;
    const {
      actor = action === 'submit' ? getAuthor(record.type) : responder,
      comment = DEFAULT_COMMENTS[action],
      photoCount = 0,
    } = options;
    const photoIds = Array.from(
      { length: photoCount },
      () => addAttachment(record, { uploader: actor }).id,
    );
    const attachmentIds = action === 'reply' ? photoIds : undefined;
    return server.callOperation(actor, `${action}Record`, {
      id,
      body: { version: record.version, comment, attachmentIds },
    });
  }

  /** Creates a record and takes it through the workflow to `status`. */
  function addRecord<Type extends RecordType>(
    type: Type,
    options: RecordFields<Type> & RecordOptions = {},
  ): RecordOfType<Type> {
    const needsPhoto = type === 'concealedWork' && options.status === 'approved';
    const {
      status,
      author = getAuthor(type),
      photoCount = needsPhoto ? 1 : 0,
      ...fields
    } = options;
    const actions = status ? getActionsByStatus(type)[status] : (['submit'] as const);
    if (!actions) throw new Error(`a ${type} record never has status ${status}`);

    const recordWorkItem = server.state.workItem.get(fields.workItemId ?? '') ?? workItem;
    const body = createRecordContent(recordWorkItem, type, {
      occurredAt: server.clock.getTimestamp(),
      ...fields,
    });
    const draft = server.callOperation(author, 'saveRecord', {
      id: randomUUID(),
      body: body as RecordInput,
    });
    for (let index = 0; index < photoCount; index += 1) addAttachment(draft, { uploader: author });
    for (const action of actions)
      applyAction(draft, action, action === 'submit' ? { actor: author } : {});
    return getRecord(draft.id) as RecordOfType<Type>;
  }

  return { addRecord, addAttachment, applyAction, getRecord, listRecords };
}
