import { screen } from '@testing-library/react-native';

import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createPutRequest,
  createRecordContent,
  createSubmitRequest,
  type FakePhone,
  openTestWorkspace,
  pressButton,
  renderApp,
  storeLocalPhoto,
} from '../../../../test';
import { pullStateTable } from '../../../shared/infrastructure/database/schema';
import { getLossSummary } from '../../../shared/infrastructure/sync/lostCopies';
import { listRetainedCopies } from '../infrastructure/retainedCopies';

/** The server keeps "Pier 1 cap", and loses "Pier 2 cap" with its photo and its approval. */
async function loseRecord(role: 'contractor' | 'supervisor' = 'contractor') {
  const fixture = createProjectFixture();
  const { server, workItem } = fixture;
  fixture.addRecord('firstPiece', { title: 'Pier 1 cap' });
  const backup = server.createBackup();
  const phones = {
    contractor: createPhone(server, fixture.contractor),
    supervisor: createPhone(server, fixture.supervisor),
  };
  const authorWorkspace = await openTestWorkspace(phones.contractor);
  const request = createSubmitRequest(
    createRecordContent(workItem, 'firstPiece', { title: 'Pier 2 cap' }),
    { files: [await storeLocalPhoto(authorWorkspace)] },
  );
  authorWorkspace.enqueueWrite(request);
  await authorWorkspace.syncEngine.push();
  authorWorkspace.syncEngine.stop();
  fixture.applyAction({ id: request.entityId }, 'approve');

  const workspace = await openTestWorkspace(phones[role]);
  server.restoreBackup(backup);
  await workspace.syncEngine.pull();
  return { ...fixture, phone: phones[role], workspace, recordId: request.entityId };
}

async function openLostCopy(phone: FakePhone, rowName: RegExp) {
  await renderApp(phone, 'RetainedCopies');
  await pressButton(rowName);
}

async function submitOpenDraft() {
  await pressButton(/^(Submit|Resubmit)/);
  await pressButton(/^(Submit|Resubmit)/);
}

describe('the count of lost items', () => {
  it('leaves out what the server still has', async () => {
    const { workspace } = await loseRecord();

    expect(getLossSummary(workspace.database).lostCount).toBe(1);
  });

  it('is zero while the resync is incomplete', async () => {
    const { database } = (await loseRecord()).workspace;

    database.update(pullStateTable).set({ completedAt: null, remainingCount: 250 }).run();

    expect(getLossSummary(database).lostCount).toBe(0);
  });

  it('is announced outside Profile until the user has opened the list', async () => {
    const app = await renderApp((await loseRecord()).phone);

    await pressButton(/It lost 1 item/);
    await app.goBack();

    expect(screen.queryByText(/It lost 1 item/)).toBeNull();
  });

  it('stays in Profile after the user has opened the list', async () => {
    const app = await renderApp((await loseRecord()).phone, 'RetainedCopies');

    await app.navigateTo('Profile');

    expect(screen.getByText(/It lost 1 item/)).toBeOnTheScreen();
  });

  it('is announced without a connection', async () => {
    const { phone } = await loseRecord();
    phone.network.isOffline = true;

    await renderApp(phone);

    expect(screen.getByText(/It lost 1 item/)).toBeOnTheScreen();
  });

  it('is one total after a second restore', async () => {
    const { server, phone, addRecord } = await loseRecord();
    const backup = server.createBackup();
    addRecord('firstPiece');
    const app = await renderApp(phone, 'RetainedCopies');
    await app.navigateTo('Profile');

    server.restoreBackup(backup);
    await app.syncNow();

    expect(screen.getByText(/It lost \d/)).toHaveTextContent(/It lost 2 items/);
  });
});

