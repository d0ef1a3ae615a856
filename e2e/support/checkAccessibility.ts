import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** react-native-web removes the role of a Modal under another one, and leaves its aria-modal. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

const RUN_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  // This rule counts a control's badge, hint and initials as its label. Names here omit those.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** Fails the test, without stopping it, on each serious or critical finding of axe. */
export async function checkAccessibility(page: Page, screenName: string) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ exclude: '${COVERED_MODAL_SELECTOR}' }, ${JSON.stringify(RUN_OPTIONS)})`,
  );
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `accessibility of ${screenName}`).toEqual([]);
}
