import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

async function openCreationScreen() {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture.admin);
  const app = await renderApp(phone, 'ProjectCreation');
  const listServerCodes = () =>
    [...fixture.server.state.project.values()].map(project => project.code);
  return { ...fixture, app, phone, listServerCodes };
}

async function openSettingsScreen(role: 'admin' | 'contractor' = 'admin') {
  const fixture = createProjectFixture();
  const { server, projectId } = fixture;
  const app = await renderApp(createPhone(server, fixture[role]), 'ProjectSettings', { projectId });
  return { ...fixture, app, getServerProject: () => server.state.project.get(projectId) };
}

async function fillProjectForm(code: string) {
  await typeInto('Project name', 'Test Road');
  await typeInto('Project code', code);
  await typeInto('Start stake', 'K0+000');
  await typeInto('End stake', 'K5+000');
}

describe('creating a project', () => {
  it('refuses the code of another of the user’s projects while offline', async () => {
    const { app } = await openCreationScreen();
    await app.goOffline();
    await fillProjectForm('err-1');

    await pressButton('Create project');

    expect(screen.getByText('Another project already uses this code.')).toBeOnTheScreen();
  });

  it('keeps the form when the server refuses the code', async () => {
    const { phone } = await openCreationScreen();
    phone.network.respondWithError(/PUT \/projects/, 'duplicate_project_code');
    await fillProjectForm('TR-1');

    await pressButton('Create project');

    expect(screen.getByText('Another project already uses this code.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Test Road')).toBeOnTheScreen();
  });

  it('uploads a project that was created offline after reconnecting', async () => {
    const { app, listServerCodes } = await openCreationScreen();
    await app.goOffline();
    await fillProjectForm('TR-1');

    await pressButton('Create project');
    expect(screen.getByText('Saved. It will upload later.')).toBeOnTheScreen();
    await app.syncNow();

    expect(listServerCodes()).toEqual(['ERR-1', 'TR-1']);
  });

  it('reports no conflict after a double tap', async () => {
    await openCreationScreen();
    await fillProjectForm('TR-1');
    const button = screen.getByRole('button', { name: 'Create project' });

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('Project created')).toBeOnTheScreen();
    expect(screen.queryByText('Changed by someone else')).not.toBeOnTheScreen();
  });
});

describe('project settings', () => {
  it('does not overwrite an edit that arrived while the form was open', async () => {
    const { app, updateProject, getServerProject } = await openSettingsScreen();
    await typeInto('Project name', 'My name');
    updateProject({ name: 'Their name' });
    await app.syncNow();

    await pressButton('Save');

    expect(screen.getByText('Changed by someone else')).toBeOnTheScreen();
    expect(getServerProject()?.name).toBe('Their name');
  });

  it('saves on top of the other edit after Reload', async () => {
    const { updateProject, getServerProject } = await openSettingsScreen();
    updateProject({ name: 'Their name' });
    await pressButton('Save');

    await pressButton('Reload');
    await typeInto('Project code', 'ERR-2');
    await pressButton('Save');

    expect(getServerProject()).toMatchObject({ name: 'Their name', code: 'ERR-2' });
  });

  it('asks before discarding typed text', async () => {
    const { app } = await openSettingsScreen();
    await typeInto('Project name', 'West Ring Road');

    await app.goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('archives the project after a confirmation', async () => {
    const { getServerProject } = await openSettingsScreen();

    await pressButton(/Archive project/);
    await pressButton('Archive project');

    expect(getServerProject()?.archived).toBe(true);
  });

  it('restores an archived project', async () => {
    const { app, updateProject, getServerProject } = await openSettingsScreen();
    updateProject({ archived: true });
    await app.syncNow();

    await pressButton('Restore project');

    expect(getServerProject()?.archived).toBe(false);
  });

  it('is closed to a contractor', async () => {
    await openSettingsScreen('contractor');

    expect(screen.getByText('Only the project’s admin can change its settings.')).toBeOnTheScreen();
  });

  it('is replaced by a notice when the user is removed from the project', async () => {
    const { app, contractor, removeMember } = await openSettingsScreen('contractor');

    removeMember(contractor);
    await app.syncNow();

    expect(screen.getByText('You’re no longer on this project')).toBeOnTheScreen();
  });
});
