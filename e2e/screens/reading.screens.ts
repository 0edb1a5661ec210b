import { expect } from '@playwright/test';
import { buildEpub } from '../../dev/samples/reading/buildEpub';
import { HISTORY_OF_MAPS } from '../../dev/samples/reading/sampleTexts';
import { getButton, openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { buildPickedFile, getReaderFrame, waitForReader } from '../support/reading';
import { takeScreenshot } from '../support/screenshots';

test('importing books', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Books');
  await takeScreenshot(page, 'books-empty');
  await pickFiles(page, 'Add', [
    buildPickedFile('Library loan.acsm', '<fulfillmentToken/>'),
    buildPickedFile('Half downloaded.epub', buildEpub(HISTORY_OF_MAPS).slice(0, 900)),
    buildPickedFile('Maps.epub', buildEpub(HISTORY_OF_MAPS)),
    buildPickedFile(
      'Atlas.epub',
      buildEpub({ ...HISTORY_OF_MAPS, title: 'Atlas', files: { 'book/text/0.xhtml': null } }),
    ),
  ]);
  await expect(getButton(page, 'OK')).toBeVisible();
  await takeScreenshot(page, 'books-import-failures');
  await pressButton(page, 'OK');
  await pressButton(page, /^Saved to Books/);
  await takeScreenshot(page, 'books-just-added');
  await pressButton(page, /^Atlas/);
  await takeScreenshot(page, 'books-damaged-chapter');
});

test('books', async ({ page }) => {
  await openApp(page, { samples: ['reading'] });
  await pressButton(page, 'Books');
  await takeScreenshot(page, 'books-shelf');
  await pressButton(page, /^Bicycle Repair/);
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await takeScreenshot(page, 'books-pdf');
  await pressButton(page, 'Bookmarks');
  await takeScreenshot(page, 'books-no-bookmarks');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for Bread at Home');
  await takeScreenshot(page, 'books-menu');
  await pressButton(page, 'Delete');
  await takeScreenshot(page, 'books-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('gardens');
  await takeScreenshot(page, 'books-no-results');
  await pressButton(page, 'Search');

  await pressButton(page, /^A History of Maps/);
  await waitForReader(page);
  await takeScreenshot(page, 'books-reader');
  await pressButton(page, 'Add bookmark');
  await pressButton(page, 'Contents and bookmarks');
  await takeScreenshot(page, 'books-contents');
  await pressControl(page, 'tab', 'Bookmarks');
  await takeScreenshot(page, 'books-bookmarks');
  await pressButton(page, 'Close');
  await getReaderFrame(page).getByRole('link').click();
  await takeScreenshot(page, 'books-footnote');
  await pressButton(page, 'Back to where I was');
  await pressButton(page, 'Text settings');
  await pressControl(page, 'radio', 'Mono');
  await takeScreenshot(page, 'books-text-settings');
});

test('no articles', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Articles');
  await takeScreenshot(page, 'articles-empty');
});

test('articles', async ({ page }) => {
  await openApp(page, { samples: ['reading'] });
  await pressButton(page, 'Articles');
  await pressButton(page, /^The night train/);
  await waitForReader(page);
  await takeScreenshot(page, 'articles-reader');
  await getReaderFrame(page).getByRole('link').click();
  await takeScreenshot(page, 'articles-link');
  await pressButton(page, 'Cancel');
  await page.getByRole('slider').click();
  await expect(page.getByText(/^(49|50)%$/)).toBeVisible();
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'articles-list');
});
