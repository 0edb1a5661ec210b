import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  downloadFile,
  getButton,
  getCenter,
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  pressControl,
  startDrag,
  test,
} from './support/app';
import { capturePages, getSamplePhotoPath } from './support/scanner';

const DRAG_ACTIVATION_MS = 600;

function getPageShape({ width, height }) {
  if (width > height) return 'landscape';
  return height > 2 * width ? 'receipt' : 'portrait';
}

async function reviewPhotos(page, photoNames) {
  await openApp(page, { blockedPermissions: ['camera'] });
  await pressButton(page, /^Scanner/);
  await pickFiles(page, 'Use a photo', photoNames.map(getSamplePhotoPath));
}

test('three scanned pages become a PDF in the chosen order', async ({ page }) => {
  await page.goto('/app.html');
  await pressButton(page, 'Start fresh');
  await pressButton(page, /^Scanner/);
  await pressButton(page, 'Buy · £19.99');
  await pressControl(page, 'radio', 'Manual');
  await capturePages(page, ['agreement', 'invoice', 'receipt']);
  await pressButton(page, 'Review 3 pages');

  // Dragging the bottom corners up makes page 1 the only landscape page.
  await pressButton(page, 'Crop');
  for (const cornerIndex of [2, 3]) {
    const handle = page.getByTestId(`crop-handle-${cornerIndex}`);
    await handle.hover();
    const { y: topY } = await getCenter(page.getByTestId('crop-handle-0-1'));
    await startDrag(handle, { x: (await getCenter(handle)).x, y: topY + 90 });
    await page.mouse.up();
  }
  await pressButton(page, 'Done');

  await pressButton(page, 'Reorder pages');
  await expect(getButton(page, /^Page \d of 3$/).locator('img')).toHaveCount(3);
  const firstCell = getButton(page, 'Page 1 of 3');
  await firstCell.hover();
  const firstPosition = await getCenter(firstCell);
  await startDrag(getButton(page, 'Page 3 of 3'), firstPosition, DRAG_ACTIVATION_MS);
  // The grid reorders on a later frame, so the release waits until the first cell has moved.
  await expect
    .poll(async () => (await getCenter(firstCell)).x)
    .toBeGreaterThan(firstPosition.x + 50);
  await page.mouse.up();
  await pressButton(page, 'Done');

  await pressButton(page, 'Save PDF');
  await page.getByRole('textbox', { name: 'Name' }).fill('Paperwork');
  await pressControl(page, 'radio', 'Fit');
  await pressButton(page, 'Save to Files');
  await expect(getHeading(page, 'Holdall')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Files');
  await pressButton(page, /^Paperwork, 3 pages/);
  const download = await downloadFile(page, 'Share');
  const pdf = await PDFDocument.load(await readFile(await download.path()));
  expect(pdf.getPages().map(pdfPage => getPageShape(pdfPage.getSize()))).toEqual([
    'receipt',
    'landscape',
    'portrait',
  ]);
});

test('a swipe shows the next page', async ({ page }) => {
  await reviewPhotos(page, ['letter', 'invoice']);
  const pager = page.getByRole('slider');
  await pager.hover();
  await startDrag(pager, { x: 5, y: (await getCenter(pager)).y });
  await page.mouse.up();
  await expect(getHeading(page, 'Page 2/2')).toBeVisible();
});

test("the corners of the whole photo stay outside Android's Back gesture area", async ({
  page,
}) => {
  await reviewPhotos(page, ['table']);
  const handle = page.getByTestId('crop-handle-0');
  await handle.hover();
  expect((await getCenter(handle)).x).toBeGreaterThan(30);
});

test('the page grid of a long scan renders only the nearby thumbnails', async ({ page }) => {
  await openApp(page, { samples: ['fullScan'] });
  await pressButton(page, /^Scanner/);
  await pressButton(page, 'Reorder pages');
  const firstThumbnail = getButton(page, 'Page 1 of 200').locator('img');
  const lastCell = getButton(page, 'Page 200 of 200');
  await expect(firstThumbnail).toBeAttached();
  await lastCell.scrollIntoViewIfNeeded();
  await expect(lastCell.locator('img')).toBeAttached();
  await expect(firstThumbnail).not.toBeAttached();
});