describe('a lost record', () => {
  it('opens with its timeline', async () => {
    await renderApp((await loseRecord()).phone, 'RetainedCopies');

    await pressButton(/Pier 2 cap/);

    expect(screen.getByText(/Approved · Chen Jing/)).toBeOnTheScreen();
  });

  it('is discarded after confirmation', async () => {
    await renderApp((await loseRecord()).phone, 'RetainedCopies');
    await pressButton(/Pier 2 cap/);

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(screen.getByText('Nothing left to enter again')).toBeOnTheScreen();
  });

  it('is recovered as a draft that its author submits with its photo', async () => {
    const { phone, recordId, getRecord } = await loseRecord();
    await openLostCopy(phone, /Pier 2 cap/);

    await pressButton('Recover as draft');
    await submitOpenDraft();

    expect(getRecord(recordId)).toMatchObject({
      title: 'Pier 2 cap',
      status: 'submitted',
      attachments: [{ kind: 'photo' }],
    });
  });

  it('is not marked as entered again while its upload is refused', async () => {
    const { phone, workspace, workItem, recordId } = await loseRecord();
    phone.network.respondWithError(/PUT/, 'validation_failed');
    const content = createRecordContent(workItem, 'firstPiece');
    workspace.enqueueWrite(createSubmitRequest(content, { recordId }));
    await workspace.syncEngine.push();

    await renderApp(phone, 'RetainedCopies');

    expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
  });

  it('cannot be recovered by anybody else', async () => {
    const { phone } = await loseRecord('supervisor');

    await openLostCopy(phone, /Pier 2 cap/);

    expect(screen.getByText(/Whoever wrote this has to enter it again/)).toBeOnTheScreen();
    expect(screen.queryByText('Recover as draft')).toBeNull();
  });

  it('is marked on other phones once it has been entered again', async () => {
    const { server, contractor, workItem, phone, recordId } = await loseRecord('supervisor');
    const authorWorkspace = await openTestWorkspace(createPhone(server, contractor));
    const content = createRecordContent(workItem, 'firstPiece');
    authorWorkspace.enqueueWrite(createSubmitRequest(content, { recordId }));
    await authorWorkspace.syncEngine.push();

    await renderApp(phone, 'RetainedCopies');

    expect(screen.getByText('Entered again')).toBeOnTheScreen();
  });
});

it('lists a lost patrol before the instruction that followed it', async () => {
  const { server, supervisor, addRecord } = createProjectFixture();
  const backup = server.createBackup();
  addRecord('patrol');
  addRecord('instruction');
  const workspace = await openTestWorkspace(createPhone(server, supervisor));

  server.restoreBackup(backup);
  await workspace.syncEngine.pull();

  expect(listRetainedCopies(workspace, 10)).toMatchObject([
    { data: { type: 'patrol' } },
    { data: { type: 'instruction' } },
  ]);
});

it('recovers a lost resubmission onto its returned record', async () => {
  const { server, contractor, addRecord, applyAction, getRecord } = createProjectFixture();
  const record = addRecord('firstPiece', { status: 'returned' });
  const backup = server.createBackup();
  applyAction(record, 'submit');
  const phone = createPhone(server, contractor);
  await openTestWorkspace(phone);
  server.restoreBackup(backup);
  await openLostCopy(phone, /Yours to recover/);

  await pressButton('Recover as draft');
  await submitOpenDraft();

  expect(getRecord(record.id)).toMatchObject({ status: 'submitted', serialNo: record.serialNo });
});

it('offers a lost resubmission once the supervisor has repeated the lost return', async () => {
  const { server, contractor, addRecord, applyAction } = createProjectFixture();
  const record = addRecord('firstPiece');
  const backup = server.createBackup();
  applyAction(record, 'return');
  applyAction(record, 'submit');
  const phone = createPhone(server, contractor);
  await openTestWorkspace(phone);
  server.restoreBackup(backup);
  applyAction(record, 'return');

  await renderApp(phone, 'RetainedCopies');

  expect(screen.getByText('Yours to recover')).toBeOnTheScreen();
});

it('offers a lost reply once the supervisor has issued the lost instruction again', async () => {
  const { server, contractor, supervisor, workItem, addRecord, applyAction } =
    createProjectFixture();
  const backup = server.createBackup();
  const record = applyAction(addRecord('instruction'), 'reply');
  const phone = createPhone(server, contractor);
  await openTestWorkspace(phone);
  server.restoreBackup(backup);
  const authorWorkspace = await openTestWorkspace(createPhone(server, supervisor));
  const content = createRecordContent(workItem, 'instruction');
  authorWorkspace.enqueueWrite(createSubmitRequest(content, { recordId: record.id }));
  await authorWorkspace.syncEngine.push();

  await renderApp(phone, 'RetainedCopies');

  expect(screen.getByText('Your reply to recover')).toBeOnTheScreen();
});

