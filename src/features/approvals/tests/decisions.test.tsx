import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  getTopLayer,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { renderRecordDetail } from './renderRecordDetail';

const COMMENT = 'Add the cover readings';

async function openForReview(fixture = createProjectFixture()) {
  const record = fixture.addRecord('firstPiece', {
    checkpoints: [{ label: 'Ties are tight', result: 'fail' }],
  });
  return { fixture, record, ...(await renderRecordDetail(fixture, fixture.supervisor, record)) };
}

async function typeReturnComment() {
  await pressButton('Return');
  await typeInto('What needs correcting', COMMENT);
}

it('lists what failed and what is missing before an approval', async () => {
  await openForReview();

  await pressButton('Approve');

  expect(getTopLayer().getByText('Ties are tight')).toBeOnTheScreen();
  expect(getTopLayer().getByText(/No approved briefing/)).toBeOnTheScreen();
});

it('lists a method parameter that differs from the approved sample’s', async () => {
  const fixture = createProjectFixture();
  const sample = fixture.addRecord('firstPiece', {
    status: 'approved',
    extra: { parameters: [{ name: 'Passes', value: '8' }] },
  });
  const record = fixture.addRecord('teamFirstPiece', {
    extra: { sampleRecordId: sample.id, parameters: [{ name: 'Passes', value: '6' }] },
  });
  await renderRecordDetail(fixture, fixture.supervisor, record);

  await pressButton('Approve');

  expect(getTopLayer().getByText('This team: 6\nApproved sample: 8')).toBeOnTheScreen();
});

describe('concealed works without a photo', () => {
  async function openConcealedWork() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('concealedWork', { photoCount: 0 });
    await renderRecordDetail(fixture, fixture.supervisor, record);
    return { fixture, record };
  }

  it('say so before any decision', async () => {
    await openConcealedWork();

    expect(screen.getByText('No photo.')).toBeOnTheScreen();
  });

  it('are returned for one without typing', async () => {
    const { fixture, record } = await openConcealedWork();

    await pressButton('Approve');
    await pressButton('Return for a photo');
    await pressButton('Return to contractor');

    expect(fixture.getRecord(record.id).actions.at(-1)).toMatchObject({
      action: 'return',
      comment: 'Add a photo of the work before it is covered.',
    });
  });
});

it('queues one approval on a double tap', async () => {
  const { app } = await openForReview();
  await app.goOffline();
  await pressButton('Approve');
  const button = getTopLayer().getByRole('button', { name: 'Confirm approval' });

  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listOutboxItems(await app.openDatabase())).toHaveLength(1);
});

it('offers no second decision while one is waiting to upload', async () => {
  const { app } = await openForReview();
  await app.goOffline();

  await pressButton('Approve');
  await pressButton('Confirm approval');

  expect(screen.getByText('You · Waiting to upload')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).toBeNull();
});

it('does not confirm an approval on a double tap on Approve', async () => {
  const { fixture, record } = await openForReview();

  await fireEventAsync.press(screen.getByText('Approve'));
  await flushUpdates(() => fireEvent.press(screen.getByText('Confirm approval')));

  expect(fixture.getRecord(record.id).status).toBe('submitted');
});

it('warns before an offline approval about photos that are not downloaded', async () => {
  const { server, supervisor, projectId, addRecord } = createProjectFixture();
  const record = addRecord('concealedWork', { photoCount: 2 });
  const phone = createPhone(server, supervisor);
  phone.network.dropRequest(/GET \/attachments/, Infinity);
  const app = await renderApp(phone, 'RecordDetail', { projectId, recordId: record.id });
  await app.goOffline();

  await pressButton('Approve');

  expect(screen.getByText('2 photos aren’t on this phone')).toBeOnTheScreen();
});

describe('a record that is resubmitted while it is being read', () => {
  async function resubmitDuringReview() {
    const review = await openForReview();
    review.fixture.applyAction(review.record, 'return');
    review.fixture.applyAction(review.record, 'submit');
    await review.app.syncNow();
    return review;
  }

  it('withdraws the decision buttons', async () => {
    await resubmitDuringReview();

    expect(screen.getByText('This record has changed.')).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  });

  it('can be approved after the user asks for the latest version', async () => {
    const { fixture, record } = await resubmitDuringReview();

    await pressButton('See the latest version');
    await pressButton('Approve');
    await pressButton('Confirm approval');

    expect(fixture.getRecord(record.id).status).toBe('approved');
  });
});

