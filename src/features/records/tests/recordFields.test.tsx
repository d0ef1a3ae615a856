import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { flushUpdates, pickDateTime, pressButton, typeInto } from '../../../../test';
import { openNewRecord } from './editorActions';

it('opens the page of the chosen work item', async () => {
  const { app, fixture } = await openNewRecord('qualityCheck');

  await pressButton('See its steps and records');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'WorkItem',
    params: { workItemId: fixture.workItem.id },
  });
});

describe('the section pills', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => flushUpdates(() => Dimensions.set({ window: initialWindow })));

  it.each([
    ['are shown in portrait', { width: 390, height: 844 }, 1],
    ['are omitted in landscape', { width: 844, height: 390 }, 0],
  ])('%s', async (_title, size, expectedCount) => {
    Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });

    await openNewRecord('qualityCheck');

    expect(screen.queryAllByRole('button', { name: 'Details' })).toHaveLength(expectedCount);
  });
});

it('says from the start that concealed works need a photo', async () => {
  await openNewRecord('concealedWork');

  expect(screen.getByText(/Approval needs at least one photo/)).toBeOnTheScreen();
});

describe('the time of an inspection', () => {
  it('warns of a day that has passed', async () => {
    await openNewRecord('inspectionRequest');

    await pressButton('Requested for');
    await pickDateTime('2027-03-15T16:00:00+08:00');

    expect(screen.getByText(/This day has passed/)).toBeOnTheScreen();
  });

  it('accepts a time earlier today without a warning', async () => {
    await openNewRecord('inspectionRequest');

    await pressButton('Requested for');
    await pickDateTime('2027-03-16T09:00:00+08:00');

    expect(screen.queryByText(/This day has passed/)).toBeNull();
  });

  it('can be cleared', async () => {
    await openNewRecord('inspectionRequest');
    await pressButton('Requested for');
    await pickDateTime('2027-03-17T09:00:00+08:00');

    await pressButton('Clear time');

    expect(screen.getByRole('combobox', { name: 'Requested for' })).toHaveTextContent('Choose');
  });
});

it('shows a test item’s result and deviation as it is typed', async () => {
  await openNewRecord('completionTest');

  await typeInto('Design value', '200');
  await typeInto('Tolerance ±', '2');
  await typeInto('Measured value', '203');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('+3')).toBeOnTheScreen();
});

it('times a standby across midnight', async () => {
  await openNewRecord('standby');
  await pressButton('Start');
  await pickDateTime('2027-03-15T22:30:00+08:00');

  await pressButton('End now');

  expect(screen.getByText('Lasted 11 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText(/It runs past midnight/)).toBeOnTheScreen();
});

it('starts a standby at the current time', async () => {
  await openNewRecord('standby');

  await pressButton('Start now');

  expect(screen.getByText('Since 10:00')).toBeOnTheScreen();
});

it('issues an instruction to the contractor, due at the end of a past day', async () => {
  const { fixture } = await openNewRecord('instruction');
  await typeInto('What is required', 'Clear the drain');
  await pressButton('Reply due');
  await pickDateTime('2027-03-15T09:00:00+08:00');

  await pressButton('Issue');
  await pressButton('Issue instruction');

  expect(fixture.listRecords()).toMatchObject([
    {
      status: 'issued',
      dueAt: '2027-03-15T15:59:59.999Z',
      extra: { targetOrg: fixture.project.contractorOrg },
    },
  ]);
});
