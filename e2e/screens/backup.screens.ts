import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import {
  downloadFile,
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  pressControl,
  suspendFileWrites,
  test,
} from '../support/app';
import { updatePreviewSettings } from '../support/device';
import { getScreenshotPath, takeScreenshot } from '../support/screenshots';

const PASSPHRASE = 'correct horse';

async function submitBackupForm(page: Page, passphrase: string, confirmation = passphrase) {
  await page.getByLabel('Backup key').fill(passphrase);
  await page.getByLabel('Repeat the key').fill(confirmation);
  await pressButton(page, 'Create backup');
}

async function submitRestoreForm(page: Page, passphrase: string, expectedText: string) {
  await page.getByLabel('Backup key').fill(passphrase);
  await pressButton(page, 'Restore');
  await expect(page.getByText(expectedText)).toBeVisible();
}

function pickBackup(page: Page, buttonName: string, buffer: Buffer) {
  const name = 'Holdall 2026-12-27.holdall';
  return pickFiles(page, buttonName, { name, mimeType: 'application/octet-stream', buffer });
}

test('backup and restore', async ({ page }) => {
  await openApp(page, { samples: ['notes'] });
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up/);
  await takeScreenshot(page, 'backup-form');
  await submitBackupForm(page, 'short', 'other');
  await takeScreenshot(page, 'backup-invalid');
  await submitBackupForm(page, PASSPHRASE);
  await expect(getHeading(page, 'Your backup is ready')).toBeVisible();
  await takeScreenshot(page, 'backup-ready');
  await pressButton(page, 'Back');
  await takeScreenshot(page, 'backup-discard');
  await pressButton(page, 'Cancel');
  const backupBytes = await readFile(await (await downloadFile(page, 'Share')).path());
  await takeScreenshot(page, 'backup-complete');
  await pressButton(page, 'Done');
  await takeScreenshot(page, 'backup-settings');

  await pickFiles(page, 'Restore', []);
  await takeScreenshot(page, 'restore-choose');
  await pickBackup(page, 'Choose file', Buffer.from('%PDF-1.7'));
  await takeScreenshot(page, 'restore-not-backup');
  await pickBackup(page, 'Choose file', backupBytes.subarray(0, 200));
  await submitRestoreForm(page, PASSPHRASE, 'This backup is damaged');
  await takeScreenshot(page, 'restore-damaged');
  await pickBackup(page, 'Choose another file', backupBytes);
  await takeScreenshot(page, 'restore-key');
  await submitRestoreForm(page, 'incorrect horse', 'Key incorrect');
  await takeScreenshot(page, 'restore-wrong-key');
  await submitRestoreForm(page, PASSPHRASE, 'Replace everything?');
  await takeScreenshot(page, 'restore-confirm');
  await pressButton(page, 'Replace');
  await expect(getHeading(page, 'Holdall')).toBeVisible();
  await takeScreenshot(page, 'restore-done');

  await pressControl(page, 'tab', 'Settings');
  await suspendFileWrites(page);
  await pickBackup(page, 'Restore', backupBytes);
  await expect(page.getByLabel('Loading').locator('div').first()).toBeVisible();
  // `takeScreenshot` would wait for the loading indicator to go.
  await page.screenshot({ path: getScreenshotPath('restore-opening') });
});

test('backup without the PIN', async ({ page }) => {
  await openApp(page, { samples: ['vault'] });
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up/);
  await submitBackupForm(page, PASSPHRASE);
  await takeScreenshot(page, 'backup-pin');
  await pressButton(page, 'Back up without the PIN');
  await takeScreenshot(page, 'backup-skip-pin');
  await pressButton(page, 'Leave out');
  await expect(getHeading(page, 'Your backup is ready')).toBeVisible();
  await takeScreenshot(page, 'backup-partial');
  const backupBytes = await readFile(await (await downloadFile(page, 'Save to…')).path());

  await page.goto('/app.html?reinstall');
  await expect(getHeading(page, 'Holdall')).toBeVisible();
  await takeScreenshot(page, 'restore-welcome');
  await pickBackup(page, 'Restore backup', backupBytes);
  await submitRestoreForm(page, PASSPHRASE, 'Restore this backup?');
  await takeScreenshot(page, 'restore-partial');
  await suspendFileWrites(page);
  await pressButton(page, 'Restore');
  await expect(getHeading(page, 'Restoring')).toBeVisible();
  await takeScreenshot(page, 'restore-progress');
});

test('backup in progress', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up/);
  await suspendFileWrites(page);
  await submitBackupForm(page, PASSPHRASE);
  await expect(getHeading(page, 'Sealing the backup')).toBeVisible();
  await takeScreenshot(page, 'backup-progress');
});

test('a backup from a newer version', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pickBackup(page, 'Restore', Buffer.from('HOLD\x02'.padEnd(200)));
  await expect(page.getByText('made by a newer Holdall')).toBeVisible();
  await takeScreenshot(page, 'restore-newer-version');
});

test('not enough space', async ({ page }) => {
  await openApp(page);
  await updatePreviewSettings(page, { diskSpace: 'full' });
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^Back up/);
  await submitBackupForm(page, PASSPHRASE);
  await expect(page.getByText('Not enough space')).toBeVisible();
  await takeScreenshot(page, 'backup-no-space');
  await pressButton(page, 'Back');
  await pickBackup(page, 'Restore', Buffer.from('HOLD'));
  await expect(page.getByText('Not enough space')).toBeVisible();
  await takeScreenshot(page, 'restore-no-space');
});
