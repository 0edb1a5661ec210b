import { expect } from '@playwright/test';
import { getHeading, openApp, pressButton, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('search', async ({ page }) => {
  await openApp(page, { samples: ['notes', 'journal', 'contacts', 'letters', 'reading'] });
  await pressButton(page, 'Search');
  await takeScreenshot(page, 'search-empty');
  await page.getByRole('searchbox').fill('co');
  await expect(getHeading(page, 'Tools')).toBeVisible();
  await takeScreenshot(page, 'search-results');
  await page.getByRole('searchbox').fill('zeppelin');
  await takeScreenshot(page, 'search-no-results');
});
