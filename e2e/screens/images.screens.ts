import { expect } from '@playwright/test';
import {
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  pressControl,
  startDrag,
  suspendFileWrites,
  test,
} from '../support/app';
import { getSamplePhotoPath } from '../support/scanner';
import { takeScreenshot } from '../support/screenshots';

test('first import', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Images');
  await takeScreenshot(page, 'images-empty');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add')]);
  await takeScreenshot(page, 'images-reading');
  await chooser.setFiles(['receipt', 'id-front'].map(getSamplePhotoPath));
  await expect(page.getByText('Got it')).toBeVisible();
  await takeScreenshot(page, 'images-imported');
});

test('damaged photo', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Images');
  await pickFiles(page, 'Add', {
    name: 'IMG_2052.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.of(1),
  });
  await expect(page.getByText('1 file was not imported')).toBeVisible();
  await takeScreenshot(page, 'images-import-failed');
});

test('images', async ({ page }) => {
  await openApp(page, { samples: ['images'] });
  await pressButton(page, 'Images');
  await pressButton(page, 'Not now');
  await takeScreenshot(page, 'images-grid');
  await pressButton(page, /^IMG_2051/);
  await startDrag(page.getByRole('slider'), { x: -100, y: 300 });
  await page.mouse.up();
  await expect(getHeading(page, 'IMG_2050.jpg')).toBeVisible();
  await takeScreenshot(page, 'images-viewer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Select');
  await pressControl(page, 'checkbox', /^IMG_2050/);
  await pressControl(page, 'checkbox', /^IMG_2048/);
  await takeScreenshot(page, 'images-selection');
  await suspendFileWrites(page);
  await pressButton(page, 'Share');
  await expect(getHeading(page, 'Preparing')).toBeVisible();
  await takeScreenshot(page, 'images-preparing');
});
