import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  pressByRole,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';
import type { SupervisionLogEntry } from '../../../shared/domain/models';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';

const MERGED_TEXT = 'From the tablet.\nFrom this phone.';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function renderLog(user = fixture.supervisor) {
  return renderApp(createPhone(fixture.server, user), 'SupervisionLog', {
    projectId: fixture.projectId,
  });
}

function listServerEntries() {
  return [...fixture.server.state.logEntry.values()];
}

function editOnTablet(entry: SupervisionLogEntry) {
  fixture.server.callOperation(fixture.supervisor, 'saveLogEntry', {
    id: entry.id,
    body: { ...entry, activities: 'From the tablet.' },
  });
}

async function saveActivities(buttonName: string) {
  await pressButton(buttonName);
  await typeInto('Site activities', 'From this phone.');
  await pressButton('Save entry');
}

describe('the calendar', () => {
  it('shows the entries of every supervisor for the selected day', async () => {
    const author = fixture.addMember('supervisor', 'Wang Fang');
    fixture.addLogEntry({ date: '2027-03-15', activities: 'Pier 2 poured.' });
    fixture.addLogEntry({ date: '2027-03-15', activities: 'Base course rolled.', author });
    await renderLog(fixture.admin);

    await pressButton('Monday 15 March, has an entry');

    expect(screen.getByText('Pier 2 poured.')).toBeOnTheScreen();
    expect(screen.getByText('Base course rolled.')).toBeOnTheScreen();
  });

  it('marks a day that only a colleague has written', async () => {
    fixture.addLogEntry({
      date: '2027-03-15',
      author: fixture.addMember('supervisor', 'Wang Fang'),
    });

    await renderLog();

    expect(screen.getByLabelText('Monday 15 March, written only by others')).toBeOnTheScreen();
  });

  it('does not say that a day has no entry before the project has downloaded', async () => {
    const phone = createPhone(fixture.server, fixture.supervisor);
    phone.network.respondWithError(/changes/, 'internal_error', Infinity);

    await renderApp(phone, 'SupervisionLog', { projectId: fixture.projectId });

    expect(screen.getByText('Still downloading')).toBeOnTheScreen();
  });

  it('offers no future date', async () => {
    await renderLog();

    expect(screen.getByLabelText('Wednesday 17 March')).toBeDisabled();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('offers no writing in an archived project', async () => {
    fixture.updateProject({ archived: true });
    await renderLog();

    expect(screen.getByText('No entry for this day')).toBeOnTheScreen();
    expect(screen.queryByText('Write entry')).toBeNull();
  });

  it('tells a contractor who keeps the log', async () => {
    await renderLog(fixture.contractor);

    expect(screen.getByText('The supervisors keep this log')).toBeOnTheScreen();
    expect(screen.getByText('Chen Jing')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('saves the weather and a temperature below zero', async () => {
    await renderLog();
    await pressButton('Write entry');

    await pressByRole('radio', 'Snow');
    await typeInto('Temperature', '5');
    await pressButton('Switch between plus and minus');
    await pressButton('Save entry');

    expect(screen.getByText('Snow · −5 °C')).toBeOnTheScreen();
    expect(listServerEntries()).toMatchObject([
      { date: '2027-03-16', utcOffsetMinutes: 480, weather: 'snow', temperatureC: -5 },
    ]);
  });

  it('writes once for a double tap on Save', async () => {
    await renderLog();
    await pressButton('Write entry');
    await typeInto('Site activities', 'Pier 2 poured.');
    const button = screen.getByLabelText('Save entry');

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listServerEntries()).toMatchObject([{ version: 1 }]);
  });

  it('keeps the last keystrokes when it is closed at once', async () => {
    const app = await renderLog();
    await pressButton('Write entry');
    await typeInto('Site activities', 'Pier 2 poured.');

    await app.goBack();
    await pressButton('Continue your draft');

    expect(screen.getByLabelText('Site activities')).toHaveDisplayValue('Pier 2 poured.');
  });

  it('asks before closing an entry that the full disk could not store', async () => {
    const phone = createPhone(fixture.server, fixture.supervisor);
    const app = await renderApp(phone, 'SupervisionLog', { projectId: fixture.projectId });
    await pressButton('Write entry');
    await typeInto('Site activities', 'Pier 2 poured.');
    phone.setStorageFull(true);
    await app.advanceTime(500);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Site activities')).toHaveDisplayValue('Pier 2 poured.');
  });

  it('discards a draft after a confirmation', async () => {
    const app = await renderLog();
    await pressButton('Write entry');
    await typeInto('Site activities', 'Pier 2 poured.');
    await app.advanceTime(500);

    await pressButton('Discard draft');
    await pressButton('Discard changes');

    expect(screen.getByText('Write entry')).toBeOnTheScreen();
  });
});

describe('two phones on one day', () => {
  it('merges a second entry into the first', async () => {
    const app = await renderLog();
    await app.goOffline();
    await saveActivities('Write entry');
    fixture.addLogEntry({ activities: 'From the tablet.' });
    await app.syncNow();

    await pressButton(/Merge both texts/);
    await pressButton('Save entry');

    expect(listServerEntries()).toMatchObject([{ activities: MERGED_TEXT }]);
    expect(listOutboxItems(await app.openDatabase())).toEqual([]);
  });

  it('merges a conflicting edit from the upload queue', async () => {
    const entry = fixture.addLogEntry();
    const app = await renderLog();
    await app.goOffline();
    await saveActivities('Edit your entry');
    editOnTablet(entry);
    await app.syncNow();
    const [item] = listOutboxItems(await app.openDatabase());
    await app.navigateTo('OutboxItem', { itemId: item!.id });

    await pressButton('Merge both texts');
    await pressButton('Save entry');

    expect(listServerEntries()).toMatchObject([{ activities: MERGED_TEXT }]);
  });

  it('shows both texts instead of overwriting an edit that arrived while typing', async () => {
    const entry = fixture.addLogEntry();
    const app = await renderLog();
    await pressButton('Edit your entry');
    await typeInto('Site activities', 'From this phone.');
    editOnTablet(entry);
    await app.syncNow();

    await pressButton('Save entry');

    expect(screen.getByLabelText('Site activities')).toHaveDisplayValue(MERGED_TEXT);
    expect(listServerEntries()).toMatchObject([{ activities: 'From the tablet.' }]);
  });
});
