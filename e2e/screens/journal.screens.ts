import { getButton, openApp, pressButton, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('no entries', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Journal');
  await takeScreenshot(page, 'journal-empty');
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'journal-new');
});

test('journal', async ({ page }) => {
  await openApp(page, { samples: ['journal'] });
  await pressButton(page, 'Journal');
  await takeScreenshot(page, 'journal-list');
  await pressButton(page, /Cold swim/);
  await takeScreenshot(page, 'journal-entry');
  await pressButton(page, /^Change date/);
  await takeScreenshot(page, 'journal-change-date');
  await getButton(page, /Has an entry/)
    .and(page.locator('[aria-selected=false]'))
    .first()
    .click();
  await takeScreenshot(page, 'journal-date-occupied');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Calendar');
  await takeScreenshot(page, 'journal-calendar');
  await pressButton(page, /^\w+ \d{4}$/);
  await takeScreenshot(page, 'journal-months');
  await pressButton(page, 'Back');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('day');
  await takeScreenshot(page, 'journal-search');
  await page.getByRole('searchbox').fill('passport');
  await takeScreenshot(page, 'journal-no-results');
});
