import { openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('converter', async ({ page }) => {
  await openApp(page);
  for (const name of ['Converter', '2', '6', 'Decimal point', '2']) await pressButton(page, name);
  await takeScreenshot(page, 'converter-length');
  await pressButton(page, 'To kilometres');
  await takeScreenshot(page, 'converter-units');
  await page.getByRole('searchbox').fill('furlong');
  await takeScreenshot(page, 'converter-no-results');
  await page.getByRole('searchbox').fill('oz');
  await takeScreenshot(page, 'converter-search');
  await pressControl(page, 'radio', /^imperial fluid ounces/);
  await takeScreenshot(page, 'converter-volume');
  await pressControl(page, 'radio', 'Temperature');
  for (const name of ['Change sign', ...'300']) await pressButton(page, name);
  await takeScreenshot(page, 'converter-error');
});
