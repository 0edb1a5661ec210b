import range from 'lodash-es/range';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { importLandscapes } from '../landscapePhotos';

export default function addImageSamples(services: Services, store: DataStore): Promise<void> {
  return importLandscapes(services, store, range(2041, 2052));
}
