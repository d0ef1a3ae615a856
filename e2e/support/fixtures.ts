import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  test as baseTest,
} from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { SIGN_IN_PARAMETER } from '../../dev/testLogins';
import { en } from '../../src/shared/i18n/en';
import { zh } from '../../src/shared/i18n/zh';
import { API_URL } from './addresses';
import { captureScreen } from './captureScreen';
import { Phone } from './Phone';

/** Console warnings and errors that the app does not cause. Any other one fails the test. */
const IGNORED_CONSOLE_MESSAGES = [
  // react-native-web, about a prop that React Navigation passes.
  'props.pointerEvents is deprecated',
  // react-native-web has no native animation driver, and falls back to JavaScript.
  'Animated: `useNativeDriver` is not supported',
];

/** Chromium logs each API request that is refused with a 4xx or interrupted. The app handles both. */
function isHandledRequestFailure(message: ConsoleMessage) {
  return (
    message.location().url.startsWith(API_URL) &&
    /^Failed to load resource: .*(status of 4|net::ERR_)/.test(message.text())
  );
}

function isConsoleProblem(message: ConsoleMessage) {
  return (
    ['warning', 'error'].includes(message.type()) &&
    !isHandledRequestFailure(message) &&
    !IGNORED_CONSOLE_MESSAGES.some(prefix => message.text().startsWith(prefix))
  );
}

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
    const consoleProblems: string[] = [];
    await use(async email => {
      const context = await browser.newContext();
      contexts.push(context);
      // Disconnects Metro's hot reload, which would restart the app when a file is saved.
      await context.routeWebSocket(/./, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      page.on('console', message => {
        if (isConsoleProblem(message)) {
          consoleProblems.push(`${message.text()} at ${message.location().url}`);
        }
      });
      await page.goto(email ? `/?${new URLSearchParams({ [SIGN_IN_PARAMETER]: email })}` : '/');
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },

  captureScreen: ({ language }, use) => use((phone, name) => captureScreen(phone, name, language)),
});

export { expect };
