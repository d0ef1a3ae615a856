import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  FakeServer,
  flushUpdates,
  MINUTE_MS,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

const EMAIL = 'lin.hao@example.com';

async function openSignInScreen() {
  const server = new FakeServer();
  const phone = createPhone(server);
  const app = await renderApp(phone);
  await typeInto('E-mail', EMAIL);
  return { server, phone, app };
}

async function openCodeEntryScreen() {
  const context = await openSignInScreen();
  await pressButton('Send code');
  return context;
}

async function enterCode(code: string) {
  await typeInto('Six-digit code', code);
  await flushUpdates();
}

describe('requesting a code', () => {
  it('shows a malformed address on its field', async () => {
    await openSignInScreen();
    await typeInto('E-mail', 'lin.hao@');

    await pressButton('Send code');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  });

  it('says when the mail server refuses the address', async () => {
    const { server } = await openSignInScreen();
    server.refuseMailTo(EMAIL);

    await pressButton('Send code');

    expect(screen.getByText(/Mail to this address was refused/)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { phone } = await openSignInScreen();
    const button = screen.getByRole('button', { name: 'Send code' });

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(phone.network.listRequests(/auth\/code/)).toHaveLength(1);
  });

  it('sends the language of the app', async () => {
    const phone = createPhone(new FakeServer());
    phone.operatingSystem.languageTag = 'zh-Hans-CN';
    await renderApp(phone);
    await typeInto('邮箱', EMAIL);

    await pressButton('发送验证码');

    expect(phone.network.listRequests(/auth\/code/)[0]?.body).toMatchObject({ language: 'zh' });
  });

  it('stops with a message when the server is unreachable', async () => {
    const { phone } = await openSignInScreen();
    phone.network.isOffline = true;

    await pressButton('Send code');

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('reports a mail outage', async () => {
    const { phone } = await openSignInScreen();
    phone.network.respondWithError(/auth\/code/, 'mail_unavailable');

    await pressButton('Send code');

    expect(screen.getByText(/The e-mail couldn’t be sent/)).toBeOnTheScreen();
  });

  it('says how long a rate limit lasts', async () => {
    const { phone } = await openSignInScreen();
    phone.network.respondWithError(/auth\/code/, { code: 'rate_limited', retryAfterSeconds: 700 });

    await pressButton('Send code');

    expect(screen.getByText('Too many attempts. Try again in about 12 min.')).toBeOnTheScreen();
  });

  it('accepts an earlier code while new ones are rate-limited', async () => {
    const { server, phone } = await openCodeEntryScreen();
    await pressButton('Use another address');
    phone.network.respondWithError(/auth\/code/, 'rate_limited');
    await pressButton('Send code');

    await pressButton('I already have a code');
    await enterCode(server.getSignInCode(EMAIL));

    expect(phone.getSession().user.email).toBe(EMAIL);
  });

  it('offers a retry when the server is slow', async () => {
    const { phone, app } = await openSignInScreen();
    phone.network.holdResponse(/auth\/code/);
    await pressButton('Send code');

    await app.advanceTime(8_000);
    await pressButton('Try again');

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  async function enterWrongCode() {
    const { server } = await openCodeEntryScreen();
    await enterCode(server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');
  }

  it('reports a wrong code', async () => {
    await enterWrongCode();

    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it('clears a wrong code', async () => {
    await enterWrongCode();

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('reports an expired code', async () => {
    const { server } = await openCodeEntryScreen();
    server.clock.advanceTime(11 * MINUTE_MS);

    await enterCode(server.getSignInCode(EMAIL));

    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('keeps the code for a retry when the request is lost', async () => {
    const { server, phone } = await openCodeEntryScreen();
    phone.network.dropRequest(/auth\/verify/);
    await enterCode(server.getSignInCode(EMAIL));

    await pressButton('Try again');

    expect(phone.getSession().user.email).toBe(EMAIL);
  });

  it('sends no new code during the countdown', async () => {
    await openCodeEntryScreen();

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('sends a new code after the countdown', async () => {
    const { phone, app } = await openCodeEntryScreen();
    await app.advanceTime(30_000);

    await pressButton('Send a new code');

    expect(phone.network.listRequests(/auth\/code/)).toHaveLength(2);
  });
});

describe('the first sign-in', () => {
  async function openAccountSetup() {
    const server = new FakeServer();
    const phone = createPhone(server, server.signIn(EMAIL, { displayName: '' }));
    return { app: await renderApp(phone) };
  }

  it('requires a name', async () => {
    await openAccountSetup();

    await pressButton('Continue');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('does not ask again after a restart', async () => {
    const { app } = await openAccountSetup();
    await typeInto('Full name', 'Lin Hao');
    await typeInto('Organisation', 'Northline');
    await pressButton('Continue');

    await app.restartApp();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await openAccountSetup();

    await pressButton('Sign out');

    expect(screen.getByText('Send code')).toBeOnTheScreen();
  });
});
