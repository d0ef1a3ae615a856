import { randomUUID } from 'node:crypto';

import {
  createActionRequest,
  createPutRequest,
  createRecordContent,
  createSubmitRequest,
  storeLocalPhoto,
} from '../../../../test';
import { applyQueuedWrites } from '../outbox/applyQueuedWrites';
import { NEW_VERSION } from '../outbox/operations';
import { createSyncFixture, flushPromises } from './createSyncFixture';

it('applies two offline edits of one work item without a conflict', async () => {
  const { server, network, database, syncEngine, workItem, attemptWrite } =
    await createSyncFixture('admin');
  network.isOffline = true;
  await attemptWrite(createPutRequest('workItem', { ...workItem, name: 'Abutments' }));
  const [shownItem = workItem] = applyQueuedWrites(database, { entity: 'workItem' }, [workItem]);
  await attemptWrite(createPutRequest('workItem', { ...shownItem, code: 'A-1' }));

  network.isOffline = false;
  await syncEngine.pushNow();

  expect(server.state.workItem.get(workItem.id)).toMatchObject({ name: 'Abutments', code: 'A-1' });
});

it('holds a work item back until its parent is uploaded', async () => {
  const { server, network, syncEngine, unit, workItem, attemptWrite } =
    await createSyncFixture('admin');
  const parent = { ...unit, id: randomUUID(), version: NEW_VERSION };
  const child = { ...workItem, id: randomUUID(), parentId: parent.id, version: NEW_VERSION };
  network.dropRequest(/PUT/);
  await attemptWrite(createPutRequest('workItem', parent));
  await attemptWrite(createPutRequest('workItem', child));

  await syncEngine.pushNow();

  expect(server.state.workItem.has(child.id)).toBe(true);
});

it('holds an instruction back until the patrol that raised it is uploaded', async () => {
  const { network, syncEngine, workItem, attemptWrite, listRecords } =
    await createSyncFixture('supervisor');
  const patrolRequest = createSubmitRequest(createRecordContent(workItem, 'patrol'));
  const instruction = createRecordContent(workItem, 'instruction', {
    extra: { sourceRecordId: patrolRequest.entityId },
  });
  network.dropRequest(/PUT/);
  await attemptWrite(patrolRequest);
  await attemptWrite(createSubmitRequest(instruction));

  await syncEngine.pushNow();

  expect(listRecords()).toMatchObject([{ serialNo: 'PI-0001' }, { serialNo: 'SI-0001' }]);
});

it('uploads the set-up of a new project once its duplicate code is corrected', async () => {
  const { server, project, unit, attemptWrite } = await createSyncFixture('admin');
  const newProject = { ...project, id: randomUUID(), version: NEW_VERSION };
  const newUnit = { ...unit, id: randomUUID(), projectId: newProject.id, version: NEW_VERSION };
  await attemptWrite(createPutRequest('project', newProject));
  await attemptWrite(createPutRequest('workItem', newUnit));

  await attemptWrite(createPutRequest('project', { ...newProject, code: 'ERR-2' }));

  expect(server.state.workItem.has(newUnit.id)).toBe(true);
});

it('sends a decision while a photo is still uploading', async () => {
  const { network, workspace, workItem, addRecord, getRecord } =
    await createSyncFixture('supervisor');
  const record = addRecord('firstPiece');
  const files = [await storeLocalPhoto(workspace)];
  network.holdResponse(/POST \/attachments/);
  workspace.enqueueWrite(createSubmitRequest(createRecordContent(workItem, 'patrol'), { files }));
  await flushPromises();

  workspace.enqueueWrite(createActionRequest(record, 'approve'));
  await flushPromises();

  expect(getRecord(record.id).status).toBe('approved');
});

it('archives a project only after the writes that were queued before', async () => {
  const { network, syncEngine, project, workItem, attemptWrite, listOutbox } =
    await createSyncFixture('admin');
  network.dropRequest(/PUT/);
  await attemptWrite(createPutRequest('workItem', { ...workItem, name: 'Abutments' }));
  await attemptWrite(createPutRequest('project', { ...project, archived: true }));

  await syncEngine.pushNow();

  expect(listOutbox()).toEqual([]);
});

it('does not overwrite a colleague’s edit from a form that opened on a queued edit', async () => {
  const { server, admin, network, database, syncEngine, workItem, attemptWrite } =
    await createSyncFixture('admin');
  network.dropRequest(/PUT/);
  await attemptWrite(createPutRequest('workItem', { ...workItem, name: 'Abutments' }));
  const [shownItem = workItem] = applyQueuedWrites(database, { entity: 'workItem' }, [workItem]);
  server.callOperation(admin, 'saveWorkItem', {
    id: workItem.id,
    body: { ...workItem, name: 'Piers' },
  });
  await syncEngine.pushNow();

  await attemptWrite(createPutRequest('workItem', { ...shownItem, code: 'A-1' }));

  expect(server.state.workItem.get(workItem.id)).toMatchObject({ name: 'Piers' });
});
