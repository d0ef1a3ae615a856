import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../test';

/** Navigates as a pressed notification does. */
async function openScreenOverSheet() {
  const { server, contractor } = createProjectFixture();
  const app = await renderApp(createPhone(server, contractor), 'Profile');
  await pressButton(/^Appearance/);
  await app.navigateTo('ProfileEditor');
  return app;
}

it('hides a sheet while another screen covers its own', async () => {
  await openScreenOverSheet();

  expect(screen.queryByText('Dark', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('shows the sheet again on returning to its screen', async () => {
  const app = await openScreenOverSheet();

  await app.goBack();

  expect(screen.getByText('Dark')).toBeOnTheScreen();
});
