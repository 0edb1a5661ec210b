import { collapseWhitespace } from '../../../entities/reading-markup';
import { resolveUrl } from './pageUrls';
import type { PageDocument } from './parsePageDocument';
import type { SavedPage } from './readSavedPage';

/** Holds an image's key in `imageLoaders`, since Readability rewrites src. */
export const IMAGE_ATTRIBUTE = 'data-image';

const PERMALINK_MARKS = ['#', '¶', '§'];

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
  for (const link of document.getElementsByTagName('a')) {
    const isMark = PERMALINK_MARKS.includes(link.textContent?.trim() ?? '');
    if (isMark && link.closest('h1, h2, h3, h4')) link.remove();
  }
}
