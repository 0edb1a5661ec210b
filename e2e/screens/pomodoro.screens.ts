import { openApp, pressButton, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:41:00Z'));

test('session', async ({ page }) => {
  await openApp(page, { samples: ['pomodoro'] });
  await pressButton(page, 'Pomodoro');
  await takeScreenshot(page, 'pomodoro-running');
  await pressButton(page, 'Skip');
  await takeScreenshot(page, 'pomodoro-break');
  await pressButton(page, 'Session');
  await takeScreenshot(page, 'pomodoro-settings');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, { notificationPermission: 'denied' });
  await pressButton(page, 'Pomodoro');
  await takeScreenshot(page, 'pomodoro-idle');
  await pressButton(page, 'Start');
  await takeScreenshot(page, 'pomodoro-denied');
  await page.clock.setFixedTime('2027-01-08T12:00:00Z');
  await takeScreenshot(page, 'pomodoro-finished');
});
