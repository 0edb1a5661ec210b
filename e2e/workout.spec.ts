import { expect } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';

const SET_COUNT = 40;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  for (const name of ['Workout', 'Start workout', 'Add exercise', 'Squat']) {
    await pressButton(page, name);
  }
  for (let setNumber = 2; setNumber <= SET_COUNT; setNumber++) {
    await pressButton(page, 'Add a set of Squat');
    await page.getByLabel(`Squat, set ${setNumber}, reps`).waitFor();
  }
});

test('unsaved text stays with its set while the rows are recycled', async ({ page }) => {
  const lastField = page.getByLabel(`Squat, set ${SET_COUNT}, weight in kg`);
  await lastField.click();
  await lastField.fill('62.555');

  await page.mouse.wheel(0, -10_000);
  await expect(lastField).not.toBeAttached();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.mouse.wheel(0, 10_000);
  await expect(lastField).toHaveValue('62.555');
});

test('an added exercise scrolls into view', async ({ page }) => {
  await page.mouse.wheel(0, -10_000);
  await pressButton(page, 'Add exercise');
  await pressButton(page, 'Lunge');
  await expect(page.getByLabel('Lunge, set 1, reps')).toBeInViewport();
});
