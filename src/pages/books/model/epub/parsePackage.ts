import { resolveHref } from './resolveHref';
import {
  findDescendants,
  getAttribute,
  getText,
  hasToken,
  type XmlElement,
  type XmlParent,
} from './xml';

// Vertical books in these languages turn pages leftwards, yet their horizontal text runs rightwards.
const VERTICAL_LANGUAGE = /^(ja|zh|ko)\b/i;
const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';

/** The content of an OPF document. Paths are ZIP entry names. */
export interface EpubPackage {
  title: string;
  creators: string[];
  language: string;
  isRightToLeft: boolean;
  spinePaths: string[];
  coverPath: string | null;
  navigationPath: string | null;
  ncxPath: string | null;
}

function findCoverItem(document: XmlParent, items: XmlElement[]): XmlElement | undefined {
  const images = items.filter(item => getAttribute(item, 'media-type').startsWith('image/'));
  const coverMeta = findDescendants(document, 'meta').find(meta => hasToken(meta, 'name', 'cover'));
  return (
    images.find(item => hasToken(item, 'properties', 'cover-image')) ??
    images.find(item => getAttribute(item, 'id') === getAttribute(coverMeta, 'content'))
  );
}

export function parsePackage(document: XmlParent, packagePath: string): EpubPackage {
  const findFirst = (name: string): XmlElement | undefined => findDescendants(document, name).at(0);
  const getPath = (item: XmlElement | undefined): string | null =>
    item ? resolveHref(packagePath, getAttribute(item, 'href')).path : null;
  const items = findDescendants(document, 'item');
  const itemsById = new Map(items.map(item => [getAttribute(item, 'id'), item]));

  const language = getText(findFirst('language'));
  const pageDirection = getAttribute(findFirst('spine'), 'page-progression-direction');

  return {
    title: getText(findFirst('title')),
    creators: findDescendants(document, 'creator').map(getText).filter(Boolean),
    language,
    isRightToLeft: pageDirection === 'rtl' && !VERTICAL_LANGUAGE.test(language),
    spinePaths: findDescendants(document, 'itemref').flatMap(
      reference => getPath(itemsById.get(getAttribute(reference, 'idref'))) ?? [],
    ),
    coverPath: getPath(findCoverItem(document, items)),
    navigationPath: getPath(items.find(item => hasToken(item, 'properties', 'nav'))),
    ncxPath: getPath(items.find(item => hasToken(item, 'media-type', NCX_MEDIA_TYPE))),
  };
}
