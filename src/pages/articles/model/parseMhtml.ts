import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import quotedPrintable from 'quoted-printable';
import { decodeBase64 } from '../../../entities/reading-markup';

const MAX_HEADER_BYTES = 16_384;

export interface MimePart {
  mediaType: string;
  charset: string | undefined;
  /** The address from which the part was saved, or empty. */
  location: string;
  /** The `cid:` address of the part. */
  contentIdUrl: string;
  decodeBody: () => Uint8Array;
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
  return {
    mediaType: getHeader(headers, 'Content-Type').split(';')[0].trim().toLowerCase(),
    charset: getContentTypeParameter(headers, 'charset'),
    location: getHeader(headers, 'Content-Location'),
    contentIdUrl: `cid:${getHeader(headers, 'Content-ID').replace(/[<>]/g, '')}`,
    decodeBody: () =>
      decodeBody(body, getHeader(headers, 'Content-Transfer-Encoding').toLowerCase()),
  };
}

/** Returns the parts of an MHTML archive, or null if `bytes` has no multipart header. */
export function parseMhtml(bytes: Uint8Array): MimePart[] | null {
  const { headers } = splitEntity(latin1toString(bytes.subarray(0, MAX_HEADER_BYTES)).trimStart());
  const boundary = getContentTypeParameter(headers, 'boundary');
  if (boundary === undefined || headers.startsWith('<')) return null;
  return latin1toString(bytes)
    .split(`\n--${boundary}`)
    .slice(1)
    .filter(text => !text.startsWith('--'))
    .map(parsePart);
}
