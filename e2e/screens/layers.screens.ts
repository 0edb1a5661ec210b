import { expect, type Page } from '@playwright/test';
import { TEST_LAYER_KEY } from '../../dev/testSecrets';
import { getButton, openApp, pressButton, pressControl, test } from '../support/app';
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
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'layers-repeat-key');
});
