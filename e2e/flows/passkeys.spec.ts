import type { TFunction } from 'i18next';

import { createApiUser } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { openProfile } from '../support/homeNavigation';
import { addVirtualAuthenticator, signInWithCode } from '../support/passkeys';
import type { Phone } from '../support/Phone';

async function signInAndAddPasskey(phone: Phone, t: TFunction) {
  const user = await createApiUser('Lin Mei');
  await addVirtualAuthenticator(phone);
  await signInWithCode(phone, t, user.email);
  await phone.tapButton(t('passkeys.add'));
  await phone.expectText(t('passkeys.added'));
  return user;
}

test('a passkey signs its user in until it is removed', async ({ openPhone, t }) => {
  const phone = await openPhone();
  const user = await signInAndAddPasskey(phone, t);
  const signOutAndUsePasskey = async () => {
    await phone.tapButton(t('auth.signOut'));
    await phone.expectText(t('profile.signOut.title'));
    await phone.tapButton(t('auth.signOut'));
    await phone.tapButton(t('passkeys.signIn.action'));
  };

  await openProfile(phone);
  await signOutAndUsePasskey();
  await openProfile(phone);
  await phone.tapText(t('passkeys.title'));
  await phone.expectText(user.email);

  await phone.tapButton(t('passkeys.removal.label', { name: 'Preview phone' }));
  await phone.tapButton(t('passkeys.removal.action'));
  await phone.expectText(t('passkeys.emptyTitle'));
  await phone.tapButton(t('common.back'));
  await signOutAndUsePasskey();
  await phone.expectText(t('errors.passkey_unknown'));
});

test('signing out other devices locks out a lost phone and its passkey', async ({
  openPhone,
  t,
}) => {
  const lostPhone = await openPhone();
  const user = await signInAndAddPasskey(lostPhone, t);

  const newPhone = await openPhone(user.email);
  await openProfile(newPhone);
  await newPhone.tapText(t('profile.otherDevices.action'));
  await newPhone.tapButton(t('profile.otherDevices.action'));
  await newPhone.expectText(t('profile.otherDevices.done'));

  await lostPhone.page.reload();
  await lostPhone.tapText(t('sync.expired.title'));
  await lostPhone.tapButton(t('passkeys.signIn.action'));
  await lostPhone.expectText(t('errors.passkey_unknown'));
});
