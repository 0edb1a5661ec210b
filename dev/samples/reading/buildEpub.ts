import { strToU8, zipSync, type Zippable } from 'fflate';
import escape from 'lodash-es/escape';

interface EpubOptions {
  title: string;
  author?: string;
  language?: string;
  pageDirection?: 'ltr' | 'rtl';
  chapters: { title: string; body: string }[];
  css?: string;
  coverBytes?: Uint8Array;
  /** Adds or replaces entries. Null removes one. */
  files?: Record<string, string | Uint8Array | null>;
}

const CONTAINER = `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

function buildXhtml(title: string, body: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title>${escape(title)}</title><link rel="stylesheet" href="../style.css"/></head>
<body>${body}</body></html>`;
}

function buildPackage(options: EpubOptions): string {
  const {
    title,
    author = '',
    language = 'en',
    pageDirection = 'ltr',
    chapters,
    coverBytes,
  } = options;
  const items = chapters.map(
    (_chapter, index) =>
      `<item id="c${index}" href="text/${index}.xhtml" media-type="application/xhtml+xml"/>`,
  );
  const itemRefs = chapters.map((_chapter, index) => `<itemref idref="c${index}"/>`);
  return `<package version="3.0" xmlns="http://www.idpf.org/2007/opf">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${escape(title)}</dc:title>
<dc:creator>${escape(author)}</dc:creator><dc:language>${language}</dc:language></metadata>
<manifest>${items.join('')}
<item id="nav" href="text/nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>
${coverBytes ? '<item id="cover" href="cover.jpg" media-type="image/jpeg" properties="cover-image"/>' : ''}
</manifest><spine page-progression-direction="${pageDirection}">${itemRefs.join('')}</spine></package>`;
}

/** Returns an EPUB 3 whose chapters are the entries `book/text/<index>.xhtml`. */
export function buildEpub(options: EpubOptions): Uint8Array {
  const { chapters, css = '', coverBytes = null } = options;
  const links = chapters.map(
    ({ title }, index) => `<li><a href="${index}.xhtml">${escape(title)}</a></li>`,
  );
  const files = {
    mimetype: strToU8('application/epub+zip'),
    'META-INF/container.xml': CONTAINER,
    'book/package.opf': buildPackage(options),
    'book/style.css': css,
    'book/cover.jpg': coverBytes,
    'book/text/nav.xhtml': buildXhtml(
      'Contents',
      `<nav epub:type="toc"><ol>${links.join('')}</ol></nav>`,
    ),
    ...Object.fromEntries(
      chapters.map(({ title, body }, index) => [
        `book/text/${index}.xhtml`,
        buildXhtml(title, body),
      ]),
    ),
    ...options.files,
  };

  const entries: Zippable = {};
  for (const [name, content] of Object.entries(files)) {
    if (content !== null)
      entries[name] = typeof content === 'string' ? strToU8(content) : [content, { level: 0 }];
  }
  return zipSync(entries, { mtime: '2027-01-01T12:00:00' });
}
