import { importPhoto } from '../../src/entities/document';
import type { Services } from '../../src/shared/services';
import type { DataStore } from '../../src/shared/storage';
import { createOriginalPhoto } from '../standins/pickedFile';
import type { SampleMedia } from './sampleMedia';

/** Imports one drawn landscape for each of `photoNumbers`. */
export async function importLandscapes(
  services: Services,
  store: DataStore,
  media: SampleMedia,
  photoNumbers: number[],
): Promise<void> {
  for (const photoNumber of photoNumbers) {
    const photo = { name: `IMG_${photoNumber}.jpg`, bytes: await media.drawLandscape(photoNumber) };
    await importPhoto(services, store, createOriginalPhoto(services.fileSystem, photo));
  }
}
