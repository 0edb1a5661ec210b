import { expect } from '@playwright/test';
import {
  getButton,
  getCenter,
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  startDrag,
  test,
} from './support/app';
import { getSamplePhotoPath } from './support/scanner';

async function measurePageImage(page) {
  return page.getByRole('slider').locator('img').first().boundingBox();
}

async function dragLeft(page) {
  const pager = page.getByRole('slider');
  await startDrag(pager, { x: 5, y: (await getCenter(pager)).y });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { blockedPermissions: ['camera'] });
  await pressButton(page, /^Scanner/);
  await pickFiles(page, 'Use a photo', ['letter', 'invoice', 'receipt'].map(getSamplePhotoPath));
  await expect(page.getByRole('slider').locator('img')).toHaveCount(2);
  const { width } = await measurePageImage(page);
  await page.getByRole('slider').dblclick({ delay: 20 });
  await expect.poll(async () => (await measurePageImage(page)).width).toBeCloseTo(2.5 * width, 0);
});

test('a drag pans a zoomed page instead of turning it', async ({ page }) => {
  const { x } = await measurePageImage(page);
  await dragLeft(page);
  await expect.poll(async () => (await measurePageImage(page)).x).toBeLessThan(x - 100);
  await expect(getHeading(page, 'Page 1/3')).toBeVisible();
});

test('pages turn again after the zoomed page is deleted', async ({ page }) => {
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'Delete page 1?')).toBeVisible();
  await getButton(page, 'Delete').last().click();
  await expect(getHeading(page, 'Page 1/2')).toBeVisible();
  await dragLeft(page);
  await expect(getHeading(page, 'Page 2/2')).toBeVisible();
});
