import {
  createProjectFixture,
  createPutRequest,
  createRecordContent,
  storeLocalPhoto,
} from '../../../../test';
import { listDrafts } from '../database/draftStore';
import { logEntryTable, projectTable, workItemTable } from '../database/schema';
import { listOutboxItems } from '../outbox/outboxStore';
import { findPullState, pullChanges } from '../sync/pullChanges';
import { createSyncFixture, flushPromises, listStoredRecords } from './createSyncFixture';

it('stores the open records of a new project before its history', async () => {
  const { server, network, database, syncEngine } = await createSyncFixture();
  const { projectId, addRecord } = createProjectFixture({ server, code: 'NEW' });
  addRecord('qualityCheck', { status: 'approved' });
  addRecord('qualityCheck', { status: 'returned' });
  network.dropRequest(new RegExp(`${projectId}/changes`));

  await syncEngine.pull();

  expect(listStoredRecords(database)).toMatchObject([{ status: 'returned' }]);
});

it('removes what was deleted on the server', async () => {
  const { server, admin, database, syncEngine, unit, workItem } = await createSyncFixture();
  server.callOperation(admin, 'deleteWorkItem', { id: workItem.id });

  await syncEngine.pull();

  expect(database.select().from(workItemTable).all()).toMatchObject([{ id: unit.id }]);
});

it('hides a project that the user was removed from', async () => {
  const { database, syncEngine, contractor, removeMember } = await createSyncFixture();
  removeMember(contractor);

  await syncEngine.pull();

  expect(database.select().from(projectTable).all()).toMatchObject([{ isListed: false }]);
});

it('keeps the projects when a captive portal answers for the list', async () => {
  const { network, database, syncEngine } = await createSyncFixture();
  network.respondWithHtml(/projects/, 200);

  await syncEngine.pull();

  expect(database.select().from(projectTable).all()).toMatchObject([{ isListed: true }]);
});

it('updates the other projects when one fails', async () => {
  const { server, network, database, syncEngine, projectId } = await createSyncFixture();
  createProjectFixture({ server, code: 'OTHER' }).addRecord('patrol');
  network.respondWithError(new RegExp(projectId), 'internal_error');

  await syncEngine.pull();

  expect(listStoredRecords(database)).toHaveLength(1);
});

it('does not let a slow project list undo an edit that was confirmed meanwhile', async () => {
  const { network, database, syncEngine, project, attemptWrite } = await createSyncFixture('admin');
  const releaseResponse = network.holdResponse(/GET \/projects$/);
  const pull = syncEngine.pull();
  await flushPromises();
  await attemptWrite(createPutRequest('project', { ...project, name: 'West Ring Road' }));

  network.isOffline = true;
  releaseResponse();
  await pull;

  expect(database.select().from(projectTable).all()).toMatchObject([{ name: 'West Ring Road' }]);
});

it('shows a returned record as it was submitted while its resubmission is incomplete', async () => {
  const { server, contractor, database, syncEngine, workItem, addRecord, addAttachment } =
    await createSyncFixture('supervisor');
  const record = addRecord('concealedWork', { status: 'returned' });
  const content = createRecordContent(workItem, 'concealedWork', { title: 'Not submitted' });
  server.callOperation(contractor, 'saveRecord', {
    id: record.id,
    body: { ...content, version: record.version },
  });
  addAttachment(record);

  await syncEngine.pull();

  expect(listStoredRecords(database)).toMatchObject([{ title: record.title, attachmentCount: 0 }]);
});

it('refreshes the screens only after the first and the last of several quick pages', async () => {
  const { workspace, projectId, addWorkItem } = await createSyncFixture();
  for (let count = 0; count < 501; count += 1) addWorkItem();
  const notifyDataChanged = jest.fn();

  await pullChanges({ ...workspace, notifyDataChanged }, projectId);

  expect(notifyDataChanged).toHaveBeenCalledTimes(2);
});

describe('a pull that is interrupted after its first page', () => {
  async function interruptPull() {
    const fixture = await createSyncFixture();
    const firstItem = fixture.addWorkItem();
    for (let count = 1; count < 300; count += 1) fixture.addWorkItem();
    fixture.network.interceptRequests(/changes/, ({ forwardRequest }) => forwardRequest());
    fixture.network.dropRequest(/changes/);
    await fixture.syncEngine.pull();
    return { ...fixture, firstItem };
  }

  it('records its progress', async () => {
    const { database, projectId } = await interruptPull();

    expect(findPullState(database, projectId)).toMatchObject({
      receivedCount: 250,
      remainingCount: 50,
    });
  });

  it('skips neither the remaining rows nor a later change to a received one', async () => {
    const { server, admin, firstItem, restartWorkspace } = await interruptPull();
    server.callOperation(admin, 'saveWorkItem', {
      id: firstItem.id,
      body: { ...firstItem, name: 'Abutments' },
    });

    const { database } = await restartWorkspace();

    expect(database.select().from(workItemTable).all()).toMatchObject([
      ...server.state.workItem.values(),
    ]);
  });
});

describe('after a role change', () => {
  it('drops what the new role may not read', async () => {
    const { database, syncEngine, supervisor, addLogEntry, changeRole } =
      await createSyncFixture('supervisor');
    addLogEntry();
    await syncEngine.pull();

    changeRole(supervisor, 'contractor');
    await syncEngine.pull();

    expect(database.select().from(logEntryTable).all()).toEqual([]);
  });

  it('restarts an interrupted resync although the role is changed back', async () => {
    const { phone, database, syncEngine, contractor, changeRole } = await createSyncFixture();
    changeRole(contractor, 'supervisor');
    phone.sqlite.failingStatementPattern = /^insert into "work_items"/;
    await syncEngine.pull();
    phone.sqlite.failingStatementPattern = null;

    changeRole(contractor, 'contractor');
    await syncEngine.pull();

    expect(database.select().from(workItemTable).all()).toHaveLength(2);
  });

  it('finishes an interrupted reset although the role is changed back', async () => {
    const { phone, database, syncEngine, contractor, changeRole } = await createSyncFixture();
    changeRole(contractor, 'supervisor');
    phone.sqlite.failingStatementPattern = /^delete from "members"/;
    await syncEngine.pull();
    phone.sqlite.failingStatementPattern = null;

    changeRole(contractor, 'contractor');
    await syncEngine.pull();

    expect(database.select().from(workItemTable).all()).toHaveLength(2);
  });

  it('keeps drafts, refused submissions and their photos', async () => {
    const {
      phone,
      network,
      workspace,
      contractor,
      projectId,
      changeRole,
      saveDraft,
      submitRecord,
      restartWorkspace,
    } = await createSyncFixture();
    saveDraft('first', [await storeLocalPhoto(workspace)]);
    saveDraft('second', [await storeLocalPhoto(workspace)]);
    network.respondWithError(/PUT/, 'validation_failed');
    await submitRecord({ photoCount: 1 });

    changeRole(contractor, 'supervisor');
    const { database } = await restartWorkspace();

    expect(listDrafts(database, 'record', projectId)).toHaveLength(2);
    expect(listOutboxItems(database)).toHaveLength(1);
    expect(phone.fileStore.bytesByPath.size).toBe(3);
  });
});
