import { decodePercentEscapes, hasUrlScheme } from '../../../entities/reading-markup';

// React Native's URL class does not follow the standard for relative references.
const WEB_URL = /^(https?:)\/\/([^/?#]+)([^?#]*)/i;

/** Returns `href` as an absolute URL, or unchanged if `pageUrl` is not a web address. */
export function resolveUrl(href: string, pageUrl: string): string {
  const match = WEB_URL.exec(pageUrl);
  if (href.startsWith('//')) return `${match?.[1] ?? 'https:'}${href}`;
  if (hasUrlScheme(href) || !match) return href;
  const [, scheme, host, path] = match;
  if (href.startsWith('/')) return `${scheme}//${host}${href}`;
  if (href.startsWith('?')) return `${scheme}//${host}${path}${href}`;
  return `${scheme}//${host}${path.slice(0, path.lastIndexOf('/'))}/${href}`;
}

/** Returns "#id" for a link within the page, an absolute URL, or null if it cannot be resolved. */
export function resolveLink(href: string, pageUrl: string): string | null {
  const url = href.startsWith('#') ? href : resolveUrl(href, pageUrl);
  const [address, fragment = ''] = url.split('#');
  if (address === '' || address === pageUrl.split('#')[0]) {
    return fragment === '' ? null : `#${decodePercentEscapes(fragment)}`;
  }
  return hasUrlScheme(url) && !url.startsWith('javascript:') ? url : null;
}

export function getSiteName(pageUrl: string): string | null {
  return WEB_URL.exec(pageUrl)?.[2].replace(/^www\./, '') ?? null;
}
