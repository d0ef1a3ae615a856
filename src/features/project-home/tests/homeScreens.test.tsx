import { screen } from '@testing-library/react-native';

import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  DAY_MS,
  FakeServer,
  openTestWorkspace,
  pressButton,
  renderApp,
} from '../../../../test';

describe('the project list', () => {
  it('tells a user without a membership whom to ask', async () => {
    const server = new FakeServer();
    const user = server.signIn('wang.fang@example.com', { displayName: 'Wang Fang' });

    await renderApp(createPhone(server, user));

    expect(
      screen.getByText('Ask your project’s admin to invite wang.fang@example.com'),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the first load fails', async () => {
    const { server, contractor } = createProjectFixture();
    const phone = createPhone(server, contractor);
    phone.network.isOffline = true;

    await renderApp(phone);

    expect(screen.getByText('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('No projects yet')).toBeNull();
  });

  it('shows how many items wait for the user', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece');
    fixture.addRecord('briefing');

    await renderApp(createPhone(fixture.server, fixture.supervisor));

    expect(screen.getByText('2 waiting for you')).toBeOnTheScreen();
  });

  it('flags a refused upload on the profile button', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('concealedWork', { photoCount: 0 });
    const phone = createPhone(fixture.server, fixture.supervisor);
    const workspace = await openTestWorkspace(phone);
    workspace.enqueueWrite(createActionRequest(record, 'approve'));
    await workspace.syncEngine.syncNow();

    await renderApp(phone);

    expect(
      screen.getByRole('button', { name: /an upload needs your attention/ }),
    ).toBeOnTheScreen();
  });

  it("downloads a to-do's photos before the record is opened", async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece', { photoCount: 2 });
    const phone = createPhone(fixture.server, fixture.supervisor);

    await renderApp(phone);

    expect(phone.network.listRequests(/GET \/attachments/)).toHaveLength(2);
  });
});

describe('Home', () => {
  it('opens the records that a figure counts', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('instruction', {
      title: 'Clear the drain',
      dueAt: fixture.server.clock.getTimestamp(-DAY_MS),
    });
    await renderApp(createPhone(fixture.server, fixture.admin), 'ProjectTabs', {
      projectId: fixture.projectId,
    });

    await pressButton(/Overdue/);

    expect(screen.getByText('Clear the drain')).toBeOnTheScreen();
  });

  it('counts the waiting items on the To-do tab', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece');

    await renderApp(createPhone(fixture.server, fixture.supervisor), 'ProjectTabs', {
      projectId: fixture.projectId,
    });

    expect(screen.getByLabelText('1 To-do')).toBeOnTheScreen();
  });

  it('does not say that nothing waits before the project has downloaded', async () => {
    const { server, contractor, projectId } = createProjectFixture();
    const phone = createPhone(server, contractor);
    phone.network.respondWithError(/changes/, 'internal_error', Infinity);

    await renderApp(phone, 'ProjectTabs', { projectId });

    expect(screen.getByText('The project hasn’t finished downloading.')).toBeOnTheScreen();
  });

  it('tells a contractor that records wait for the work items', async () => {
    const { server, admin, contractor, projectId, unit, workItem } = createProjectFixture();
    server.callOperation(admin, 'deleteWorkItem', { id: workItem.id });
    server.callOperation(admin, 'deleteWorkItem', { id: unit.id });

    await renderApp(createPhone(server, contractor), 'ProjectTabs', { projectId });

    expect(screen.getByText('The project is being set up')).toBeOnTheScreen();
  });

  it('shows no set-up checklist before the project has downloaded', async () => {
    const { server, admin, projectId } = createProjectFixture();
    const phone = createPhone(server, admin);
    phone.network.respondWithError(/changes/, 'internal_error', Infinity);

    await renderApp(phone, 'ProjectTabs', { projectId });

    expect(screen.getByText('Modules')).toBeOnTheScreen();
    expect(screen.queryByText('Set up the project')).toBeNull();
  });

  it("shows an admin the set-up's progress", async () => {
    const { server, admin, projectId } = createProjectFixture();

    await renderApp(createPhone(server, admin), 'ProjectTabs', { projectId });

    expect(screen.getByText('2 of 4 done')).toBeOnTheScreen();
  });

  it('hides the set-up checklist once it is done', async () => {
    const fixture = createProjectFixture();
    fixture.addWorkProcess();
    fixture.addDrawing();

    await renderApp(createPhone(fixture.server, fixture.admin), 'ProjectTabs', {
      projectId: fixture.projectId,
    });

    expect(screen.getByText('Modules')).toBeOnTheScreen();
    expect(screen.queryByText('Set up the project')).toBeNull();
  });
});
