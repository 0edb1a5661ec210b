import { isSetUpSetting } from '../../src/entities/settings';
import type { Services } from '../../src/shared/services';
import { getStorage, writeSetting, type DataStore } from '../../src/shared/storage';

/** The default export of each file in `sets/`. It writes through the app's own model functions. */
type AddSampleSet = (services: Services, store: DataStore) => Promise<void>;

const LOADERS_BY_PATH = import.meta.glob<AddSampleSet>('./sets/*.ts', { import: 'default' });

/** Completes the first launch, and adds the sets in `setNames`, or every set for 'all'. */
export async function addSampleData(services: Services, setNames: string[]): Promise<void> {
  const { mainStore } = await getStorage(services);
  await writeSetting(mainStore.database, isSetUpSetting, true);
  const paths = setNames.includes('all')
    ? Object.keys(LOADERS_BY_PATH)
    : setNames.map(name => `./sets/${name}.ts`);
  for (const path of paths) {
    const addSampleSet = await LOADERS_BY_PATH[path]();
    await addSampleSet(services, mainStore);
  }
}
