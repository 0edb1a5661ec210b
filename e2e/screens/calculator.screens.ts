import { expect, type Page } from '@playwright/test';
import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pressButtons(page: Page, names: string[]) {
  for (const name of names) await pressButton(page, name);
}

async function pasteText(page: Page, text: string) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await pressButtons(page, ['Clear', 'More', 'Paste']);
}

test('calculator', async ({ page }) => {
  await openApp(page, { samples: ['calculator'] });
  await pressButtons(page, ['Calculator', ...'1248', 'Plus', ...'15', 'Percent']);
  await takeScreenshot(page, 'calculator-standard');
  await pressControl(page, 'radio', 'Scientific');
  await pasteText(page, '1250.75 * (1 + 4.5%)^12 / sqrt(2) + sin(30)');
  await pressButton(page, 'Equals');
  await expect(getButton(page, 'Equals')).toBeInViewport({ ratio: 1 });
  await takeScreenshot(page, 'calculator-scientific');
  await pressButtons(page, [
    '2',
    'Decimal point',
    '5',
    'Factorial',
    'Equals',
    'Show second functions',
  ]);
  await takeScreenshot(page, 'calculator-error');
  await pasteText(page, '1,250');
  await takeScreenshot(page, 'calculator-ambiguous');
  await pressButtons(page, ['1250', 'More']);
  await takeScreenshot(page, 'calculator-menu');
  await pressButton(page, 'Copy result');
  await pasteText(page, '12 apples');
  await takeScreenshot(page, 'calculator-paste-refused');
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, 'History');
  await takeScreenshot(page, 'calculator-history');
  await pressButtons(page, ['Clear history', 'Delete']);
  await takeScreenshot(page, 'calculator-history-empty');
});
