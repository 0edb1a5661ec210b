import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:41:00Z'));

test('no history', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Period');
  await takeScreenshot(page, 'period-empty');
  await pressButton(page, 'Log an earlier period');
  await takeScreenshot(page, 'period-calendar-empty');
  await pressControl(page, 'tab', 'Pattern');
  await takeScreenshot(page, 'period-pattern-locked');
});

test('history', async ({ page }) => {
  await openApp(page, { samples: ['period'] });
  await pressButton(page, 'Period');
  await takeScreenshot(page, 'period-today');
  await pressControl(page, 'tab', 'Pattern');
  await takeScreenshot(page, 'period-pattern');
  await pressButton(page, 'Period settings');
  await takeScreenshot(page, 'period-settings');
  await pressControl(page, 'switch', 'Temperature');
  await pressControl(page, 'switch', 'Pregnancy test');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Calendar');
  await takeScreenshot(page, 'period-calendar');
  await pressButton(page, / 4 January 2027/);
  await pressButton(page, 'Mood');
  await takeScreenshot(page, 'period-mood');
  await pressControl(page, 'radio', 'Good');
  await pressButton(page, 'Pregnancy test');
  await takeScreenshot(page, 'period-test');
  await pressControl(page, 'radio', 'Negative');
  await pressButton(page, 'Temperature');
  await page.getByRole('textbox').fill('63.6');
  await pressButton(page, 'Save');
  await takeScreenshot(page, 'period-temperature-invalid');
  await page.getByRole('textbox').fill('36.6');
  await pressButton(page, 'Save');
  await pressButton(page, 'Note');
  await page.getByRole('textbox').fill('Slept well. A long walk helped.');
  await takeScreenshot(page, 'period-note');
  await pressButton(page, 'Done');
  await takeScreenshot(page, 'period-day');
});

test('denied reminders', async ({ page }) => {
  await openApp(page, { samples: ['period'], notificationPermission: 'denied' });
  await pressButton(page, 'Period');
  await pressButton(page, 'Period settings');
  await getButton(page, 'Delete all logged days').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'period-reminders-denied');
});

for (const [state, instant] of [
  ['fertile', '2027-01-03T09:41:00Z'],
  ['late', '2027-01-21T09:41:00Z'],
  ['paused', '2027-06-01T09:41:00Z'],
]) {
  test(`${state} prediction`, async ({ page }) => {
    // With permission, the reminders that the clock skips would show a banner.
    await openApp(page, { samples: ['period'], notificationPermission: 'denied' });
    await page.clock.setFixedTime(instant);
    await pressButton(page, 'Period');
    await takeScreenshot(page, `period-${state}`);
  });
}
