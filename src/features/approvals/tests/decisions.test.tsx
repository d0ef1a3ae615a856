import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import {
  createProjectFixture,
  flushUpdates,
  getTopLayer,
  pressButton,
  typeInto,
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { openForReview } from './reviewSteps';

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

it('does not confirm an approval on a double tap on Approve', async () => {
  const { fixture, record } = await openForReview();

  await fireEventAsync.press(screen.getByText('Approve'));
  await flushUpdates(() => fireEvent.press(screen.getByText('Confirm approval')));

  expect(fixture.getRecord(record.id).status).toBe('submitted');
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

it('rejects from the menu', async () => {
  const { fixture, record } = await openForReview();

  await pressButton('More actions');
  await pressButton(/^Reject/);
  await typeInto('Why it is rejected', 'Wrong steel grade');
  await pressButton('Reject record');

  expect(fixture.getRecord(record.id).status).toBe('rejected');
});
