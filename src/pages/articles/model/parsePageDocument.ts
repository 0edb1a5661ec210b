import { Parser } from 'htmlparser2';
import { parseHTML } from 'linkedom';
import { parseInSlices } from '../../../entities/reading-markup';

// Readability rewrites href through React Native's non-standard URL class, so a link's address
// travels in an attribute that it leaves alone.
export const LINK_ATTRIBUTE = 'data-link';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const SKIPPED_TAGS = new Set(['annotation', 'annotation-xml', 'select', 'style', 'template']);
const SKIPPED_ATTRIBUTE =
  /^(data-|on|aria-(?!hidden|modal)|(about|alttext|decoding|loading|sizes|target|title|typeof)$)/;

export type PageDocument = ReturnType<typeof parseHTML>['document'];
type PageElement = ReturnType<PageDocument['createElementNS']>;
type Attributes = Record<string, string>;

/** Readability reads no script but the page's JSON-LD metadata. */
function isSkipped(name: string, { role, type }: Partial<Attributes>): boolean {
  if (name === 'script') return type !== 'application/ld+json';
  return SKIPPED_TAGS.has(name) || role === 'navigation';
}

function copyAttributes(element: PageElement, attributes: Attributes): void {
  const isCaseSensitive = element.namespaceURI === SVG_NAMESPACE;
  for (const [sourceName, value] of Object.entries(attributes)) {
    const name = isCaseSensitive ? sourceName : sourceName.toLowerCase();
    if (name === 'href' && element.localName === 'a') {
      element.setAttribute(LINK_ATTRIBUTE, value);
      // Readability gives less weight to a link within the page.
      if (value.startsWith('#')) element.setAttribute(name, value);
    } else if (!SKIPPED_ATTRIBUTE.test(name)) {
      element.setAttribute(name, value);
    }
  }
}

/**
 * Builds a DOM without the nodes that no article uses, because Readability visits each node many
 * times in one synchronous call. It supplies the html, head and body elements that a page may omit.
 */
export async function parsePageDocument(html: string, signal?: AbortSignal): Promise<PageDocument> {
  const { document } = parseHTML('<html><head></head><body></body></html>');
  const { documentElement, head, body } = document;
  // Null within a skipped element.
  let parent: PageElement | null = body;
  const ancestors: (PageElement | null)[] = [];

  /** Returns the element that receives the content of the tag. */
  function appendElement(name: string, attributes: Attributes): PageElement | null {
    if (parent === null || isSkipped(name, attributes)) return null;
    if (name === 'html') copyAttributes(documentElement, attributes);
    if (name === 'body') copyAttributes(body, attributes);
    if (name === 'html' || name === 'head' || name === 'body') return parent;

    const isSvg = name === 'svg' || parent.namespaceURI === SVG_NAMESPACE;
    const element = isSvg
      ? document.createElementNS(SVG_NAMESPACE, name)
      : document.createElement(name);
    copyAttributes(element, attributes);
    return (name === 'title' && parent === body ? head : parent).appendChild(element);
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        ancestors.push(parent);
        parent = appendElement(name, attributes);
      },
      ontext: text => parent?.appendChild(document.createTextNode(text)),
      onclosetag() {
        parent = ancestors.pop() ?? null;
      },
    },
    { lowerCaseAttributeNames: false },
  );
  await parseInSlices(parser, html, signal);
  return document;
}
