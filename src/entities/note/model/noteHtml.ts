import { Parser } from 'htmlparser2';

type Attributes = Record<string, string | undefined>;

const INLINE_TAGS = ['b', 'i', 'u', 's', 'code', 'a'];
const LINE_TAGS = ['p', 'h2', 'li', 'br'];
const ALLOWED_TAGS = new Set([...INLINE_TAGS, ...LINE_TAGS, 'ul', 'ol', 'blockquote', 'codeblock']);
const ALLOWED_LINK = /^(https?|mailto|tel):/i;
// The native editors put line feeds between tags, and anchor empty items and images with the rest.
const EDITOR_ARTIFACTS = /[\r\n\u200b\ufffc]/g;

// The iOS editor decodes no other named entities.
function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** The toolbar has one heading level, so pasted headings are stored at that level. */
function normalizeTagName(name: string): string {
  return /^h[1-6]$/.test(name) ? 'h2' : name;
}

function serializeAttributes(name: string, attributes: Attributes): string {
  const { href = '', checked } = attributes;
  if (name === 'ul' && attributes['data-type'] === 'checkbox') return ' data-type="checkbox"';
  if (name === 'li' && checked !== undefined) return ' checked';
  if (name === 'a' && ALLOWED_LINK.test(href))
    return ` href="${escapeText(href).replaceAll('"', '%22')}"`;
  return '';
}

/**
 * Rebuilds the editor's `html` from an allowlist, without images, colours or fonts. The editors of
 * all platforms then give one document the same text.
 */
export function sanitizeNoteHtml(html: string): string {
  let content = '';
  new Parser({
    onopentag(tagName, attributes) {
      const name = normalizeTagName(tagName);
      if (ALLOWED_TAGS.has(name)) content += `<${name}${serializeAttributes(name, attributes)}>`;
    },
    ontext(text) {
      content += escapeText(text.replace(EDITOR_ARTIFACTS, ''));
    },
    onclosetag(tagName) {
      const name = normalizeTagName(tagName);
      if (ALLOWED_TAGS.has(name) && name !== 'br') content += `</${name}>`;
    },
  }).end(html);
  return content === '' ? '' : `<html>${content}</html>`;
}

function getItemMarker(listType: string, itemNumber: number, attributes: Attributes): string {
  if (listType === 'checkbox') return attributes.checked === undefined ? '[ ]' : '[x]';
  return listType === 'ol' ? `${itemNumber}.` : '•';
}

/** Returns the lines of sanitised `html`. The editor's lists have one level. */
export function convertToPlainText(
  html: string,
  { hasListMarkers }: { hasListMarkers: boolean },
): string {
  let plainText = '';
  let list = { type: 'ul', itemCount: 0 };
  new Parser({
    onopentag(name, attributes: Attributes) {
      if (name === 'ul' || name === 'ol')
        list = { type: attributes['data-type'] ?? name, itemCount: 0 };
      if (name === 'li' && hasListMarkers) {
        list.itemCount++;
        plainText += `${getItemMarker(list.type, list.itemCount, attributes)} `;
      }
    },
    ontext(text) {
      plainText += text;
    },
    onclosetag(name) {
      if (LINE_TAGS.includes(name)) plainText += '\n';
    },
  }).end(html);
  return plainText.replaceAll('\u00a0', ' ').trim();
}

/** Returns the note as text for the share sheet. */
export function formatNoteText({ title, bodyHtml }: { title: string; bodyHtml: string }): string {
  const body = convertToPlainText(sanitizeNoteHtml(bodyHtml), { hasListMarkers: true });
  return [title.trim(), body].filter(Boolean).join('\n\n');
}
