import { expect } from '@playwright/test';
import { getHeading, test } from '../support/app';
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
