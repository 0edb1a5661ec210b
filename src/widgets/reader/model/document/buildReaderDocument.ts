import escape from 'lodash-es/escape';
import type { ReadingOutline, SectionContent } from '../../../../entities/reading-item';
import { BOOK_CSS, READER_CSS } from './readerCss';
import { READER_SCRIPT } from './readerScript';

interface ReaderDocumentOptions {
  outline: ReadingOutline;
  sectionIndex: number;
  isBook: boolean;
  /** Random base64 text that authorises the reader's script. */
  nonce: string;
  labels: { previous: string; next: string };
}

function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    'img-src data:',
    "style-src 'unsafe-inline'",
    `script-src 'nonce-${nonce}'`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** The wrappers are custom elements, so that a book's rules for `div` do not reach them. */
export function buildReaderDocument(
  { html, css }: SectionContent,
  { outline, sectionIndex, isBook, nonce, labels }: ReaderDocumentOptions,
): string {
  const fragments = outline.contents
    .filter(entry => entry.sectionIndex === sectionIndex && entry.fragment !== '')
    .map(entry => entry.fragment);
  const buildButton = (event: keyof typeof labels): string =>
    `<button data-event="${event}">${escape(labels[event])}</button>`;

  return `<!doctype html>
<html lang="${escape(outline.language)}"><head>
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(nonce)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${READER_CSS}${isBook ? BOOK_CSS : ''}</style>
<style>${css}</style>
</head><body>
${sectionIndex > 0 ? buildButton('previous') : ''}
<holdall-page id="holdall-page" data-fragments="${escape(JSON.stringify(fragments))}">
<holdall-content id="holdall-content" dir="${outline.isRightToLeft ? 'rtl' : 'auto'}">${html}</holdall-content>
${sectionIndex < outline.sections.length - 1 ? buildButton('next') : ''}
</holdall-page>
<script nonce="${nonce}">${READER_SCRIPT}</script>
</body></html>`;
}
