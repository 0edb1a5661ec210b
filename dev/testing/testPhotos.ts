import memoize from 'lodash-es/memoize';
import { join } from 'node:path';
import sharp from 'sharp';
import type { NamedBytes, NamedPhoto } from '../standins/pickedFile';

// Small photos keep tests fast, and the detector still finds their pages.
const PHOTO_WIDTH = 240;

/** Returns a reduced copy of `dev/samples/photos/<stem>.jpg`. */
export const loadTestPhoto = memoize(async (stem: string): Promise<NamedBytes> => {
  const name = `${stem}.jpg`;
  const image = sharp(join(__dirname, '../samples/photos', name)).resize(PHOTO_WIDTH);
  return { name, bytes: new Uint8Array(await image.jpeg().toBuffer()) };
});

/** Returns a photo that only the system can decode: a HEIC file type box, with a reduced JPEG. */
export async function loadHeicPhoto(): Promise<NamedPhoto> {
  const bytes = new Uint8Array(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(64, '\0')));
  return { name: 'IMG_0001.heic', bytes, reducedBytes: (await loadTestPhoto('letter')).bytes };
}
