import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createPickedFile } from '../../../dev/standins/pickedFile';
import { openTool, pressButton, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../dev/testing/testPhotos';
import { openTestStore } from '../../../dev/testing/testStore';
import { notesTool } from '.';

async function writeNote(text) {
  const device = await openTool(notesTool, createTestDevice({ ownsLifetime: false }));
  await pressButton('Add');
  await typeText('Note text', `<html><p>${text}</p></html>`);
  await screen.findByText(/^Saved ·/);
  return device;
}

function listShownPhotos() {
  return screen.getAllByLabelText(/^Photo \d of/).flatMap(button => button.findAllByType(Image));
}

it('acceptance check 1: refuses a third photo on a saved note', async () => {
  const device = await writeNote('Coast weekend');
  device.photoPicker.nextPhotos = [await loadTestPhoto('letter')];
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByLabelText('Photo 1 of 1');
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByLabelText('Photo 2 of 2');

  await pressButton('Add photo');
  expect(await screen.findByText('Up to 2 photos')).toBeOnTheScreen();

  await openTool(notesTool, device);
  await pressButton(/^Coast weekend/);
  await waitFor(() => expect(listShownPhotos()).toHaveLength(2));
});

it('applies the photo limit to pasted images', async () => {
  const device = await writeNote('Pasted');
  const image = createPickedFile(device.fileSystem, await loadTestPhoto('letter'));
  await act(async () =>
    fireEvent(screen.getByLabelText('Note text'), 'pasteImages', [image, image, image]),
  );
  await screen.findByText('Up to 2 photos');
  await waitFor(() => expect(listShownPhotos()).toHaveLength(2));
});

it('writes typed text to disk while the editor is open', async () => {
  const device = await writeNote('Half');
  await typeText('Note text', '<html><p>Half a thought</p></html>');
  await waitFor(async () => {
    const { database } = await openTestStore(device);
    expect(await notesTool.searchRecords(database, 'thought', 5)).toMatchObject([
      { title: 'Half a thought' },
    ]);
  });
});

it('undoes a deletion, including the last keystrokes', async () => {
  await writeNote('Keep');
  await typeText('Note text', '<html><p>Keep me</p></html>');
  await pressButton('Delete');
  await screen.findByText('Write down your first thought.');
  await pressButton('Note deleted, Undo');
  expect(await screen.findByText('Keep me')).toBeOnTheScreen();
});

it('keeps the pin of a note whose whole text is replaced', async () => {
  await writeNote('Oats');
  await pressButton('Pin');
  await screen.findByRole('button', { name: 'Pin', selected: true });
  await typeText('Note text', '');
  await screen.findByText('Saved as you type');
  await typeText('Note text', '<html><p>Rye</p></html>');
  expect(await screen.findByRole('button', { name: 'Pin', selected: true })).toBeOnTheScreen();
});

it('shares a note as text', async () => {
  const device = await writeNote('Train at <b>08:12</b>');
  await typeText('Title', 'Coast');
  await pressButton('Share as text');
  await waitFor(() => expect(device.sharing.sharedTexts).toEqual(['Coast\n\nTrain at 08:12']));
});

it('asks before leaving text that could not be saved', async () => {
  await writeNote('Short');
  await typeText('Note text', 'a'.repeat(1_000_001));
  await screen.findByText(/too long to save/);
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
