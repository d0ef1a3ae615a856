import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  pressButton,
  renderApp,
} from '../../../../test';
import { renderRecordDetail } from './renderRecordDetail';

it('opens a record once it reaches the phone', async () => {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('firstPiece', { status: 'draft' });
  await renderRecordDetail(fixture, fixture.supervisor, record);
  fixture.applyAction(record, 'submit');

  await pressButton('Check again');

  expect(screen.getByText('FP-0001')).toBeOnTheScreen();
});

it('reopens a refused submission that exists only in the outbox', async () => {
  const { server, contractor, workItem, projectId } = createProjectFixture();
  const phone = createPhone(server, contractor);
  const request = createSubmitRequest(createRecordContent(workItem, 'qualityCheck'));
  phone.network.respondWithError(/PUT/, 'validation_failed', Infinity);
  (await openTestWorkspace(phone)).enqueueWrite(request);
  await renderApp(phone, 'RecordDetail', { projectId, recordId: request.entityId });

  await pressButton('Correct');

  expect(screen.getByDisplayValue('Pier 3 cap')).toBeOnTheScreen();
});

it('offers the PDF of a record that is waiting to upload', async () => {
  const { server, supervisor, workItem, projectId } = createProjectFixture();
  const phone = createPhone(server, supervisor);
  const request = createSubmitRequest(createRecordContent(workItem, 'instruction'));
  const workspace = await openTestWorkspace(phone);
  phone.network.isOffline = true;
  workspace.enqueueWrite(request);

  await renderApp(phone, 'RecordDetail', { projectId, recordId: request.entityId });

  expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
});

describe('a returned record whose author has left', () => {
  async function openOrphanedRecord() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece', { status: 'returned' });
    fixture.removeMember(fixture.contractor);
    await renderRecordDetail(fixture, fixture.addMember('contractor', 'Wang Fang'), record);
  }

  it('says so', async () => {
    await openOrphanedRecord();

    expect(screen.getByText('Li Wei is no longer a contractor here.')).toBeOnTheScreen();
  });

  it('can be copied by another contractor', async () => {
    await openOrphanedRecord();

    await pressButton('Copy to new draft');

    expect(screen.getByDisplayValue('Pier 3 cap')).toBeOnTheScreen();
  });
});

describe('a long return reason', () => {
  const reason = `${'Roll the edge again. '.repeat(200)}Then call me.`;

  /** The timeline always holds the whole reason once. */
  async function openReturnedRecord() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece');
    fixture.applyAction(record, 'return', { comment: reason });
    await renderRecordDetail(fixture, fixture.contractor, record);
  }

  it('is shortened in the banner', async () => {
    await openReturnedRecord();

    expect(screen.getAllByText(/Then call me/)).toHaveLength(1);
  });

  it('is shown in full after a tap on the banner', async () => {
    await openReturnedRecord();

    await pressButton(/^Returned by/);

    expect(screen.getAllByText(/Then call me/)).toHaveLength(2);
  });
});

it('shows all of 200 attendees on request', async () => {
  const fixture = createProjectFixture();
  const attendees = Array.from({ length: 200 }, (_item, index) => `Worker ${index + 1}`);
  await renderRecordDetail(
    fixture,
    fixture.admin,
    fixture.addRecord('briefing', { extra: { attendees } }),
  );
  expect(screen.queryByText('Worker 200')).toBeNull();

  await pressButton('Show all 200');

  expect(screen.getByText('Worker 200')).toBeOnTheScreen();
});

it('links a patrol to the instruction raised from it', async () => {
  const fixture = createProjectFixture();
  const patrol = fixture.addRecord('patrol');
  fixture.addRecord('instruction', {
    title: 'Clear the drain',
    extra: { sourceRecordId: patrol.id },
  });
  await renderRecordDetail(fixture, fixture.supervisor, patrol);

  await pressButton(/Clear the drain/);

  expect(screen.getByText('Raised from')).toBeOnTheScreen();
});
