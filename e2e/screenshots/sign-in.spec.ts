import { respondWithError, stallRequests } from '../support/apiFaults';
import { createApiUser, generateEmail } from '../support/ApiUser';
import { test } from '../support/fixtures';

test('sign-in and code entry', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone();
  await phone.expectText(t('auth.signIn.message'));
  await captureScreen(phone, 'sign-in--default');

  await phone.fillInput(t('auth.signIn.email'), 'lin.mei@example');
  await phone.tapButton(t('auth.signIn.sendCode'));
  await phone.expectText(t('validation.email'));
  await captureScreen(phone, 'sign-in--invalid');

  await phone.setOffline(true);
  await phone.fillInput(t('auth.signIn.email'), generateEmail('Lin Mei'));
  await phone.tapButton(t('auth.signIn.sendCode'));
  await phone.expectText(t('errors.network'));
  await captureScreen(phone, 'sign-in--unreachable');

  await phone.setOffline(false);
  await respondWithError(phone, '/auth/code', 429, 'rate_limited');
  await phone.tapButton(t('common.tryAgain'));
  await phone.expectText(t('auth.signIn.enterEarlierCode'));
  await captureScreen(phone, 'sign-in--rate-limited');

  await phone.page.unrouteAll();
  await phone.tapButton(t('common.tryAgain'));
  await phone.fillInput(t('auth.code.label'), '482');
  await captureScreen(phone, 'code-entry--default');

  await phone.fillInput(t('auth.code.label'), '482000');
  await phone.expectText(t('errors.code_invalid'));
  await captureScreen(phone, 'code-entry--refused');

  await stallRequests(phone, '/auth/verify');
  await phone.fillInput(t('auth.code.label'), '482915');
  await phone.expectText(t('auth.slow'));
  await captureScreen(phone, 'code-entry--slow');
});

test('first sign-in', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(generateEmail('Lin Mei'));
  await phone.expectText(t('auth.setup.title'));
  await captureScreen(phone, 'account-setup--default');

  await phone.tapButton(t('auth.setup.continue'));
  await phone.expectText(t('auth.account.nameRequired'));
  await captureScreen(phone, 'account-setup--invalid');
});

test('expired session', async ({ openPhone, captureScreen, t }) => {
  const user = await createApiUser('Lin Mei');
  const phone = await openPhone(user.email);
  await phone.expectText(t('home.projectList.emptyTitle'));
  await respondWithError(phone, '/projects', 401, 'unauthenticated');
  await phone.tapButton(t('home.projectList.checkAgain'));
  await phone.tapText(t('sync.expired.title'));
  await phone.expectText(t('auth.expired.title'));
  await captureScreen(phone, 'reauthentication--default');
});
