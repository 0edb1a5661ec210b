import { expect } from '@playwright/test';
import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:41:00Z'));

test('timers', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Time');
  await takeScreenshot(page, 'time-timer');
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.clock.setFixedTime('2027-01-08T09:42:42Z');
  await takeScreenshot(page, 'time-timer-running');
  await page.clock.setFixedTime('2027-01-08T09:46:01Z');
  await pressButton(page, /^Time is up/);
  await takeScreenshot(page, 'time-timer-finished');
  await pressButton(page, '+1 min');
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'time-timer-paused');
  await pressControl(page, 'tab', 'Stopwatch');
  await takeScreenshot(page, 'time-stopwatch');
  await pressControl(page, 'tab', 'Alarms');
  await takeScreenshot(page, 'time-alarms-empty');
  await pressControl(page, 'tab', 'Interval');
  await takeScreenshot(page, 'time-interval');
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await page.clock.setFixedTime('2027-01-08T09:46:04Z');
  await takeScreenshot(page, 'time-interval-running');
});

test('laps and alarms', async ({ page }) => {
  await openApp(page, { samples: ['time'] });
  await pressButton(page, 'Time');
  await pressControl(page, 'tab', 'Stopwatch');
  await takeScreenshot(page, 'time-stopwatch-laps');
  await pressControl(page, 'tab', 'Alarms');
  await takeScreenshot(page, 'time-alarms');
  await pressButton(page, /^06:45/);
  await takeScreenshot(page, 'time-alarm-editor');
  await pressButton(page, /^Change time/);
  await takeScreenshot(page, 'time-alarm-picker');
  await pressButton(page, 'OK');
  await pressButton(page, 'Close');
  await page.clock.setFixedTime('2027-01-08T19:30:00Z');
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await takeScreenshot(page, 'time-alarm-ringing');
  await pressButton(page, 'Snooze 10 min');
  await takeScreenshot(page, 'time-alarm-snoozed');
  for (const time of ['06:45', '07:15', '19:30']) {
    await pressControl(page, 'switch', `Alarm at ${time}`);
  }
  await page.getByText('All are off').waitFor();
  await takeScreenshot(page, 'time-alarms-off');
});
