import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  createActionRequest,
  createPdfBytes,
  createPhone,
  createProjectFixture,
  createPutRequest,
  openTestWorkspace,
  pressButton,
  type ProjectFixture,
  renderApp,
  storeLocalPhoto,
  type TestUser,
  typeInto,
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';

const TEXT = 'The drain is clear';

/** Returns a synced phone that sends nothing until the app is rendered. */
async function openIdlePhone({ server }: ProjectFixture, user: TestUser) {
  const phone = createPhone(server, user);
  const workspace = await openTestWorkspace(phone);
  workspace.syncEngine.stop();
  return { phone, workspace };
}

describe('a reply', () => {
  async function queueReply() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('instruction');
    const { phone, workspace } = await openIdlePhone(fixture, fixture.contractor);
    const photo = await storeLocalPhoto(workspace);
    const itemId = workspace.enqueueWrite(
      createActionRequest(record, 'reply', { comment: TEXT, files: [photo] }),
    );
    const expectedAction = { action: 'reply', comment: TEXT, attachmentIds: [photo.id] };
    return { fixture, record, phone, itemId, expectedAction };
  }

  it('is sent again with its text and photo after a refusal', async () => {
    const { fixture, record, phone, itemId, expectedAction } = await queueReply();
    phone.network.respondWithError(/reply$/, 'validation_failed', 1);
    await renderApp(phone, 'OutboxItem', { itemId });

    await pressButton('Correct');
    await pressButton('Send reply');

    expect(fixture.getRecord(record.id).actions.at(-1)).toMatchObject(expectedAction);
  });

  it('is sent again with its text and photo after a conflict', async () => {
    const { fixture, record, phone, itemId, expectedAction } = await queueReply();
    fixture.applyAction(record, 'reply');
    fixture.applyAction(record, 'return');
    const app = await renderApp(phone, 'OutboxItem', { itemId });

    await pressButton('Reload');
    await pressButton('Reply');
    await pressButton('Send reply');

    expect(fixture.getRecord(record.id).actions.at(-1)).toMatchObject(expectedAction);
    expect(listOutboxItems(await app.openDatabase())).toEqual([]);
  });
});

it('reopens a refused decision with its comment, from the record', async () => {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('firstPiece');
  const { phone, workspace } = await openIdlePhone(fixture, fixture.supervisor);
  const itemId = workspace.enqueueWrite(createActionRequest(record, 'return', { comment: TEXT }));
  phone.network.respondWithError(/return$/, 'validation_failed', 1);
  await renderApp(phone, 'OutboxItem', { itemId });

  await pressButton('Open record');
  await pressButton('Correct');

  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

const EDITS = {
  logEntry: (fixture: ProjectFixture) =>
    createPutRequest('logEntry', { ...fixture.addLogEntry(), activities: TEXT }),
  project: ({ project }: ProjectFixture) => createPutRequest('project', { ...project, name: TEXT }),
  workItem: ({ workItem }: ProjectFixture) =>
    createPutRequest('workItem', { ...workItem, id: randomUUID(), version: 0, name: TEXT }),
  workTeam: (fixture: ProjectFixture) =>
    createPutRequest('workTeam', { ...fixture.addWorkTeam(), name: TEXT }),
  workProcess: (fixture: ProjectFixture) =>
    createPutRequest('workProcess', { ...fixture.addWorkProcess(), name: TEXT }),
};

it.each([
  ['logEntry', 'supervisor'],
  ['project', 'admin'],
  ['workItem', 'admin'],
  ['workTeam', 'admin'],
  ['workProcess', 'admin'],
] as const)('reopens a refused %s with its text', async (entity, role) => {
  const fixture = createProjectFixture();
  const request = EDITS[entity](fixture);
  const { phone, workspace } = await openIdlePhone(fixture, fixture[role]);
  phone.network.respondWithError(/PUT/, 'validation_failed', 1);
  await renderApp(phone, 'OutboxItem', { itemId: workspace.enqueueWrite(request) });

  await pressButton('Correct');

  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

it('replaces a refused invitation with the corrected one', async () => {
  const { server, admin, projectId, inviteMember, getMember } = createProjectFixture();
  const app = await renderApp(createPhone(server, admin), 'MemberInvitation', { projectId });
  await app.goOffline();
  await typeInto('E-mail', 'lin@example.com');
  await pressButton('Send invitation');
  inviteMember('supervisor', 'lin@example.com');
  await app.syncNow();
  await app.navigateTo('Members', { projectId });
  await pressButton(/Upload refused/);

  await pressButton('Correct');
  await typeInto('E-mail', 'lin.hao@example.com');
  await pressButton('Send invitation');

  expect(getMember({ email: 'lin.hao@example.com' }).status).toBe('invited');
  expect(listOutboxItems(await app.openDatabase())).toEqual([]);
});

it('uploads the file of a refused drawing as the next revision', async () => {
  const { server, admin, projectId, addDrawing } = createProjectFixture();
  const phone = createPhone(server, admin);
  phone.documentPicker.outcome = { name: 'D-01.pdf', bytes: createPdfBytes() };
  const params = { projectId, supersededDrawingId: addDrawing().id };
  const app = await renderApp(phone, 'DrawingUpload', params);
  await app.goOffline();
  await pressButton(/Choose/);
  await pressButton('Upload');
  await pressButton('Upload and supersede');
  addDrawing({ revision: 'B' });
  await app.syncNow();
  await app.navigateTo('Profile');
  await pressButton(/D-01 Rev B/);

  await pressButton('Correct');
  await typeInto('Revision', 'C');
  await pressButton('Upload');
  await pressButton('Upload and supersede');
  await app.syncNow();

  expect([...server.state.drawing.values()].at(-1)).toMatchObject({
    revision: 'C',
    status: 'current',
  });
  expect(listOutboxItems(await app.openDatabase())).toEqual([]);
});
