import { expect } from '@playwright/test';
import { getHeading, openApp, pressButton, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('storage that cannot be opened', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Simulated write failure');
    };
  });
  await page.goto('/app.html');
  await expect(getHeading(page, 'Sorry')).toBeVisible();
  await takeScreenshot(page, 'error-storage');
});

test('a screen that fails to render', async ({ page }) => {
  await openApp(page);
  await page.route('**/assets/NotesScreen*', route => route.abort());
  await pressButton(page, 'Notes');
  await expect(getHeading(page, 'Sorry')).toBeVisible();
  await takeScreenshot(page, 'error-crash', { isCrashExpected: true });
});
