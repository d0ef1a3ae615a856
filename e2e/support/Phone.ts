import { expect, type Page } from '@playwright/test';

import type { PreviewSettings } from '../../dev/previewSettings';

type Name = string | RegExp;

/** One device running the app. Its locators match visible elements, and prefer an open sheet. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** A button, or a field that opens a sheet. */
  getButton(name: Name) {
    const options = { name, exact: true };
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('combobox', options))
      .last();
  }

  getInput(label: Name) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true })
      .last();
  }

  tapButton(name: Name) {
    return this.getButton(name).click();
  }

  tapText(text: Name) {
    return this.getText(text).click();
  }

  tapTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillInput(label: Name, text: string) {
    return this.getInput(label).fill(text);
  }

  expectText(text: Name) {
    return expect(this.getText(text)).toBeVisible();
  }

  waitForSheetToClose() {
    return expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** Changes a setting as the preview's panel does. */
  updateSettings(changes: Partial<PreviewSettings>) {
    return this.page.evaluate(newSettings => {
      const settings = JSON.parse(localStorage.getItem('previewSettings') ?? '{}');
      localStorage.setItem('previewSettings', JSON.stringify({ ...settings, ...newSettings }));
      window.dispatchEvent(new StorageEvent('storage'));
    }, changes);
  }

  setOffline(isOffline: boolean) {
    return this.updateSettings({ isOffline });
  }
}
