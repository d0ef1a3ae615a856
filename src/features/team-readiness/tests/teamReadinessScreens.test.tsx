import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';

const SUBJECT = { workProcess: 'Pier column', teamName: 'Bridge 1' };

let fixture: ProjectFixture;
let workTeamId: string;

beforeEach(() => {
  fixture = createProjectFixture();
  const roster = [{ name: 'Ana Silva' }, { name: 'Musa Karim' }];
  workTeamId = fixture.addWorkTeam({ name: 'Bridge 1', workProcesses: ['Pier column'], roster }).id;
  fixture.addRecord('briefing', {
    status: 'approved',
    photoCount: 1,
    extra: { ...SUBJECT, attendees: ['Ana Silva'] },
  });
});

describe('the readiness matrix', () => {
  function openMatrix(user = fixture.contractor) {
    return renderApp(createPhone(fixture.server, user), 'TeamReadiness', {
      projectId: fixture.projectId,
    });
  }

  it('clears the team once its first piece is approved', async () => {
    const firstPiece = fixture.addRecord('firstPiece', { extra: SUBJECT });
    const app = await openMatrix();
    expect(screen.getByText('First piece in review')).toBeOnTheScreen();

    fixture.applyAction(firstPiece, 'approve');
    await app.syncNow();

    expect(screen.getByText('Cleared to start')).toBeOnTheScreen();
  });

  it('counts the workers who missed the briefing', async () => {
    await openMatrix();

    expect(screen.getByText('1 not briefed')).toBeOnTheScreen();
  });

  it('hides a cleared team under "Not cleared"', async () => {
    fixture.addRecord('firstPiece', { status: 'approved', extra: SUBJECT });
    fixture.addWorkTeam({ name: 'Bridge 2', workProcesses: ['Pier column'] });
    await openMatrix();

    await pressButton('Not cleared');

    expect(screen.getByText('Bridge 2')).toBeOnTheScreen();
    expect(screen.queryByText('Bridge 1')).toBeNull();
  });

  it('says so when every team is cleared', async () => {
    fixture.addRecord('firstPiece', { status: 'approved', extra: SUBJECT });
    await openMatrix();

    await pressButton('Not cleared');

    expect(screen.getByText('Every team is cleared')).toBeOnTheScreen();
  });

  it('does not send a supervisor to teams that they cannot edit', async () => {
    fixture = createProjectFixture();

    await openMatrix(fixture.supervisor);

    expect(screen.getByText('No team has a process yet')).toBeOnTheScreen();
    expect(screen.queryByText('Open work teams')).toBeNull();
  });

  it('starts the missing record for the process and team', async () => {
    const app = await openMatrix();

    await pressButton('Bridge 1, Pier column, First piece: Not started');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'RecordEditor',
      params: { type: 'firstPiece', preset: SUBJECT },
    });
  });

  it('reopens a draft rather than starting a second record', async () => {
    const app = await openMatrix();
    await pressButton(/First piece: Not started/);
    await typeInto('Title', 'Column 3-1');
    await app.goBack();

    await pressButton(/First piece: Draft/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Column 3-1');
  });

  it('offers a new record in place of a rejected one', async () => {
    fixture.addRecord('firstPiece', { status: 'rejected', extra: SUBJECT });
    const app = await openMatrix();

    await pressButton(/First piece: Rejected/);
    await pressButton('Start a new one');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'RecordEditor',
      params: { type: 'firstPiece' },
    });
  });

  it('gives a supervisor buttons for existing records only', async () => {
    await openMatrix(fixture.supervisor);

    expect(screen.getByRole('button', { name: /^Bridge 1, Pier column/ })).toHaveAccessibleName(
      /Briefing: Approved/,
    );
  });
});

describe('the team’s page', () => {
  function openTeam() {
    const { server, contractor, projectId } = fixture;
    return renderApp(createPhone(server, contractor), 'WorkTeam', { projectId, workTeamId });
  }

  it('starts a briefing for exactly the unbriefed workers', async () => {
    const app = await openTeam();

    await pressButton('Start briefing');

    expect(app.getCurrentRoute()?.params).toMatchObject({
      type: 'briefing',
      preset: { ...SUBJECT, attendees: ['Musa Karim'] },
    });
  });

  it('opens a follow-up briefing that is already in review', async () => {
    const { id } = fixture.addRecord('briefing', {
      extra: { ...SUBJECT, attendees: ['Musa Karim'] },
    });
    const app = await openTeam();

    await pressButton('Briefing in review');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'RecordDetail', params: { recordId: id } });
  });
});
