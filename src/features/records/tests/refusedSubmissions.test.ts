import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { getRecordFormValues } from '../domain/recordForm';
import { keepSupersededDraft, submitDraft } from '../infrastructure/draftSubmission';
import { getRecordState } from '../infrastructure/recordQueries';
import {
  discardSubmission,
  recoverAsNewDraft,
  reopenSubmission,
} from '../infrastructure/refusedSubmissions';

/** The server stores the record as a hidden draft and then refuses its photo. */
async function createRefusedSubmission() {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  const photo = await storeLocalPhoto(workspace);
  phone.network.respondWithError(/POST \/attachments/, 'file_too_large');
  workspace.enqueueWrite(
    createSubmitRequest(createRecordContent(fixture.workItem, 'qualityCheck'), { files: [photo] }),
  );
  await workspace.syncEngine.syncNow();
  return { fixture, workspace, photo, item: listOutboxItems(workspace.database)[0]! };
}

/** Keeps a draft with an invalid stake and a photo, which a record in `status` has superseded. */
async function createKeptDraft(status: 'returned' | 'approved') {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('qualityCheck', { status });
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  const values = {
    ...getRecordFormValues(record, [await storeLocalPhoto(workspace)]),
    stakeTo: 'K3+',
  };
  keepSupersededDraft(workspace, 'item-1', { id: record.id, values, baseVersion: 1 }, record);
  return { phone, workspace, record, values, item: listOutboxItems(workspace.database)[0]! };
}

it('reopens a refused submission as a draft that names the refused file', async () => {
  const { workspace, item, photo } = await createRefusedSubmission();

  reopenSubmission(workspace, item);

  expect(getRecordState(workspace.database, item.entityId)).toMatchObject({
    outboxItem: null,
    draft: { values: { files: [photo], refusal: { code: 'file_too_large', fileId: photo.id } } },
  });
});

it('submits a reopened draft without a conflict with its own first attempt', async () => {
  const { fixture, workspace, item } = await createRefusedSubmission();
  reopenSubmission(workspace, item);

  submitDraft(workspace, getRecordState(workspace.database, item.entityId).draft!);
  await workspace.syncEngine.syncNow();

  expect(fixture.getRecord(item.entityId).status).toBe('submitted');
});

it('never reopens a submission whose outcome is unknown', async () => {
  const { workspace, item } = await createRefusedSubmission();

  expect(() => reopenSubmission(workspace, { ...item, state: 'pending' })).toThrow(
    /refused submission/,
  );
});

it('deletes the server’s hidden draft when a submission is discarded', async () => {
  const { fixture, workspace, item } = await createRefusedSubmission();

  discardSubmission(workspace, item);
  await workspace.syncEngine.syncNow();

  expect(fixture.server.state.record.size).toBe(0);
  expect(listOutboxItems(workspace.database)).toEqual([]);
});

it('recovers a kept copy, exactly as typed, onto a record that is still editable', async () => {
  const { phone, workspace, record, values, item } = await createKeptDraft('returned');

  await recoverAsNewDraft(workspace, phone, item);

  expect(getRecordState(workspace.database, record.id).draft).toMatchObject({
    values,
    baseVersion: record.version,
  });
});

it('recovers a kept copy of an approved record as a new record with its own files', async () => {
  const { phone, workspace, record, values, item } = await createKeptDraft('approved');

  const recordId = await recoverAsNewDraft(workspace, phone, item);

  const photo = getRecordState(workspace.database, recordId).draft!.values.files[0]!;
  expect(recordId).not.toBe(record.id);
  expect(photo.id).not.toBe(values.files[0]?.id);
  expect(await workspace.attachmentStore.hasFile(photo)).toBe(true);
});
