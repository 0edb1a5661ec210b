import {
  findChildren,
  findDescendants,
  getAttribute,
  getText,
  hasToken,
  type XmlParent,
} from './xml';

export interface ContentsLink {
  title: string;
  depth: number;
  /** Empty for a heading that links nowhere. */
  href: string;
}

function parseList(list: XmlParent, depth: number): ContentsLink[] {
  return findChildren(list, 'li').flatMap(item => {
    const label = findChildren(item, 'a', 'span', 'p').at(0);
    const link = label && (findDescendants(label, 'a').at(0) ?? label);
    return [
      { title: getText(label), depth, href: getAttribute(link, 'href') },
      ...findChildren(item, 'ol', 'ul').flatMap(nestedList => parseList(nestedList, depth + 1)),
    ];
  });
}

/** Flattens the table of contents in an EPUB 3 navigation document. */
export function parseNavigation(document: XmlParent): ContentsLink[] {
  const navs = findDescendants(document, 'nav');
  const contentsNav = navs.find(nav => hasToken(nav, 'epub:type', 'toc')) ?? navs.at(0);
  return contentsNav
    ? findChildren(contentsNav, 'ol', 'ul').flatMap(list => parseList(list, 0))
    : [];
}

function parseNavPoints(parent: XmlParent, depth: number): ContentsLink[] {
  return findChildren(parent, 'navpoint').flatMap(point => [
    {
      title: getText(findChildren(point, 'navlabel').at(0)),
      depth,
      href: getAttribute(findChildren(point, 'content').at(0), 'src'),
    },
    ...parseNavPoints(point, depth + 1),
  ]);
}

/** Flattens the table of contents in an EPUB 2 NCX document. */
export function parseNcx(document: XmlParent): ContentsLink[] {
  return findDescendants(document, 'navmap').flatMap(navMap => parseNavPoints(navMap, 0));
}
