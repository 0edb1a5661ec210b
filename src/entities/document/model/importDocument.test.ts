import sharp from 'sharp';
import { createOriginalPhoto } from '../../../../dev/standins/pickedFile';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadHeicPhoto, loadTestPhoto } from '../../../../dev/testing/testPhotos';
import { listMediaPaths } from '../../../../dev/testing/testStore';
import { deleteObsoleteMedia, getStorage } from '../../../shared/storage';
import { deleteDocuments } from './documentRepository';
import { importPhoto } from './importDocument';

let device;
let store;
let heicPhoto;

beforeEach(async () => {
  device = createTestDevice();
  store = (await getStorage(device)).mainStore;
  heicPhoto = await loadHeicPhoto();
});

function importTestPhoto(photo) {
  return importPhoto(device, store, createOriginalPhoto(device.fileSystem, photo));
}

async function createLargePhoto() {
  const create = { width: 4000, height: 4000, channels: 3, background: 'grey' };
  const bytes = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
  return { ...heicPhoto, name: 'large.jpg', bytes };
}

it('stores the original bytes of a photo', async () => {
  const { path } = await importTestPhoto(heicPhoto);
  expect(await store.media.readFile(path)).toEqual(heicPhoto.bytes);
});

describe.each([
  ['a HEIC photo', loadHeicPhoto],
  ['a 16-megapixel JPEG', createLargePhoto],
])('%s', (_description, createPhoto) => {
  it('gets the reduced copy as its preview', async () => {
    const photo = await createPhoto();
    const { previewPath } = await importTestPhoto(photo);
    expect(await store.media.readFile(previewPath)).toEqual(photo.reducedBytes);
  });

  it('gets its thumbnail without being decoded', async () => {
    const photo = await createPhoto();
    const resizeImage = jest.spyOn(device.imageProcessor, 'resizeImage');
    await importTestPhoto(photo);
    expect(resizeImage.mock.calls.map(([bytes]) => bytes)).toEqual([photo.reducedBytes]);
  });
});

it('stores no preview of a small JPEG', async () => {
  expect((await importTestPhoto(await loadTestPhoto('letter'))).previewPath).toBeNull();
});

it('deletes the preview with its photo', async () => {
  await deleteDocuments(store.database, [(await importTestPhoto(heicPhoto)).id]);
  await deleteObsoleteMedia(store);
  expect(listMediaPaths(device)).toEqual([]);
});
