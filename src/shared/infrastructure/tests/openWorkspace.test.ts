import { sql } from 'drizzle-orm';

import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import { sendWrite } from '../../application/sendWrite';
import { deleteDraft, findDraft } from '../database/draftStore';
import { classifyError } from '../outbox/failures';
import { createSyncFixture, listStoredRecords } from './createSyncFixture';

describe('a full disk', () => {
  it.each([/insert into "outbox"/, /delete from "drafts"/])(
    'at %s keeps the draft and queues nothing',
    async pattern => {
      const { phone, workspace, database, workItem, saveDraft, listOutbox } =
        await createSyncFixture();
      const request = createSubmitRequest(createRecordContent(workItem, 'qualityCheck'));
      saveDraft(request.entityId, []);
      phone.sqlite.failingStatementPattern = pattern;

      const submitDraft = () =>
        workspace.enqueueWrite(request, transaction =>
          deleteDraft(transaction, 'record', request.entityId),
        );

      expect(submitDraft).toThrow('disk is full');
      expect(listOutbox()).toEqual([]);
      expect(findDraft(database, 'record', request.entityId)).not.toBeNull();
    },
  );

  it('during a push causes no duplicate once there is space again', async () => {
    const { phone, network, syncEngine, submitRecord, listRecords, listOutbox } =
      await createSyncFixture();
    network.interceptRequests(/submit$/, ({ forwardRequest }) =>
      forwardRequest().finally(() => phone.setStorageFull(true)),
    );
    await submitRecord({ photoCount: 1 });

    phone.setStorageFull(false);
    await syncEngine.push();

    expect(listRecords()).toMatchObject([{ actions: [{ action: 'submit' }] }]);
    expect(listOutbox()).toEqual([]);
  });

  it('is named as the cause although SQLite has already rolled the transaction back', async () => {
    const { workspace, database, workItem } = await createSyncFixture();
    const content = createRecordContent(workItem, 'qualityCheck', {
      description: '路'.repeat(5_000),
    });
    database.run(sql`pragma max_page_count = 1`);

    const failure = await sendWrite(workspace, createSubmitRequest(content)).catch(classifyError);

    expect(failure).toEqual({ code: 'storage_full' });
  });
});

describe('a migration that fails', () => {
  it('sends nothing and leaves the outbox as it was', async () => {
    const { phone, network, database, contractor, submitRecord, restartWorkspace, listRecords } =
      await createSyncFixture();
    network.dropRequest(/PUT/);
    await submitRecord();
    // The first migration is pending again, and fails on the tables that exist.
    database.run(sql`delete from __drizzle_migrations`);

    await expect(restartWorkspace()).rejects.toThrow(/create table/i);

    const client = await phone.openSqliteClient(`user-${contractor.id}.db`);
    expect(client.prepareSync('select id from outbox').executeSync([]).getAllSync()).toHaveLength(
      1,
    );
    expect(listRecords()).toEqual([]);
  });

  it('halfway succeeds at the next launch', async () => {
    const { server, contractor, addRecord } = createProjectFixture();
    addRecord('patrol');
    const phone = createPhone(server, contractor);
    phone.sqlite.failingStatementPattern = /create table `outbox`/i;
    await expect(openTestWorkspace(phone)).rejects.toThrow();

    phone.sqlite.failingStatementPattern = null;
    const { database } = await openTestWorkspace(phone);

    expect(listStoredRecords(database)).toHaveLength(1);
  });
});

it('opens although an orphaned file cannot be deleted', async () => {
  const { phone, workspace, contractor, restartWorkspace } = await createSyncFixture();
  await storeLocalPhoto(workspace);
  jest.spyOn(phone.fileStore, 'deleteFile').mockRejectedValue(new Error('EPERM'));

  expect((await restartWorkspace()).userId).toBe(contractor.id);
});
