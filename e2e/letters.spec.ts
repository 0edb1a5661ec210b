import { expect, type Page } from '@playwright/test';
import {
  downloadFile,
  getButton,
  getHeading,
  openApp,
  pickFiles,
  pressButton,
  pressControl,
  test,
} from './support/app';
import { updatePreviewSettings } from './support/device';
import { buildCameraSource, waitForText } from './support/letters';

const BODY = 'The key is under the blue pot.';

/** Points the camera of `scannerPage` at a screenshot of the card on `ownerPage`. */
async function scanCard(scannerPage: Page, ownerPage: Page) {
  const codeImage = await ownerPage.getByRole('img', { name: 'Your card’s code' }).screenshot();
  await updatePreviewSettings(scannerPage, { cameraSource: await buildCameraSource(codeImage) });
  await pressButton(scannerPage, 'Scan their card');
  await expect(getHeading(scannerPage, 'Card saved')).toBeVisible();
  await pressButton(scannerPage, 'Show my card');
}

test('acceptance check 3: two phones swap cards from their screens, then a letter', async ({
  page: phoneA,
  browser,
}) => {
  const phoneB = await browser.newPage();
  for (const phone of [phoneA, phoneB]) {
    await openApp(phone);
    await pressButton(phone, 'Letters');
    await pressControl(phone, 'tab', 'My card');
  }
  await scanCard(phoneA, phoneB);
  await scanCard(phoneB, phoneA);

  await pressControl(phoneA, 'tab', 'Sent');
  await pressButton(phoneA, 'Write a letter');
  await phoneA.getByLabel('Your letter').fill(BODY);
  const download = await downloadFile(phoneA, 'Seal & share');

  await pressControl(phoneB, 'tab', 'Inbox');
  await pickFiles(phoneB, 'Open a letter', await download.path());
  await pressButton(phoneB, 'Saved to Letters, Open');
  await expect(getButton(phoneB, 'Reply')).toBeVisible();
  await waitForText(phoneB, BODY);
  await phoneB.close();
});
