import { expect, type Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { openApp, pressButton, test } from './support/app';
import { getEditor, pasteIntoEditor } from './support/notes';

async function openNewNote(page: Page) {
  await openApp(page);
  await pressButton(page, 'Notes');
  await pressButton(page, 'Add');
  await expect(getEditor(page)).toBeFocused();
}

async function typeWithFormat(page: Page, formatName: string, text: string) {
  await pressButton(page, formatName);
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type(text);
}

function buildWebPage(origin: string) {
  return `<link rel="stylesheet" href="${origin}/link"><style>@import "${origin}/import";</style>
    <p style="background-image: url(${origin}/background)">From the <b>web</b></p>
    <p><img src="${origin}/image" srcset="${origin}/srcset 2x" width="40" height="40"></p>
    <video poster="${origin}/poster"></video><iframe src="${origin}/frame"></iframe>`;
}

test('pasted web content makes no request', async ({ page }) => {
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.setHeader('Connection', 'close').end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  try {
    await openNewNote(page);
    await pasteIntoEditor(page, { 'text/html': buildWebPage(origin) });
    await expect(getEditor(page).locator('b')).toHaveText('web');
    await pressButton(page, 'Back');
    await pressButton(page, /^From the web/);
    await expect(getEditor(page)).toContainText('From the web');

    // The control shows that the page can reach the server.
    await page.evaluate(url => {
      new Image().src = url;
    }, `${origin}/control`);
    await expect.poll(() => requestedPaths).toEqual(['/control']);
  } finally {
    server.close();
  }
});

test('a reopened note has the formats that were applied', async ({ page }) => {
  await openNewNote(page);
  await typeWithFormat(page, 'Heading', 'Plan\n');
  for (const formatName of ['Bold', 'Italic', 'Underline']) {
    await typeWithFormat(page, formatName, formatName);
    await typeWithFormat(page, formatName, '.\n');
  }
  await typeWithFormat(page, 'Bullets', 'point\n');
  await typeWithFormat(page, 'Checklist', 'task');
  await getEditor(page).getByRole('checkbox').click();
  await pressButton(page, 'Back');
  await pressButton(page, /^Plan.*task/);

  await expect(getEditor(page).locator('h2, b, i, u, li p')).toHaveText([
    'Plan',
    'Bold',
    'Italic',
    'Underline',
    'point',
    'task',
  ]);
  await expect(getEditor(page).getByRole('checkbox')).toBeChecked();
});

test('reading a note leaves the list unchanged', async ({ page }) => {
  await openApp(page, { samples: ['notes'] });
  await pressButton(page, 'Notes');
  const rows = page.getByRole('button').filter({ hasText: /\[.+\]/ });
  await expect(rows).toHaveCount(5);
  const expectedTexts = await rows.allTextContents();
  await pressButton(page, /^Coast weekend/);
  await getEditor(page).getByText('Flask', { exact: true }).click();
  await pressButton(page, 'Back');
  await expect(rows).toHaveText(expectedTexts);
});
