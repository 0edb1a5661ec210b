import range from 'lodash-es/range';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { importLandscapes } from '../importLandscapes';
import type { SampleMedia } from '../sampleMedia';

export default function addImageSamples(
  services: Services,
  store: DataStore,
  media: SampleMedia,
): Promise<void> {
  return importLandscapes(services, store, media, range(2041, 2052));
}
