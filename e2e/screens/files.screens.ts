import { expect } from '@playwright/test';
import { openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('no files', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Files');
  await takeScreenshot(page, 'files-empty');
});

test('files', async ({ page }) => {
  await openApp(page, { samples: ['files'] });
  await pressButton(page, 'Files');
  await takeScreenshot(page, 'files-list');
  await pressButton(page, 'Sort');
  await takeScreenshot(page, 'files-sort');
  await pressControl(page, 'radio', 'Newest first');
  await pressButton(page, 'Actions for Boiler invoice');
  await takeScreenshot(page, 'files-menu');
  await pressButton(page, 'Select');
  await takeScreenshot(page, 'files-selection');
  await pressButton(page, 'Delete');
  await takeScreenshot(page, 'files-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Rename');
  await takeScreenshot(page, 'files-rename');
  await pressButton(page, 'Save');
  await pressButton(page, /^Tenancy agreement/);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await takeScreenshot(page, 'files-pdf');
  await pressButton(page, 'Back');
  await pressButton(page, /^Moving checklist/);
  await takeScreenshot(page, 'files-no-preview');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('passport');
  await takeScreenshot(page, 'files-no-results');
});
