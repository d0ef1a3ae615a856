import type { TFunction } from 'i18next';

import { API_URL } from './addresses';
import type { Phone } from './Phone';

/** Gives the phone Chromium's virtual authenticator, whose user passes every prompt. */
export async function addVirtualAuthenticator({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function signInWithCode(phone: Phone, t: TFunction, email: string) {
  await phone.fillInput(t('auth.signIn.email'), email);
  await phone.tapButton(t('auth.signIn.sendCode'));
  await phone.expectText(t('auth.code.title'));
  const response = await phone.page.request.get(`${API_URL}/dev/latest-code`, {
    params: { email },
  });
  await phone.fillInput(t('auth.code.label'), (await response.json()).code);
}
