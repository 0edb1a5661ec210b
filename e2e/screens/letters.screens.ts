import { openApp, pickFiles, pressButton, pressControl, test } from '../support/app';
import { updatePreviewSettings } from '../support/device';
import { buildCodeCameraSource, waitForText } from '../support/letters';
import { takeScreenshot } from '../support/screenshots';

const CARD = { v: 1, label: 'Mei’s phone', pk: 'fzqRwgtu1FiT0mYkq3XhF2Zt9cPdLw8uVbNs4eRjK1o=' };

test('no letters', async ({ page }) => {
  await openApp(page, { blockedPermissions: ['camera'] });
  await pressButton(page, 'Letters');
  await takeScreenshot(page, 'letters-inbox-empty');
  await pressControl(page, 'tab', 'Sent');
  await takeScreenshot(page, 'letters-sent-empty');
  await pressButton(page, 'Write a letter');
  await takeScreenshot(page, 'letters-compose-no-people');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'People');
  await takeScreenshot(page, 'letters-people-empty');
  await pressButton(page, 'Scan their card');
  await takeScreenshot(page, 'letters-camera-denied');
});

test('letters', async ({ page }) => {
  await openApp(page, { samples: ['letters'] });
  await pressButton(page, 'Letters');
  await takeScreenshot(page, 'letters-inbox');
  await pressButton(page, /^Amara/);
  await takeScreenshot(page, 'letters-reader');
  await pressButton(page, 'Back');
  await pressButton(page, /^Not opened/);
  await takeScreenshot(page, 'letters-failed');
  await pressButton(page, 'Back');
  const buffer = Buffer.from(JSON.stringify({ v: 1, from: CARD.pk, nonce: '', box: '' }));
  await pickFiles(page, 'Open a letter', { name: 'Letter.letter', mimeType: '', buffer });
  await waitForText(page, '1 file was not imported');
  await takeScreenshot(page, 'letters-refused');
  await pressButton(page, 'OK');

  await pressControl(page, 'tab', 'Sent');
  await takeScreenshot(page, 'letters-sent');
  await pressButton(page, /^Jonas/);
  await takeScreenshot(page, 'letters-reader-sent');
  await pressButton(page, 'Back');
  await pressButton(page, /^Amara/);
  await takeScreenshot(page, 'letters-compose');
  await pressButton(page, 'To, Amara');
  await takeScreenshot(page, 'letters-recipient');
  await pressControl(page, 'radio', /^Amara/);
  await pressButton(page, 'Back');

  await pressControl(page, 'tab', 'People');
  await takeScreenshot(page, 'letters-people');
  await pressButton(page, /^Grandma/);
  await takeScreenshot(page, 'letters-person-menu');
  await pressButton(page, 'Remove');
  await takeScreenshot(page, 'letters-remove');
});

test('cards', async ({ page }) => {
  await openApp(page, { cameraSource: await buildCodeCameraSource('https://example.com') });
  await pressButton(page, 'Letters');
  await pressControl(page, 'tab', 'My card');
  await takeScreenshot(page, 'letters-card');
  await pressButton(page, 'Scan their card');
  await waitForText(page, 'That code is not a Holdall card.');
  await takeScreenshot(page, 'letters-scan-refused');
  const cameraSource = await buildCodeCameraSource(JSON.stringify(CARD));
  await updatePreviewSettings(page, { cameraSource });
  await waitForText(page, CARD.label);
  await takeScreenshot(page, 'letters-card-saved');
  await pressButton(page, `Rename ${CARD.label}`);
  await takeScreenshot(page, 'letters-rename');
});

test('a card without its secret key', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Letters');
  await pressControl(page, 'tab', 'My card');
  await waitForText(page, 'My phone');
  await pressControl(page, 'tab', 'People');
  const session = await page.context().newCDPSession(page);
  await session.send('IndexedDB.clearObjectStore', {
    securityOrigin: new URL(page.url()).origin,
    databaseName: 'keychain',
    objectStoreName: 'items',
  });
  await pressControl(page, 'tab', 'My card');
  await waitForText(page, 'Make a new card');
  await takeScreenshot(page, 'letters-key-unavailable');
  await pressButton(page, 'Make a new card');
  await takeScreenshot(page, 'letters-replace-card');
  await pressButton(page, 'Replace');
  await waitForText(page, 'My phone');
});
