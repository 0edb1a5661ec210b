import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { addVaultImages } from '../../../dev/samples/vaultImages';
import { findHeading, openTool, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { loadHeicPhoto, loadTestPhoto } from '../../../dev/testing/testPhotos';
import { listMediaPaths, openTestStore } from '../../../dev/testing/testStore';
import { imagesTool } from '.';

let device;
let photos;

beforeAll(async () => {
  photos = await Promise.all(['letter', 'invoice', 'receipt'].map(stem => loadTestPhoto(stem)));
});

beforeEach(async () => {
  device = await openTool(imagesTool);
});

async function importPhotos(nextPhotos = photos) {
  device.photoPicker.nextPhotos = nextPhotos;
  await pressButton('Add');
  await pressButton('Got it');
  await screen.findByText('Saved to Images');
}

async function showNextPhoto(currentLabel) {
  const pager = await screen.findByLabelText(currentLabel);
  await act(async () =>
    fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );
}

it('says that the originals are still in the gallery', async () => {
  device.photoPicker.nextPhotos = photos;
  await pressButton('Add');
  await screen.findByText(/3 photos/, { includeHiddenElements: true });
  expect(await screen.findByText('The originals are still in your gallery')).toBeVisible();
});

it('refuses a damaged photo', async () => {
  device.photoPicker.nextPhotos = [{ name: 'broken.jpg', bytes: Uint8Array.of(1, 2, 3) }];
  await pressButton('Add');
  await screen.findByText('It is damaged, or not an image.');
  expect(listMediaPaths(device)).toEqual([]);
});

it('shows the next photo after a deletion in the viewer', async () => {
  await importPhotos();
  await pressButton('Saved to Images, Open');
  await showNextPhoto('receipt.jpg, 1 of 3');
  await pressButton('Delete');
  await screen.findByText('Delete “invoice.jpg”?');
  await pressButton('Delete');
  expect(await screen.findByRole('adjustable', { name: 'letter.jpg, 2 of 2' })).toBeVisible();
});

it('continues past the first 60 photos in the viewer', async () => {
  await addVaultImages(await openTestStore(device), 70, Uint8Array.of(1));
  await openTool(imagesTool, device);
  await pressButton(/^Photo 69/);
  const pager = await screen.findByLabelText('Photo 69.jpg, 1 of 70');
  await act(async () => fireEvent(pager, 'pageChange', 59));
  await screen.findByLabelText('Photo 9.jpg');
  await showNextPhoto('Photo 10.jpg, 60 of 70');
  expect(await screen.findByLabelText('Photo 9.jpg, 61 of 70')).toBeVisible();
});

it('shows a HEIC photo through its preview', async () => {
  await importPhotos([await loadHeicPhoto()]);
  await pressButton('Saved to Images, Open');
  const viewer = await screen.findByLabelText('IMG_0001.heic');
  await waitFor(() => expect(viewer.findByType(Image).props.source.uri).toMatch(/\.jpg$/));
});

it('shares the selected photos', async () => {
  await importPhotos();
  await pressButton('Select');
  await pressControl('checkbox', /^letter/);
  await pressControl('checkbox', /^invoice/);
  await findHeading('2 selected');
  await pressButton('Share');
  await waitFor(() => expect(device.sharing.sharedFiles).toEqual(photos.slice(0, 2)));
});
