import type { Page } from '@playwright/test';

export function getEditor(page: Page) {
  return page.locator('[contenteditable=true]');
}

/** Pastes into the note editor, with `dataByType` as the clipboard's content. */
export function pasteIntoEditor(page: Page, dataByType: Record<string, string>) {
  return getEditor(page).evaluate((editor, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of entries) clipboardData.setData(type, data);
    editor.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, Object.entries(dataByType));
}
