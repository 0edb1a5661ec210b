import { insertOutline, insertReadingItem, type ReadingFile } from '../../../entities/reading-item';
import { encodeUtf8, splitExtension, yieldToEventLoop } from '../../../shared/lib';
import type { Services } from '../../../shared/services';
import { runWithMediaRollback, type DataStore } from '../../../shared/storage';
import { extractArticle } from './extractArticle';
import { readSavedPage } from './readSavedPage';

/** Stores the sanitised article of a saved page, and returns the new item's id. */
export async function storeArticle(
  { clock, fileSystem }: Pick<Services, 'clock' | 'fileSystem'>,
  store: DataStore,
  { name, absolutePath, fingerprint }: ReadingFile,
  signal: AbortSignal,
): Promise<string> {
  const page = readSavedPage(name, await fileSystem.readFile(absolutePath));
  await yieldToEventLoop(signal);
  const { stem } = splitExtension(name);
  const { html, contents, ...details } = await extractArticle(page, stem, signal);

  return runWithMediaRollback(store.media, async media => {
    const bytes = encodeUtf8(html);
    const path = await media.writeFile('.html', bytes);
    return store.database.runTransaction(async transaction => {
      const itemId = await insertReadingItem(transaction, {
        ...details,
        format: 'html',
        path,
        fingerprint,
        createdAt: clock.getTime(),
      });
      // The HTML carries its own language and direction.
      await insertOutline(transaction, itemId, {
        language: '',
        isRightToLeft: false,
        sections: [{ path: '', sizeBytes: bytes.length }],
        contents,
      });
      return itemId;
    });
  });
}
