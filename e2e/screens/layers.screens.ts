import { expect, type Page } from '@playwright/test';
import { TEST_LAYER_KEY } from '../../dev/testSecrets';
import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
import { suspendApp, updatePreviewSettings } from '../support/device';
import { takeScreenshot } from '../support/screenshots';

async function submitKey(page: Page, key: string) {
  await page.getByLabel('Key', { exact: true }).fill(key);
  await pressButton(page, 'Open');
}

test('layers', async ({ page }) => {
  await openApp(page, { samples: ['layers'] });
  await pressButton(page, 'Layers');
  await takeScreenshot(page, 'layers-locked');
  await submitKey(page, TEST_LAYER_KEY);
  await expect(getButton(page, /^Surprise/)).toBeVisible();
  await takeScreenshot(page, 'layers-notes');
  await pressButton(page, /^Surprise/);
  await takeScreenshot(page, 'layers-editor');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Files');
  await takeScreenshot(page, 'layers-files');
  await pressButton(page, 'Back');
  await pressButton(page, 'Layers');
  await submitKey(page, `${TEST_LAYER_KEY}!`);
  await expect(getButton(page, 'Add')).toBeVisible();
  await takeScreenshot(page, 'layers-empty');
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'layers-repeat-key');
});

test('a note on a full disk', async ({ page }) => {
  await openApp(page, { samples: ['layers'] });
  await pressButton(page, 'Layers');
  await submitKey(page, TEST_LAYER_KEY);
  await pressButton(page, /^Surprise/);
  await updatePreviewSettings(page, { diskSpace: 'full' });
  await page.getByLabel('Title', { exact: true }).fill('Gift ideas');
  await expect(page.getByText('Not saved')).toBeVisible();
  await suspendApp(page, 60_000);
  await submitKey(page, TEST_LAYER_KEY);
  await expect(getButton(page, /^Gift ideas/)).toBeVisible();
  await takeScreenshot(page, 'layers-unsaved');
  await updatePreviewSettings(page, { diskSpace: 'free' });
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Try again')).toBeHidden();
});
