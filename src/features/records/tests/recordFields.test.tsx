import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pickDateTime,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../../test';
import { createTouchEvent, drawSignature, openNewRecord, submitRecord } from './editorActions';

describe('a briefing', () => {
  it('collects the roster’s signatures one after another', async () => {
    const fixture = createProjectFixture();
    const roster = [
      { name: 'Ana Silva', trade: 'Steel fixer' },
      { name: 'Musa Karim', trade: 'Foreman' },
    ];
    fixture.addWorkTeam({ name: 'Bridge 1', roster });
    await openNewRecord('briefing', { teamName: 'Bridge 1' }, fixture);

    await pressButton('Add 2 from the Bridge 1 roster');
    await pressButton('Collect signatures');
    await drawSignature();
    await pressButton('Save and next');
    await drawSignature();
    await pressButton('Save and finish');
    await submitRecord();

    expect(fixture.listRecords()[0]?.extra).toMatchObject({
      attendees: ['Ana Silva', 'Musa Karim'],
      signatures: [
        { attendee: 'Ana Silva', trade: 'Steel fixer', path: 'M20 100L120 30' },
        { attendee: 'Musa Karim', trade: 'Foreman', path: 'M20 100L120 30' },
      ],
    });
  });

  it('labels a signature that was made before the text changed', async () => {
    await openNewRecord('briefing', { attendees: ['Ana Silva'] });
    await pressButton('Sign as Ana Silva');
    await drawSignature();
    await pressButton('Save and finish');

    await typeInto('Topic', 'Night work');

    expect(screen.getByText('Signed before the text changed')).toBeOnTheScreen();
  });

  it('leaves a second finger out of a signature', async () => {
    const { readDrafts } = await openNewRecord('briefing', { attendees: ['Ana Silva'] });
    await pressButton('Sign as Ana Silva');

    await drawSignature([createTouchEvent(290, 140, '1'), createTouchEvent(120, 30)]);
    await pressButton('Save and finish');

    const [draft] = await readDrafts();
    expect(draft?.values.extra.signatures).toMatchObject([{ path: 'M20 100L120 30' }]);
  });

  it('says that signing again replaces the signature', async () => {
    await openNewRecord('briefing', { attendees: ['Ana Silva'] });
    await pressButton('Sign as Ana Silva');
    await drawSignature();
    await pressButton('Save and finish');

    await pressButton('Sign as Ana Silva');

    expect(screen.getByText('Already signed. Saving replaces it.')).toBeOnTheScreen();
  });

  it('is not submitted without a name that was typed but not added', async () => {
    await openNewRecord('briefing');
    await typeInto('Attendee’s name', 'Musa Karim');

    await pressButton('Submit');

    expect(screen.getByText('Add this name to the list, or clear it.')).toBeOnTheScreen();
  });

  it('refuses an attendee who is already listed', async () => {
    await openNewRecord('briefing', { attendees: ['Ana Silva'] });

    await typeInto('Attendee’s name', 'ana  silva');
    await pressButton('Add attendee');

    expect(screen.getByText(/is already listed/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('records the position on request', async () => {
    const { fixture } = await openNewRecord('qualityCheck');

    await pressButton('Use my location');
    await submitRecord();

    expect(fixture.listRecords()).toMatchObject([{ lat: 30.274085, lng: 120.15507 }]);
  });

  it('stays empty without an error when access is denied', async () => {
    const { phone } = await openNewRecord('qualityCheck');
    phone.geolocator.outcome = { status: 'denied' };

    await pressButton('Use my location');

    expect(screen.getByText('Use my location')).toBeOnTheScreen();
    expect(screen.queryByText(/No position/)).toBeNull();
  });
});

it('fills a first piece in four taps from Home and submits it without typing', async () => {
  const fixture = createProjectFixture();
  fixture.addWorkProcess({ name: 'Pier column', checkpoints: ['Formwork plumb'] });
  fixture.addWorkItem({ name: 'Columns', workProcess: 'Pier column' });
  await renderApp(createPhone(fixture.server, fixture.contractor));
  await pressButton(/East Ring Road/);

  await pressButton(/First-piece approval/);
  await pressButton('New');
  await pressButton(/Work item/);
  await pressByRole('radio', /^Columns/);
  await pressByRole('radio', 'Pass');
  await submitRecord();

  expect(fixture.listRecords()).toMatchObject([
    { title: 'Columns first piece', extra: { workProcess: 'Pier column' } },
  ]);
});

it('shows the approved sample’s value under a team first piece’s parameter', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('firstPiece', {
    status: 'approved',
    extra: { parameters: [{ name: 'Passes', value: '6' }] },
  });

  await openNewRecord('teamFirstPiece', { workProcess: 'Rebar fixing' }, fixture);

  expect(screen.getByText('Approved sample: 6')).toBeOnTheScreen();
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
