import { expect } from '@playwright/test';
import { getButton, getHeading, openApp, pressButton, pressControl, test } from './support/app';

test('a tap outside a sheet closes it', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'English' }).hover();
  await getButton(page, 'Close').click({ position: { x: 200, y: 100 } });
  await expect(getHeading(page, 'Language')).toBeHidden();
});
