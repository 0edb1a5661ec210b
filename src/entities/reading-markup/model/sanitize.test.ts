import fc from 'fast-check';
import { decodePercentEscapes } from './encodings';
import { SLICE_LENGTH } from './parseInSlices';
import { sanitizeCss } from './sanitizeCss';
import { sanitizeHtml } from './sanitizeHtml';

async function sanitize(source: string) {
  const { html } = await sanitizeHtml(source, {
    loadImage: async ({ src }) => src,
    getLinkTarget: ({ href }) => href,
  });
  return html;
}

describe('sanitizeHtml', () => {
  it.each([
    ['a script', '<p>a<script>run()</script></p>', '<p>a</p>'],
    ['an event handler', '<p onclick="run()">a</p>', '<p>a</p>'],
    ['a frame', '<iframe src="https://example.invalid">b</iframe>a', 'a'],
    ['a refresh', '<meta http-equiv="refresh" content="0">a', 'a'],
    ['a preconnect', '<link rel="preconnect" href="https://example.invalid">a', 'a'],
    ['a remote image', '<img src="https://example.invalid/a.png">a', 'a'],
    [
      'a URL in a style',
      '<p style="list-style:url(a.png);float:left">a</p>',
      '<p style="float:left">a</p>',
    ],
    ["the reader's own attributes", '<p data-event="next" data-href="b">a</p>', '<p>a</p>'],
    [
      'only the tag of a self-closing script',
      '<title/><script src="a"/><p>a &amp; b</p>',
      '<p>a &amp; b</p>',
    ],
  ])('removes %s', async (_description, source, expected) => {
    expect(await sanitize(source)).toBe(expected);
  });

  it('moves the target of a link out of href', async () => {
    expect(await sanitize('<a href="#n" name="r">1</a>')).toBe(
      '<a id="r" data-href="#n" role="link" tabindex="0">1</a>',
    );
  });

  it('keeps the direction of the body', async () => {
    expect(await sanitize('<body dir="rtl">שלום</body>')).toBe('<div dir="rtl">שלום</div>');
  });

  it('unwraps a bitmap from an SVG cover page', async () => {
    const source = '<svg><image xlink:href="data:image/png;base64,AA=="/></svg>';
    expect(await sanitize(source)).toBe('<img src="data:image/png;base64,AA==">');
  });

  it('turns an inline drawing into an image', async () => {
    const [, base64] = /base64,([^"]+)/.exec(
      await sanitize('<p>a</p><svg><path d="M0 0"/></svg>b'),
    );
    expect(atob(base64)).toBe('<svg xmlns="http://www.w3.org/2000/svg"><path d="M0 0"/></svg>');
  });

  it('keeps a style sheet that spans two slices whole', async () => {
    const css = `p {${' '.repeat(SLICE_LENGTH)}float: left }`;
    expect((await sanitizeHtml(`<style>${css}</style>`, {})).styleSources).toEqual([{ css }]);
  });

  it('decodes an entity that spans two slices', async () => {
    expect((await sanitize(`${' '.repeat(SLICE_LENGTH - 3)}&eacute;`)).trim()).toBe('é');
  });

  it('writes only allowed tags for any malformed markup', async () => {
    const token = fc.constantFrom(
      ...'<p|<script|<svg|<math|<style|<img|</|script|>|/>|"| id="| onload=| src=x|<!--|-->|<![CDATA[|&lt;|&quot;'.split(
        '|',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(token, { maxLength: 30, size: 'max' }), async tokens => {
        const html = await sanitize(tokens.join(''));
        expect(
          html.replace(/<\/?(p|math|img)( id="[^"<>]*"| src="data:[^"<>]*")*>/g, ''),
        ).not.toMatch(/[<>]/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('sanitizeCss', () => {
  it.each([
    ['p { font-size: 11px !important; color: red; font-style: italic }', 'p{font-style:italic}'],
    ['p { font-size: small } h1 { font-size: 150% }', 'h1{font-size:150%}'],
    ['@import "a.css"; /* { */ .a > b { text-align: center }', '.a > b{text-align:center}'],
    ['@media print { p { display: none } } @page { margin: 0 } i { float: left }', 'i{float:left}'],
    ['</style><b> { float: left }', ''],
  ])('reduces %s to "%s"', (css, expected) => {
    expect(sanitizeCss(css)).toBe(expected);
  });
});

it('keeps a percent sign that starts no escape', () => {
  expect(decodePercentEscapes('100% caf%C3%A9')).toBe('100% café');
});
