import { randomUUID } from 'node:crypto';

import { createActionRequest, createPutRequest } from '../../../../test';
import { memberTable, workItemTable } from '../database/schema';
import { NEW_VERSION } from '../outbox/operations';
import type { OutboxRequest } from '../outbox/outboxStore';
import {
  createSyncFixture,
  flushPromises,
  listStoredRecords,
  type SyncFixture,
} from './createSyncFixture';

const ANY_WRITE = /^(PUT|POST|DELETE)/;

it.each([/PUT \/records/, /POST \/attachments/, /submit$/])(
  'submits once when the response to %s is lost',
  async pattern => {
    const { network, syncEngine, submitRecord, listRecords, listOutbox } =
      await createSyncFixture();
    network.dropResponse(pattern);
    const { files } = await submitRecord({ photoCount: 2 });

    await syncEngine.pushNow();

    expect(listRecords()).toMatchObject([
      { serialNo: 'CW-0001', actions: [{ action: 'submit' }], attachments: files },
    ]);
    expect(listOutbox()).toEqual([]);
  },
);

it.each([
  ['approve', 'supervisor', 'firstPiece', 'submitted'],
  ['return', 'supervisor', 'firstPiece', 'submitted'],
  ['reject', 'supervisor', 'firstPiece', 'submitted'],
  ['reply', 'contractor', 'instruction', 'issued'],
  ['close', 'supervisor', 'instruction', 'replied'],
] as const)(
  'adds one timeline entry when the response to %s is lost',
  async (action, role, type, status) => {
    const { network, syncEngine, addRecord, getRecord, attemptWrite, listOutbox } =
      await createSyncFixture(role);
    const record = addRecord(type, { status });
    network.dropResponse(ANY_WRITE);
    await attemptWrite(createActionRequest(record, action, { comment: 'Checked on site' }));

    await syncEngine.pushNow();

    expect(getRecord(record.id).actions).toHaveLength(record.actions.length + 1);
    expect(listOutbox()).toEqual([]);
  },
);

it.each<[string, 'admin' | 'supervisor', (fixture: SyncFixture) => OutboxRequest]>([
  ['a project', 'admin', ({ project }) => createPutRequest('project', project)],
  ['a work item', 'admin', ({ workItem }) => createPutRequest('workItem', workItem)],
  ['a team', 'admin', ({ addWorkTeam }) => createPutRequest('workTeam', addWorkTeam())],
  ['a process', 'admin', ({ addWorkProcess }) => createPutRequest('workProcess', addWorkProcess())],
  ['a drawing', 'admin', ({ addDrawing }) => createPutRequest('drawing', addDrawing())],
  ['a log entry', 'supervisor', ({ addLogEntry }) => createPutRequest('logEntry', addLogEntry())],
])(
  'reports no conflict when the response to an edit of %s is lost',
  async (_name, role, createRequest) => {
    const fixture = await createSyncFixture(role);
    fixture.network.dropResponse(ANY_WRITE);
    await fixture.attemptWrite(createRequest(fixture));

    await fixture.syncEngine.pushNow();

    expect(fixture.network.listRequests(ANY_WRITE)).toHaveLength(2);
    expect(fixture.listOutbox()).toEqual([]);
  },
);

it('repeats a request with the same idempotency key and body', async () => {
  const { network, syncEngine, submitRecord } = await createSyncFixture();
  network.dropResponse(/submit$/);
  await submitRecord({ photoCount: 1 });
  await syncEngine.pull();

  await syncEngine.pushNow();

  const [firstRequest, secondRequest] = network.listRequests(/submit$/);
  expect(firstRequest?.headers).toHaveProperty('idempotency-key');
  expect(secondRequest).toEqual(firstRequest);
});

it('finishes a submission after the process was killed during an upload', async () => {
  const { network, submitRecord, restartWorkspace, listRecords } = await createSyncFixture();
  network.holdResponse(/POST \/attachments/);
  void submitRecord({ photoCount: 2 });
  await flushPromises();

  const { syncEngine } = await restartWorkspace();
  await syncEngine.push();

  expect(listRecords()).toMatchObject([{ status: 'submitted', attachments: [{}, {}] }]);
});

describe('a repeated response that a pull has overtaken', () => {
  it('does not undo an approval', async () => {
    const { network, database, syncEngine, submitRecord, applyAction } = await createSyncFixture();
    network.dropResponse(/submit$/);
    const { recordId } = await submitRecord({ photoCount: 1 });
    applyAction({ id: recordId }, 'approve');
    await syncEngine.pull();

    await syncEngine.pushNow();

    expect(listStoredRecords(database)).toMatchObject([{ status: 'approved' }]);
  });

  it('does not bring back a new work item that was deleted since', async () => {
    const { server, admin, network, database, syncEngine, workItem, attemptWrite } =
      await createSyncFixture('admin');
    const id = randomUUID();
    network.dropResponse(ANY_WRITE);
    await attemptWrite(createPutRequest('workItem', { ...workItem, id, version: NEW_VERSION }));
    server.callOperation(admin, 'deleteWorkItem', { id });
    await syncEngine.pull();

    await syncEngine.pushNow();

    expect(database.select().from(workItemTable).all()).toHaveLength(2);
  });

  it('does not undo a role change after the process was killed during the first attempt', async () => {
    const { network, contractor, getMember, changeRole, attemptWrite, restartWorkspace } =
      await createSyncFixture('admin');
    network.holdResponse(ANY_WRITE);
    void attemptWrite(createPutRequest('member', { ...getMember(contractor), role: 'admin' }));
    await flushPromises();
    changeRole(contractor, 'supervisor');
    const { database, syncEngine } = await restartWorkspace();

    await syncEngine.pushNow();

    expect(database.select().from(memberTable).all()).toContainEqual(getMember(contractor));
  });

  it('does not turn an active member back into an invitation', async () => {
    const { server, network, database, syncEngine, contractor, getMember, attemptWrite } =
      await createSyncFixture('admin');
    const invitation = {
      ...getMember(contractor),
      id: randomUUID(),
      inviteEmail: 'new@example.com',
    };
    network.dropResponse(ANY_WRITE);
    await attemptWrite(createPutRequest('member', invitation));
    server.signIn(invitation.inviteEmail);
    await syncEngine.pull();

    await syncEngine.pushNow();

    expect(database.select().from(memberTable).all()).toContainEqual(
      expect.objectContaining({ id: invitation.id, status: 'active' }),
    );
  });
});
