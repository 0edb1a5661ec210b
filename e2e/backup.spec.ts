import { expect, type Page } from '@playwright/test';
import { TEST_PIN } from '../dev/testSecrets';
import {
  downloadFile,
  getHeading,
  openAppWithAllSamples,
  pickFiles,
  pressButton,
  pressControl,
  test,
} from './support/app';

const PASSPHRASE = 'correct horse';

async function enterPin(page: Page) {
  for (const digit of TEST_PIN) await pressButton(page, digit);
}

async function createBackup(page: Page) {
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up/);
  for (const label of ['Backup key', 'Repeat the key'])
    await page.getByLabel(label).fill(PASSPHRASE);
  await pressButton(page, 'Create backup');
  await enterPin(page);
  return (await downloadFile(page, 'Share')).path();
}

test("restores a backup of every tool's sample data after a reinstall", async ({ page }) => {
  await openAppWithAllSamples(page);
  const backupPath = await createBackup(page);

  await page.goto('/app.html?reinstall');
  await pickFiles(page, 'Restore backup', backupPath);
  await page.getByLabel('Backup key').fill(PASSPHRASE);
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Holdall')).toBeVisible();
  await pressButton(page, 'Files');
  await enterPin(page);
  await expect(page.getByText('Tenancy agreement')).toBeVisible();
});
