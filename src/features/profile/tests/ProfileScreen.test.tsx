import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  createSubmitRequest,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../../test';
import { queueSubmission } from './queueSubmission';

async function openProfileScreen() {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture.contractor);
  return { ...fixture, phone, app: await renderApp(phone, 'Profile') };
}

describe('the upload queue', () => {
  it('shows the count, the reason and the next attempt', async () => {
    const { phone } = await queueSubmission();
    phone.network.isOffline = true;

    await renderApp(phone, 'Profile');

    expect(screen.getByText('1 record waiting to upload')).toBeOnTheScreen();
    expect(screen.getByText('No connection · next try 10:00')).toBeOnTheScreen();
  });

  it('shows which photo is uploading', async () => {
    const { phone } = await queueSubmission();
    phone.network.holdResponse(/POST \/attachments/);

    await renderApp(phone, 'Profile');

    expect(screen.getByText('Uploading photo 1 of 2')).toBeOnTheScreen();
  });

  it('uploads without waiting for the backoff after Retry now', async () => {
    const { phone } = await queueSubmission();
    phone.network.dropRequest(/PUT/);
    await renderApp(phone, 'Profile');

    await pressButton('Retry now');

    expect(screen.getByText('Everything is uploaded')).toBeOnTheScreen();
  });

  it('sends every refused upload again after Retry all', async () => {
    const { phone, workspace, content } = await queueSubmission();
    workspace.enqueueWrite(createSubmitRequest(content));
    phone.network.respondWithError(/PUT/, 'project_archived', 2);
    await renderApp(phone, 'Profile');

    await pressButton('Retry all');

    expect(screen.getByText('Everything is uploaded')).toBeOnTheScreen();
  });

  it('reaches the end of a long queue through Show more', async () => {
    const { phone, workspace, content } = await queueSubmission();
    for (const pierNumber of [6, 7, 8, 9]) {
      workspace.enqueueWrite(createSubmitRequest({ ...content, title: `Pier ${pierNumber} cap` }));
    }
    phone.network.isOffline = true;
    await renderApp(phone, 'Profile');

    await pressButton('Show more (1 left)');

    expect(screen.getByText('Pier 9 cap')).toBeOnTheScreen();
  });

  it('is counted in the sign-out confirmation', async () => {
    const { phone } = await queueSubmission();
    phone.network.isOffline = true;
    await renderApp(phone, 'Profile');

    await pressButton('Sign out');

    expect(screen.getByText('1 record is still waiting to upload.')).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  it('shows the saved name', async () => {
    await openProfileScreen();
    await pressButton('Edit profile');

    await typeInto('Full name', 'Li Weiming');
    await pressButton('Save');

    expect(screen.getByText('Li Weiming')).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    const { app } = await openProfileScreen();
    await pressButton('Edit profile');
    await app.goOffline();

    await typeInto('Full name', 'Li Weiming');
    await pressButton('Save');

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Li Weiming');
  });
});

describe('settings', () => {
  it('switch the language at once', async () => {
    await openProfileScreen();

    await pressButton(/Language/);
    await pressByRole('radio', '简体中文');

    expect(screen.getByText('退出登录')).toBeOnTheScreen();
  });

  it('keep the appearance after a restart', async () => {
    const { app } = await openProfileScreen();
    await pressButton(/Appearance/);
    await pressByRole('radio', /Dark/);

    await app.restartApp('Profile');

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });
});

describe('the clock notice', () => {
  it('says how far the phone’s clock is ahead', async () => {
    const { phone, app } = await openProfileScreen();

    phone.clock.advanceTime(2 * HOUR_MS);
    await app.syncNow();

    expect(screen.getByText('This phone’s clock is 2 h fast.')).toBeOnTheScreen();
  });

  it('is absent within five minutes', async () => {
    const { phone, app } = await openProfileScreen();

    phone.clock.advanceTime(-4 * MINUTE_MS);
    await app.syncNow();

    expect(screen.queryByText(/phone’s clock/)).toBeNull();
  });
});

it('says how old the data is after days without a signal', async () => {
  const { server, app } = await openProfileScreen();
  server.clock.advanceTime(3 * DAY_MS + HOUR_MS);

  await app.goOffline();

  expect(screen.getByText('Offline. Last updated 3 days ago.')).toBeOnTheScreen();
});
