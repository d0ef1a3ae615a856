import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  flushUpdates,
  openTestWorkspace,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

async function queueRecordOffline() {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  workspace.syncEngine.stop();
  workspace.enqueueWrite(createSubmitRequest(createRecordContent(fixture.workItem, 'firstPiece')));
  phone.network.isOffline = true;

  async function enterCode(email: string) {
    await pressButton('Send code');
    await typeInto('Six-digit code', fixture.server.getSignInCode(email));
    await flushUpdates();
  }
  return { ...fixture, phone, enterCode };
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

describe('an expired session', () => {
  it('resumes the uploads after the user signs in again', async () => {
    const { server, contractor, phone, enterCode, listRecords } = await queueRecordOffline();
    server.expireSession(contractor);
    const app = await renderApp(phone);
    await app.syncNow();

    await pressButton(/Sign in again/);
    await enterCode(contractor.email);

    expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { server, contractor } = createProjectFixture();
    await renderApp(createPhone(server, contractor), 'Profile');

    await signOut();

    expect(() => server.callOperation(contractor, 'listProjects', {})).toThrow(
      expect.objectContaining({ code: 'unauthenticated' }),
    );
  });

  it('keeps waiting records for the next sign-in of the same user', async () => {
    const { contractor, phone, enterCode, listRecords } = await queueRecordOffline();
    await renderApp(phone, 'Profile');
    await signOut();
    phone.network.isOffline = false;

    await typeInto('E-mail', contractor.email);
    await enterCode(contractor.email);

    expect(listRecords()).toMatchObject([{ status: 'submitted', createdBy: contractor.id }]);
  });

  it('sends nothing of the previous user with the next user’s token', async () => {
    const { supervisor, phone, enterCode } = await queueRecordOffline();
    await renderApp(phone, 'Profile');
    await signOut();
    phone.network.isOffline = false;

    await typeInto('E-mail', supervisor.email);
    await enterCode(supervisor.email);

    expect(screen.getByText('Supervisor')).toBeOnTheScreen();
    expect(phone.network.listRequests(/PUT/)).toEqual([]);
  });

  it('is not undone by an account response that arrives afterwards', async () => {
    const { server, contractor } = createProjectFixture();
    const phone = createPhone(server, contractor);
    const releaseResponse = phone.network.holdResponse(/GET \/me/);
    await renderApp(phone, 'Profile');
    await signOut();

    await flushUpdates(releaseResponse);

    expect(await phone.sessionStorage.readSession()).toBeNull();
  });
});

describe('the stored account', () => {
  it('is refreshed on returning to the foreground', async () => {
    const { server, contractor } = createProjectFixture();
    const app = await renderApp(createPhone(server, contractor));
    server.state.user.set(contractor.id, { ...contractor, canCreateProjects: true });

    await app.setForeground(true);

    expect(screen.getByText('Create project')).toBeOnTheScreen();
  });

  it('takes the language of the app', async () => {
    const { server, contractor } = createProjectFixture();
    const phone = createPhone(server, contractor);
    phone.operatingSystem.languageTag = 'zh-Hans-CN';

    await renderApp(phone);

    expect(server.state.user.get(contractor.id)?.language).toBe('zh');
  });
});
