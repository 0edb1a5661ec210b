import { expect, type Page } from '@playwright/test';
import { OTHER_PIN, TEST_PIN } from '../../dev/testSecrets';
import { getButton, openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { getSamplePhotoPath } from '../support/scanner';
import { takeScreenshot } from '../support/screenshots';

async function enterDigits(page: Page, digits: string) {
  for (const digit of digits) await pressButton(page, digit);
}

test('first use', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Vault');
  await takeScreenshot(page, 'vault-choose-pin');
  await enterDigits(page, TEST_PIN + OTHER_PIN);
  await takeScreenshot(page, 'vault-pin-mismatch');
  await enterDigits(page, TEST_PIN + TEST_PIN);
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await takeScreenshot(page, 'vault-biometrics-offer');
  await pressButton(page, 'Turn on');
  await expect(getButton(page, 'Add')).toBeVisible();
  await takeScreenshot(page, 'vault-empty');
  await pressButton(page, 'Security');
  await takeScreenshot(page, 'vault-security');
  await pressButton(page, 'Change PIN');
  await enterDigits(page, TEST_PIN);
  await expect(page.getByText('Choose a new 6-digit PIN')).toBeVisible();
  await enterDigits(page, OTHER_PIN + OTHER_PIN);
  await expect(page.getByText('PIN changed')).toBeVisible();
  await pressButton(page, 'Lock now');
  await enterDigits(page, TEST_PIN.slice(0, 4));
  await takeScreenshot(page, 'vault-locked');
  await enterDigits(page, TEST_PIN.slice(4));
  for (let failureCount = 1; failureCount < 5; failureCount++) {
    await expect(page.getByText('That PIN is not correct.')).toBeVisible();
    await enterDigits(page, TEST_PIN);
  }
  await expect(page.getByText(/^Try again in/)).toBeVisible();
  await takeScreenshot(page, 'vault-throttled');
  await pressButton(page, 'Unlock with your fingerprint');
  await expect(getButton(page, 'Add')).toBeVisible();
});

test('content', async ({ page }) => {
  await openApp(page, { samples: ['vault'] });
  await pressButton(page, 'Vault');
  await enterDigits(page, TEST_PIN);
  await expect(getButton(page, /^Signed lease/)).toBeVisible();
  await takeScreenshot(page, 'vault-files');
  await pressButton(page, /^Signed lease/);
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await takeScreenshot(page, 'vault-pdf');
  await pressButton(page, 'More');
  await pressButton(page, 'Move to Files');
  await expect(page.getByText('Moved to Files')).toBeVisible();
  await pressControl(page, 'tab', 'Images');
  await takeScreenshot(page, 'vault-images');
});

test('saving a scan', async ({ page }) => {
  await openApp(page, { fingerprint: 'no sensor', blockedPermissions: ['camera'] });
  await pressButton(page, /^Scanner/);
  await pickFiles(page, 'Use a photo', getSamplePhotoPath('letter'));
  await pressButton(page, 'Save PDF');
  await takeScreenshot(page, 'vault-save-scan');
  await pressButton(page, 'Save to Vault');
  await enterDigits(page, TEST_PIN + TEST_PIN);
  await pressButton(page, 'Saved to Vault, Open');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Files');
  await pressButton(page, 'Lock now');
  await takeScreenshot(page, 'vault-files-locked');
});
