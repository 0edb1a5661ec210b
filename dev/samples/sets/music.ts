import { getTrack, saveTrackProgress, updateTrack } from '../../../src/entities/track';
import { importTrack } from '../../../src/pages/music/model/importTrack';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { createPickedFile } from '../../standins/pickedFile';
import type { SampleTags } from '../audio/audioFiles';
import type { SampleMedia } from '../sampleMedia';

const FAVORITE_TITLES = ['Slow Tide', 'Paper Boats', 'Lantern'];

const AUDIOBOOK: SampleTags = {
  title: 'The Crossing',
  artist: 'A History of Maps',
  album: 'Audiobooks',
  genre: 'Audiobook',
  chapters: ['Leaving Port', 'Dead Reckoning', 'Landfall'].map((title, index) => ({
    title,
    startSec: index * 50,
    endSec: (index + 1) * 50,
  })),
};

export default async function addMusicSamples(
  services: Services,
  store: DataStore,
  media: SampleMedia,
): Promise<void> {
  const { signal } = new AbortController();
  const lowWater = {
    artist: 'Harbour Lights',
    album: 'Low Water',
    coverBytes: await media.drawCoast('dusk'),
  };
  const branchLine = { artist: 'The Low Fields', album: 'Branch Line' };
  const upwind = { artist: 'Kite Season', album: 'Upwind' };
  const songs = [
    { ...lowWater, title: 'Slow Tide' },
    { ...lowWater, title: 'North Pier' },
    { ...branchLine, title: 'Paper Boats' },
    { ...branchLine, title: 'Late Train' },
    { ...upwind, title: 'Small Hours' },
    { ...upwind, title: 'Lantern' },
  ];

  function addTrack(tags: SampleTags, index: number, durationSec: number): Promise<string> {
    const bytes = media.buildTrack(tags, index, durationSec);
    const file = createPickedFile(services.fileSystem, {
      name: `${index + 1} ${tags.title}.wav`,
      bytes,
    });
    return importTrack(services, store, file, { signal, folderName: tags.album });
  }

  for (const [index, tags] of songs.entries()) {
    const track = await getTrack(
      store.database,
      await addTrack(tags, index, 48 - ((index * 7) % 20)),
    );
    if (track)
      await updateTrack(store.database, {
        ...track,
        isFavorite: FAVORITE_TITLES.includes(track.title),
      });
  }
  await saveTrackProgress(store.database, await addTrack(AUDIOBOOK, songs.length, 150), 64, 1.25);
}