describe('another submission with the same version, after a server restore', () => {
  async function openResubmission() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece', { status: 'returned' });
    const backup = fixture.server.createBackup();
    fixture.applyAction(record, 'submit');
    const { app } = await renderRecordDetail(fixture, fixture.supervisor, record);
    const replaceSubmission = async () => {
      fixture.server.restoreBackup(backup);
      fixture.applyAction(record, 'submit');
      await app.syncNow();
    };
    return { replaceSubmission };
  }

  it('withdraws the decision buttons', async () => {
    const { replaceSubmission } = await openResubmission();

    await replaceSubmission();

    expect(screen.getByText('This record has changed.')).toBeOnTheScreen();
  });

  it('stops a decision that is open', async () => {
    const { replaceSubmission } = await openResubmission();
    await pressButton('Approve');

    await replaceSubmission();

    expect(screen.queryByText('Confirm approval')).toBeNull();
  });
});

it('names the colleague who decided first', async () => {
  const { app, fixture, record } = await openForReview();
  await app.goOffline();
  await typeReturnComment();
  await pressButton('Return to contractor');
  fixture.applyAction(record, 'approve', { actor: fixture.addMember('supervisor', 'Wang Fang') });

  await app.syncNow();

  expect(getTopLayer().getByText(/^Approved by Wang Fang before/)).toBeOnTheScreen();
});

it('opens the next record in one tap after a decision', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('qualityCheck');
  await openForReview(fixture);
  await pressButton('Approve');
  await pressButton('Confirm approval');

  await pressButton('Next');

  expect(screen.getByText('QC-0001')).toBeOnTheScreen();
});

it('offers the next record when a colleague decides the open one', async () => {
  const { app, fixture, record } = await openForReview();
  fixture.addRecord('qualityCheck');
  fixture.applyAction(record, 'approve', { actor: fixture.addMember('supervisor', 'Wang Fang') });

  await app.syncNow();

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

it('rejects from the menu', async () => {
  const { fixture, record } = await openForReview();

  await pressButton('More actions');
  await pressButton(/^Reject/);
  await typeInto('Why it is rejected', 'Wrong steel grade');
  await pressButton('Reject record');

  expect(fixture.getRecord(record.id).status).toBe('rejected');
});

it('restores a typed comment after the app is killed', async () => {
  const { app, params } = await openForReview();
  await typeReturnComment();
  await app.advanceTime(500);

  await app.restartApp('RecordDetail', params);
  await pressButton('Return');

  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});

it('keeps the sheet and the comment when the disk is full', async () => {
  const { phone } = await openForReview();
  await typeReturnComment();
  phone.setStorageFull(true);

  await pressButton('Return to contractor');

  expect(getTopLayer().getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});

it('stops a decision when a pull changes the record, and keeps the comment', async () => {
  const { app, fixture, record } = await openForReview();
  await typeReturnComment();
  fixture.applyAction(record, 'return');
  fixture.applyAction(record, 'submit');

  await app.syncNow();
  expect(screen.queryByText('Return to contractor')).toBeNull();
  await pressButton('See the latest version');
  await pressButton('Return');

  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});

it('never applies an offline approval to a later submission', async () => {
  const { app, phone, fixture, record } = await openForReview();
  await app.goOffline();
  await pressButton('Approve');
  await typeInto('Comment (optional)', 'Seen on site');
  await pressButton('Confirm approval');
  fixture.applyAction(record, 'return', { actor: fixture.addMember('supervisor', 'Wang Fang') });
  fixture.applyAction(record, 'submit');

  await app.syncNow();
  await pressButton('Copy');
  await pressButton('Reload');
  await app.syncNow();

  expect(phone.operatingSystem.clipboardText).toBe('Seen on site');
  expect(fixture.getRecord(record.id).status).toBe('submitted');
});

describe('a refused decision', () => {
  async function openRefusedReturn() {
    const review = await openForReview();
    review.phone.network.respondWithError(/return/, 'forbidden', 1);
    await typeReturnComment();
    await pressButton('Return to contractor');
    return review;
  }

  it('shows the reason and can be sent again', async () => {
    const { fixture, record } = await openRefusedReturn();
    expect(screen.getByText(/Your role on this project/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(fixture.getRecord(record.id).status).toBe('returned');
  });

  it('reopens with its comment', async () => {
    await openRefusedReturn();

    await pressButton('Correct');

    expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await openRefusedReturn();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByText('Waiting for your review')).toBeOnTheScreen();
  });
});
