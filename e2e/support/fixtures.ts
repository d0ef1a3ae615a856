import { type BrowserContext, expect, test as baseTest } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { SIGN_IN_PARAMETER } from '../../dev/testLogins';
import { en } from '../../src/shared/i18n/en';
import { zh } from '../../src/shared/i18n/zh';
import { captureScreen } from './captureScreen';
import { Phone } from './Phone';

interface Fixtures {
  language: 'en' | 'zh';
  /** The app's translations in the project's language. */
  t: TFunction;
  /** Starts the app on a new device, signed in as `email` when it is given. */
  openPhone: (email?: string) => Promise<Phone>;
  captureScreen: (phone: Phone, name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, use) => use(locale === 'zh-CN' ? 'zh' : 'en'),

  t: async ({ language }, use) => {
    const resources = { en: { translation: en }, zh: { translation: zh } };
    await use(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async email => {
      const context = await browser.newContext();
      contexts.push(context);
      // Disconnects Metro's hot reload, which would restart the app when a file is saved.
      await context.routeWebSocket(/./, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      page.on('console', message => {
        const isNetworkError = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkError) console.error(message.text());
      });
      await page.goto(email ? `/?${new URLSearchParams({ [SIGN_IN_PARAMETER]: email })}` : '/');
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  captureScreen: ({ language }, use) =>
    use((phone, name) => captureScreen(phone.page, name, language)),
});

export { expect };
