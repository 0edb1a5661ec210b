import unescape from 'lodash-es/unescape';
import type { ContentsEntry } from '../../../entities/reading-item';
import { collapseWhitespace } from '../../../entities/reading-markup';

// Sanitised HTML escapes every other angle bracket, so these patterns match only tags.
const HEADING = /<h([1-3])([^>]*)>([^]*?)<\/h\1>/g;
const PARAGRAPH = /<p(?: [^>]*)?>([^]*?)<\/p>/g;
const TAG = /<[^>]*>/g;
// A shorter text is usually a date line, a notice or a table cell.
const MIN_EXCERPT_LENGTH = 60;

function getPlainText(sanitizedHtml: string): string {
  return collapseWhitespace(unescape(sanitizedHtml.replaceAll('<br>', ' ').replace(TAG, '')));
}

/** Returns `description` if it is long enough, or else the first paragraph that is. */
export function chooseExcerpt(description: string, sanitizedHtml: string): string {
  if (description.length >= MIN_EXCERPT_LENGTH) return description;
  const body = sanitizedHtml.slice(sanitizedHtml.indexOf('</header>'));
  for (const [, content] of body.matchAll(PARAGRAPH)) {
    const text = getPlainText(content);
    if (text.length >= MIN_EXCERPT_LENGTH) return text;
  }
  return description;
}

/** Gives each main heading of `sanitizedHtml` an anchor, and lists the headings as contents. */
export function indexHeadings(sanitizedHtml: string): { html: string; contents: ContentsEntry[] } {
  const contents: ContentsEntry[] = [];
  const html = sanitizedHtml.replace(
    HEADING,
    (heading, level: string, attributes: string, content: string) => {
      const title = getPlainText(content);
      if (title === '') return heading;
      // The first heading is the headline, which stands for the start of the article.
      const fragment = contents.length === 0 ? '' : `holdall-heading-${contents.length}`;
      contents.push({ title, depth: Number(level) - 1, sectionIndex: 0, fragment });
      return fragment === ''
        ? heading
        : `<h${level}${attributes}><span id="${fragment}"></span>${content}</h${level}>`;
    },
  );
  return { html, contents: contents.length > 1 ? contents : [] };
}
