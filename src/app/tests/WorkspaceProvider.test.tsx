import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../test';

async function launchWithFullStorage() {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  phone.setStorageFull(true);
  await renderApp(phone);
  return phone;
}

it('explains a migration that fails on a full disk', async () => {
  await launchWithFullStorage();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

it('opens on a retry once the disk has space', async () => {
  const phone = await launchWithFullStorage();
  phone.setStorageFull(false);

  await pressButton('Try again');

  expect(screen.getByText('East Ring Road')).toBeOnTheScreen();
});
