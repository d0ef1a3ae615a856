import { randomUUID } from 'node:crypto';

import { asc, inArray } from 'drizzle-orm';

import {
  getRecordFormValues,
  type RecordFormValues,
} from '../../src/features/records/domain/recordForm';
import {
  canCreateRecord,
  getWorkflowPosition,
  listAllowedActions,
  type RequestedAction,
} from '../../src/features/records/domain/workflow';
import { writeRecordDraft } from '../../src/features/records/infrastructure/recordDrafts';
import { getRecordState } from '../../src/features/records/infrastructure/recordQueries';
import type { AttachedFile, RecordStatus, Role } from '../../src/shared/domain/models';
import { deleteDraft, listDrafts } from '../../src/shared/infrastructure/database/draftStore';
import { recordSummaryTable } from '../../src/shared/infrastructure/database/schema';
import { NEW_VERSION } from '../../src/shared/infrastructure/outbox/operations';
import {
  createActionRequest,
  createSubmitRequest,
  storeLocalPhoto,
} from '../support/outboxRequests';
import { createRecordContent, RECORD_TYPES } from '../support/recordSamples';
import { createJpegBytes } from '../support/sampleFiles';
import { enqueueTrackedWrite, type SimulatedPhone } from './SimulatedPhone';

/** Every phone chooses among the same few records, so that their writes conflict. */
const CANDIDATE_COUNT = 12;
const MIN_PHOTO_BYTES = createJpegBytes().length;

/** Each photo has a size of its own, and so its own bytes. */
function takePhotos(
  { workspace, history }: SimulatedPhone,
  count: number,
): Promise<AttachedFile[]> {
  return Promise.all(
    Array.from({ length: count }, () =>
      storeLocalPhoto(workspace, createJpegBytes(MIN_PHOTO_BYTES + history.allocateNumber())),
    ),
  );
}

/** Returns a record with an action that the app would offer on it. */
function pickAllowedAction(
  { workspace, random, role, user }: SimulatedPhone,
  statuses: RecordStatus[],
) {
  const { id, status, statusChangedAt } = recordSummaryTable;
  const candidates = workspace.database
    .select({ id })
    .from(recordSummaryTable)
    .where(inArray(status, statuses))
    .orderBy(asc(statusChangedAt))
    .limit(CANDIDATE_COUNT)
    .all()
    .map(summary => getRecordState(workspace.database, summary.id))
    .flatMap(({ record, outboxItem, draft, files }) => {
      if (!record || outboxItem || draft) return [];
      const actions: RequestedAction[] = listAllowedActions(
        getWorkflowPosition(record, role as Role, user.id),
      );
      return actions.map(action => ({ record, files, action }));
    });
  return random.pickItem(candidates);
}

export async function draftNewRecord(phone: SimulatedPhone): Promise<boolean> {
  const { workspace, random, role, workItem } = phone;
  const type = random.pickItem(RECORD_TYPES.filter(each => canCreateRecord(role as Role, each)));
  if (!type) return false;
  const photoCount = random.getInteger(3) + (type === 'concealedWork' ? 1 : 0);
  const values = getRecordFormValues(
    createRecordContent(workItem, type),
    await takePhotos(phone, photoCount),
  );
  const draft = { id: randomUUID(), values, baseVersion: null };
  writeRecordDraft(workspace.database, draft, workspace.serverClock.getTimestamp());
  return true;
}

/** Replaces the first photo of a returned record. */
export async function draftCorrection(phone: SimulatedPhone): Promise<boolean> {
  const choice = pickAllowedAction(phone, ['returned']);
  if (!choice) return false;
  const { database, serverClock } = phone.workspace;
  const { record, files } = choice;
  const values = getRecordFormValues(record, [...files.slice(1), ...(await takePhotos(phone, 1))]);
  writeRecordDraft(
    database,
    { id: record.id, values, baseVersion: record.version },
    serverClock.getTimestamp(),
  );
  return true;
}

export function submitDraft(phone: SimulatedPhone): boolean {
  const { workspace, random, workItem } = phone;
  const draft = random.pickItem(
    listDrafts<RecordFormValues>(workspace.database, 'record', workItem.projectId),
  );
  if (!draft) return false;
  const { id: recordId, values, baseVersion } = draft;
  enqueueTrackedWrite(
    phone,
    token =>
      createSubmitRequest(createRecordContent(workItem, values.type, { description: token }), {
        recordId,
        version: baseVersion ?? NEW_VERSION,
        comment: token,
        files: values.files,
      }),
    transaction => deleteDraft(transaction, 'record', recordId),
  );
  return true;
}

/** Approves, returns, rejects, replies or closes. */
export async function takeAction(phone: SimulatedPhone): Promise<boolean> {
  const choice = pickAllowedAction(
    phone,
    phone.role === 'contractor' ? ['issued'] : ['submitted', 'replied'],
  );
  if (!choice || choice.action === 'submit') return false;
  const { record, action } = choice;
  const files = await takePhotos(phone, action === 'reply' ? phone.random.getInteger(2) : 0);
  enqueueTrackedWrite(phone, comment => createActionRequest(record, action, { comment, files }));
  return true;
}
