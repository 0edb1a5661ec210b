import { buildExcerpt } from '../../../shared/lib';
import type { NoteSummary } from './note';

// A longer first line would not fit in a row's title, so the excerpt shows it too.
const MAX_TITLE_LINE_LENGTH = 48;
const CLOSING_PUNCTUATION = '.,:;!?。！？';

/** Separates list items and headings, which would otherwise read as one sentence. */
function joinLines(lines: string[]): string {
  const needsSeparator = (line: string, index: number): boolean =>
    index < lines.length - 1 && !CLOSING_PUNCTUATION.includes(line.slice(-1));
  return lines.map((line, index) => (needsSeparator(line, index) ? `${line} ·` : line)).join(' ');
}

/** Returns the texts of a list row. The first line stands in for a missing `title`. */
export function summarizeNote(
  title: string,
  plainText: string,
  searchText: string,
): Pick<NoteSummary, 'title' | 'excerpt'> {
  const lines = plainText
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  if (title !== '') return { title, excerpt: buildExcerpt(joinLines(lines), searchText) };

  const [firstLine = '', ...otherLines] = lines;
  const excerptLines = firstLine.length > MAX_TITLE_LINE_LENGTH ? lines : otherLines;
  return {
    title: buildExcerpt(firstLine, ''),
    excerpt: buildExcerpt(joinLines(excerptLines), searchText),
  };
}
