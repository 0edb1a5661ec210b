import { expect } from '@playwright/test';
import { buildWavFile } from '../../dev/samples/audio/audioFiles';
import { getButton, openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { buildPickedFile } from '../support/reading';
import { takeScreenshot } from '../support/screenshots';

test('importing music', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Music');
  await takeScreenshot(page, 'music-empty');
  await pressControl(page, 'tab', 'Favorites');
  await takeScreenshot(page, 'music-no-favorites');
  await pressControl(page, 'tab', 'Folders');
  await takeScreenshot(page, 'music-no-folders');
  await pressButton(page, 'Add music');
  await takeScreenshot(page, 'music-add');
  await pickFiles(page, 'Import files', [
    buildPickedFile('Voice memo 12.wav', buildWavFile({})),
    buildPickedFile('Episode 4.mp3', '<html>Not found</html>'),
    buildPickedFile(
      '3.wav',
      buildWavFile({
        title: 'Concerto for Two Violins in D minor: II. Largo ma non tanto',
        artist: 'The Harbour Chamber Orchestra',
      }),
    ),
  ]);
  await expect(getButton(page, 'OK')).toBeVisible();
  await takeScreenshot(page, 'music-import-failures');
  await pressButton(page, 'OK');
  await pressButton(page, /^Saved to Music/);
  await takeScreenshot(page, 'music-just-added');
  for (const name of ['Add music', 'New folder']) await pressButton(page, name);
  await page.getByLabel('Name').fill('Songs for the long drive north');
  await pressButton(page, 'Save');
  await takeScreenshot(page, 'music-empty-folder');
});

test('music library', async ({ page }) => {
  await openApp(page, { samples: ['music'] });
  await pressButton(page, 'Music');
  await pressButton(page, /^Lantern/);
  await takeScreenshot(page, 'music-songs');
  await pressButton(page, 'Actions for Late Train');
  await takeScreenshot(page, 'music-song-menu');
  await pressButton(page, 'Add to a folder');
  await takeScreenshot(page, 'music-choose-folders');
  await pressButton(page, 'Done');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('polka');
  await takeScreenshot(page, 'music-no-results');
  await pressButton(page, 'Search');
  await pressControl(page, 'tab', 'Folders');
  await takeScreenshot(page, 'music-folders');
  await pressButton(page, /^Audiobooks/);
  await pressButton(page, 'Add music');
  await pressButton(page, 'Choose songs');
  await pressControl(page, 'checkbox', /^North Pier/);
  await takeScreenshot(page, 'music-choose-songs');
  await pressButton(page, 'Done');
  await takeScreenshot(page, 'music-folder');
  await pressButton(page, 'Actions for Audiobooks');
  await takeScreenshot(page, 'music-folder-menu');
  await pressButton(page, 'Delete with its songs');
  await takeScreenshot(page, 'music-delete-folder');
  await pressButton(page, 'Delete');
  await expect(getButton(page, /^Branch Line/)).toBeVisible();
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'music-mini-player');
});

test('music player', async ({ page }) => {
  await openApp(page, { samples: ['music'] });
  await pressButton(page, 'Music');
  await pressButton(page, /^North Pier/);
  await pressButton(page, /^Open the player/);
  await page.getByRole('slider').click({ position: { x: 90, y: 20 } });
  await takeScreenshot(page, 'music-player');
  await pressButton(page, /^Sleep timer/);
  await takeScreenshot(page, 'music-sleep-timer');
  await pressControl(page, 'radio', '30 min');
  await pressButton(page, 'Queue');
  await takeScreenshot(page, 'music-queue');
  await pressButton(page, /^The Crossing/);
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'music-audiobook');
  await pressButton(page, /^Chapters/);
  await takeScreenshot(page, 'music-chapters');
  await pressControl(page, 'radio', /^Landfall/);
  await pressButton(page, 'Queue');
  await pressButton(page, 'Clear queue');
  await pressButton(page, 'Clear');
  await takeScreenshot(page, 'music-queue-empty');
});
