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
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { queueSubmission } from './queueSubmission';

describe('a pending submission', () => {
  async function openFailingSubmission() {
    const context = await queueSubmission();
    context.phone.network.respondWithError(/PUT/, 'internal_error', 3);
    const app = await renderApp(context.phone, 'OutboxItem', { itemId: context.itemId });
    await app.syncNow();
    await app.syncNow();
    return { ...context, app };
  }

  it('is read-only while its outcome is unknown', async () => {
    const { phone, itemId } = await queueSubmission();
    phone.network.dropResponse(/submit/, Infinity);
    const app = await renderApp(phone, 'OutboxItem', { itemId });

    await app.syncNow();
    await app.syncNow();

    expect(screen.getByText(/can’t be changed until the server has answered/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Correct|Discard)$/)).toBeNull();
  });

  it('reports its upload while it is open', async () => {
    const { phone, itemId } = await queueSubmission();
    phone.network.isOffline = true;
    const app = await renderApp(phone, 'OutboxItem', { itemId });

    await app.syncNow();

    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  });

  it('can be corrected after repeated server errors', async () => {
    await openFailingSubmission();

    await pressButton('Correct');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pier 5 cap');
  });

  it('is not discarded when an attempt starts during the confirmation', async () => {
    const { phone, app } = await openFailingSubmission();
    await pressButton('Discard');
    phone.network.holdResponse(/PUT/);
    await app.syncNow();

    await pressButton('Discard for good');

    expect(listOutboxItems(await app.openDatabase())).toMatchObject([{ state: 'pending' }]);
  });
});

describe('a refused submission', () => {
  async function openRefusedSubmission() {
    const context = await queueSubmission();
    context.phone.network.respondWithError(/POST \/attachments/, 'file_too_large');
    return {
      ...context,
      app: await renderApp(context.phone, 'OutboxItem', { itemId: context.itemId }),
    };
  }

  it('names the refused file', async () => {
    await openRefusedSubmission();

    expect(screen.getByText('Photo 1 was refused.')).toBeOnTheScreen();
  });

  it('names a file that is missing from the phone', async () => {
    const { phone, workspace, files, itemId } = await queueSubmission();
    await phone.fileStore.deleteFile(workspace.attachmentStore.getPath(files[1]));

    await renderApp(phone, 'OutboxItem', { itemId });

    expect(screen.getByText('Photo 2 is missing.')).toBeOnTheScreen();
  });

  it('is submitted by a retry', async () => {
    const { listRecords } = await openRefusedSubmission();

    await pressButton('Retry now');

    expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
  });

  it('leaves nothing on the phone or the server once discarded', async () => {
    const { app, listRecords } = await openRefusedSubmission();

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(listOutboxItems(await app.openDatabase())).toEqual([]);
    expect(listRecords()).toEqual([]);
  });
});

describe('a submission to a project that the user has lost', () => {
  async function openFromProfile() {
    const context = await queueSubmission();
    context.removeMember(context.contractor);
    const app = await renderApp(context.phone, 'Profile');
    await pressButton(/Pier 5 cap/);
    return { ...context, app };
  }

  it('shows the reason', async () => {
    await openFromProfile();

    expect(screen.getByText(/no longer on this project. Ask its admin/)).toBeOnTheScreen();
  });

  it('uploads by itself once the user is invited again', async () => {
    const { app, contractor, inviteMember, listRecords } = await openFromProfile();
    inviteMember('contractor', contractor.email);

    await app.syncNow();

    expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
  });

  it('copies its text with the checklist results', async () => {
    const { phone } = await openFromProfile();

    await pressButton('Copy');

    expect(phone.operatingSystem.clipboardText).toContain(
      'Description: Cover checked on all faces',
    );
    expect(phone.operatingSystem.clipboardText).toContain('Spacers in place · Fail · Two missing');
  });

  it('shares its photos', async () => {
    const { phone } = await openFromProfile();

    await pressButton('Open photo 1 of 2');
    await pressButton(/Share/);

    expect(phone.fileSharer.sharedFiles).toHaveLength(1);
  });
});

describe('a conflict', () => {
  it('offers the comment of a decision for copying in place of a retry', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece');
    const phone = createPhone(fixture.server, fixture.supervisor);
    const workspace = await openTestWorkspace(phone);
    workspace.syncEngine.stop();
    const itemId = workspace.enqueueWrite(
      createActionRequest(record, 'approve', { comment: 'Good finish' }),
    );
    fixture.applyAction(record, 'return', { actor: fixture.addMember('supervisor', 'Wang Fang') });

    await renderApp(phone, 'OutboxItem', { itemId });

    expect(screen.getByText('Good finish')).toBeOnTheScreen();
    expect(screen.queryByText('Retry now')).toBeNull();
  });

  it('leaves a submission recoverable from Profile after Reload', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece', { status: 'returned' });
    const phone = createPhone(fixture.server, fixture.contractor);
    const workspace = await openTestWorkspace(phone);
    workspace.syncEngine.stop();
    const content = createRecordContent(fixture.workItem, 'firstPiece', { title: 'Second pour' });
    const itemId = workspace.enqueueWrite(
      createSubmitRequest(content, { recordId: record.id, version: record.version }),
    );
    fixture.applyAction(record, 'submit');
    const app = await renderApp(phone, 'OutboxItem', { itemId });
    await pressButton('Reload');

    await app.navigateTo('Profile');
    await pressButton(/Second pour/);
    await pressButton('Recover as draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second pour');
  });
});
