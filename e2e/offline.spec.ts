import { expect, type Page } from '@playwright/test';
import { SAMPLE_TEXT_BY_TOOL } from '../dev/samples/sampleTextByTool';
import { TEST_LAYER_KEY, TEST_PIN } from '../dev/testSecrets';
import {
  getButton,
  getHeading,
  openAppWithAllSamples,
  pressButton,
  pressControl,
  test,
} from './support/app';

// Opening a record runs the viewers, which handle content that could refer to a server.
const RECORD_NAME_BY_TOOL: Record<string, RegExp> = {
  Notes: /^Coast weekend/,
  Contacts: /^Amara Okafor/,
  Files: /^Tenancy agreement/,
  Images: /^IMG_2041/,
  Vault: /^Signed lease/,
  Books: /Bread at Home/,
  Articles: /\d+ min/,
  Run: /\d\skm/,
};
const VIEWING_DURATION_MS = 1000;

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function unlockTool(page: Page, title: string) {
  if (title === 'Layers') {
    await page.getByLabel('Key', { exact: true }).fill(TEST_LAYER_KEY);
    await pressButton(page, 'Open');
  }
  const pinPrompt = getVisibleText(page, 'Enter your PIN');
  await pinPrompt.or(getVisibleText(page, SAMPLE_TEXT_BY_TOOL[title])).first().waitFor();
  if (await pinPrompt.isVisible()) for (const digit of TEST_PIN) await pressButton(page, digit);
}

async function visitTool(page: Page, title: string) {
  await pressButton(page, title === 'Scanner' ? /^Scanner/ : title);
  await unlockTool(page, title);
  await expect(getVisibleText(page, SAMPLE_TEXT_BY_TOOL[title])).toBeVisible();
  // Scanner captures a page automatically.
  if (title === 'Scanner') await expect(getButton(page, /^Review/)).toBeVisible();
  if (title === 'Music') await pressButton(page, /^North Pier/);
  if (title in RECORD_NAME_BY_TOOL) {
    const row = getButton(page, RECORD_NAME_BY_TOOL[title]).first();
    await row.click();
    await expect(row).toBeHidden();
    await page.waitForTimeout(VIEWING_DURATION_MS);
    await pressButton(page, /^(Back|Close)$/);
  }
  await pressButton(page, /^(Back|Close)$/);
  if (title === 'Scanner') await pressButton(page, 'Keep for later');
  await expect(getHeading(page, 'Holdall')).toBeVisible();
}

/** A query string or a request body could carry data, so a file request has neither. */
function isPreviewFileRequest(requestLine: string, baseURL = '') {
  const localLine = requestLine.replace(baseURL, '');
  return /^GET (blob:|data:|\/app\.html(\?samples=all)?$|\/assets\/[\w.-]+$)/.test(localLine);
}

test('a tour of all 23 tools requests only the files of the preview', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requestLines: string[] = [];
  context.on('request', request => requestLines.push(`${request.method()} ${request.url()}`));
  page.on('websocket', socket => requestLines.push(`WebSocket ${socket.url()}`));

  await openAppWithAllSamples(page);
  const titles = Object.keys(SAMPLE_TEXT_BY_TOOL);
  expect(titles).toHaveLength(23);
  for (const title of titles) await test.step(title, () => visitTool(page, title));
  for (const tabName of ['Agenda', 'Settings']) {
    await pressControl(page, 'tab', tabName);
    await expect(getHeading(page, tabName)).toBeVisible();
  }

  // The image worker loads Skia, so this shows that the requests of workers are recorded too.
  expect(requestLines).toContainEqual(expect.stringMatching(/canvaskit.*\.wasm$/));
  expect(requestLines.filter(line => !isPreviewFileRequest(line, baseURL))).toEqual([]);
});
