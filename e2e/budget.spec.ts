import { expect, type Page } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';

function getField(page: Page, number: number) {
  return page.getByLabel(`Amount for Expense ${number}`, { exact: true });
}

async function focusField(page: Page, number: number) {
  await getField(page, number).click();
  // react-native-web selects the text in a zero-delay timer, which would select an earlier key too.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 0)));
}

async function scrollToField(page: Page, number: number, deltaY: number) {
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getField(page, number)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { samples: ['fullBudgetMonth'] });
  await pressButton(page, 'Budget');
  await pressButton(page, 'Next month');
  await focusField(page, 1);
});

test('invalid text stays with its row while the row is recycled', async ({ page }) => {
  await page.keyboard.type('12.345');
  await scrollToField(page, 200, 4000);
  await expect(getField(page, 1)).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await scrollToField(page, 1, -4000);
  await expect(getField(page, 1)).toHaveValue('12.345');
});

test('a recycled row saves its amount', async ({ page }) => {
  await page.keyboard.type('7');
  await scrollToField(page, 200, 4000);
  await expect(page.getByText('-£7.00')).toBeVisible();
});

test('a recycled row takes no more keys', async ({ page }) => {
  await page.keyboard.type('7');
  await scrollToField(page, 200, 4000);
  await page.keyboard.type('9');
  await scrollToField(page, 1, -4000);
  await expect(getField(page, 1)).toHaveValue('7.00');
});

test('a field keeps the focus while the previous one is saved', async ({ page }) => {
  await page.keyboard.type('7');
  await focusField(page, 2);
  await page.keyboard.type('1');
  await expect(page.getByText('-£7.00')).toBeVisible();
  await page.keyboard.type('5');
  await expect(getField(page, 2)).toHaveValue('15');
});
