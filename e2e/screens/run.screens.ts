import { openApp, pressButton, pressControl, test } from '../support/app';
import { advanceRecording } from '../support/recording';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-08T09:12:00Z' }));

test('recording', async ({ page }) => {
  await openApp(page, { samples: ['workout'] });
  await pressButton(page, 'Run');
  await takeScreenshot(page, 'run-history');
  await pressButton(page, 'Start run');
  await page.getByText('GPS good').waitFor();
  await advanceRecording(page, 1700);
  await takeScreenshot(page, 'run-live');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cycle');
  await takeScreenshot(page, 'cycling-busy');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Agenda');
  await takeScreenshot(page, 'run-agenda');
  await pressButton(page, /^Run · /);
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'run-paused');
  await pressButton(page, 'Finish');
  await takeScreenshot(page, 'run-finish');
  await pressButton(page, 'Save');
  await takeScreenshot(page, 'run-result');
});

test('no signal', async ({ page }) => {
  await openApp(page, { gps: 'no signal' });
  await pressButton(page, 'Run');
  await pressButton(page, 'Start run');
  await page.getByText('Finding GPS', { exact: true }).waitFor();
  await takeScreenshot(page, 'run-searching');
});

test('location denied', async ({ page }) => {
  await openApp(page, { blockedPermissions: ['location'] });
  await pressButton(page, 'Run');
  await takeScreenshot(page, 'run-empty');
  await pressButton(page, 'Start run');
  await page.getByText('Time only').waitFor();
  await page.clock.fastForward('12:30');
  await takeScreenshot(page, 'run-denied');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Save');
  await takeScreenshot(page, 'run-result-time-only');
});
