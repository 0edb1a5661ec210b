import { PDFDocument } from '@cantoo/pdf-lib';
import { buildEpub } from '../../../../dev/samples/reading/buildEpub';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../../dev/testing/testPhotos';
import { listMediaPaths, openTestStore } from '../../../../dev/testing/testStore';
import { findOutline } from '../../../entities/reading-item/model/outlineRepository';
import { findReadingItem } from '../../../entities/reading-item/model/readingItemRepository';
import { CancellationError } from '../../../shared/lib';
import { loadChapter } from './epub/loadChapter';
import { storeBook } from './storeBook';

const CHAPTER_PATH = 'book/text/0.xhtml';

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  store = await openTestStore(device);
});

function buildBook(options = {}, body = '<p>Text</p>') {
  return buildEpub({ title: 'Tides', chapters: [{ title: 'One', body }], ...options });
}

function buildEncryptedBook(algorithm: string) {
  const xml = `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/></enc:EncryptedData></encryption>`;
  return buildBook({ files: { 'META-INF/encryption.xml': xml } });
}

/** Overwrites the unpacked size in the directory record of `entryName`. */
function declareSize(bytes: Uint8Array, entryName: string, sizeBytes: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf(entryName) - 22);
  return new Uint8Array(buffer);
}

async function importBook(bytes: Uint8Array, signal = new AbortController().signal) {
  await device.fileSystem.writeFile('/cache/content', bytes);
  const file = { name: 'File name.bin', absolutePath: '/cache/content', fingerprint: 'a' };
  const id = await storeBook(device, store, file, signal);
  return {
    ...(await findReadingItem(store.database, id)),
    outline: await findOutline(store.database, id),
  };
}

async function openChapter(bytes: Uint8Array) {
  return loadChapter(device.fileSystem, store, await importBook(bytes), CHAPTER_PATH);
}

describe('storeBook', () => {
  it('reads the metadata as text', async () => {
    const metadata = { title: '1984', author: 'Zoë <Ames> & Co' };
    expect(await importBook(buildBook(metadata))).toMatchObject(metadata);
  });

  it('names a book without a title after its file', async () => {
    expect((await importBook(buildBook({ title: '' }))).title).toBe('File name');
  });

  it('stores the cover', async () => {
    const book = await importBook(buildBook({ coverBytes: (await loadTestPhoto('letter')).bytes }));
    expect(book.coverPath).toMatch(/\.jpg$/);
  });

  it('imports a book whose cover is damaged', async () => {
    expect((await importBook(buildBook({ coverBytes: new Uint8Array(9) }))).coverPath).toBeNull();
  });

  it.each([
    [
      'a navigation document',
      {
        'book/text/nav.xhtml':
          '<nav epub:type="toc"><ol><li><span>Part</span><ol><li><a href="%30.xhtml#a">Caf&eacute;</a></li></ol></li></ol></nav>',
      },
    ],
    [
      'an NCX',
      {
        'book/text/nav.xhtml': null,
        'book/toc.ncx':
          '<ncx><navMap><navPoint><navLabel><text>Part</text></navLabel><navPoint><navLabel><text>Caf&#233;</text></navLabel><content src="text/0.xhtml#a"/></navPoint></navPoint></navMap></ncx>',
      },
    ],
  ])('reads nested contents from %s', async (_description, files) => {
    expect((await importBook(buildBook({ files }))).outline.contents).toEqual([
      { title: 'Part', depth: 0, sectionIndex: null, fragment: '' },
      { title: 'Café', depth: 1, sectionIndex: 0, fragment: 'a' },
    ]);
  });

  it.each([
    ['he', true],
    ['ja', false],
  ])('sets isRightToLeft for leftward pages in %s to %s', async (language, expected) => {
    expect(
      (await importBook(buildBook({ language, pageDirection: 'rtl' }))).outline.isRightToLeft,
    ).toBe(expected);
  });

  it.each(['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'])(
    'opens a book whose fonts are obfuscated with %s',
    async algorithm => {
      expect((await openChapter(buildEncryptedBook(algorithm))).html).toContain('<p>Text</p>');
    },
  );

  it.each([
    ['DRM', 'drm', buildEncryptedBook('http://www.w3.org/2001/04/xmlenc#aes128-cbc')],
    ['a parent path', 'unsafePath', buildBook({ files: { 'book/../../a': '' } })],
    ['a Windows parent path', 'unsafePath', buildBook({ files: { '..\\a': '' } })],
    ['an absolute path', 'unsafePath', buildBook({ files: { '/a': '' } })],
    ['3 GB of content', 'unpacksTooLarge', declareSize(buildBook(), 'book/style.css', 3e9)],
    ['a 30 MB chapter', 'unpacksTooLarge', declareSize(buildBook(), CHAPTER_PATH, 3e7)],
    ['an understated size', 'damaged', declareSize(buildBook(), 'book/package.opf', 10)],
    ['a truncated archive', 'damaged', buildBook().slice(0, 700)],
    ['no chapters', 'damaged', buildBook({ chapters: [] })],
    ['no container', 'unsupported', buildBook({ files: { 'META-INF/container.xml': null } })],
    ['no bytes', 'unsupported', new Uint8Array()],
  ])('rejects a file with %s as %s', async (_description, reason, bytes) => {
    await expect(importBook(bytes)).rejects.toMatchObject({ reason });
    expect(listMediaPaths(device)).toEqual([]);
  });

  it('stores nothing after a cancellation', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(importBook(buildBook(), controller.signal)).rejects.toThrow(CancellationError);
    expect(listMediaPaths(device)).toEqual([]);
  });

  it.each([
    ['Bicycle Repair', 'Bicycle Repair'],
    ['Microsoft Word - draft3.docx', 'File name'],
  ])('names a PDF titled "%s" as "%s"', async (title, expected) => {
    const pdf = await PDFDocument.create();
    pdf.setTitle(title);
    expect(await importBook(await pdf.save())).toMatchObject({ format: 'pdf', title: expected });
  });
});

describe('loadChapter', () => {
  it('inlines an image', async () => {
    const bytes = buildBook(
      { files: { 'book/a b.png': Uint8Array.of(1, 2, 3) } },
      '<img src="../a%20b.png"/>',
    );
    expect((await openChapter(bytes)).html).toContain('<img src="data:image/png;base64,AQID">');
  });

  it('shows the text around a missing image', async () => {
    expect((await openChapter(buildBook({}, '<p>a<img src="b.png"/>c</p>'))).html).toContain(
      '<p>ac</p>',
    );
  });

  it('sanitises a linked style sheet', async () => {
    expect(
      (await openChapter(buildBook({ css: 'p { font-size: 9pt; font-style: italic }' }))).css,
    ).toBe('p{font-style:italic}');
  });

  it('resolves a link to its entry name', async () => {
    const { html } = await openChapter(buildBook({}, '<a href="../notes.xhtml#n1">1</a>'));
    expect(html).toContain('data-href="book/notes.xhtml#n1"');
  });

  it('reads none of the other entries', async () => {
    const book = await importBook(
      buildBook({ files: { 'book/large.png': new Uint8Array(500_000) } }),
    );
    const readRange = jest.spyOn(device.fileSystem, 'readRange');
    const readFile = jest.spyOn(device.fileSystem, 'readFile');
    await loadChapter(device.fileSystem, store, book, CHAPTER_PATH);
    expect(readFile).not.toHaveBeenCalled();
    expect(readRange.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(1000);
  });
});
