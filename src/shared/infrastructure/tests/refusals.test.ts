import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createPutRequest,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import { sendWrite } from '../../application/sendWrite';
import { applyQueuedWrites } from '../outbox/applyQueuedWrites';
import { listOutboxItems, requeueFailedItems } from '../outbox/outboxStore';
import { createSyncFixture, type SyncFixture } from './createSyncFixture';

it.each<[string, string, string, (network: SyncFixture['network']) => void]>([
  [
    '413',
    'failed',
    'request_too_large',
    network => network.respondWithError(/PUT/, 'request_too_large'),
  ],
  ['a proxy’s 413', 'failed', 'file_too_large', network => network.respondWithHtml(/PUT/, 413)],
  [
    '422',
    'failed',
    'validation_failed',
    network => network.respondWithError(/PUT/, 'validation_failed'),
  ],
  ['429', 'pending', 'rate_limited', network => network.respondWithError(/PUT/, 'rate_limited')],
  [
    '500',
    'pending',
    'internal_error',
    network => network.respondWithError(/PUT/, 'internal_error'),
  ],
  ['a portal’s 200', 'pending', 'network', network => network.respondWithHtml(/PUT/, 200)],
])(
  'after %s leaves a record %s and uploads the next one',
  async (_response, state, code, injectFault) => {
    const { network, syncEngine, submitRecord, listOutbox, listRecords } =
      await createSyncFixture();
    network.isOffline = true;
    await submitRecord({ title: 'A' });
    await submitRecord({ title: 'B' });

    network.isOffline = false;
    injectFault(network);
    await syncEngine.pushNow();

    expect(listOutbox()).toMatchObject([{ title: 'A', state, lastError: { code } }]);
    expect(listRecords()).toMatchObject([{ title: 'B', status: 'submitted' }]);
  },
);

it('does not take a 500 during a database outage for proof that nothing was applied', async () => {
  const { network, syncEngine, submitRecord, listOutbox } = await createSyncFixture();
  network.dropResponse(/submit$/);
  await submitRecord();
  network.respondWithError(/PUT/, 'internal_error');
  network.respondWithError(/health/, 'database_unavailable');

  await syncEngine.pushNow();

  expect(listOutbox()).toMatchObject([{ lastError: { code: 'database_unavailable' } }]);
});

it('sends a refused record again when the user retries it', async () => {
  const { database, syncEngine, updateProject, submitRecord, listRecords } =
    await createSyncFixture();
  updateProject({ archived: true });
  const { recordId } = await submitRecord();
  updateProject({ archived: false });

  requeueFailedItems(database, recordId);
  await syncEngine.push();

  expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
});

describe('after removal from a project', () => {
  async function submitAfterRemoval() {
    const fixture = await createSyncFixture();
    fixture.removeMember(fixture.contractor);
    const { files } = await fixture.submitRecord({ photoCount: 1 });
    return { ...fixture, files };
  }

  it('keeps the unsent record with its files', async () => {
    const { files, restartWorkspace, listOutbox } = await submitAfterRemoval();

    expect(listOutbox()).toMatchObject([{ state: 'failed', lastError: { code: 'not_found' } }]);
    const { attachmentStore } = await restartWorkspace();
    expect(await Promise.all(files.map(file => attachmentStore.hasFile(file)))).toEqual([true]);
  });

  it('uploads a later record of another project', async () => {
    const { server, attemptWrite } = await submitAfterRemoval();
    const other = createProjectFixture({ server, code: 'OTHER' });

    await attemptWrite(createSubmitRequest(createRecordContent(other.workItem, 'qualityCheck')));

    expect(other.listRecords()).toHaveLength(1);
  });
});

it('confirms the deletion of a work item that somebody else deleted first', async () => {
  const { server, admin, workspace, projectId, workItem } = await createSyncFixture('admin');
  server.callOperation(admin, 'deleteWorkItem', { id: workItem.id });

  const outcome = await sendWrite(workspace, {
    projectId,
    entityId: workItem.id,
    title: workItem.name,
    payload: { kind: 'delete', entity: 'workItem' },
  });

  expect(outcome).toEqual({ status: 'confirmed' });
});

