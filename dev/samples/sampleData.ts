import { isSetUpSetting } from '../../src/entities/settings';
import type { Services } from '../../src/shared/services';
import { getStorage, writeSetting } from '../../src/shared/storage';
import { buildWavFile } from './audio/audioFiles';
import { synthesizeTune } from './audio/synthesizeTune';
import { drawCoastPhoto } from './coastPhotos';
import { drawLandscape } from './landscapePhotos';
import type { AddSampleSet, SampleMedia } from './sampleMedia';
import { loadSamplePhoto } from './samplePhotoUrls';

const PREVIEW_MEDIA: SampleMedia = {
  loadPhoto: loadSamplePhoto,
  drawCoast: drawCoastPhoto,
  drawLandscape,
  buildTrack: (tags, seed, durationSec) => buildWavFile(tags, synthesizeTune(seed, durationSec)),
};

const LOADERS_BY_PATH = import.meta.glob<AddSampleSet>('./sets/*.ts', { import: 'default' });
// They test limits, and do not resemble a user's data.
const PATHS_EXCLUDED_FROM_ALL = ['./sets/fullBudgetMonth.ts', './sets/fullScan.ts'];

/** Completes the first launch, and adds the sets in `setNames`, or every set for 'all'. */
export async function addSampleData(services: Services, setNames: string[]): Promise<void> {
  const { mainStore } = await getStorage(services);
  await writeSetting(mainStore.database, isSetUpSetting, true);
  const paths = setNames.includes('all')
    ? Object.keys(LOADERS_BY_PATH).filter(path => !PATHS_EXCLUDED_FROM_ALL.includes(path))
    : setNames.map(name => `./sets/${name}.ts`);
  for (const path of paths) {
    const addSampleSet = await LOADERS_BY_PATH[path]();
    await addSampleSet(services, mainStore, PREVIEW_MEDIA);
  }
}
