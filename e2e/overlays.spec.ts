import { expect, type Locator } from '@playwright/test';
import { getButton, getHeading, openApp, pressButton, pressControl, test } from './support/app';

const TAP_INTERVAL_MS = 150;

/** Pauses the page's clock, so that a slow machine cannot separate the two taps. */
async function doubleTap(control: Locator) {
  const { clock, mouse } = control.page();
  await control.hover();
  await clock.pauseAt('2027-01-08T10:00:00Z');
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await mouse.down();
    await mouse.up();
    await clock.runFor(TAP_INTERVAL_MS);
  }
  await clock.resume();
}

// At this size, the file list extends under the sheet.
test.use({ viewport: { width: 320, height: 568 } });

test('a double tap that closes a sheet does not press the row under it', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T09:00:00Z' });
  await openApp(page, { samples: ['files'] });
  await pressButton(page, 'Files');
  await pressButton(page, 'Sort');
  await doubleTap(page.getByRole('radio', { name: 'Newest first' }));
  await expect(getHeading(page, 'Files')).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'English' }).hover();
  await getButton(page, 'Close').click({ position: { x: 160, y: 10 } });
  await expect(getHeading(page, 'Language')).toBeHidden();
});
