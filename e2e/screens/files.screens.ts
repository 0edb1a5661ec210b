import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, type Page } from '@playwright/test';
import { openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

async function openPdf(page: Page, bytes: Uint8Array) {
  await openApp(page);
  await pressButton(page, 'Files');
  const buffer = Buffer.from(bytes);
  await pickFiles(page, 'Add', { name: 'Bank statement.pdf', mimeType: 'application/pdf', buffer });
  await pressButton(page, /^Saved to Files/);
}

test('no files', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Files');
  await takeScreenshot(page, 'files-empty');
});

test('files', async ({ page }) => {
  await openApp(page, { samples: ['files'] });
  await pressButton(page, 'Files');
  await takeScreenshot(page, 'files-list');
  await pressButton(page, 'Sort');
  await takeScreenshot(page, 'files-sort');
  await pressControl(page, 'radio', 'Newest first');
  await pressButton(page, 'Actions for Boiler invoice');
  await takeScreenshot(page, 'files-menu');
  await pressButton(page, 'Select');
  await takeScreenshot(page, 'files-selection');
  await pressButton(page, 'Delete');
  await takeScreenshot(page, 'files-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Rename');
  await takeScreenshot(page, 'files-rename');
  await pressButton(page, 'Save');
  await pressButton(page, /^Tenancy agreement/);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await takeScreenshot(page, 'files-pdf');
  await pressButton(page, 'Back');
  await pressButton(page, /^Moving checklist/);
  await takeScreenshot(page, 'files-no-preview');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('passport');
  await takeScreenshot(page, 'files-no-results');
});

test('damaged PDF', async ({ page }) => {
  await openPdf(page, Buffer.from('%PDF-1.7'));
  await expect(page.getByText(/damaged/)).toBeVisible();
  await takeScreenshot(page, 'files-pdf-damaged');
});

test('password-protected PDF', async ({ page }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.encrypt({ userPassword: 'correct horse' });
  await openPdf(page, await pdf.save());
  await page.getByLabel('Password', { exact: true }).fill('incorrect horse');
  await pressButton(page, 'Open');
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(page, 'files-pdf-password');
});
