import { expect } from '@playwright/test';
import { getHeading, openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

const CARD = 'BEGIN:VCARD\nFN:Ines Duarte\nTEL:07700 900118\nEND:VCARD\n';

test('no contacts', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Contacts');
  await takeScreenshot(page, 'contacts-empty');
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'contacts-new');
  await pressButton(page, 'Add an email');
  await page.keyboard.type('ines.example.com');
  await pressButton(page, 'Save');
  await takeScreenshot(page, 'contacts-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  const buffer = Buffer.from(`${CARD}${CARD}BEGIN:VCARD\nFN:Cut`);
  await pickFiles(page, 'Import a vCard', {
    name: 'Old phone.vcf',
    mimeType: 'text/vcard',
    buffer,
  });
  await expect(getHeading(page, '1 contact added')).toBeVisible();
  await takeScreenshot(page, 'contacts-import-report');
});

test('contacts', async ({ page }) => {
  await openApp(page, { samples: ['contacts'] });
  await pressButton(page, 'Contacts');
  await takeScreenshot(page, 'contacts-list');
  await pressButton(page, /^Amara Okafor/);
  await takeScreenshot(page, 'contacts-detail');
  await pressButton(page, 'Edit');
  await takeScreenshot(page, 'contacts-editor');
  await pressButton(page, 'Label of Phone 2: Work');
  await pressControl(page, 'radio', 'Fax');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Call 0117 496 0388, Fax' })).toBeVisible();
  await pressButton(page, 'Delete contact');
  await takeScreenshot(page, 'contacts-delete');
  await pressButton(page, 'Delete');
  await page.getByRole('searchbox').fill('07700');
  await takeScreenshot(page, 'contacts-search');
  await page.getByRole('searchbox').fill('amara');
  await expect(page.getByText('Nothing matches “amara”.')).toBeVisible();
  await takeScreenshot(page, 'contacts-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'More');
  await takeScreenshot(page, 'contacts-menu');
});

test('labels', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Contacts');
  await pressButton(page, 'Add');
  await pressButton(page, 'Label of Phone: No label');
  await takeScreenshot(page, 'contacts-label');
});
