import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, FakeServer, flushUpdates, pressButton, renderApp } from '../../../../test';

async function openProfile() {
  const server = new FakeServer();
  const user = server.signIn('lin.hao@example.com', { displayName: 'Lin Hao' });
  return { server, user, app: await renderApp(createPhone(server, user), 'Profile') };
}

function disableDigest() {
  return flushUpdates(() =>
    fireEvent(screen.getByLabelText('E-mail updates'), 'valueChange', false),
  );
}

describe('the e-mail switch', () => {
  it('turns the digest off on the server', async () => {
    const { server, user } = await openProfile();

    await disableDigest();

    expect(server.callOperation(user, 'getCurrentUser').isDigestEnabled).toBe(false);
  });

  it('moves back when the phone is offline', async () => {
    const { app } = await openProfile();
    await app.goOffline();

    await disableDigest();

    expect(screen.getByRole('switch', { name: 'E-mail updates' })).toBeChecked();
  });
});

it('signs out the other devices and keeps this one signed in', async () => {
  const { server, user } = await openProfile();
  server.signIn(user.email);

  await pressButton(/Sign out other devices/);
  await pressButton('Sign out other devices');

  expect([...server.state.userIdByToken.keys()]).toEqual([user.token]);
});
