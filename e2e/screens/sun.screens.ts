import { openApp, pressButton, test } from '../support/app';
import { submitCoordinates } from '../support/location';
import { takeScreenshot } from '../support/screenshots';

test('timetable', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-08T09:41:00Z');
  await openApp(page, { samples: ['sun'] });
  await pressButton(page, 'Sun');
  await takeScreenshot(page, 'sun-today');
  await pressButton(page, 'Today, 8 January');
  await takeScreenshot(page, 'sun-day-picker');
  await pressButton(page, /22 January/);
  await takeScreenshot(page, 'sun-other-day');
  await pressButton(page, 'Sun settings');
  await takeScreenshot(page, 'sun-settings');
  await pressButton(page, /^Method/);
  await takeScreenshot(page, 'sun-methods');
});

test('manual location', async ({ page }) => {
  await page.clock.setFixedTime('2027-06-21T09:41:00Z');
  await openApp(page, { blockedPermissions: ['location'] });
  await pressButton(page, 'Sun');
  await takeScreenshot(page, 'sun-empty');
  await pressButton(page, 'Use my location');
  await takeScreenshot(page, 'sun-denied');
  await pressButton(page, 'Enter coordinates');
  await submitCoordinates(page, '96.65 N', '18,96');
  await takeScreenshot(page, 'sun-coordinates-invalid');
  await submitCoordinates(page, '69.65 N', '18,96');
  await takeScreenshot(page, 'sun-polar-day');
});
