import { buildSamplePage, SAMPLE_PAGES } from '../../../../dev/samples/reading/sampleTexts';
import { CancellationError, encodeUtf8 } from '../../../shared/lib';
import { FileTooLargeError } from '../../../shared/storage';
import { MAX_TAG_COUNT } from './articleLimits';
import { estimateReadingMinutes } from './estimateReadingMinutes';
import { extractArticle } from './extractArticle';
import { resolveLink } from './pageUrls';
import { readSavedPage } from './readSavedPage';

const MHTML = `From: <Saved by Blink>
Content-Type: multipart/related;
\ttype="text/html";
\tboundary="----Boundary----"

------Boundary----
Content-Type: text/html; charset=windows-1251
Content-Transfer-Encoding: quoted-printable
Content-Location: https://www.news.example/sea/tides

<title>=CC=EE=F0=E5</title><p>High wa=
ter<img src=3D"/chart.png"></p>
------Boundary----
Content-Type: image/png
Content-Transfer-Encoding: base64
Content-Location: https://www.news.example/chart.png

AQ
ID
------Boundary------
`;

async function extract(text: string, encoding: BufferEncoding = 'utf8', fileName = 'page.html') {
  return extractArticle(
    readSavedPage(fileName, new Uint8Array(Buffer.from(text, encoding))),
    'page',
  );
}

it('reads the details of a page', async () => {
  expect(await extract(buildSamplePage(SAMPLE_PAGES[2]))).toMatchObject({
    title: 'The night train is back',
    author: 'Noor Castellan',
    siteName: 'railways.example',
    excerpt: expect.stringMatching(/^You fall asleep/),
  });
});

it('leaves out the navigation of the site', async () => {
  expect((await extract(buildSamplePage(SAMPLE_PAGES[2]))).html).not.toContain('Home');
});

it.each([
  ['<meta charset="windows-1251"><title>\xcc\xee\xf0\xe5</title><p>a', 'latin1', 'Море'],
  [
    '<META HTTP-EQUIV=Content-Type CONTENT="text/html; charset=Shift_JIS"><TITLE>\x8a\x43</TITLE><P>a',
    'latin1',
    '海',
  ],
  ['<!-- <meta charset="koi8-r"> --><title>Café</title><p>a', 'utf8', 'Café'],
  ['\ufeff<title>Café</title><p>a', 'utf16le', 'Café'],
  ['Only text', 'utf8', 'page'],
])('reads the title of %j', async (text, encoding, expected) => {
  expect((await extract(text, encoding)).title).toBe(expected);
});

it('keeps only embedded images', async () => {
  const { html } = await extract(
    '<p>a<img src="data:image/png;base64,AQID"><img src="https://example.invalid/b.png"></p>',
  );
  expect(html.match(/<img[^>]*>/g)).toEqual(['<img src="data:image/png;base64,AQID">']);
});

it.each(['\n', '\r\n', '\r'])('reads extensionless MHTML with %j line ends', async lineEnd => {
  expect(await extract(MHTML.replaceAll('\n', lineEnd), 'utf8', 'Tides')).toMatchObject({
    title: 'Море',
    siteName: 'news.example',
    html: expect.stringMatching(/High water<img src="data:image\/png;base64,AQ\s+ID">/),
  });
});

it('keeps markup in a title as text', async () => {
  expect((await extract('<title>The &lt;b&gt; tag</title><p>a')).html).toContain(
    '<h1>The &lt;b&gt; tag</h1>',
  );
});

it('keeps the text after an attribute that mentions a script tag', async () => {
  const { html } = await extract('<meta name="description" content="The <script> tag"><p>Text</p>');
  expect(html).toContain('<p>Text</p>');
});

it('reads a link whose attribute name is in capitals', async () => {
  const { html } = await extract('<P>See <A HREF="https://news.example/">this</A>');
  expect(html).toContain('data-href="https://news.example/"');
});

it('keeps the capitals in the attribute names of a drawing', async () => {
  const { html } = await extract('<p>Chart <svg viewBox="0 0 9 9"><path d="M0 0"/></svg>');
  expect(atob(/base64,([^"]+)/.exec(html)[1])).toContain('viewBox="0 0 9 9"');
});

it('reads the author from JSON-LD', async () => {
  const metadata = {
    '@context': 'https://schema.org',
    '@type': 'Article',
    author: { name: 'Noor' },
  };
  const script = `<script type="application/ld+json">${JSON.stringify(metadata)}</script>`;
  expect((await extract(`${script}<p>Text`)).author).toBe('Noor');
});

it('can be cancelled by a timer while it runs', async () => {
  const controller = new AbortController();
  const page = readSavedPage('page.html', encodeUtf8(buildSamplePage(SAMPLE_PAGES[2])));
  setTimeout(() => controller.abort(), 0);
  await expect(extractArticle(page, 'page', controller.signal)).rejects.toThrow(CancellationError);
});

it('lists the headings as contents', async () => {
  const { contents } = await extract(
    '<title>Tides</title><p>a</p><h2>Ebb &amp; <i>flow</i><a href="#ebb">¶</a></h2><p>b</p>',
  );
  expect(contents.map(entry => entry.title)).toEqual(['Tides', 'Ebb & flow']);
});

it.each([
  ['page.html', '<title>App</title><div id="root"></div><script>run()</script>', 'noText'],
  ['page.html', '', 'noText'],
  ['page.html', 'PK\x03\x04\0\0', 'unsupported'],
  ['book.pdf', '%PDF-1.7', 'unsupported'],
])('rejects %s holding %j as %s', async (fileName, text, reason) => {
  await expect(extract(text, 'utf8', fileName)).rejects.toMatchObject({ reason });
});

it('rejects markup above the limit', async () => {
  await expect(extract('<br>'.repeat(MAX_TAG_COUNT))).rejects.toThrow(FileTooLargeError);
});

it.each([
  ['#caf%C3%A9', '#café'],
  ['https://news.example/sea/tides#note', '#note'],
  ['waves', 'https://news.example/sea/waves'],
  ['/about', 'https://news.example/about'],
  ['//other.example/', 'https://other.example/'],
  ['#', null],
])('resolves the link %s to %s', (href, expected) => {
  expect(resolveLink(href, 'https://news.example/sea/tides')).toBe(expected);
});

it.each([
  ['word ', 1, 1],
  ['word ', 2300, 10],
  ['海', 4000, 10],
])('estimates "%s" repeated %i times as %i minutes', (text, count, expected) => {
  expect(estimateReadingMinutes(text.repeat(count))).toBe(expected);
});
