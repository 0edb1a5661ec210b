import { decodePercentEscapes } from '../../../../entities/reading-markup';
import { getDirectoryName } from '../../../../shared/lib';

interface ArchiveLocation {
  /** A ZIP entry name. */
  path: string;
  fragment: string;
}

/** Resolves `href` as it appears in the entry `basePath`. The result never leaves the archive. */
export function resolveHref(basePath: string, href: string): ArchiveLocation {
  const [address, encodedFragment = ''] = href.trim().split('#');
  const fragment = decodePercentEscapes(encodedFragment);
  const relativePath = decodePercentEscapes(address.split('?')[0]).normalize('NFC');
  if (relativePath === '') return { path: basePath, fragment };

  const baseDirectory = relativePath.startsWith('/') ? '' : getDirectoryName(basePath);
  const segments: string[] = [];
  for (const segment of `${baseDirectory}/${relativePath}`.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return { path: segments.join('/'), fragment };
}
