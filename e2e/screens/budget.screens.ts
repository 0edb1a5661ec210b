import { openApp, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

test('no budget', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Budget');
  await takeScreenshot(page, 'budget-empty');
  await pressButton(page, 'Year overview');
  await takeScreenshot(page, 'budget-year-empty');
  for (const name of ['Back', 'Add', 'Expense']) await pressButton(page, name);
  await page.getByLabel('Name').fill('Deposit for the flat on Harbour Street');
  await takeScreenshot(page, 'budget-new-category');
  await pressButton(page, 'Save');
  await page.getByLabel(/^Amount for/).fill('12500000');
  await page.keyboard.press('Enter');
  await takeScreenshot(page, 'budget-long-row');
  await pressButton(page, /^Actions for/);
  await takeScreenshot(page, 'budget-category-menu');
});

test('budget', async ({ page }) => {
  await openApp(page, { samples: ['budget'] });
  await pressButton(page, 'Budget');
  await takeScreenshot(page, 'budget-month');
  await page.getByLabel('Amount for Rent').click({ delay: 100 });
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('12.345');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'budget-invalid');
  await pressButton(page, 'Next month');
  await takeScreenshot(page, 'budget-new-month');
  await pressButton(page, 'More');
  await takeScreenshot(page, 'budget-menu');
  await pressButton(page, 'Currency: GBP');
  await takeScreenshot(page, 'budget-currency');
  await pressControl(page, 'radio', /^GBP/);
  await pressButton(page, 'Year overview');
  await pressButton(page, 'Previous year');
  await takeScreenshot(page, 'budget-year');
  await page.getByText('December').scrollIntoViewIfNeeded();
  await page.getByText('Coffee').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'budget-year-categories');
  for (const name of ['Back', /^Start from/]) await pressButton(page, name);
  await takeScreenshot(page, 'budget-copy');
});