describe('a conflict', () => {
  it('stops an offline approval of a record that has been resubmitted since', async () => {
    const { syncEngine, addRecord, applyAction, getRecord, attemptWrite, listOutbox } =
      await createSyncFixture('supervisor');
    const record = addRecord('firstPiece');
    applyAction(record, 'return');
    applyAction(record, 'submit');

    await attemptWrite(createActionRequest(record, 'approve', { comment: 'Cover is correct' }));
    await syncEngine.pull();
    await syncEngine.pushNow();

    expect(getRecord(record.id).status).toBe('submitted');
    expect(listOutbox()).toMatchObject([
      { state: 'conflict', payload: { comment: 'Cover is correct' } },
    ]);
  });

  it('is reported for a reply with photos when a colleague replied first', async () => {
    const { workspace, addMember, addRecord, applyAction, attemptWrite, listOutbox } =
      await createSyncFixture();
    const instruction = addRecord('instruction');
    applyAction(instruction, 'reply', { actor: addMember('contractor', 'Wang Fang') });

    await attemptWrite(
      createActionRequest(instruction, 'reply', {
        comment: 'Done',
        files: [await storeLocalPhoto(workspace)],
      }),
    );

    expect(listOutbox()).toMatchObject([{ state: 'conflict' }]);
  });

  it('stays recoverable after the user saves another edit', async () => {
    const { project, updateProject, attemptWrite, listOutbox } = await createSyncFixture('admin');
    const currentProject = updateProject({ name: 'Their name' });
    await attemptWrite(createPutRequest('project', { ...project, name: 'My name' }));

    await attemptWrite(createPutRequest('project', { ...currentProject, code: 'ERR-2' }));

    expect(listOutbox()).toMatchObject([{ state: 'kept', payload: { data: { name: 'My name' } } }]);
  });
});

describe('correcting an edit that was refused in the background', () => {
  async function createRefusedEdit() {
    const fixture = await createSyncFixture('admin');
    fixture.addWorkTeam({ name: 'Taken' });
    const team = fixture.addWorkTeam();
    await fixture.attemptWrite(
      createPutRequest('workTeam', { ...team, name: 'Taken', leader: 'Wang Fang' }),
    );
    const getShownTeam = () =>
      applyQueuedWrites(fixture.database, { entity: 'workTeam' }, [team])[0] ?? team;
    const renameTeam = (name: string) =>
      sendWrite(fixture.workspace, createPutRequest('workTeam', { ...getShownTeam(), name }));
    return { getShownTeam, renameTeam };
  }

  it('causes no conflict', async () => {
    const { renameTeam } = await createRefusedEdit();

    expect(await renameTeam('Free')).toEqual({ status: 'confirmed' });
  });

  it('keeps the edit when the correction is refused too', async () => {
    const { renameTeam, getShownTeam } = await createRefusedEdit();

    await renameTeam('taken');

    expect(getShownTeam()).toMatchObject({ leader: 'Wang Fang', outboxState: 'failed' });
  });
});

it('leaves a refused drawing to its author after they are invited again', async () => {
  const fixture = createProjectFixture();
  const secondAdmin = fixture.addMember('admin', 'Sun Li');
  const drawing = fixture.addDrawing();
  const workspace = await openTestWorkspace(createPhone(fixture.server, secondAdmin));
  fixture.removeMember(secondAdmin);
  workspace.enqueueWrite(createPutRequest('drawing', { ...drawing, title: 'Stale title' }));
  await workspace.syncEngine.syncNow();

  fixture.inviteMember('admin', secondAdmin.email);
  await workspace.syncEngine.pull();

  expect(listOutboxItems(workspace.database)).toMatchObject([{ state: 'failed' }]);
});
