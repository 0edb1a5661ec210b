import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { fromByteArray } from 'base64-js';
import quotedPrintable from 'quoted-printable';
import { decodeBase64 } from '../../../entities/reading-markup';

const MAX_HEADER_BYTES = 16_384;
const FIRST_LINE_WITH_BARE_CR = /^[^\r\n]*\r(?!\n)/;

export interface MimePart {
  mediaType: string;
  charset: string | undefined;
  /** The address from which the part was saved, or empty. */
  location: string;
  /** The `cid:` address of the part. */
  contentIdUrl: string;
  decodeBody: () => Uint8Array;
  /** The result can contain line breaks, which a data URI ignores. */
  getBase64Body: () => string;
}

/** Returns one character for each byte, with LF in place of CR if CR ends the archive's lines. */
function decodeArchive(bytes: Uint8Array): string {
  const text = latin1toString(bytes);
  return FIRST_LINE_WITH_BARE_CR.test(text) ? text.replaceAll('\r', '\n') : text;
}

/** `text` holds one character for each byte. */
function splitEntity(text: string): { headers: string; body: string } {
  const separator = /\r?\n\r?\n/.exec(text);
  if (!separator) return { headers: '', body: '' };
  return {
    headers: text.slice(0, separator.index).replace(/\r?\n[ \t]+/g, ' '),
    body: text.slice(separator.index + separator[0].length),
  };
}

function getHeader(headers: string, name: string): string {
  return new RegExp(`^${name}:(.*)$`, 'im').exec(headers)?.[1].trim() ?? '';
}

function getContentTypeParameter(headers: string, name: string): string | undefined {
  const pattern = new RegExp(`;\\s*${name}=(?:"([^"]+)"|([^;\\s]+))`, 'i');
  const match = pattern.exec(getHeader(headers, 'Content-Type'));
  return match?.[1] ?? match?.[2];
}

function decodeBody(body: string, transferEncoding: string): Uint8Array {
  if (transferEncoding === 'base64') return decodeBase64(body);
  return latin1fromString(
    transferEncoding === 'quoted-printable' ? quotedPrintable.decode(body) : body,
  );
}

function parsePart(text: string): MimePart {
  const { headers, body } = splitEntity(text.endsWith('\r') ? text.slice(0, -1) : text);
  const transferEncoding = getHeader(headers, 'Content-Transfer-Encoding').toLowerCase();
  return {
    mediaType: getHeader(headers, 'Content-Type').split(';')[0].trim().toLowerCase(),
    charset: getContentTypeParameter(headers, 'charset'),
    location: getHeader(headers, 'Content-Location'),
    contentIdUrl: `cid:${getHeader(headers, 'Content-ID').replace(/[<>]/g, '')}`,
    decodeBody: () => decodeBody(body, transferEncoding),
    getBase64Body: () =>
      transferEncoding === 'base64'
        ? body.trim()
        : fromByteArray(decodeBody(body, transferEncoding)),
  };
}

/** Returns the parts of an MHTML archive, or null if `bytes` has no multipart header. */
export function parseMhtml(bytes: Uint8Array): MimePart[] | null {
  const { headers } = splitEntity(decodeArchive(bytes.subarray(0, MAX_HEADER_BYTES)).trimStart());
  const boundary = getContentTypeParameter(headers, 'boundary');
  if (boundary === undefined || headers.startsWith('<')) return null;
  return decodeArchive(bytes)
    .split(`\n--${boundary}`)
    .slice(1)
    .filter(text => !text.startsWith('--'))
    .map(parsePart);
}
