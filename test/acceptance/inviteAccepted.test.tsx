import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderApp,
  typeInto,
} from '..';

const EMAIL = 'inspector@example.com';

it('lists the project with the role Contractor once the invited contractor signs in', async () => {
  const { server, admin, projectId, getMember } = createProjectFixture();
  const phone = createPhone(server, admin);
  const app = await renderApp(phone, 'MemberInvitation', { projectId });
  await typeInto('E-mail', 'Inspector@Example.com ');
  await pressButton('Send invitation');
  await phone.sessionStorage.clearSession();
  await app.restartApp();

  await typeInto('E-mail', EMAIL);
  await pressButton('Send code');
  await typeInto('Six-digit code', server.getSignInCode(EMAIL));
  await flushUpdates();
  await typeInto('Full name', 'Lin Hao');
  await typeInto('Organisation', 'Northline Road and Bridge');
  await pressButton('Continue');

  expect(screen.getByText('East Ring Road')).toBeOnTheScreen();
  expect(screen.getByText('Contractor')).toBeOnTheScreen();
  expect(getMember({ email: EMAIL }).status).toBe('active');
});
