import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/scripts/expoEnvironment';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  shouldUseDevServers,
} from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';

const TEST_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    command: 'node --import tsx dev/main.ts --temporary',
    cwd: 'server',
    env: { HOST: '127.0.0.1', PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) },
    url: `${API_URL}/health`,
    timeout: 300_000,
    // The API drops its temporary database on this signal.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  {
    name: 'Preview',
    command: [
      'npx expo export --platform web --no-minify --output-dir dist',
      `node ../e2e/support/serveDirectory.mjs dist ${PREVIEW_PORT}`,
    ].join(' && '),
    cwd: 'dev',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_API_URL: API_URL },
    url: PREVIEW_URL,
    timeout: 600_000,
  },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A screenshot test spends much of its time waiting for transitions and toasts.
  workers: 4,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: shouldUseDevServers ? [] : TEST_SERVERS,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', workers: 2 },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-zh',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, locale: 'zh-CN' },
    },
  ],
});
