import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../test';

it('explains a migration that fails on a full disk, and opens after a retry', async () => {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  phone.setStorageFull(true);
  await renderApp(phone);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  phone.setStorageFull(false);
  await pressButton('Try again');

  expect(screen.getByText('East Ring Road')).toBeOnTheScreen();
});
