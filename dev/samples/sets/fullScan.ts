import { addPhoto } from '../../../src/pages/scanner/model/addPhoto';
import { savePage } from '../../../src/pages/scanner/model/pageRepository';
import { MAX_PAGE_COUNT } from '../../../src/pages/scanner/model/pdf/pdfOptions';
import { findOrCreateDraft } from '../../../src/pages/scanner/model/scanRepository';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import type { SampleMedia } from '../sampleMedia';

/** Adds an unsaved scan with as many pages as a scan can hold. They all share one photo file. */
export default async function addFullScan(
  { imageProcessor }: Services,
  store: DataStore,
  media: SampleMedia,
): Promise<void> {
  const page = await addPhoto(imageProcessor, store, await media.loadPhoto('letter'));
  await store.database.runTransaction(async transaction => {
    const { id: scanId } = await findOrCreateDraft(transaction);
    for (let pageCount = 1; pageCount < MAX_PAGE_COUNT; pageCount++) {
      await savePage(transaction, scanId, { ...page, id: generateId() });
    }
  });
}
