import { formatNoteText, sanitizeNoteHtml } from './noteHtml';

it.each([
  ['an image', '<p>a<img src="data:image/png;base64,AAAA"/></p>', '<p>a</p>'],
  ['a colour', '<p><span style="color: #000">a</span></p>', '<p>a</p>'],
  ['line feeds between tags', '\n<p>a</p>\n<br>\n<p>b</p>\n', '<p>a</p><br><p>b</p>'],
  ['a link to a local file', '<p><a href="file:///a">a</a></p>', '<p><a>a</a></p>'],
  ['entities that iOS cannot read', '<p>&#233;&nbsp;&lt;&amp;</p>', '<p>é\u00a0&lt;&amp;</p>'],
])('stores a note without %s', (_name, content, expected) => {
  expect(sanitizeNoteHtml(`<html>${content}</html>`)).toBe(`<html>${expected}</html>`);
});

it('keeps every format of the toolbar', () => {
  const html =
    '<html><h2>h</h2><p><b>b</b><i>i</i><u>u</u></p><ul><li>a</li></ul>' +
    '<ul data-type="checkbox"><li checked>x</li><li>y</li></ul></html>';
  expect(sanitizeNoteHtml(html)).toBe(html);
});

it.each([
  ['<p>1 &lt; <b>2</b></p><br><p>&lt;b&gt;</p>', '1 < 2\n\n<b>'],
  ['<ul><li>a</li></ul><ol><li>b</li><li>c</li></ol>', '• a\n1. b\n2. c'],
  ['<ul data-type="checkbox"><li checked>a</li><li>b</li></ul>', '[x] a\n[ ] b'],
])('shares %s as text', (bodyHtml, expected) => {
  expect(formatNoteText({ title: 'Title', bodyHtml })).toBe(`Title\n\n${expected}`);
});
