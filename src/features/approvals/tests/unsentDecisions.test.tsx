import { screen } from '@testing-library/react-native';

import { getTopLayer, pressButton } from '../../../../test';
import { openForReview, RETURN_COMMENT, typeReturnComment } from './reviewSteps';

it('offers no second decision while one is waiting to upload', async () => {
  const { app } = await openForReview();
  await app.goOffline();

  await pressButton('Approve');
  await pressButton('Confirm approval');

  expect(screen.getByText('You · Waiting to upload')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).toBeNull();
});

it('restores a typed comment after the app is killed', async () => {
  const { app, params } = await openForReview();
  await typeReturnComment();
  await app.advanceTime(500);

  await app.restartApp('RecordDetail', params);
  await pressButton('Return');

  expect(screen.getByDisplayValue(RETURN_COMMENT)).toBeOnTheScreen();
});

it('keeps the sheet and the comment when the disk is full', async () => {
  const { phone } = await openForReview();
  await typeReturnComment();
  phone.setStorageFull(true);

  await pressButton('Return to contractor');

  expect(getTopLayer().getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(RETURN_COMMENT)).toBeOnTheScreen();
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

    expect(screen.getByDisplayValue(RETURN_COMMENT)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await openRefusedReturn();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByText('Waiting for your review')).toBeOnTheScreen();
  });
});
