import { expect } from '@playwright/test';
import { getButton, getCenter, openApp, pickFiles, pressButton, test } from './support/app';

test('a toast does not cover the PIN keypad', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Files');
  await pickFiles(page, 'Add', 'app.json');
  const toast = getButton(page, 'Saved to Files, Open');
  await expect(toast).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Vault');
  const firstKeyCenter = await getCenter(getButton(page, '1'));
  expect((await getCenter(toast)).y).toBeLessThan(firstKeyCenter.y);
});
