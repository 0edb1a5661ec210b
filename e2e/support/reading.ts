import { expect, type Page } from '@playwright/test';
import { openApp, pickFiles, pressButton } from './app';

export function buildPickedFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function getReaderFrame(page: Page) {
  return page.frameLocator('iframe');
}

export function waitForReader(page: Page) {
  return expect(getReaderFrame(page).locator('#holdall-content')).toBeVisible();
}

/** Imports one file into an empty tool, and opens it from the toast. */
export async function openReadingFile(
  page: Page,
  toolName: 'Books' | 'Articles',
  file: ReturnType<typeof buildPickedFile>,
) {
  await openApp(page);
  await pressButton(page, toolName);
  await pickFiles(page, 'Add', file);
  await pressButton(page, `Saved to ${toolName}, Open`);
  await waitForReader(page);
}
