import { createActionRequest, createProjectFixture } from '../../../../test';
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

    expect(database.select().from(lostCopyTable).all()).toMatchObject([{ id: recordId }]);
    expect(listStoredRecords(database)).toEqual([]);
  });

  it('shows the server’s status and retains the approval that it lost', async () => {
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

    expect(database.select().from(lostCopyTable).all()).toMatchObject([{ id: recordId }]);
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
