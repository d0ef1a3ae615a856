import { screen } from '@testing-library/react-native';

import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  pressButton,
  renderApp,
  storeLocalPhoto,
} from '../../../../test';
import { pullStateTable } from '../../../shared/infrastructure/database/schema';
import { countLostCopies } from '../../../shared/infrastructure/sync/lostCopies';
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

async function submitOpenDraft() {
  await pressButton(/^(Submit|Resubmit)/);
  await pressButton(/^(Submit|Resubmit)/);
}

describe('the count of lost items', () => {
  it('leaves out what the server still has', async () => {
    const { workspace } = await loseRecord();

    expect(countLostCopies(workspace.database, { isAcknowledged: false })).toBe(1);
  });

  it('is zero while the resync is incomplete', async () => {
    const { database } = (await loseRecord()).workspace;

    database.update(pullStateTable).set({ completedAt: null, remainingCount: 250 }).run();

    expect(countLostCopies(database, { isAcknowledged: false })).toBe(0);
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
    await renderApp(phone, 'RetainedCopy', { copyId: recordId });

    await pressButton('Recover as draft');
    await submitOpenDraft();

    expect(getRecord(recordId)).toMatchObject({
      title: 'Pier 2 cap',
      status: 'submitted',
      attachments: [{ kind: 'photo' }],
    });
  });

  it('cannot be recovered by anybody else', async () => {
    const { phone, recordId } = await loseRecord('supervisor');

    await renderApp(phone, 'RetainedCopy', { copyId: recordId });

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

it('recovers a lost resubmission onto its returned record', async () => {
  const { server, contractor, addRecord, applyAction, getRecord } = createProjectFixture();
  const record = addRecord('firstPiece', { status: 'returned' });
  const backup = server.createBackup();
  applyAction(record, 'submit');
  const phone = createPhone(server, contractor);
  await openTestWorkspace(phone);
  server.restoreBackup(backup);
  await renderApp(phone, 'RetainedCopy', { copyId: record.id });

  await pressButton('Recover as draft');
  await submitOpenDraft();

  expect(getRecord(record.id)).toMatchObject({ status: 'submitted', serialNo: record.serialNo });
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
  await renderApp(phone, 'RetainedCopy', { copyId: record.id });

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
    await renderApp(phone, 'RetainedCopy', { copyId: entry.id });

    await pressButton('Upload again');

    expect(server.state.logEntry.get(entry.id)?.activities).toBe('Watched the cap pour');
  });

  it('is offered for merging when the server has an entry for that day', async () => {
    const { phone, entry, addLogEntry } = await loseLogEntry();
    addLogEntry({ activities: 'Checked the drains' });
    await renderApp(phone, 'RetainedCopy', { copyId: entry.id });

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
