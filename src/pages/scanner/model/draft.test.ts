import { createTaskContext } from '../../../../dev/standins/taskContext';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../../dev/testing/testPhotos';
import { fillDisk, listMediaPaths, openTestStore } from '../../../../dev/testing/testStore';
import { deleteDocuments, findDocument } from '../../../entities/document/model/documentRepository';
import { CancellationError } from '../../../shared/lib';
import { DiskFullError } from '../../../shared/services';
import { deleteObsoleteMedia } from '../../../shared/storage';
import { addPhoto, PageLimitError } from './addPhoto';
import { deletePage, savePage } from './pageRepository';
import { MAX_PAGE_COUNT } from './pdf/pdfOptions';
import { saveScan } from './saveScan';
import { discardDraft, discardUnchangedDraft, getDraft, reopenScan } from './scanRepository';

const REQUEST = { name: 'Bill', options: { layout: 'document', pageSize: 'a4', quality: 'small' } };

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  store = await openTestStore(device);
});

async function addPage(photoName = 'letter', replacedPageId = undefined) {
  const { bytes } = await loadTestPhoto(photoName);
  return addPhoto(device.imageProcessor, store, bytes, replacedPageId);
}

function saveDraft(controller = undefined) {
  return saveScan(device, store, REQUEST, createTaskContext(controller));
}

async function listDraftPhotos() {
  return (await getDraft(store.database)).pages.map(page => page.photoPath);
}

it('keeps the position of a retaken page', async () => {
  const [firstPage, secondPage] = [await addPage(), await addPage()];
  const retakenPage = await addPage('invoice', firstPage.id);
  expect(await listDraftPhotos()).toEqual([retakenPage.photoPath, secondPage.photoPath]);
});

it('refuses a page past the limit', async () => {
  const page = await addPage();
  await store.database.runTransaction(async transaction => {
    const draft = await getDraft(transaction);
    for (let index = 1; index < MAX_PAGE_COUNT; index++) {
      await savePage(transaction, draft.id, { ...page, id: `page${index}` });
    }
  });
  await expect(addPage()).rejects.toThrow(PageLimitError);
});

it('keeps the pages when the disk fills during a save', async () => {
  const page = await addPage();
  fillDisk(device);
  await expect(saveDraft()).rejects.toThrow(DiskFullError);
  expect(await listDraftPhotos()).toEqual([page.photoPath]);
});

it('leaves no file behind after a cancelled save', async () => {
  await addPage();
  const pathsBeforeSave = listMediaPaths(device);
  const controller = new AbortController();
  device.fileSystem.onBeforeChange = () => controller.abort();
  await expect(saveDraft(controller)).rejects.toThrow(CancellationError);
  expect(listMediaPaths(device)).toEqual(pathsBeforeSave);
});

it('overwrites nothing when a name is used twice', async () => {
  await addPage();
  const firstDocument = await saveDraft();
  await addPage('invoice');
  await saveDraft();
  expect(await findDocument(store.database, firstDocument.id)).toEqual(firstDocument);
});

describe('a saved scan', () => {
  let page;
  let document;

  beforeEach(async () => {
    page = await addPage();
    document = await saveDraft();
  });

  it('takes its originals with it when deleted', async () => {
    await deleteDocuments(store.database, [document.id]);
    await deleteObsoleteMedia(store);
    expect(listMediaPaths(device)).toEqual([]);
  });

  it('is replaced when its reopened copy is saved', async () => {
    await reopenScan(store.database, document.id);
    await addPage('invoice');
    await saveDraft();
    expect(await findDocument(store.database, document.id)).toMatchObject({ pageCount: 2 });
  });

  it('keeps an original that a discarded edit had removed', async () => {
    await reopenScan(store.database, document.id);
    await deletePage(store.database, (await getDraft(store.database)).pages[0].id);
    await discardDraft(store.database);
    await deleteObsoleteMedia(store);
    expect(await store.media.readFile(page.photoPath)).toEqual(
      (await loadTestPhoto('letter')).bytes,
    );
  });

  it('does not count as unsaved work when reopened without a change', async () => {
    await reopenScan(store.database, document.id);
    expect(await discardUnchangedDraft(store.database)).toBe(true);
  });

  it('is not reopened over another unsaved scan', async () => {
    const unsavedPage = await addPage('invoice');
    await reopenScan(store.database, document.id);
    expect(await listDraftPhotos()).toEqual([unsavedPage.photoPath]);
  });
});
