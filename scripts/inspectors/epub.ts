import { readFile } from 'node:fs/promises';
import { parseEpub } from '../../src/pages/books/model/epub/parseEpub';

export const EXTENSIONS = ['.epub'];

export async function inspectFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  const { title, creators, coverPath, outline } = await parseEpub(
    async (offset, length) => bytes.subarray(offset, offset + length),
    bytes.length,
  );
  return {
    title,
    author: creators.at(0) ?? null,
    creators,
    language: outline.language,
    isRightToLeft: outline.isRightToLeft,
    coverPath,
    spineCount: outline.sections.length,
    contentsCount: outline.contents.length,
    contentsLinkCount: outline.contents.filter(entry => entry.sectionIndex !== null).length,
    contentsTopLevelCount: outline.contents.filter(entry => entry.depth === 0).length,
    spinePaths: outline.sections.map(section => section.path),
  };
}
