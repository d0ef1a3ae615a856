import { createApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/homeNavigation';
import { addVirtualAuthenticator, signInWithCode } from '../support/passkeys';

test('passkeys and other devices', async ({ openPhone, captureScreen, t }) => {
  const user = await createApiUser('Lin Mei');
  const phone = await openPhone();
  await addVirtualAuthenticator(phone);
  await signInWithCode(phone, t, user.email);
  await phone.expectText(t('passkeys.offer.title'));
  await captureScreen(phone, 'passkeys--offer');
  await phone.tapButton(t('passkeys.offer.decline'));

  await openProfile(phone);
  await phone.setOffline(true);
  await phone.tapText(t('passkeys.title'));
  await phone.expectText(t('errors.network'));
  await captureScreen(phone, 'passkeys--offline');

  await phone.setOffline(false);
  await phone.tapButton(t('common.tryAgain'));
  await phone.expectText(t('passkeys.emptyTitle'));
  await captureScreen(phone, 'passkeys--empty');

  await phone.tapButton(t('passkeys.add'));
  await phone.expectText('Preview phone');
  await expect(phone.getText(t('passkeys.added'))).toBeHidden();
  await captureScreen(phone, 'passkeys--default');
  await phone.tapButton(t('passkeys.removal.label', { name: 'Preview phone' }));
  await captureScreen(phone, 'passkeys--remove');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('common.back'));
  await captureScreen(phone, 'profile--security');
  await phone.tapText(t('profile.otherDevices.action'));
  await captureScreen(phone, 'profile--other-devices');
  await phone.tapButton(t('profile.otherDevices.action'));
  await phone.expectText(t('profile.otherDevices.done'));

  await phone.tapButton(t('auth.signOut'));
  await phone.expectText(t('profile.signOut.title'));
  await phone.tapButton(t('auth.signOut'));
  await phone.tapButton(t('passkeys.signIn.action'));
  await phone.expectText(t('errors.passkey_unknown'));
  await expect(phone.getText(t('profile.otherDevices.done'))).toBeHidden();
  await captureScreen(phone, 'sign-in--removed-passkey');
});
