import type { ReadingItem, SectionContent } from '../../../../entities/reading-item';
import {
  decodeMarkup,
  hasUrlScheme,
  sanitizeCss,
  sanitizeHtml,
} from '../../../../entities/reading-markup';
import { buildDataUri, decodeUtf8, splitExtension } from '../../../../shared/lib';
import type { FileSystem } from '../../../../shared/services';
import type { DataStore } from '../../../../shared/storage';
import { BookError } from '../bookErrors';
import { MAX_CHAPTER_RESOURCE_BYTES } from '../bookLimits';
import { findBookEntry } from '../bookRepository';
import { readZipEntry } from '../zip/readZipEntry';
import type { ReadRange, ZipEntry } from '../zip/zipDirectory';
import type { ReadEntry } from './parseEpub';
import { resolveHref } from './resolveHref';

type FindEntry = (path: string) => Promise<ZipEntry | null>;

/** The result skips a missing, damaged or excess resource, so that the text is still shown. */
function createResourceReader(findEntry: FindEntry, readRange: ReadRange): ReadEntry {
  let remainingBytes = MAX_CHAPTER_RESOURCE_BYTES;
  return async path => {
    const entry = await findEntry(path);
    if (entry === null || entry.sizeBytes > remainingBytes) return null;
    remainingBytes -= entry.sizeBytes;
    try {
      return await readZipEntry(readRange, entry);
    } catch (error) {
      if (error instanceof BookError) return null;
      throw error;
    }
  };
}

/** Browsers identify a bitmap by its content, so only SVG needs its exact media type. */
function getImageMediaType(path: string): string {
  return splitExtension(path).extension.toLowerCase() === '.svg' ? 'image/svg+xml' : 'image/png';
}

function resolveLink(chapterPath: string, href: string): string {
  if (hasUrlScheme(href)) return href;
  const { path, fragment } = resolveHref(chapterPath, href);
  return `${path}#${fragment}`;
}

async function sanitizeChapter(
  source: string,
  chapterPath: string,
  readResource: ReadEntry,
): Promise<SectionContent> {
  const { html, styleSources } = await sanitizeHtml(source, {
    getLinkTarget: ({ href }) => href && resolveLink(chapterPath, href.trim()),
    async loadImage({ src = '' }) {
      if (src === '' || hasUrlScheme(src)) return src;
      const { path } = resolveHref(chapterPath, src);
      const bytes = await readResource(path);
      return bytes && buildDataUri(getImageMediaType(path), bytes);
    },
  });

  const styleSheets: string[] = [];
  for (const styleSource of styleSources) {
    if ('css' in styleSource) {
      styleSheets.push(styleSource.css);
    } else {
      const bytes = await readResource(resolveHref(chapterPath, styleSource.href).path);
      if (bytes) styleSheets.push(decodeUtf8(bytes));
    }
  }
  return { html, css: styleSheets.map(sanitizeCss).join('\n') };
}

/** Returns one spine item sanitised, with its images inlined. */
export async function loadChapter(
  fileSystem: FileSystem,
  { database, media }: DataStore,
  book: Pick<ReadingItem, 'id' | 'path'>,
  chapterPath: string,
): Promise<SectionContent> {
  const findEntry: FindEntry = path => findBookEntry(database, book.id, path);
  const entry = await findEntry(chapterPath);
  if (entry === null) throw new BookError('damaged', `chapterPath "${chapterPath}" is missing`);

  const file = await media.openFile(book.path);
  const readRange: ReadRange = (offset, length) =>
    fileSystem.readRange(file.absolutePath, offset, length);
  try {
    const source = decodeMarkup(await readZipEntry(readRange, entry));
    return await sanitizeChapter(source, chapterPath, createResourceReader(findEntry, readRange));
  } finally {
    await file.close();
  }
}
