import { insertOutline, insertReadingItem, type ReadingFile } from '../../../entities/reading-item';
import type { JpegOptions } from '../../../shared/imaging/types';
import { decodeUtf8, splitExtension, throwIfCancelled } from '../../../shared/lib';
import { ImageDecodeError, type ImageProcessor, type Services } from '../../../shared/services';
import { runWithMediaRollback, type DataStore } from '../../../shared/storage';
import { BookError } from './bookErrors';
import { insertBookEntries } from './bookRepository';
import { parseEpub, type Epub } from './epub/parseEpub';
import { readCoverImage } from './epub/readCoverImage';
import { readPdfDetails } from './readPdfDetails';
import type { ReadRange } from './zip/zipDirectory';

const COVER_OPTIONS: JpegOptions = { maxPixelCount: 240_000, jpegQuality: 80 };
// A PDF's signature may follow other bytes.
const SIGNATURE_SEARCH_BYTES = 1024;

async function detectFormat(readRange: ReadRange): Promise<'epub' | 'pdf'> {
  const prefix = decodeUtf8(await readRange(0, SIGNATURE_SEARCH_BYTES));
  if (prefix.startsWith('PK')) return 'epub';
  if (prefix.includes('%PDF-')) return 'pdf';
  // Shops and libraries hand out an Adobe .acsm licence in place of the book.
  if (prefix.includes('<fulfillmentToken')) throw new BookError('drm', 'file is an ACSM token');
  throw new BookError('unsupported', 'file has neither a ZIP nor a PDF signature');
}

/** Returns null if the book has no readable cover. The shelf then draws one. */
async function renderCover(imageProcessor: ImageProcessor, epub: Epub): Promise<Uint8Array | null> {
  try {
    const imageBytes = await readCoverImage(epub);
    return imageBytes && (await imageProcessor.resizeImage(imageBytes, COVER_OPTIONS)).bytes;
  } catch (error) {
    if (error instanceof ImageDecodeError || error instanceof BookError) return null;
    throw error;
  }
}

/** Moves an EPUB or PDF into `store` unchanged, and returns the new item's id. */
export async function storeBook(
  { clock, fileSystem, imageProcessor }: Pick<Services, 'clock' | 'fileSystem' | 'imageProcessor'>,
  store: DataStore,
  { name, absolutePath, fingerprint }: ReadingFile,
  signal: AbortSignal,
): Promise<string> {
  const readRange: ReadRange = (offset, length) =>
    fileSystem.readRange(absolutePath, offset, length);
  const sizeBytes = await fileSystem.getFileSize(absolutePath);
  const format = await detectFormat(readRange);
  const epub = format === 'epub' ? await parseEpub(readRange, sizeBytes) : null;
  const pdf = format === 'pdf' ? await readPdfDetails(readRange, sizeBytes) : null;
  const coverBytes = epub && (await renderCover(imageProcessor, epub));
  throwIfCancelled(signal);

  return runWithMediaRollback(store.media, async media => {
    const coverPath = coverBytes && (await media.writeFile('.jpg', coverBytes));
    const { path } = await media.importFile(`.${format}`, destinationPath =>
      fileSystem.moveFile(absolutePath, destinationPath),
    );
    return store.database.runTransaction(async transaction => {
      const itemId = await insertReadingItem(transaction, {
        format,
        title: epub?.title || pdf?.title || splitExtension(name).stem,
        author: epub?.creators.join(', ') || pdf?.author,
        path,
        coverPath,
        fingerprint,
        createdAt: clock.getTime(),
      });
      if (epub) {
        await insertOutline(transaction, itemId, epub.outline);
        await insertBookEntries(transaction, itemId, epub.entries);
      }
      return itemId;
    });
  });
}
