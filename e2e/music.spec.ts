import { expect } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildWavFile } from '../dev/samples/audio/audioFiles';
import { synthesizeTune } from '../dev/samples/audio/synthesizeTune';
import { getButton, openApp, pickFiles, pressButton, test } from './support/app';

const UNSUPPORTED_FORMAT_TAG = 0x99;

test('an imported directory plays past an unplayable file, then resumes after a restart', async ({
  page,
}, testInfo) => {
  const directory = testInfo.outputPath('Album');
  mkdirSync(`${directory}/Bonus`, { recursive: true });
  writeFileSync(`${directory}/1.wav`, buildWavFile({}, synthesizeTune(1, 1)));
  writeFileSync(
    `${directory}/2.wav`,
    buildWavFile({}, synthesizeTune(2, 1), UNSUPPORTED_FORMAT_TAG),
  );
  writeFileSync(`${directory}/Bonus/10.wav`, buildWavFile({}, synthesizeTune(3, 120)));

  await openApp(page);
  await pressButton(page, 'Music');
  await pressButton(page, 'Add');
  await pickFiles(page, 'Import a folder', directory);
  await pressButton(page, 'Play all');
  await expect(page.getByText('“2” cannot be played and was skipped.')).toBeVisible();

  await pressButton(page, 'Open the player: 10');
  const slider = page.getByRole('slider');
  await expect(slider).not.toHaveAttribute('aria-valuetext', '0:00 of 2:00');
  await pressButton(page, 'Pause');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', '1:00 of 2:00');
  // Commands run in order, so the position is stored once the next command shows.
  await pressButton(page, 'Repeat: off');
  await expect(getButton(page, 'Repeat: all')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Open the player: 10');
  await pressButton(page, 'Play');
  await expect(slider).toHaveAttribute('aria-valuetext', /^1:0[1-9] of 2:00$/);
});
