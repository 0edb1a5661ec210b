import { getButton, openApp, pressButton, test } from '../support/app';
import { advanceRecording } from '../support/recording';
import { takeScreenshot } from '../support/screenshots';

test('recording', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T09:12:00Z' });
  await openApp(page, { samples: ['workout'], gps: 'cycling' });
  await pressButton(page, 'Cycle');
  await takeScreenshot(page, 'cycling-history');
  await pressButton(page, /^Ride, 3 Jan/);
  await takeScreenshot(page, 'cycling-result');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start ride');
  await getButton(page, 'Pause').waitFor();
  await advanceRecording(page, 1600);
  await takeScreenshot(page, 'cycling-live');
  await pressButton(page, 'More');
  await takeScreenshot(page, 'cycling-menu');
});
