import { createActionRequest, createProjectFixture, createPutRequest } from '../../../../test';
import { lostCopyTable } from '../database/schema';
import { listOutboxItems } from '../outbox/outboxStore';
import { createSyncFixture, flushPromises, listStoredRecords } from './createSyncFixture';

describe('after the server is restored from a backup', () => {
  it('retains exactly the copies that the server lost', async () => {
    const { server, database, syncEngine, addRecord, addLogEntry } =
      await createSyncFixture('supervisor');
    addRecord('patrol');
    const backup = server.createBackup();
    const lostRecord = addRecord('patrol');
    const lostEntry = addLogEntry();
    await syncEngine.pull();

    server.restoreBackup(backup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([
      { data: lostRecord },
      { data: lostEntry },
    ]);
  });

  it('retains more lost records than one batch of the reset holds', async () => {
    const { server, database, syncEngine, addRecord } = await createSyncFixture('supervisor');
    const backup = server.createBackup();
    for (let count = 0; count < 101; count += 1) addRecord('patrol');
    await syncEngine.pull();

    server.restoreBackup(backup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toHaveLength(101);
    expect(listStoredRecords(database)).toEqual([]);
  });

  it('finishes an interrupted reset although the cursor is still valid', async () => {
    const { server, phone, network, syncEngine, submitRecord, restartWorkspace } =
      await createSyncFixture();
    const backup = server.createBackup();
    network.dropRequest(/^GET/, Infinity);
    const { recordId } = await submitRecord();
    await flushPromises();
    server.restoreBackup(backup);
    network.clearFaults();
    phone.sqlite.failingStatementPattern = /^delete from "record_documents"/;
    await syncEngine.pull();
    phone.sqlite.failingStatementPattern = null;

    const { database } = await restartWorkspace();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([{ entityId: recordId }]);
    expect(listStoredRecords(database)).toEqual([]);
  });

  it('moves a lost approval from the server copies to the lost copies', async () => {
    const { server, database, syncEngine, addRecord, applyAction } = await createSyncFixture();
    const record = addRecord('firstPiece');
    const backup = server.createBackup();
    applyAction(record, 'approve');
    await syncEngine.pull();

    server.restoreBackup(backup);
    applyAction(record, 'return');
    await syncEngine.pull();

    expect(listStoredRecords(database)).toMatchObject([{ status: 'returned' }]);
    expect(database.select().from(lostCopyTable).all()).toMatchObject([
      { data: { status: 'approved' } },
    ]);
  });

  it('refuses a queued approval when another submission has taken its version', async () => {
    const { server, network, database, syncEngine, workspace, addRecord, applyAction } =
      await createSyncFixture('supervisor');
    const record = addRecord('firstPiece', { status: 'returned' });
    const backup = server.createBackup();
    network.isOffline = true;
    workspace.enqueueWrite(createActionRequest(applyAction(record, 'submit'), 'approve'));
    await syncEngine.push();

    server.restoreBackup(backup);
    applyAction(record, 'submit');
    network.isOffline = false;
    await syncEngine.syncNow();

    expect(listOutboxItems(database)).toMatchObject([{ state: 'conflict' }]);
  });

  it('retains a record that was uploaded after the phone’s last pull', async () => {
    const { server, network, database, syncEngine, submitRecord } = await createSyncFixture();
    const backup = server.createBackup();
    network.dropRequest(/^GET/, Infinity);
    const { recordId } = await submitRecord();
    await flushPromises();

    server.restoreBackup(backup);
    network.clearFaults();
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([{ entityId: recordId }]);
    expect(listStoredRecords(database)).toEqual([]);
  });

  it('retains the records of a project that the backup does not have', async () => {
    const { server, database, syncEngine } = await createSyncFixture();
    const backup = server.createBackup();
    const record = createProjectFixture({ server, code: 'NEW' }).addRecord('patrol');
    await syncEngine.pull();

    server.restoreBackup(backup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([{ data: record }]);
  });

  it('repeats the steps of a submission that the server lost with their idempotency keys', async () => {
    const { server, network, syncEngine, submitRecord, listRecords } = await createSyncFixture();
    const backup = server.createBackup();
    network.dropResponse(/submit$/);
    const { files } = await submitRecord({ photoCount: 2 });

    server.restoreBackup(backup);
    await syncEngine.pushNow();

    expect(listRecords()).toMatchObject([{ serialNo: 'CW-0001', attachments: files }]);
  });
});

describe('after a second restore', () => {
  /** The first restore loses an approval, and the supervisor then returns the record instead. */
  async function loseApproval() {
    const fixture = await createSyncFixture();
    const { server, syncEngine, addRecord, applyAction } = fixture;
    const record = addRecord('firstPiece');
    const firstBackup = server.createBackup();
    const submittedBackup = server.createBackup();
    applyAction(record, 'approve');
    const approvedBackup = server.createBackup();
    await syncEngine.pull();
    server.restoreBackup(firstBackup);
    applyAction(record, 'return');
    await syncEngine.pull();
    return { ...fixture, submittedBackup, approvedBackup };
  }

  it('retains what each restore lost of one record', async () => {
    const { server, database, syncEngine, submittedBackup } = await loseApproval();

    server.restoreBackup(submittedBackup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([
      { data: { status: 'approved' } },
      { data: { status: 'returned' } },
    ]);
  });

  it('releases the earlier copy when the second backup has it', async () => {
    const { server, database, syncEngine, approvedBackup } = await loseApproval();

    server.restoreBackup(approvedBackup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([
      { data: { status: 'returned' } },
    ]);
  });

  it('keeps a log entry’s lost text although the server has reached its version', async () => {
    const { server, supervisor, database, syncEngine, addLogEntry, addWorkTeam } =
      await createSyncFixture('supervisor');
    const entry = addLogEntry();
    const saveActivities = (activities: string) =>
      server.callOperation(supervisor, 'saveLogEntry', {
        id: entry.id,
        body: { ...entry, activities },
      });
    const firstBackup = server.createBackup();
    saveActivities('Watched the cap pour');
    await syncEngine.pull();
    server.restoreBackup(firstBackup);
    await syncEngine.pull();
    saveActivities('Checked the drains');
    const secondBackup = server.createBackup();
    addWorkTeam();
    await syncEngine.pull();

    server.restoreBackup(secondBackup);
    await syncEngine.pull();

    expect(database.select().from(lostCopyTable).all()).toMatchObject([
      { data: { activities: 'Watched the cap pour' } },
    ]);
  });
});

it('does not take a row that is deleted during a pull for a restore', async () => {
  const { server, admin, network, syncEngine, addWorkTeam, attemptWrite } =
    await createSyncFixture('admin');
  const team = addWorkTeam();
  network.interceptRequests(/changes/, async ({ forwardRequest }) => {
    const response = await forwardRequest();
    server.callOperation(admin, 'deleteWorkTeam', { id: team.id });
    const page = JSON.parse(response.body as string) as object;
    return { ...response, body: JSON.stringify({ ...page, items: [] }) };
  });

  await attemptWrite(createPutRequest('workTeam', team));
  await syncEngine.pull();

  expect(network.listRequests(/changes\?limit/)).toHaveLength(1);
});
