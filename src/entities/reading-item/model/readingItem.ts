import type { RouteTarget } from '../../../shared/navigation';

export type ReadingKind = 'book' | 'article';

export interface ReadingPosition {
  /** The spine item of an EPUB, or the page of a PDF. An article has one section. */
  sectionIndex: number;
  /** Characters from the start of the section, so it is independent of the layout. */
  textOffset: number;
  /** 0..1, over the whole item. */
  progress: number;
}

export interface ReadingItem extends Omit<ReadingPosition, 'progress'> {
  id: string;
  format: 'epub' | 'pdf' | 'html';
  title: string;
  author: string | null;
  siteName: string | null;
  excerpt: string | null;
  /** The unchanged book file, or an article's sanitised HTML. */
  path: string;
  coverPath: string | null;
  readingMinutes: number | null;
  /** Null until the item is first opened. */
  progress: number | null;
}

export interface Bookmark extends ReadingPosition {
  id: string;
  /** The first words at the position. Empty for a PDF. */
  excerpt: string;
}

export interface ContentsEntry {
  title: string;
  depth: number;
  /** Null for a heading that links nowhere. */
  sectionIndex: number | null;
  /** An element id in the section, or empty for its start. */
  fragment: string;
}

export interface ReadingOutline {
  /** A BCP 47 tag, or empty. */
  language: string;
  isRightToLeft: boolean;
  /** In reading order. `sizeBytes` weights a section's share of the progress. */
  sections: { path: string; sizeBytes: number }[];
  contents: ContentsEntry[];
}

/** Both parts are sanitised. */
export interface SectionContent {
  html: string;
  css: string;
}

/** A temporary copy of a picked file, which an importer may move. */
export interface ReadingFile {
  name: string;
  absolutePath: string;
  fingerprint: string;
}

export function getReaderRoute(kind: ReadingKind, itemId: string): RouteTarget {
  return { name: kind === 'book' ? 'BookReader' : 'ArticleReader', params: { itemId } };
}

/** Rounds down, so that 100 means the very end. */
export function getPercentRead(progress: number): number {
  // The first rounding removes floating-point error: 0.29 * 100 is just below 29.
  return Math.floor(Math.round(progress * 1e6) / 1e4);
}
