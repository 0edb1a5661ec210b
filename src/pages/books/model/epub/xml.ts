import { DomUtils, parseDocument } from 'htmlparser2';
import { collapseWhitespace, decodeMarkup } from '../../../../entities/reading-markup';

export type XmlElement = ReturnType<typeof DomUtils.findAll>[number];
export type XmlParent = Pick<XmlElement, 'children'>;

export function parseXml(bytes: Uint8Array): XmlParent {
  return parseDocument(decodeMarkup(bytes), { xmlMode: true });
}

/** Unlike `parseXml`, it knows HTML's named entities. */
export function parseXhtml(bytes: Uint8Array): XmlParent {
  return parseDocument(decodeMarkup(bytes), { recognizeSelfClosing: true });
}

function getLocalName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

/** `localName` is in lower case and has no namespace prefix. */
export function findDescendants(parent: XmlParent, localName: string): XmlElement[] {
  return DomUtils.findAll(element => getLocalName(element) === localName, parent.children);
}

export function findChildren(parent: XmlParent, ...localNames: string[]): XmlElement[] {
  return parent.children
    .filter(DomUtils.isTag)
    .filter(element => localNames.includes(getLocalName(element)));
}

/** Returns an empty string if the element or the attribute is missing. */
export function getAttribute(element: XmlElement | undefined, name: string): string {
  return element?.attribs[name] ?? '';
}

/** Tests an attribute that holds a space-separated list. */
export function hasToken(element: XmlElement, attributeName: string, token: string): boolean {
  return getAttribute(element, attributeName).split(/\s+/).includes(token);
}

export function getText(element: XmlElement | undefined): string {
  return element ? collapseWhitespace(DomUtils.textContent(element)) : '';
}
