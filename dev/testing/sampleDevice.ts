import sharp from 'sharp';
import { addBookmark } from '../../src/entities/reading-item/model/bookmarkRepository';
import { listReadingItems } from '../../src/entities/reading-item/model/readingItemRepository';
import { isSetUpSetting } from '../../src/entities/settings';
import { updateTimer } from '../../src/entities/timer';
import { listTrackIds } from '../../src/entities/track';
import { Player } from '../../src/features/play-audio/model/player';
import { loadMyCard } from '../../src/pages/letters/model/myCard';
import { ALL_ROWS } from '../../src/shared/database';
import { deleteObsoleteMedia, getStorage, writeSetting } from '../../src/shared/storage';
import { buildWavFile, PCM_FORMAT_TAG } from '../samples/audio/audioFiles';
import type { AddSampleSet, SampleMedia } from '../samples/sampleMedia';
import addBudgetSamples from '../samples/sets/budget';
import addCalculatorSamples from '../samples/sets/calculator';
import addContactSamples from '../samples/sets/contacts';
import addConverterSamples from '../samples/sets/converter';
import addFileSamples from '../samples/sets/files';
import addImageSamples from '../samples/sets/images';
import addJournalSamples from '../samples/sets/journal';
import addLayerSamples from '../samples/sets/layers';
import addLetterSamples from '../samples/sets/letters';
import addMusicSamples from '../samples/sets/music';
import addNoteSamples from '../samples/sets/notes';
import addPeriodSamples from '../samples/sets/period';
import addPomodoroSamples from '../samples/sets/pomodoro';
import addReadingSamples from '../samples/sets/reading';
import addSunSamples from '../samples/sets/sun';
import addTimeSamples from '../samples/sets/time';
import addVaultSamples from '../samples/sets/vault';
import addWorkoutSamples from '../samples/sets/workout';
import type { TestDevice } from './testDevice';

const PHOTO_WIDTH = 64;
const SILENCE_SAMPLE_RATE_HZ = 4;

const SAMPLE_SETS: AddSampleSet[] = [
  addBudgetSamples,
  addCalculatorSamples,
  addContactSamples,
  addConverterSamples,
  addFileSamples,
  addImageSamples,
  addJournalSamples,
  addLayerSamples,
  addLetterSamples,
  addMusicSamples,
  addNoteSamples,
  addPeriodSamples,
  addPomodoroSamples,
  addReadingSamples,
  addSunSamples,
  addTimeSamples,
  addVaultSamples,
  addWorkoutSamples,
];

async function encodeJpeg(image: ReturnType<typeof sharp>): Promise<Uint8Array> {
  return new Uint8Array(await image.jpeg().toBuffer());
}

function drawSolidImage(hueDegrees: number): Promise<Uint8Array> {
  const background = `hsl(${hueDegrees % 360}, 50%, 50%)`;
  return encodeJpeg(sharp({ create: { width: 16, height: 16, channels: 3, background } }));
}

const MINIMAL_MEDIA: SampleMedia = {
  loadPhoto: name => encodeJpeg(sharp(`dev/samples/photos/${name}.jpg`).resize(PHOTO_WIDTH)),
  drawCoast: timeOfDay => drawSolidImage(timeOfDay === 'noon' ? 200 : 20),
  drawLandscape: seed => drawSolidImage(seed * 30),
  buildTrack: (tags, _seed, durationSec) =>
    buildWavFile(
      tags,
      new Int16Array(durationSec * SILENCE_SAMPLE_RATE_HZ),
      PCM_FORMAT_TAG,
      SILENCE_SAMPLE_RATE_HZ,
    ),
};

/** Adds what the sample sets lack: the letter card, finished rounds, a bookmark and a queue. */
async function addUsageRecords(device: TestDevice): Promise<void> {
  const { generation, mainStore } = await getStorage(device);
  const { database } = mainStore;
  await loadMyCard({ services: device, generation, database });
  await updateTimer(database, 'pomodoro', device.clock.getTime(), timer => timer);

  const [book] = await listReadingItems(database, { kind: 'book', searchText: 'maps' }, ALL_ROWS);
  const position = { sectionIndex: 1, textOffset: 0, progress: 0.125 };
  await addBookmark(database, book.id, { ...position, excerpt: 'The second chapter' });

  const player = new Player(device, mainStore);
  const trackIds = await listTrackIds(database, {}, 'title');
  await player.playQueue({ trackIds, startId: trackIds[0] });
  await player.releaseAudioPlayer();
}

/** Completes the first launch on `device`, and adds data to every tool. */
export async function addAllSamples(device: TestDevice): Promise<void> {
  const { mainStore } = await getStorage(device);
  await writeSetting(mainStore.database, isSetUpSetting, true);
  for (const addSampleSet of SAMPLE_SETS) await addSampleSet(device, mainStore, MINIMAL_MEDIA);
  await addUsageRecords(device);
  await deleteObsoleteMedia(mainStore);
}
