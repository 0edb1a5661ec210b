import { Readability } from '@mozilla/readability';
import escape from 'lodash-es/escape';
import type { ContentsEntry } from '../../../entities/reading-item';
import { collapseWhitespace, sanitizeHtml } from '../../../entities/reading-markup';
import { yieldToEventLoop } from '../../../shared/lib';
import { ArticleError } from './articleErrors';
import { estimateReadingMinutes } from './estimateReadingMinutes';
import { chooseExcerpt, indexHeadings } from './articleStructure';
import {
  findPageUrl,
  IMAGE_ATTRIBUTE,
  markImages,
  removeHeadingControls,
  revealFormulas,
  takeHeadline,
} from './pageDocument';
import { getSiteName, resolveLink } from './pageUrls';
import { LINK_ATTRIBUTE, parsePageDocument } from './parsePageDocument';
import type { SavedPage } from './readSavedPage';

// A page can show one saved image any number of times, and each use is inlined.
const MAX_IMAGE_TEXT_LENGTH = 32_000_000;

interface Article {
  title: string;
  author: string | null;
  siteName: string | null;
  excerpt: string;
  readingMinutes: number;
  /** Sanitised, with its images inlined. */
  html: string;
  contents: ContentsEntry[];
}

async function sanitizeArticle(
  source: string,
  { url, imageLoaders }: SavedPage,
  signal?: AbortSignal,
): Promise<string> {
  let imageTextLength = 0;
  const { html } = await sanitizeHtml(source, {
    signal,
    getLinkTarget(attributes) {
      const href = attributes[LINK_ATTRIBUTE]?.trim();
      return (href && resolveLink(href, url)) ?? undefined;
    },
    async loadImage(attributes) {
      if (imageTextLength > MAX_IMAGE_TEXT_LENGTH) return null;
      const address = attributes[IMAGE_ATTRIBUTE];
      const dataUri = (address && imageLoaders.get(address)?.()) || null;
      imageTextLength += dataUri?.length ?? 0;
      return dataUri;
    },
  });
  return html;
}

/** Reduces `page` to its main text and the images that the file holds. */
export async function extractArticle(
  page: SavedPage,
  fallbackTitle: string,
  signal?: AbortSignal,
): Promise<Article> {
  const document = await parsePageDocument(page.html, signal);
  await yieldToEventLoop(signal);
  removeHeadingControls(document);
  const pageUrl = page.url || findPageUrl(document);
  const titleElement = document.querySelector('head > title') ?? document.querySelector('h1');
  const title = collapseWhitespace(titleElement?.textContent ?? '') || fallbackTitle;
  const headline = takeHeadline(document, title) ?? title;
  markImages(document, pageUrl, page.imageLoaders);
  revealFormulas(document);

  await yieldToEventLoop(signal);
  const result = new Readability(document).parse();
  await yieldToEventLoop(signal);
  const text = collapseWhitespace(result?.textContent ?? '');
  if (!result || text === '') throw new ArticleError('noText', `page "${title}" has no text`);

  const author = collapseWhitespace(result.byline ?? '') || null;
  const siteName = getSiteName(pageUrl);
  const source = `<article lang="${escape(result.lang ?? '')}" dir="${escape(result.dir ?? 'auto')}">
    <header>
      <p class="holdall-caption">${escape([siteName, author].filter(Boolean).join(' · '))}</p>
      <h1>${escape(headline)}</h1>
    </header>${result.content}</article>`;
  const html = await sanitizeArticle(source, { ...page, url: pageUrl }, signal);
  await yieldToEventLoop(signal);
  return {
    title,
    author,
    siteName,
    excerpt: chooseExcerpt(collapseWhitespace(result.excerpt ?? ''), html) || text,
    readingMinutes: estimateReadingMinutes(text),
    ...indexHeadings(html),
  };
}
