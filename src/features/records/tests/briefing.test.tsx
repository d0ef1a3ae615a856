import { screen } from '@testing-library/react-native';

import { createProjectFixture, flushUpdates, pressButton, typeInto } from '../../../../test';
import { createTouchEvent, drawSignature, openNewRecord, submitRecord } from './editorActions';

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

it('saves typed attendees to the team’s roster', async () => {
  const fixture = createProjectFixture();
  fixture.addWorkTeam({ name: 'Bridge 1', roster: [{ name: 'Ana Silva', trade: 'Foreman' }] });
  const attendees = ['ana silva', 'Musa Karim'];
  await openNewRecord('briefing', { teamName: 'Bridge 1', attendees }, fixture);

  await pressButton('Save 1 new name to the roster');

  expect([...fixture.server.state.workTeam.values()]).toMatchObject([
    { roster: [{ name: 'Ana Silva', trade: 'Foreman' }, { name: 'Musa Karim' }] },
  ]);
});

it('labels a signature that was made before the text changed', async () => {
  await openNewRecord('briefing', { attendees: ['Ana Silva'] });
  await pressButton(/^Ana Silva/);
  await drawSignature();
  await pressButton('Save and finish');

  await typeInto('Topic', 'Night work');

  expect(screen.getByText('Signed before the text changed')).toBeOnTheScreen();
});

it('leaves a second finger out of a signature', async () => {
  const { readDrafts } = await openNewRecord('briefing', { attendees: ['Ana Silva'] });
  await pressButton(/^Ana Silva/);

  await drawSignature([createTouchEvent(290, 140, '1'), createTouchEvent(120, 30)]);
  await pressButton('Save and finish');

  const [draft] = await readDrafts();
  expect(draft?.values.extra.signatures).toMatchObject([{ path: 'M20 100L120 30' }]);
});

it('says that signing again replaces the signature', async () => {
  await openNewRecord('briefing', { attendees: ['Ana Silva'] });
  await pressButton(/^Ana Silva/);
  await drawSignature();
  await pressButton('Save and finish');

  await pressButton(/^Ana Silva/);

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

describe('closing the pad with unsaved ink', () => {
  async function closePadAfterDrawing() {
    await openNewRecord('briefing', { attendees: ['Ana Silva'] });
    await pressButton('Collect signatures');
    await drawSignature();
    await pressButton('Dismiss');
  }

  it('keeps the ink for Keep signing', async () => {
    await closePadAfterDrawing();

    await pressButton('Keep signing');
    await pressButton('Save and finish');

    expect(screen.getByText('Attendees · 1 of 1 signed')).toBeOnTheScreen();
  });

  it('closes without a signature for Discard signature', async () => {
    await closePadAfterDrawing();

    await pressButton('Discard signature');
    await flushUpdates();

    expect(screen.queryByLabelText('Signature pad')).toBeNull();
    expect(screen.getByText('Attendees · 0 of 1 signed')).toBeOnTheScreen();
  });
});
