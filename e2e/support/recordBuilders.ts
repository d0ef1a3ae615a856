import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import type { QualityRecord, RecordInput, StoredAttachment } from '../../src/shared/domain/models';
import type { ApiUser } from './ApiUser';
import type { ProjectFixture } from './projectFixture';

const PHOTO_PATH = path.join(__dirname, '../../dev/photos/embankment.jpg');

async function uploadPhoto(author: ApiUser, record: QualityRecord, caption: string) {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('projectId', record.projectId);
  body.append('recordId', record.id);
  body.append('kind', 'photo');
  body.append('caption', caption);
  body.append('file', await openAsBlob(PHOTO_PATH));
  return author.sendRequest<StoredAttachment>('POST', '/attachments', body);
}

/** Returns the record after the action. */
export function applyAction(
  actor: ApiUser,
  { id, version }: QualityRecord,
  action: 'submit' | 'approve' | 'return' | 'reject' | 'reply' | 'close',
  comment = '',
) {
  return actor.sendRequest<QualityRecord>('POST', `/records/${id}/${action}`, { version, comment });
}

/** Submits a record on the fixture's work item: by default the contractor's first piece. */
export async function createSubmittedRecord(
  { contractor, workItem }: ProjectFixture,
  {
    author = contractor,
    photoCount = 0,
    caption = '',
    ...fields
  }: Partial<RecordInput> & { author?: ApiUser; photoCount?: number; caption?: string } = {},
) {
  const body = {
    type: 'firstPiece',
    title: 'Embankment trial section',
    projectId: workItem.projectId,
    workItemId: workItem.id,
    stakeFrom: workItem.stakeFrom,
    stakeTo: workItem.stakeTo,
    extra: { workProcess: workItem.workProcess, teamName: 'Earthworks 1' },
    ...fields,
  } as RecordInput;
  const draft = await author.saveResource('records', body);
  for (let index = 0; index < photoCount; index++) await uploadPhoto(author, draft, caption);
  return applyAction(author, draft, 'submit');
}
