import type { Page } from '@playwright/test';

import { checkAccessibility } from './checkAccessibility';

const SETTLE_DELAY_MS = 400;
const NARROW_VIEWPORT = { width: 320, height: 640 };

function waitForToastToClose(page: Page) {
  return page.locator('[role="status"]').waitFor({ state: 'detached' });
}

async function writeScreenshot(page: Page, directoryName: string, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
}

/** Writes `<screen>--<state>.png` to zh/ for Chinese, and otherwise to light/, dark/ and narrow/. */
export async function captureScreen(page: Page, name: string, language: string) {
  await waitForToastToClose(page);
  if (language === 'zh') return writeScreenshot(page, 'zh', name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, 'dark', name);
  await checkAccessibility(page, `dark/${name}`);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeScreenshot(page, 'light', name);
  await checkAccessibility(page, `light/${name}`);

  const viewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot(page, 'narrow', name);
  await page.setViewportSize(viewport);
}
