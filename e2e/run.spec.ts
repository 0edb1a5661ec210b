import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { downloadFile, getButton, openApp, pressButton, test } from './support/app';
import { advanceRecording } from './support/recording';

async function readKilometers(page: Page) {
  const figure = page.getByLabel(/^[\d.]+ km$/).filter({ visible: true });
  return parseFloat((await figure.getAttribute('aria-label')) ?? '');
}

test('a run survives a pause and a reload', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T09:00:00Z' });
  await openApp(page);
  await pressButton(page, 'Run');
  await pressButton(page, 'Start run');
  await expect(page.getByText('GPS good')).toBeVisible();
  await advanceRecording(page, 200);
  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Resume')).toBeVisible();
  const pausedKilometers = await readKilometers(page);
  expect(pausedKilometers).toBeGreaterThan(0.55);

  await advanceRecording(page, 300);
  await page.reload();
  await pressButton(page, 'Run');
  expect(await readKilometers(page)).toBe(pausedKilometers);

  await pressButton(page, 'Resume');
  await expect(page.getByText('GPS good')).toBeVisible();
  await advanceRecording(page, 100);
  await page.reload();
  await pressButton(page, 'Run');
  await expect(page.getByText('GPS good')).toBeVisible();
  await advanceRecording(page, 100);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Save');

  const gpxText = await readFile(await (await downloadFile(page, 'Export GPX')).path(), 'utf8');
  expect(gpxText.match(/<trkseg>/g)).toHaveLength(2);
  // 200 s at 3.1 m/s, plus the real time that the steps take. The pause would add 0.9 km.
  const resumedKilometers = (await readKilometers(page)) - pausedKilometers;
  expect(resumedKilometers).toBeGreaterThan(0.55);
  expect(resumedKilometers).toBeLessThan(1);
});