it('recovers a lost reply with its photo', async () => {
  const { server, contractor, addRecord, getRecord } = createProjectFixture();
  const record = addRecord('instruction');
  const backup = server.createBackup();
  const phone = createPhone(server, contractor);
  const workspace = await openTestWorkspace(phone);
  const files = [await storeLocalPhoto(workspace)];
  workspace.enqueueWrite(createActionRequest(record, 'reply', { comment: 'Cleared', files }));
  await workspace.syncEngine.push();
  workspace.syncEngine.stop();
  server.restoreBackup(backup);
  await openLostCopy(phone, /Your reply to recover/);

  await pressButton('Recover as draft');
  await pressButton('Send reply');

  expect(getRecord(record.id)).toMatchObject({
    extra: { replyText: 'Cleared' },
    attachments: [{ kind: 'photo' }],
  });
});

it('lets an account that was created after the backup recover its earlier records', async () => {
  const { server, addMember, addRecord } = createProjectFixture();
  const backup = server.createBackup();
  const author = addMember('contractor', 'Zhao Min');
  addRecord('firstPiece', { author });
  const phone = createPhone(server, author);
  await openTestWorkspace(phone);

  server.restoreBackup(backup);
  phone.storeSession(addMember('contractor', 'Zhao Min'));

  expect(listRetainedCopies(await openTestWorkspace(phone), 10)).toMatchObject([
    { status: 'ownRecord' },
  ]);
});

describe('a lost log entry', () => {
  async function loseLogEntry() {
    const fixture = createProjectFixture();
    const backup = fixture.server.createBackup();
    const entry = fixture.addLogEntry({ activities: 'Watched the cap pour' });
    const phone = createPhone(fixture.server, fixture.supervisor);
    await openTestWorkspace(phone);
    fixture.server.restoreBackup(backup);
    return { ...fixture, phone, entry };
  }

  it('is uploaded again by its author', async () => {
    const { server, phone, entry } = await loseLogEntry();
    await openLostCopy(phone, /Yours to upload again/);

    await pressButton('Upload again');

    expect(server.state.logEntry.get(entry.id)?.activities).toBe('Watched the cap pour');
  });

  it('is not offered for upload over a refused later edit', async () => {
    const { phone, entry } = await loseLogEntry();
    const workspace = await openTestWorkspace(phone);
    phone.network.respondWithError(/PUT/, 'not_found');
    workspace.enqueueWrite(createPutRequest('logEntry', { ...entry, problems: 'Late trucks' }));
    await workspace.syncEngine.push();

    await openLostCopy(phone, /Not uploaded yet/);

    expect(screen.queryByText('Upload again')).toBeNull();
  });

  it('is offered for merging when the server has an entry for that day', async () => {
    const { phone, addLogEntry } = await loseLogEntry();
    addLogEntry({ activities: 'Checked the drains' });
    await openLostCopy(phone, /Yours to upload again/);

    await pressButton('Upload again');

    expect(screen.getByRole('button', { name: 'Merge both texts' })).toBeOnTheScreen();
  });
});

it('keeps a log entry’s lost text when a later edit reaches the same version', async () => {
  const { server, supervisor, addLogEntry } = createProjectFixture();
  const entry = addLogEntry({ activities: 'Morning round' });
  const saveActivities = (activities: string) =>
    server.callOperation(supervisor, 'saveLogEntry', {
      id: entry.id,
      body: { ...entry, activities },
    });
  const backup = server.createBackup();
  saveActivities('Morning round\nWatched the cap pour');
  const workspace = await openTestWorkspace(createPhone(server, supervisor));
  server.restoreBackup(backup);
  await workspace.syncEngine.pull();

  saveActivities('Morning round\nChecked the drains');
  await workspace.syncEngine.pull();

  expect(listRetainedCopies(workspace, 10)).toMatchObject([
    { data: { activities: 'Morning round\nWatched the cap pour' } },
  ]);
});
