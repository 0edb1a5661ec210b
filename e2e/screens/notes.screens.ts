import { openApp, pressButton, getButton, test } from '../support/app';
import { pasteIntoEditor } from '../support/notes';
import { takeScreenshot } from '../support/screenshots';

test('no notes', async ({ page }) => {
  await openApp(page, { blockedPermissions: ['camera'] });
  await pressButton(page, 'Notes');
  await takeScreenshot(page, 'notes-empty');
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'notes-new');
  await pressButton(page, 'Add photo');
  await takeScreenshot(page, 'notes-photo-source');
  await pressButton(page, 'Take a photo');
  await takeScreenshot(page, 'notes-camera-denied');
  await pressButton(page, 'Cancel');
  await page.getByLabel('Title').fill('Everything that the letting agent said about the boiler');
  await page.getByText(/^Saved ·/).waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await pasteIntoEditor(page, { 'text/plain': 'Bleed the radiators first.' });
  await page.getByText('Not saved').waitFor();
  await takeScreenshot(page, 'notes-not-saved');
});

test('notes', async ({ page }) => {
  await openApp(page, { samples: ['notes'] });
  await pressButton(page, 'Notes');
  await takeScreenshot(page, 'notes-list');
  await pressButton(page, /^Coast weekend/);
  await page.getByText('Flask', { exact: true }).click();
  await takeScreenshot(page, 'notes-editor');
  await pressButton(page, 'Photo 1 of 2');
  await takeScreenshot(page, 'notes-photo');
  await pressButton(page, 'Remove photo');
  await takeScreenshot(page, 'notes-photo-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add photo');
  await takeScreenshot(page, 'notes-photo-limit');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');

  await getButton(page, /^Groceries/).click({ delay: 800 });
  await takeScreenshot(page, 'notes-menu');
  await pressButton(page, 'Unpin');
  await page.getByRole('searchbox').fill('tide');
  await takeScreenshot(page, 'notes-search');
  await page.getByRole('searchbox').fill('passport');
  await takeScreenshot(page, 'notes-no-results');

  await pressButton(page, 'Clear search');
  await pressButton(page, /^Coast weekend/);
  await pressButton(page, 'Delete');
  await takeScreenshot(page, 'notes-deleted');
});
