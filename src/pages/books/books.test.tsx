import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { booksTool } from '.';
import { buildEpub } from '../../../dev/samples/reading/buildEpub';
import { HISTORY_OF_MAPS } from '../../../dev/samples/reading/sampleTexts';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { listMediaPaths, openTestStore } from '../../../dev/testing/testStore';
import { encodeUtf8 } from '../../shared/lib';

const MAPS_FILE = { name: 'maps.epub', bytes: buildEpub(HISTORY_OF_MAPS) };
const VIEWPORT = {
  type: 'viewport',
  textOffset: 420,
  endOffset: 900,
  fraction: 0.5,
  fragment: '',
  excerpt: 'The harbour master',
};

async function importFiles(...files) {
  const device = await openTool(booksTool);
  device.filePicker.nextFiles = files;
  await pressButton('Add');
  return device;
}

/** Returns the last command that the web view has received. */
async function postReaderEvent(event) {
  const view = await screen.findByTestId('html-view');
  const { postedMessages } = view.props;
  await act(async () => fireEvent(view, 'message', JSON.stringify(event)));
  return JSON.parse(postedMessages.at(-1) ?? 'null');
}

it('explains each file that was not imported', async () => {
  await importFiles(MAPS_FILE, MAPS_FILE, {
    name: 'loan.acsm',
    bytes: encodeUtf8('<fulfillmentToken/>'),
  });
  expect(await screen.findByText('It is already here.')).toBeOnTheScreen();
  expect(screen.getByText(/copy-protected \(DRM\)/)).toBeOnTheScreen();
});

it('reopens an EPUB at its text offset after a restart', async () => {
  const device = await importFiles(MAPS_FILE);
  await pressButton(/^Saved to Books/);
  await pressButton('Contents and bookmarks');
  await pressButton('The Tin Box');
  await postReaderEvent(VIEWPORT);

  await openTool(booksTool, device);
  await pressButton(/^Keep reading/);
  expect((await postReaderEvent({ type: 'ready' })).location.textOffset).toBe(420);
  expect(screen.getByTestId('html-view').props.html).toContain('<h1>The Tin Box</h1>');
});

it('reopens a PDF at its page after a restart', async () => {
  const device = await importFiles({ name: 'Manual.pdf', bytes: encodeUtf8('%PDF-1.7') });
  await pressButton(/^Saved to Books/);
  const view = await screen.findByTestId('pdf-view');
  await act(async () => fireEvent(view, 'pageChange', 3, 10));

  await openTool(booksTool, device);
  await pressButton('Keep reading, Manual, 30%');
  expect((await screen.findByTestId('pdf-view')).props.initialPageNumber).toBe(3);
});

it('returns to a bookmark', async () => {
  await importFiles(MAPS_FILE);
  await pressButton(/^Saved to Books/);
  await postReaderEvent(VIEWPORT);
  await pressButton('Add bookmark');
  await postReaderEvent({ type: 'next' });
  await pressButton('Contents and bookmarks');
  await pressControl('tab', 'Bookmarks');
  await pressButton(/The harbour master/);
  expect((await postReaderEvent({ type: 'ready' })).location).toEqual({
    sectionIndex: 0,
    textOffset: 420,
  });
});

it('finds a renamed book by its new title with its author', async () => {
  const device = await importFiles(MAPS_FILE);
  await pressButton('Actions for A History of Maps');
  await pressButton('Rename');
  await typeText('Name', 'Cartes dorées');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Actions for Cartes dorées' });
  const { database } = await openTestStore(device);
  expect(await booksTool.searchRecords(database, 'DOREES marlowe', 5)).toMatchObject([
    { title: 'Cartes dorées', detail: 'Edith Marlowe', target: { name: 'BookReader' } },
  ]);
});

it('deletes the file of a deleted book', async () => {
  const device = await importFiles(MAPS_FILE);
  await pressButton('Actions for A History of Maps');
  await pressButton('Delete');
  await screen.findByText('Delete “A History of Maps”?');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Add' });
  await waitFor(() => expect(listMediaPaths(device)).toEqual([]));
});
