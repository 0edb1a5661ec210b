import { openApp, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:41:00Z'));

test('empty agenda', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Agenda');
  await takeScreenshot(page, 'agenda-empty');
});

test('agenda', async ({ page }) => {
  await openApp(page, { samples: ['time', 'pomodoro'], notificationPermission: 'inexact' });
  await pressControl(page, 'tab', 'Agenda');
  await takeScreenshot(page, 'agenda-inexact');
  await pressControl(page, 'button', 'Open settings');
  await takeScreenshot(page, 'agenda-list');
});
