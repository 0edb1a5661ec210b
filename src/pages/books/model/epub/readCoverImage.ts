import { decodeBase64 } from '../../../../entities/reading-markup';
import type { Epub } from './parseEpub';
import { resolveHref } from './resolveHref';
import { findDescendants, getAttribute, parseXml } from './xml';

/** Returns the cover's bitmap. For an SVG cover, that is the first bitmap which it draws. */
export async function readCoverImage({ coverPath, readEntry }: Epub): Promise<Uint8Array | null> {
  if (coverPath === null) return null;
  const bytes = await readEntry(coverPath);
  if (bytes === null || !coverPath.toLowerCase().endsWith('.svg')) return bytes;

  const image = findDescendants(parseXml(bytes), 'image').at(0);
  const href = getAttribute(image, 'xlink:href') || getAttribute(image, 'href');
  if (href.startsWith('data:')) return decodeBase64(href.slice(href.indexOf(',') + 1));
  return href === '' ? null : readEntry(resolveHref(coverPath, href).path);
}
