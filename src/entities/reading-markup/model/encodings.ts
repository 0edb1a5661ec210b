import { toByteArray } from 'base64-js';
import { decodeUtf8 } from '../../../shared/lib';

const BASE64_GROUP_LENGTH = 4;

export function hasUrlScheme(href: string): boolean {
  return /^[a-z][a-z\d+.-]*:/i.test(href);
}

/** Unlike `decodeURIComponent`, it keeps a percent sign that starts no escape. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, escapes =>
    decodeUtf8(Uint8Array.from(escapes.slice(1).split('%'), digits => parseInt(digits, 16))),
  );
}

/** Accepts line breaks and missing padding. */
export function decodeBase64(text: string): Uint8Array {
  const digits = text.replace(/[^A-Za-z\d+/]/g, '');
  const paddedLength = Math.ceil(digits.length / BASE64_GROUP_LENGTH) * BASE64_GROUP_LENGTH;
  return toByteArray(digits.padEnd(paddedLength, '='));
}
