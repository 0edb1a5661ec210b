import type { Services } from '../../src/shared/services';
import type { DataStore } from '../../src/shared/storage';
import type { SampleTags } from './audio/audioFiles';

/** The files of the sample sets: full-size in the preview, and minimal in tests and fixtures. */
export interface SampleMedia {
  /** `name` is the stem of a file in `photos/`. */
  loadPhoto(name: string): Promise<Uint8Array>;
  drawCoast(timeOfDay: 'noon' | 'dusk'): Promise<Uint8Array>;
  drawLandscape(seed: number): Promise<Uint8Array>;
  buildTrack(tags: SampleTags, seed: number, durationSec: number): Uint8Array;
}

/** The default export of each file in `sets/`. It writes through the app's own model functions. */
export type AddSampleSet = (
  services: Services,
  store: DataStore,
  media: SampleMedia,
) => Promise<void>;
