import {
  createActionRequest,
  createJpegBytes,
  createRecordContent,
  createSubmitRequest,
  storeLocalPhoto,
} from '../../../../test';
import { createSyncFixture } from './createSyncFixture';

const UPLOAD = /POST \/attachments/;

describe('when the second of three photos fails twice', () => {
  async function failSecondPhoto() {
    const fixture = await createSyncFixture();
    fixture.network.interceptRequests(UPLOAD, ({ forwardRequest }) => forwardRequest());
    fixture.network.dropRequest(UPLOAD, 2);
    const { files } = await fixture.submitRecord({ photoCount: 3 });
    await fixture.syncEngine.pushNow();
    return { ...fixture, files };
  }

  it('hides the record from the supervisor meanwhile', async () => {
    const { server, supervisor, projectId } = await failSecondPhoto();

    expect(server.callOperation(supervisor, 'listRecords', { id: projectId }).items).toEqual([]);
  });

  it('ends with one record that has the three photos in order', async () => {
    const { syncEngine, listRecords, files } = await failSecondPhoto();

    await syncEngine.pushNow();

    expect(listRecords()).toMatchObject([{ status: 'submitted', attachments: files }]);
  });

  it('sends the first photo only once', async () => {
    const { syncEngine, network, files } = await failSecondPhoto();

    await syncEngine.pushNow();

    expect(
      network.listRequests(UPLOAD).filter(({ body }) => body?.id === files[0]?.id),
    ).toHaveLength(1);
  });
});

it('uploads queued photos after the system has moved the app’s files and emptied its caches', async () => {
  const { phone, network, submitRecord, restartWorkspace, listRecords } = await createSyncFixture();
  network.isOffline = true;
  const { files } = await submitRecord({ photoCount: 2 });

  phone.fileStore.temporaryBytesByUri.clear();
  phone.fileStore.relocateDirectory();
  network.isOffline = false;
  await (await restartWorkspace()).syncEngine.pushNow();

  expect(listRecords()).toMatchObject([{ status: 'submitted', attachments: files }]);
});

it.each([
  ['missing', 'file_missing', null],
  ['empty', 'file_missing', new Uint8Array()],
  ['truncated', 'file_invalid', createJpegBytes().slice(0, 100)],
])('names a photo that is %s and does not submit without it', async (_state, code, bytes) => {
  const { phone, workspace, workItem, attemptWrite, listOutbox, listRecords } =
    await createSyncFixture();
  const photo = await storeLocalPhoto(workspace);
  const path = workspace.attachmentStore.getPath(photo);
  await (bytes ? phone.fileStore.writeBytes(path, bytes) : phone.fileStore.deleteFile(path));

  await attemptWrite(
    createSubmitRequest(createRecordContent(workItem, 'concealedWork'), { files: [photo] }),
  );

  expect(listOutbox()).toMatchObject([{ state: 'failed', lastError: { code, fileId: photo.id } }]);
  expect(listRecords()).toMatchObject([{ status: 'draft' }]);
});

it('uploads again the photos that the server lost before the submission', async () => {
  const { server, network, syncEngine, submitRecord, listRecords } = await createSyncFixture();
  const backup = server.createBackup();
  network.dropRequest(/submit$/);
  const { files } = await submitRecord({ photoCount: 2 });

  server.restoreBackup(backup);
  await syncEngine.pushNow();

  expect(listRecords()).toMatchObject([{ status: 'submitted', attachments: files }]);
});

it('replaces a photo of a returned record that is at the limit of 30', async () => {
  const { workspace, addRecord, getRecord, attemptWrite } = await createSyncFixture();
  const record = addRecord('concealedWork', { status: 'returned', photoCount: 30 });
  const files = [...record.attachments.slice(1), await storeLocalPhoto(workspace)];

  await attemptWrite(
    createSubmitRequest(record, { recordId: record.id, version: record.version, files }),
  );

  expect(getRecord(record.id).actions.at(-1)).toMatchObject({
    action: 'resubmit',
    attachmentIds: files.map(file => file.id),
  });
});

it('waits for a slow link to send the end of a photo after its progress is complete', async () => {
  const { network, submitRecord, listOutbox } = await createSyncFixture();
  jest.useFakeTimers();
  network.interceptRequests(/POST \/attachments/, async ({ forwardRequest, reportProgress }) => {
    reportProgress(1);
    await new Promise(resolve => setTimeout(resolve, 60_000));
    return forwardRequest();
  });

  void submitRecord({ photoCount: 1 });
  await jest.advanceTimersByTimeAsync(61_000);

  expect(network.listRequests(/POST \/attachments/)).toHaveLength(1);
  expect(listOutbox()).toEqual([]);
});

it('does not blame a photo for an archived project', async () => {
  const { workspace, addRecord, updateProject, attemptWrite, listOutbox } =
    await createSyncFixture();
  const instruction = addRecord('instruction');
  updateProject({ archived: true });

  await attemptWrite(
    createActionRequest(instruction, 'reply', {
      comment: 'Done',
      files: [await storeLocalPhoto(workspace)],
    }),
  );

  expect(listOutbox()[0]?.lastError).toEqual({ code: 'project_archived' });
});
