import { expect } from '@playwright/test';
import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('first launch and Lifetime', async ({ page }) => {
  await page.goto('/app.html');
  await expect(getButton(page, 'Start fresh')).toBeVisible();
  await takeScreenshot(page, 'shell-welcome');
  await pressButton(page, 'Start fresh');
  await takeScreenshot(page, 'shell-home-free');
  await pressButton(page, 'Files');
  await takeScreenshot(page, 'shell-lifetime');
  await pressButton(page, 'Redeem code');
  await page.getByRole('textbox').fill('SPRING');
  await takeScreenshot(page, 'shell-lifetime-redeem');
  await pressButton(page, 'Redeem');
  await takeScreenshot(page, 'shell-lifetime-invalid-code');
});

test('store unavailable', async ({ page }) => {
  await openApp(page, { purchasedAt: null, storeOutcome: 'unavailable' });
  await pressButton(page, /^Scanner/);
  await takeScreenshot(page, 'shell-lifetime-unavailable');
});

test('payment pending', async ({ page }) => {
  await openApp(page, { purchasedAt: null, storeOutcome: 'pending' });
  await pressButton(page, /^Scanner/);
  await pressButton(page, /^Buy/);
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await takeScreenshot(page, 'shell-lifetime-pending');
});

test('settings', async ({ page }) => {
  await openApp(page);
  await takeScreenshot(page, 'shell-home');
  await pressControl(page, 'tab', 'Settings');
  await takeScreenshot(page, 'settings');
  for (const name of ['Lifetime', 'Theme', 'Units', 'Privacy']) {
    await pressButton(page, new RegExp(`^${name}`));
    await takeScreenshot(page, `settings-${name.toLowerCase()}`);
    await pressButton(page, /^(Back|Close)$/);
  }
  await pressButton(page, 'Licences');
  await takeScreenshot(page, 'settings-licenses');
  await pressButton(page, /^JetBrains Mono/);
  await takeScreenshot(page, 'settings-license');
});

test('a chosen theme', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Theme/);
  await pressControl(page, 'radio', 'Phosphor');
  await takeScreenshot(page, 'settings-theme-chosen');
  await pressButton(page, 'Back');
  await pressButton(page, /^Language/);
  await takeScreenshot(page, 'settings-language');
});
