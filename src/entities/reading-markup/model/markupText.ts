import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

// The standard asks for 1,024, but saved pages often put scripts before their meta element.
const DECLARATION_SEARCH_BYTES = 65_536;
const COMMENT = /<!--[^]*?(?:-->|$)/g;
const CHARSET_DECLARATION =
  /<(?:\?xml\s[^<>]*?encoding|meta\s[^<>]*?charset)\s*=\s*["']?\s*([\w:.-]+)/i;

/** Returns the charset label in an XML declaration or a meta element, or else 'utf-8'. */
export function findDeclaredCharset(bytes: Uint8Array): string {
  const prefix = latin1toString(bytes.subarray(0, DECLARATION_SEARCH_BYTES)).replace(COMMENT, '');
  return CHARSET_DECLARATION.exec(prefix)?.[1].toLowerCase() ?? 'utf-8';
}

/** Decodes HTML or XML. A byte order mark overrides `charset`. */
export function decodeMarkup(
  bytes: Uint8Array,
  charset: string = findDeclaredCharset(bytes),
): string {
  return legacyHookDecode(bytes, charset);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
