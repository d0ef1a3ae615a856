import type { Page } from '@playwright/test';

import { checkAccessibility } from './checkAccessibility';
import type { Phone } from './Phone';

const TRANSITION_DELAY_MS = 300;
const LAYOUT_DELAY_MS = 150;
const NARROW_VIEWPORT = { width: 320, height: 640 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };

function waitForToastToClose(page: Page) {
  return page.locator('[role="status"]').waitFor({ state: 'detached' });
}

/** A list measures its rows and renders again, so one frame is not enough. */
async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve, { timeout: 500 })));
}

/**
 * Writes `<screen>--<state>.png` to zh/ for Chinese, and otherwise to light/, dark/, large-text/,
 * narrow/ and tablet/.
 */
export async function captureScreen(phone: Phone, name: string, language: string) {
  const { page } = phone;

  async function writeScreenshot(directoryName: string, scale: 'css' | 'device') {
    await waitForLayout(page);
    await page.screenshot({ path: `screenshots/${directoryName}/${name}.png`, scale });
  }

  await waitForToastToClose(page);
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  if (language === 'zh') return writeScreenshot('zh', 'device');

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(colorScheme, 'device');
    await checkAccessibility(page, name, colorScheme);
  }

  await phone.updateSettings({ hasLargeText: true });
  await writeScreenshot('large-text', 'css');
  await phone.updateSettings({ hasLargeText: false });

  const viewport = page.viewportSize()!;
  // A taller viewport shortens the scroll range, which would move the screen for the next step.
  const scrollOffsets = await page.evaluateHandle(() =>
    [...document.querySelectorAll('div')]
      .filter(element => element.scrollTop > 0)
      .map(element => ({ element, top: element.scrollTop })),
  );
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot('narrow', 'css');
  await page.setViewportSize(TABLET_VIEWPORT);
  await writeScreenshot('tablet', 'css');
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  await scrollOffsets.evaluate(offsets => {
    for (const { element, top } of offsets) element.scrollTop = top;
  });
}
