import { buildFileName, throwIfCancelled, type TaskContext } from '../../../shared/lib';
import type { Services } from '../../../shared/services';
import { createStoreTemporaryDirectory, type DataStore } from '../../../shared/storage';
import { getJpegOptions } from './pdf/pdfOptions';
import type { SaveRequest } from './saveScan';
import { getPageEdits } from './scan';
import { getDraft } from './scanRepository';

/** Writes each page as a temporary JPEG for sharing, and returns the paths in page order. */
export async function writePageImages(
  { fileSystem, imageProcessor }: Pick<Services, 'fileSystem' | 'imageProcessor'>,
  { id: storeId, database, media }: DataStore,
  { name, options }: SaveRequest,
  { signal, reportProgress }: TaskContext,
): Promise<string[]> {
  const draft = await getDraft(database);
  const directory = await createStoreTemporaryDirectory(fileSystem, storeId);
  const digitCount = String(draft.pages.length).length;
  const paths: string[] = [];
  for (const [pageIndex, page] of draft.pages.entries()) {
    reportProgress(pageIndex, draft.pages.length);
    const [image] = await imageProcessor.renderPages(await media.readFile(page.photoPath), [
      { ...getPageEdits(page), ...getJpegOptions(options) },
    ]);
    throwIfCancelled(signal);
    const pageNumber = String(pageIndex + 1).padStart(digitCount, '0');
    const path = `${directory}/${buildFileName(name, ` ${pageNumber}.jpg`)}`;
    await fileSystem.writeFile(path, image.bytes);
    paths.push(path);
  }
  return paths;
}
