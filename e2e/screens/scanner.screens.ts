import { expect } from '@playwright/test';
import {
  getButton,
  getCenter,
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  pressControl,
  startDrag,
  suspendFileWrites,
  test,
} from '../support/app';
import { capturePages, getSamplePhotoPath } from '../support/scanner';
import { takeScreenshot } from '../support/screenshots';

test('scan to PDF', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Scanner/);
  await pressControl(page, 'radio', 'Manual');
  await capturePages(page, ['agreement', 'invoice', 'receipt']);
  await takeScreenshot(page, 'scanner-capture');
  await pressButton(page, /^Review \d pages/);
  await takeScreenshot(page, 'scanner-review');
  await page.getByRole('slider').dblclick({ delay: 20 });
  await takeScreenshot(page, 'scanner-review-zoomed');
  await page.getByRole('slider').dblclick({ delay: 20 });

  await pressButton(page, 'Crop');
  const handle = page.getByTestId('crop-handle-2');
  await handle.hover();
  const { x, y } = await getCenter(handle);
  await startDrag(handle, { x: x + 2, y: y + 2 });
  await takeScreenshot(page, 'scanner-crop');
  await page.mouse.up();
  await pressButton(page, 'Rotate');
  await takeScreenshot(page, 'scanner-crop-rotated');
  await pressButton(page, 'Close');

  await pressButton(page, 'Reorder pages');
  await takeScreenshot(page, 'scanner-pages');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save PDF');
  await expect(page.getByText(/about \d/)).toBeVisible();
  await takeScreenshot(page, 'scanner-save');
  await pressButton(page, 'Save to Files');
  await expect(getHeading(page, 'Holdall')).toBeVisible();
  await takeScreenshot(page, 'scanner-saved');
});

test('camera denied', async ({ page }) => {
  await openApp(page, { blockedPermissions: ['camera'] });
  await pressButton(page, /^Scanner/);
  await takeScreenshot(page, 'scanner-denied');
  await pickFiles(page, 'Use a photo', [getSamplePhotoPath('table'), 'app.json']);
  await expect(getHeading(page, /not imported/)).toBeVisible();
  await takeScreenshot(page, 'scanner-import-failed');
  await pressButton(page, 'OK');
  await takeScreenshot(page, 'scanner-crop-no-edges');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Scanner')).toBeVisible();
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'scanner-leave');
  await pressButton(page, 'Keep for later');
  await takeScreenshot(page, 'scanner-resume');
  await pressButton(page, /^Scanner/);
  await pressButton(page, 'Delete');
  await takeScreenshot(page, 'scanner-delete-page');
  await getButton(page, 'Delete').last().click();
  await takeScreenshot(page, 'scanner-no-pages');
});

test('ID card', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Scanner/);
  await pressControl(page, 'radio', 'Manual');
  await pressControl(page, 'checkbox', 'ID card');
  await takeScreenshot(page, 'scanner-id-capture');
  await pickFiles(page, 'Import photos', ['id-front', 'id-back'].map(getSamplePhotoPath));
  await pressButton(page, 'Save PDF');
  await takeScreenshot(page, 'scanner-id-save');
  await pressButton(page, 'Save to Files');
  await pressButton(page, /^Saved to Files/);
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await takeScreenshot(page, 'scanner-id-pdf');
});

test('camera failure', async ({ page }) => {
  await openApp(page, { cameraSource: 'data:,' });
  await pressButton(page, /^Scanner/);
  await expect(page.getByText(/^The camera could not start/)).toBeVisible();
  await takeScreenshot(page, 'scanner-camera-failed');
});

test('editing a saved scan', async ({ page }) => {
  await openApp(page, { samples: ['files'], blockedPermissions: ['camera'] });
  await pressButton(page, /^Scanner/);
  await pickFiles(page, 'Use a photo', getSamplePhotoPath('receipt'));
  await expect(getHeading(page, 'Page 1/1')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Files');
  await pressButton(page, 'Actions for Tenancy agreement');
  await pressButton(page, 'Edit pages');
  await takeScreenshot(page, 'scanner-other-draft');
  await pressButton(page, 'Discard');
  await takeScreenshot(page, 'scanner-discard-draft');
  await getButton(page, 'Discard').last().click();
  await expect(getHeading(page, 'Page 1/2')).toBeVisible();
  await takeScreenshot(page, 'scanner-edit');
  await pressButton(page, 'Save PDF');
  await suspendFileWrites(page);
  await pressButton(page, 'Save to Files');
  await takeScreenshot(page, 'scanner-saving');
});

test('auto capture', async ({ page }) => {
  // A stopped clock holds the countdown part of the way through.
  await page.clock.setFixedTime('2027-01-08T09:41:00.000Z');
  await openApp(page);
  await pressButton(page, /^Scanner/);
  await expect(page.getByText('Hold still')).toBeVisible();
  await page.clock.setFixedTime('2027-01-08T09:41:00.600Z');
  await takeScreenshot(page, 'scanner-countdown');
});
