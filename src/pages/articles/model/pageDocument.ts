import { parseHTML } from 'linkedom';
import { collapseWhitespace } from '../../../entities/reading-markup';
import { resolveLink, resolveUrl } from './pageUrls';
import type { SavedPage } from './readSavedPage';

// Readability rewrites href and src through React Native's non-standard URL class, so the
// resolved addresses travel in attributes that it leaves alone.
export const LINK_ATTRIBUTE = 'data-holdall-link';
export const IMAGE_ATTRIBUTE = 'data-holdall-image';

const PERMALINK_MARKS = ['#', '¶', '§'];
const STRUCTURE_TAG = /<(?:!doctype|\/?(?:html|head|body))(?:\s[^<>]*)?>/gi;

export type PageDocument = ReturnType<typeof parseHTML>['document'];

/** HTML lets a page omit its html, head and body tags, but linkedom does not supply them. */
export function parsePageDocument(html: string): PageDocument {
  const htmlTag = /<html\s[^<>]*>/i.exec(html)?.[0] ?? '<html>';
  const bodyTag = /<body\s[^<>]*>/i.exec(html)?.[0] ?? '<body>';
  const content = html.replace(STRUCTURE_TAG, '');
  const { document } = parseHTML(`${htmlTag}<head></head>${bodyTag}${content}</body></html>`);
  const title = document.querySelector('body > title');
  if (title) document.head.append(title);
  return document;
}

export function findPageUrl(document: PageDocument): string {
  return (
    document.querySelector('link[rel="canonical"]')?.getAttribute('href') ??
    document.querySelector('meta[property="og:url"]')?.getAttribute('content') ??
    document.querySelector('base')?.getAttribute('href') ??
    ''
  );
}

/** Removes the headline and returns its text: the last h1 that `title` repeats, after any masthead. */
export function takeHeadline(document: PageDocument, title: string): string | null {
  for (const heading of [...document.querySelectorAll('h1')].reverse()) {
    const text = collapseWhitespace(heading.textContent ?? '');
    if (text !== '' && title.includes(text)) {
      heading.remove();
      return text;
    }
  }
  return null;
}

export function markLinks(document: PageDocument, pageUrl: string): void {
  for (const link of document.querySelectorAll('a')) {
    const href = link.getAttribute('href')?.trim();
    link.setAttribute(LINK_ATTRIBUTE, (href && resolveLink(href, pageUrl)) || '');
  }
}

/** Marks the images that the file holds, and removes those that would need the network. */
export function markImages(
  document: PageDocument,
  pageUrl: string,
  imageLoaders: SavedPage['imageLoaders'],
): void {
  for (const image of document.querySelectorAll('img')) {
    // A browser saves only the candidate that it showed.
    const sources = [image, ...(image.closest('picture')?.querySelectorAll('source') ?? [])];
    const address = sources
      .map(source => `${source.getAttribute('src') ?? ''} ${source.getAttribute('srcset') ?? ''}`)
      .flatMap(candidates => candidates.split(/,?\s+/).filter(Boolean))
      .map(candidate => resolveUrl(candidate, pageUrl))
      .find(candidate => imageLoaders.has(candidate));
    if (address === undefined) image.remove();
    else image.setAttribute(IMAGE_ATTRIBUTE, address);
  }
}

/** Wikipedia hides its MathML behind remote images of the same formulas. */
export function revealFormulas(document: PageDocument): void {
  for (const formula of document.querySelectorAll('span > math')) {
    formula.parentElement?.removeAttribute('style');
  }
}

/** Removes the "[edit]" and permalink marks that sites add to headings. */
export function removeHeadingControls(document: PageDocument): void {
  for (const control of document.querySelectorAll('.mw-editsection')) control.remove();
  for (const link of document.querySelectorAll('h1 a, h2 a, h3 a, h4 a')) {
    if (PERMALINK_MARKS.includes(link.textContent?.trim() ?? '')) link.remove();
  }
}
