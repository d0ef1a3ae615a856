import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

type ColorScheme = 'light' | 'dark';

/** A dark screen differs from the light one only in its colors, so only their rules run again. */
const OPTIONS_BY_COLOR_SCHEME: Record<ColorScheme, axe.RunOptions> = {
  light: { rules: { 'label-content-name-mismatch': { enabled: true } } },
  dark: { runOnly: ['color-contrast', 'link-in-text-block'] },
};

/** react-native-web removes the role of a Modal under another one, and leaves its aria-modal. */
const COVERED_MODAL_FINDING = 'ARIA attribute is not allowed: aria-modal="true"';

/** Fails the test, without stopping it, on each serious or critical finding of axe. */
export async function checkAccessibility(page: Page, screenName: string, colorScheme: ColorScheme) {
  const options = { ...OPTIONS_BY_COLOR_SCHEME[colorScheme], resultTypes: ['violations'] };
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(options)})`);
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`))
    .filter(finding => !finding.includes(COVERED_MODAL_FINDING));
  expect.soft(findings, `accessibility of ${colorScheme}/${screenName}`).toEqual([]);
}
