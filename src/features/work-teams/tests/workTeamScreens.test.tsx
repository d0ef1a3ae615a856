import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  type ProjectFixture,
  renderApp,
  renderWithWorkspace,
  typeInto,
} from '../../../../test';
import { listWorkTeams, WorkTeamField } from '..';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
  fixture.addWorkProcess({ name: 'Pier column' });
});

function listServerTeams() {
  return [...fixture.server.state.workTeam.values()];
}

describe('the list of teams', () => {
  function openTeams(user = fixture.contractor) {
    return renderApp(createPhone(fixture.server, user), 'WorkTeams', {
      projectId: fixture.projectId,
    });
  }

  it('uploads a team that was created offline', async () => {
    const app = await openTeams();
    await app.goOffline();
    await pressButton('New team');
    await typeInto('Team name', 'Bridge 1');
    await pressButton('Pier column');
    await typeInto('Add workers', 'Ana Silva, Welder\nMusa Karim, Carpenter');
    await pressButton('Add 2 workers');
    await pressButton('Remove worker 1');
    await pressButton('Save');
    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();

    await app.syncNow();

    expect(listServerTeams()).toMatchObject([
      {
        name: 'Bridge 1',
        workProcesses: ['Pier column'],
        roster: [{ name: 'Musa Karim', trade: 'Carpenter' }],
      },
    ]);
  });

  it('finds a team by one of its workers', async () => {
    fixture.addWorkTeam({ name: 'Bridge 1', roster: [] });
    fixture.addWorkTeam({ name: 'Bridge 2', roster: [{ name: 'Ana Silva' }] });
    await openTeams();

    await typeInto('Team or worker name', 'silva');

    expect(screen.getByText(/^Bridge \d$/)).toHaveTextContent('Bridge 2');
  });

  it('offers a supervisor no way to add a team', async () => {
    await openTeams(fixture.supervisor);

    expect(screen.getByText('No work teams yet')).toBeOnTheScreen();
    expect(screen.queryByText('New team')).toBeNull();
  });
});

it('restores a roster that was being typed when the app was killed', async () => {
  const { server, contractor, projectId } = fixture;
  const app = await renderApp(createPhone(server, contractor), 'WorkTeamEditor', { projectId });
  await typeInto('Add workers', 'Ana Silva, Welder');
  await app.setForeground(false);

  await app.restartApp('WorkTeamEditor', { projectId });

  expect(screen.getByLabelText('Add workers')).toHaveDisplayValue('Ana Silva, Welder');
});

it('keeps what was typed when the team is deleted on another device', async () => {
  const { server, admin, contractor, projectId } = fixture;
  const { id } = fixture.addWorkTeam({ name: 'Bridge 1' });
  const params = { projectId, workTeamId: id };
  const app = await renderApp(createPhone(server, contractor), 'WorkTeamEditor', params);
  await typeInto('Add workers', 'Ana Silva, Welder');

  server.callOperation(admin, 'deleteWorkTeam', { id });
  await app.syncNow();

  expect(screen.getByLabelText('Add workers')).toHaveDisplayValue('Ana Silva, Welder');
});

describe('WorkTeamField', () => {
  function renderField(value = '') {
    const phone = createPhone(fixture.server, fixture.contractor);
    return renderWithWorkspace(
      phone,
      <WorkTeamField value={value} processName="Pier column" onChange={jest.fn()} />,
      fixture.projectId,
    );
  }

  it('lists the teams that perform the process first', async () => {
    fixture.addWorkTeam({ name: 'Barriers 1', workProcesses: [] });
    fixture.addWorkTeam({ name: 'Bridge 1', workProcesses: ['Pier column'] });
    await renderField();

    await pressButton('Team');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Bridge 1/);
  });

  it('adds a team for the process while offline', async () => {
    fixture.addWorkTeam({ name: 'Bridge 1' });
    const app = await renderField();
    await app.goOffline();

    await pressButton('Team');
    await typeInto('Search or type a name', 'Bridge 2');
    await pressButton('Add “Bridge 2” as a team');
    await app.syncNow();

    expect(listServerTeams()[1]).toMatchObject({
      name: 'Bridge 2',
      workProcesses: ['Pier column'],
    });
  });

  it('queues one team for a double tap', async () => {
    const app = await renderField('Bridge 1');
    await app.goOffline();
    const button = screen.getByLabelText('Add “Bridge 1” as a team');

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listWorkTeams(app.workspace.database, fixture.projectId)).toHaveLength(1);
  });
});
