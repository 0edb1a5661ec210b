import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../../dev/testing/testPhotos';
import { listMediaPaths, openTestStore } from '../../../../dev/testing/testStore';
import { ALL_ROWS } from '../../../shared/database';
import { deleteObsoleteMedia } from '../../../shared/storage';
import { deleteNote, restoreNote } from './deleteNote';
import { addNotePhoto, PhotoLimitError, removeNotePhoto } from './notePhotos';
import { findNote, listNotes, saveNoteText, setNotePinned } from './noteRepository';

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  store = await openTestStore(device);
});

function saveBody(id, bodyHtml, time = 1) {
  return saveNoteText(store.database, id, { title: '', bodyHtml }, time);
}

async function addPhoto(id) {
  await addNotePhoto(
    device,
    store,
    id,
    createPickedFile(device.fileSystem, await loadTestPhoto('letter')),
  );
}

async function listIds(searchText = '') {
  return (await listNotes(store.database, searchText, ALL_ROWS)).map(note => note.id);
}

it('lists pinned notes before newer ones', async () => {
  for (const [time, id] of ['pinned', 'older', 'newer'].entries())
    await saveBody(id, '<p>a</p>', time);
  await setNotePinned(store.database, 'pinned', true);
  expect(await listIds()).toEqual(['pinned', 'newer', 'older']);
});

it('uses the first line in place of a missing title', async () => {
  await saveBody('note', '<p>Shop</p><ul><li>oats</li><li>rye</li></ul>');
  expect(await listNotes(store.database, '', ALL_ROWS)).toMatchObject([
    { title: 'Shop', excerpt: 'oats · rye' },
  ]);
});

it.each([
  ['video', ['note']],
  ['checkbox', []],
])('searches the visible text for %s', async (searchText, expected) => {
  await saveBody('note', '<ul data-type="checkbox"><li>old</li><li><b>Vid</b>&#233;o</li></ul>');
  expect(await listIds(searchText)).toEqual(expected);
});

it('keeps the change time when the same text is saved again', async () => {
  await saveBody('note', '<html><p>a</p></html>', 1);
  await saveBody('note', '<html>\n<p>a</p>\n</html>', 2);
  expect((await findNote(store.database, 'note')).updatedAt).toBe(1);
});

it('does not keep a note left empty', async () => {
  await saveBody('note', '<p>a</p>');
  await saveBody('note', '<p>&nbsp;</p><ul data-type="checkbox"><li>\u200b</li></ul>');
  expect(await listIds()).toEqual([]);
});

it('keeps a note that has only a photo', async () => {
  await addPhoto('note');
  await saveBody('note', '');
  expect(await listIds()).toEqual(['note']);
});

it('deletes a note whose only photo is removed', async () => {
  await addPhoto('note');
  const { photos } = await findNote(store.database, 'note');
  await removeNotePhoto(store.database, 'note', photos[0].id, 2);
  expect(await listIds()).toEqual([]);
});

it('stores no file of a third photo', async () => {
  await addPhoto('note');
  await addPhoto('note');
  const expectedPaths = listMediaPaths(device);
  await expect(addPhoto('note')).rejects.toThrow(PhotoLimitError);
  expect(listMediaPaths(device)).toEqual(expectedPaths);
});

it('leaves no file of a deleted note', async () => {
  await addPhoto('note');
  await deleteNote(store, 'note');
  await deleteObsoleteMedia(store);
  expect(listMediaPaths(device)).toEqual([]);
});

it('restores a deleted note completely', async () => {
  await saveBody('note', '<p><b>a</b></p>');
  await addPhoto('note');
  await setNotePinned(store.database, 'note', true);
  const { photos, ...expectedFields } = await findNote(store.database, 'note');
  const expectedBytes = await store.media.readFile(photos[0].path);

  const deletedNote = await deleteNote(store, 'note');
  await deleteObsoleteMedia(store);
  await restoreNote(store, deletedNote);

  const note = await findNote(store.database, 'note');
  expect(note).toMatchObject(expectedFields);
  expect(await store.media.readFile(note.photos[0].path)).toEqual(expectedBytes);
});
