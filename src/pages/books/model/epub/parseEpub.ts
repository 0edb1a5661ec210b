import type { ContentsEntry, ReadingOutline } from '../../../../entities/reading-item';
import { BookError } from '../bookErrors';
import { MAX_ENTRY_BYTES } from '../bookLimits';
import { readZipEntry } from '../zip/readZipEntry';
import { readZipDirectory, type ReadRange, type ZipEntry } from '../zip/zipDirectory';
import { parseNavigation, parseNcx, type ContentsLink } from './parseContents';
import { parsePackage, type EpubPackage } from './parsePackage';
import { resolveHref } from './resolveHref';
import { findDescendants, getAttribute, parseXhtml, parseXml } from './xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const ENCRYPTION_PATH = 'META-INF/encryption.xml';
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];

/** Resolves with null if the archive has no entry at `path`. */
export type ReadEntry = (path: string) => Promise<Uint8Array | null>;

export interface Epub extends Pick<EpubPackage, 'title' | 'creators' | 'coverPath'> {
  outline: ReadingOutline;
  entries: ZipEntry[];
  readEntry: ReadEntry;
}

async function rejectDrm(readEntry: ReadEntry): Promise<void> {
  const bytes = await readEntry(ENCRYPTION_PATH);
  if (!bytes) return;
  for (const method of findDescendants(parseXml(bytes), 'encryptionmethod')) {
    const algorithm = getAttribute(method, 'Algorithm');
    if (!FONT_OBFUSCATION_ALGORITHMS.includes(algorithm)) {
      throw new BookError('drm', `content is encrypted with algorithm "${algorithm}"`);
    }
  }
}

async function readPackage(readEntry: ReadEntry): Promise<EpubPackage> {
  const container = await readEntry(CONTAINER_PATH);
  if (!container) throw new BookError('unsupported', `archive has no ${CONTAINER_PATH}`);
  const rootFile = findDescendants(parseXml(container), 'rootfile').at(0);
  const { path } = resolveHref('', getAttribute(rootFile, 'full-path'));
  const bytes = await readEntry(path);
  if (!bytes) throw new BookError('damaged', `package document "${path}" is missing`);
  return parsePackage(parseXml(bytes), path);
}

/** Reads the navigation document, or the NCX if that lists nothing. */
async function readContents(
  readEntry: ReadEntry,
  { navigationPath, ncxPath, spinePaths }: EpubPackage,
): Promise<ContentsEntry[]> {
  const sectionIndexByPath = new Map(spinePaths.map((path, index) => [path, index]));

  async function readSource(
    sourcePath: string | null,
    parseLinks: (bytes: Uint8Array) => ContentsLink[],
  ): Promise<ContentsEntry[]> {
    const bytes = sourcePath === null ? null : await readEntry(sourcePath);
    if (sourcePath === null || bytes === null) return [];
    return parseLinks(bytes)
      .filter(link => link.title !== '')
      .map(({ title, depth, href }) => {
        const { path, fragment } = resolveHref(sourcePath, href);
        const sectionIndex = href === '' ? null : (sectionIndexByPath.get(path) ?? null);
        return { title, depth, sectionIndex, fragment };
      });
  }

  const contents = await readSource(navigationPath, bytes => parseNavigation(parseXhtml(bytes)));
  return contents.length > 0 ? contents : readSource(ncxPath, bytes => parseNcx(parseXml(bytes)));
}

function listSections(
  spinePaths: string[],
  entriesByName: Map<string, ZipEntry>,
): ReadingOutline['sections'] {
  const sections = spinePaths.map(path => ({
    path,
    sizeBytes: entriesByName.get(path)?.sizeBytes ?? 0,
  }));
  if (sections.every(section => section.sizeBytes === 0)) {
    throw new BookError('damaged', `none of ${sections.length} spine items has content`);
  }
  const oversizedSection = sections.find(section => section.sizeBytes > MAX_ENTRY_BYTES);
  if (oversizedSection) {
    throw new BookError(
      'unpacksTooLarge',
      `"${oversizedSection.path}" exceeds ${MAX_ENTRY_BYTES} bytes`,
    );
  }
  return sections;
}

/** Reads the structure of an EPUB 2 or 3, and none of its chapters. Rejects with `BookError`. */
export async function parseEpub(readRange: ReadRange, fileSizeBytes: number): Promise<Epub> {
  const directory = await readZipDirectory(readRange, fileSizeBytes);
  const entriesByName = new Map(directory.map(entry => [entry.name, entry]));
  const readEntry: ReadEntry = async path => {
    const entry = entriesByName.get(path);
    return entry ? readZipEntry(readRange, entry) : null;
  };

  await rejectDrm(readEntry);
  const epubPackage = await readPackage(readEntry);
  const { title, creators, coverPath, language, isRightToLeft, spinePaths } = epubPackage;
  const sections = listSections(spinePaths, entriesByName);
  const contents = await readContents(readEntry, epubPackage);
  return {
    title,
    creators,
    coverPath,
    outline: { language, isRightToLeft, sections, contents },
    entries: [...entriesByName.values()],
    readEntry,
  };
}
