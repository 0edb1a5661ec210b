import findLastIndex from 'lodash-es/findLastIndex';
import sumBy from 'lodash-es/sumBy';
import type { ReadingOutline } from '../../../entities/reading-item';
import type { ReaderTarget } from './readerMessages';

function sumSizes(sections: ReadingOutline['sections']): number {
  return sumBy(sections, section => section.sizeBytes);
}

/** Returns the progress through the whole item at `fraction` of one section. */
export function computeProgress(
  { sections }: ReadingOutline,
  sectionIndex: number,
  fraction: number,
): number {
  const precedingBytes = sumSizes(sections.slice(0, sectionIndex));
  return (precedingBytes + fraction * sections[sectionIndex].sizeBytes) / sumSizes(sections);
}

/** The inverse of `computeProgress`. It never returns an empty section. */
export function locateProgress(
  { sections }: ReadingOutline,
  progress: number,
): { sectionIndex: number; fraction: number } {
  let remainingBytes = progress * sumSizes(sections);
  for (const [sectionIndex, { sizeBytes }] of sections.entries()) {
    if (remainingBytes < sizeBytes) return { sectionIndex, fraction: remainingBytes / sizeBytes };
    remainingBytes -= sizeBytes;
  }
  return { sectionIndex: findLastIndex(sections, section => section.sizeBytes > 0), fraction: 1 };
}

/** Returns the index of the contents entry that covers a location, or -1 before the first. */
export function findContentsIndex(
  { contents }: ReadingOutline,
  sectionIndex: number,
  reachedFragment: string,
): number {
  const candidates = [
    findLastIndex(
      contents,
      entry => entry.sectionIndex === sectionIndex && entry.fragment === reachedFragment,
    ),
    contents.findIndex(entry => entry.sectionIndex === sectionIndex),
    findLastIndex(
      contents,
      entry => entry.sectionIndex !== null && entry.sectionIndex < sectionIndex,
    ),
  ];
  return candidates.find(index => index >= 0) ?? -1;
}

/** Resolves "path#fragment", or "#fragment" within a section. Null if no section has that path. */
export function findLinkTarget(
  { sections }: ReadingOutline,
  currentSectionIndex: number,
  href: string,
): ReaderTarget | null {
  const [path, fragment = ''] = href.split('#');
  const sectionIndex =
    path === '' ? currentSectionIndex : sections.findIndex(section => section.path === path);
  return sectionIndex < 0 ? null : { sectionIndex, fragment };
}
