import { expect, type Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildEpub } from '../dev/samples/reading/buildEpub';
import { HISTORY_OF_MAPS } from '../dev/samples/reading/sampleTexts';
import { getButton, getHeading, pressButton, test as base } from './support/app';
import { buildPickedFile, getReaderFrame, openReadingFile, waitForReader } from './support/reading';

// Longer than the refresh delay in `buildRemoteMarkup`, and than the reader's autosave interval.
const SETTLE_DURATION_MS = 1500;

const test = base.extend<{ server: { url: string; connectionCount: number } }>({
  server: async ({ page }, runTest) => {
    const httpServer = createServer((_request, response) => response.end('ok'));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const server = {
      url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
      connectionCount: 0,
    };
    httpServer.on('connection', () => server.connectionCount++);
    await runTest(server);

    // Shows that the browser can reach the server, and that its connections are counted.
    await page.goto(server.url);
    expect(server.connectionCount).toBeGreaterThan(0);
    httpServer.closeAllConnections();
    httpServer.close();
  },
});

function buildRemoteMarkup(url: string) {
  const script = `document.title = 'ran'; fetch('${url}/script')`;
  return `<meta http-equiv="refresh" content="1; url=${url}/refresh"/><base href="${url}/"/>
    <link rel="preconnect" href="${url}"/><link rel="prefetch" href="${url}/prefetch"/>
    <link rel="stylesheet" href="${url}/sheet.css"/>
    <style>@import url(${url}/import.css); p { background: url(${url}/background.png) }</style>
    <script src="${url}/script.js"></script><script>${script}</script>
    <p onclick="${script}" style="background: url(${url}/inline.png)">The harbour was quiet.</p>
    <p>${'Nothing moved on the water, and nobody called. '.repeat(12)}
    <a href="${url}/link" ping="${url}/ping">Timetable</a>
    <img src="${url}/image.png" srcset="${url}/image-2x.png 2x" onerror="${script}"/></p>
    <picture><source srcset="${url}/picture.webp"/><img src="relative.png"/></picture>
    <svg onload="${script}"><image href="${url}/svg.png"/></svg>
    <svg><script>${script}</script><use href="${url}/use.svg#a"/></svg>
    <iframe src="${url}/frame"></iframe><object data="${url}/object"></object><embed src="${url}/embed"/>
    <video src="${url}/video" poster="${url}/poster.png" autoplay=""></video><audio src="${url}/audio"></audio>
    <table background="${url}/table.png"><tr><td>Cell</td></tr></table>
    <form action="${url}/form"><input type="image" src="${url}/input.png"/></form>`;
}

const FILE_BUILDERS = {
  Articles: (body: string) =>
    buildPickedFile('page.html', `<title>Harbour</title><article>${body}</article>`),
  Books: (body: string) =>
    buildPickedFile(
      'book.epub',
      buildEpub({ ...HISTORY_OF_MAPS, chapters: [{ title: 'One', body }] }),
    ),
};

for (const toolName of ['Articles', 'Books'] as const) {
  test(`a file in ${toolName} makes no connection`, async ({ page, server }) => {
    await openReadingFile(page, toolName, FILE_BUILDERS[toolName](buildRemoteMarkup(server.url)));
    const frame = getReaderFrame(page);
    await frame.getByText('The harbour was quiet.').click();
    await frame.getByRole('link', { name: 'Timetable' }).click();
    await expect(getHeading(page, 'Open this link outside Holdall?')).toBeVisible();
    await pressButton(page, 'Cancel');
    await page.waitForTimeout(SETTLE_DURATION_MS);

    expect(await frame.locator('body').evaluate(() => document.title)).toBe('');
    expect(server.connectionCount).toBe(0);
  });
}

/** Opens one long paragraph, and scrolls until the returned sentence starts in the top line. */
async function scrollToSentence(page: Page) {
  const sentences = Array.from(
    { length: 300 },
    (_value, index) => `<span>Buoy${index}</span> marks the edge of the channel.`,
  );
  await openReadingFile(page, 'Books', FILE_BUILDERS.Books(`<p>${sentences.join(' ')}</p>`));
  const sentence = getReaderFrame(page).getByText('Buoy150', { exact: true });
  await sentence.evaluate(element => element.scrollIntoView());
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return sentence;
}

function getLineIndex(element: Element) {
  const { top, height } = element.getBoundingClientRect();
  return Math.floor((top + height / 2) / parseFloat(getComputedStyle(element).lineHeight));
}

test('returns to the same sentence after a restart', async ({ page }) => {
  const sentence = await scrollToSentence(page);
  await page.goto('/app.html');
  await pressButton(page, 'Books');
  await pressButton(page, /^Keep reading/);
  await waitForReader(page);
  expect(await sentence.evaluate(getLineIndex)).toBe(0);
});

test('keeps the sentence when the text size overrides the size that the book fixes', async ({
  page,
}) => {
  const sentence = await scrollToSentence(page);
  await pressButton(page, 'Text settings');
  // Playwright cannot intercept a click that misses the opening sheet and lands in the frame.
  await expect(getButton(page, 'Increase Text size')).toBeInViewport({ ratio: 1 });
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await pressButton(page, 'Increase Text size');
  await expect(sentence).toHaveCSS('font-size', '26px');
  // The words before it in the former top line can now fill a line of their own.
  expect([0, 1]).toContain(await sentence.evaluate(getLineIndex));
});

test('returns from a footnote in another chapter', async ({ page }) => {
  const filler = '<p>The tide came in, and the tide went out.</p>'.repeat(60);
  const chapters = [
    { title: 'Text', body: `${filler}<p>Sand.<a href="1.xhtml#note">1</a></p>${filler}` },
    { title: 'Notes', body: `${filler}<aside id="note" hidden="">Or shell.</aside>` },
  ];
  await openReadingFile(
    page,
    'Books',
    buildPickedFile('book.epub', buildEpub({ title: 'Tides', chapters })),
  );
  const frame = getReaderFrame(page);
  await frame.getByRole('link').click();
  await expect(frame.getByText('Or shell.')).toBeInViewport();
  await pressButton(page, 'Back to where I was');
  await expect(frame.getByRole('link')).toBeInViewport();
});

test('continues with the next chapter', async ({ page }) => {
  await openReadingFile(page, 'Books', buildPickedFile('book.epub', buildEpub(HISTORY_OF_MAPS)));
  await getReaderFrame(page).getByRole('button', { name: 'Continue' }).click();
  await expect(getReaderFrame(page).getByRole('heading', { name: 'The Tin Box' })).toBeInViewport();
});
