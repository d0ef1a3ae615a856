import { screen } from '@testing-library/react-native';

import { createProjectFixture, getTopLayer, pressButton, typeInto } from '../../../../test';
import { renderRecordDetail } from './renderRecordDetail';
import { openForReview, RETURN_COMMENT, typeReturnComment } from './reviewSteps';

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

describe('a record that is resubmitted while a comment is being typed', () => {
  async function resubmitDuringDecision() {
    const { app, fixture, record } = await openForReview();
    await typeReturnComment();
    fixture.applyAction(record, 'return');
    fixture.applyAction(record, 'submit');
    await app.syncNow();
  }

  it('stops the decision', async () => {
    await resubmitDuringDecision();

    expect(screen.queryByText('Return to contractor')).toBeNull();
  });

  it('keeps the comment for the next decision', async () => {
    await resubmitDuringDecision();

    await pressButton('See the latest version');
    await pressButton('Return');

    expect(screen.getByDisplayValue(RETURN_COMMENT)).toBeOnTheScreen();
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

it('offers the next record when a colleague decides the open one', async () => {
  const { app, fixture, record } = await openForReview();
  fixture.addRecord('qualityCheck');
  fixture.applyAction(record, 'approve', { actor: fixture.addMember('supervisor', 'Wang Fang') });

  await app.syncNow();

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});
