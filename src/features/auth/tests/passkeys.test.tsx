import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  FakeServer,
  flushUpdates,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

const EMAIL = 'lin.hao@example.com';
const OFFER_TITLE = 'Sign in faster next time';

function createContext() {
  const server = new FakeServer();
  const user = server.signIn(EMAIL, { displayName: 'Lin Hao' });
  return { server, user, phone: createPhone(server) };
}

async function signInWithCode(server: FakeServer) {
  await typeInto('E-mail', EMAIL);
  await pressButton('Send code');
  await typeInto('Six-digit code', server.getSignInCode(EMAIL));
  await flushUpdates();
}

async function openPasskeysScreen() {
  const context = createContext();
  context.phone.storeSession(context.user);
  return { ...context, app: await renderApp(context.phone, 'Passkeys') };
}

async function addPasskey() {
  const context = await openPasskeysScreen();
  await pressButton('Add a passkey');
  return context;
}

describe('the passkey offer', () => {
  it('adds a passkey after the first code sign-in', async () => {
    const { server, user, phone } = createContext();
    await renderApp(phone);
    await signInWithCode(server);

    await pressButton('Add a passkey');

    expect(server.callOperation(user, 'listPasskeys').items).toMatchObject([{ name: 'Pixel 9' }]);
  });

  it('is not repeated after the next sign-in', async () => {
    const { server, phone } = createContext();
    const app = await renderApp(phone);
    await signInWithCode(server);
    await pressButton('Not now');
    await phone.sessionStorage.clearSession();
    await app.restartApp();

    await signInWithCode(server);

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is absent on a phone without passkeys', async () => {
    const { server, phone } = createContext();
    phone.passkeyAuthenticator.hasSupport = false;
    await renderApp(phone);

    await signInWithCode(server);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('"Use a passkey"', () => {
  it('signs in without an address', async () => {
    const { phone, app } = await addPasskey();
    await phone.sessionStorage.clearSession();
    await app.restartApp();

    await pressButton('Use a passkey');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('is hidden when the server has no passkeys', async () => {
    const { phone } = createContext();
    phone.network.interceptRequests(/passkey\/support/, async ({ forwardRequest }) => ({
      ...(await forwardRequest()),
      body: JSON.stringify({ isEnabled: false }),
    }));

    await renderApp(phone);

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });

  it('explains that the phone holds no passkey', async () => {
    await renderApp(createContext().phone);

    await pressButton('Use a passkey');

    expect(screen.getByText(/This phone has no Kilopost passkey/)).toBeOnTheScreen();
  });

  it('can be pressed again after the prompt was cancelled', async () => {
    const { phone, app } = await addPasskey();
    await app.navigateTo('Reauthentication');
    phone.passkeyAuthenticator.shouldCancel = true;
    await pressButton('Use a passkey');
    phone.passkeyAuthenticator.shouldCancel = false;

    await pressButton('Use a passkey');

    expect(screen.queryByText('Your sign-in has expired')).toBeNull();
  });

  it("does not renew a session with another user's passkey", async () => {
    const { server, phone, app } = await addPasskey();
    phone.storeSession(server.signIn('wang.fang@example.com', { displayName: 'Wang Fang' }));
    await app.restartApp('Reauthentication');

    await pressButton('Use a passkey');

    expect(screen.getByText(/belongs to another account/)).toBeOnTheScreen();
  });
});

describe('PasskeysScreen', () => {
  it('adds one passkey for a double tap', async () => {
    await openPasskeysScreen();
    const button = screen.getByRole('button', { name: 'Add a passkey' });

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getAllByText('Pixel 9')).toHaveLength(1);
  });

  it('says that the phone already has the passkey', async () => {
    await addPasskey();

    await pressButton('Add a passkey');

    expect(screen.getByText('This phone already has your passkey')).toBeOnTheScreen();
  });

  it('suggests a screen lock when the phone fails', async () => {
    const { phone } = await openPasskeysScreen();
    jest
      .spyOn(phone.passkeyAuthenticator, 'createCredential')
      .mockRejectedValue(new Error('RequestFailed'));

    await pressButton('Add a passkey');

    expect(screen.getByText(/Check that it has a screen lock/)).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    const { server, user } = await addPasskey();

    await pressButton('Remove passkey Pixel 9');
    await pressButton('Remove passkey');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
    expect(server.callOperation(user, 'listPasskeys').items).toEqual([]);
  });
});
