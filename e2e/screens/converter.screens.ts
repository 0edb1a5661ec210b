import { expect } from '@playwright/test';
import { openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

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

  await pressButton(page, 'To Fahrenheit');
  await page.getByRole('searchbox').fill('mmHg');
  await pressControl(page, 'radio', /^millimetres of mercury/);
  await expect(page.getByRole('radio', { name: 'Pressure' })).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Copy result');
  await takeScreenshot(page, 'converter-copied');
});
