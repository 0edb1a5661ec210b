import { act, screen, waitFor } from '@testing-library/react-native';
import { buildWavFile } from '../../../dev/samples/audio/audioFiles';
import { createMemorySecureStorage } from '../../../dev/standins/memorySecureStorage';
import {
  openTool,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { listMediaPaths, openTestStore } from '../../../dev/testing/testStore';
import { insertTestTrack } from '../../../dev/testing/testTracks';
import { musicTool } from '.';

const MINI_PLAYER = { name: 'Open the player: Lantern' };

let device;

async function importDirectory(fileNames) {
  const files = fileNames.map(name => ({ name, bytes: buildWavFile({ album: name }) }));
  device.directoryPicker.nextDirectory = { name: 'Road trip', files };
  await pressButton('Add music');
  await pressButton('Import a folder');
}

/** Also waits for the render that a new list makes one frame after its first rows. */
async function findListText(text) {
  const element = await screen.findByText(text);
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  return element;
}

async function playSong() {
  await pressButton(/^Lantern, /);
  await screen.findByRole('button', { name: 'Pause' });
}

beforeEach(async () => {
  device = createTestDevice();
  await insertTestTrack((await openTestStore(device)).database, 'Lantern');
  await openTool(musicTool, device);
  await findListText('Lantern');
});

it('acceptance check 12: a directory of 5 files gives 5 songs that the toast opens', async () => {
  await importDirectory([
    'Song 10.wav',
    'Song 1.wav',
    'Song 2.wav',
    'Live/Song 3.wav',
    'Live/Song 4.wav',
  ]);
  const listTitles = () => screen.getAllByText(/^Song \d+$/).map(text => text.props.children);
  await screen.findByText('6 songs');
  expect(listTitles()).toHaveLength(5);

  await pressButton(/^Saved to Music/);
  await findListText('5 songs');
  expect(listTitles()).toEqual(['Song 1', 'Song 2', 'Song 3', 'Song 4', 'Song 10']);
  expect(screen.queryByText('Lantern')).toBeNull();
  expect(device.directoryPicker.releaseCount).toBe(1);
});

it('explains that a directory has no audio', async () => {
  await importDirectory(['cover.jpg']);
  expect(await screen.findByText('That folder has no audio files.')).toBeOnTheScreen();
});

it('puts a song in a new folder', async () => {
  await pressButton('Actions for Lantern');
  await pressButton('Add to a folder');
  await pressButton('New folder');
  await typeText('Name', 'Evening');
  await pressButton('Save');
  await screen.findByRole('checkbox', { name: 'Evening', checked: true });
  await pressButton('Done');
  await pressControl('tab', 'Folders');
  await findListText('Evening');
  expect(screen.getByRole('button', { name: 'Evening, 1 song' })).toBeOnTheScreen();
});

it('stops playing a song that is deleted', async () => {
  await playSong();
  await pressButton('Actions for Lantern');
  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('Add your own music, podcasts and audiobooks.');
  expect(device.audioPlayer.item).toBeNull();
});

it('continues with a remaining song when the playing folder is deleted with its songs', async () => {
  await importDirectory(['Act 1.wav', 'Act 2.wav']);
  await pressButton(/^Act 1, /);
  await pressControl('tab', 'Folders');
  await findListText('Road trip');
  await pressButton('Actions for Road trip');
  await pressButton('Delete with its songs');
  await pressButton('Delete');
  await screen.findByText(/^Group your songs/);
  expect(device.audioPlayer.item.title).toBe('Lantern');
  await waitFor(() => expect(listMediaPaths(device)).toEqual([]));
});

it('resumes from the mini player above the tabs after a restart', async () => {
  await playSong();
  await device.audioPlayer.unloadItem();
  await renderApp(device, [musicTool]);
  await screen.findByRole('button', MINI_PLAYER);
  await pressButton('Play');
  await waitFor(() =>
    expect(device.audioPlayer).toMatchObject({ item: { title: 'Lantern' }, isPlaying: true }),
  );
});

it('hides the mini player while Music is locked', async () => {
  await playSong();
  device.storeAccount.purchasedAt = null;
  await renderApp({ ...device, secureStorage: createMemorySecureStorage() }, [musicTool]);
  await screen.findByHintText(/Lifetime/);
  expect(screen.queryByRole('button', MINI_PLAYER)).toBeNull();
});
