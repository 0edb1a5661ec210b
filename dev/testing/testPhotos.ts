import memoize from 'lodash-es/memoize';
import { join } from 'node:path';
import sharp from 'sharp';
import type { NamedBytes } from '../standins/pickedFile';

// Small photos keep tests fast, and the detector still finds their pages.
const PHOTO_WIDTH = 240;

/** Returns a reduced copy of `dev/samples/photos/<stem>.jpg`. */
export const loadTestPhoto = memoize(async (stem: string): Promise<NamedBytes> => {
  const name = `${stem}.jpg`;
  const image = sharp(join(__dirname, '../samples/photos', name)).resize(PHOTO_WIDTH);
  return { name, bytes: new Uint8Array(await image.jpeg().toBuffer()) };
});
