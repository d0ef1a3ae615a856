import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../test';

/** Opens Profile, which reads the app's version while it renders. */
async function openFailingScreen() {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  const getAppVersion = jest.spyOn(phone.operatingSystem, 'getAppVersion');
  getAppVersion.mockImplementation(() => {
    throw new Error('simulated render error');
  });
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  await renderApp(phone, 'Profile');
  return { getAppVersion };
}

it('goes back from a screen that fails to render', async () => {
  await openFailingScreen();

  await pressButton('Back');

  expect(screen.getByText('East Ring Road')).toBeOnTheScreen();
});

it('renders the same screen again on a retry', async () => {
  const { getAppVersion } = await openFailingScreen();
  getAppVersion.mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
