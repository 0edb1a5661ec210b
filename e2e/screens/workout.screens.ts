import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:09:00Z'));

test('session', async ({ page }) => {
  await openApp(page, { samples: ['workout'] });
  await pressButton(page, 'Workout');
  await takeScreenshot(page, 'workout-start');
  await pressButton(page, /^Full body A, 4 Jan/);
  await takeScreenshot(page, 'workout-detail');
  await pressButton(page, 'Repeat');
  await page.getByLabel('Squat, set 1, weight in kg').fill('65');
  await page.clock.setFixedTime('2027-01-08T09:40:28Z');
  for (const setNumber of [1, 2, 3]) {
    await pressControl(page, 'checkbox', `Squat, set ${setNumber}, done`);
  }
  await page.getByLabel('3 sets done').waitFor();
  await page.clock.setFixedTime('2027-01-08T09:41:10Z');
  await takeScreenshot(page, 'workout-session');
  await page.getByLabel('Squat, set 2, weight in kg').fill('62.555');
  await takeScreenshot(page, 'workout-session-invalid');
  await pressButton(page, 'Edit Squat');
  await takeScreenshot(page, 'workout-session-menu');
  await pressButton(page, 'Delete set 2');
  await pressButton(page, 'Add exercise');
  await takeScreenshot(page, 'workout-exercises');
  await pressButton(page, 'Leg press');
  await pressButton(page, 'Finish');
  await takeScreenshot(page, 'workout-finish');
});

test('results', async ({ page }) => {
  await openApp(page, { samples: ['workout'] });
  await pressButton(page, 'Workout');
  await pressButton(page, 'Year');
  await pressButton(page, 'Previous year');
  await takeScreenshot(page, 'workout-year');
  await pressControl(page, 'tab', 'Cycle');
  await takeScreenshot(page, 'workout-year-cycling');
  await pressButton(page, 'Back');
  await pressButton(page, 'Results');
  await takeScreenshot(page, 'workout-results');
  await pressButton(page, /^Show all/);
  await takeScreenshot(page, 'workout-bests');
  await getButton(page, 'Close').click({ position: { x: 5, y: 5 } });
  await pressControl(page, 'tab', 'Run');
  await pressButton(page, /^Run, 5 Jan/);
  await pressButton(page, 'Edit');
  await page.getByLabel('Minutes').fill('75');
  await takeScreenshot(page, 'workout-editor');
});

test('empty', async ({ page }) => {
  await openApp(page, { notificationPermission: 'denied' });
  await pressButton(page, 'Workout');
  await takeScreenshot(page, 'workout-empty');
  await pressButton(page, 'Results');
  await takeScreenshot(page, 'workout-results-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start workout');
  await takeScreenshot(page, 'workout-session-empty');
  await pressButton(page, 'Add exercise');
  await page.getByLabel('Search exercises').fill('Single-leg Bulgarian split squat with a pause');
  await pressButton(page, 'New exercise');
  await takeScreenshot(page, 'workout-new-exercise');
  await pressButton(page, 'Save');
  await pressControl(page, 'checkbox', /set 1, done/);
  await takeScreenshot(page, 'workout-session-denied');
  await pressButton(page, 'More');
  await pressButton(page, /^Rest timer/);
  await takeScreenshot(page, 'workout-rest-options');
  await pressControl(page, 'radio', '2:00');
  await page.clock.setFixedTime('2027-01-08T09:09:20Z');
  await pressButton(page, 'Finish');
  await page.getByText('Edit sets').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Year');
  await takeScreenshot(page, 'workout-year-first-session');
});
