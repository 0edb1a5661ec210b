import { isomorphicEncode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { toByteArray } from 'base64-js';
import startCase from 'lodash-es/startCase';
import { decode as decodeQuotedPrintable } from 'quoted-printable';
import { z } from 'zod';
import { MAX_FIELD_LENGTH, STANDARD_LABELS } from '../contact';
import { readContentLines, type ContentLine } from './readContentLines';
import { LABEL_TYPES } from './labelTypes';
import { CardError } from './vcardErrors';

const BINARY_PROPERTY_NAMES = ['PHOTO', 'LOGO', 'SOUND', 'KEY'];
const CHARSET_PARAMETER = /;CHARSET="?([^;"]+)/i;
const GROUP_LABEL_NAME = 'X-ABLABEL';
// Apple wraps its built-in labels: _$!<HomeFAX>!$_.
const APPLE_LABEL = /^_\$!<(.*)>!\$_$/;
// A semicolon that an even number of backslashes precedes.
const COMPONENT_SEPARATOR = /;(?<=(?:^|[^\\])(?:\\\\)*;)/;
const ESCAPE_SEQUENCE = /\\([\\,;:"nN])/g;
// Version 2.1 does not escape the backslash, so "C:\new" has no line break.
const LEGACY_ESCAPE_SEQUENCE = /\\([,;])/g;
const LINE_BREAK = /\r\n?|[\v\f]/g;
// The format forbids them. A NUL, which fixed-width exports leave, ends a string in SQLite.
const CONTROL_CHARACTER = /(?![\t\n])\p{Cc}/gu;

export interface VcardProperty {
  /** Upper case. */
  name: string;
  /** See `LabeledValue.label`. */
  label: string;
  value: string;
  /** The parts of a structured value, such as N or ADR. */
  components: string[];
}

function isBinary({ name, encoding }: ContentLine): boolean {
  return BINARY_PROPERTY_NAMES.includes(name) || (encoding === 'base64' && name.startsWith('X-'));
}

function decodeTransferEncoding({ encoding, rawValue }: ContentLine): Uint8Array {
  if (encoding === 'none') return isomorphicEncode(rawValue);
  if (encoding === 'base64') {
    const base64 = rawValue.replace(/\s/g, '');
    if (!z.base64().safeParse(base64).success) throw new CardError('malformed');
    return toByteArray(base64);
  }
  // Where the separators are literal, an encoded semicolon belongs to its component.
  const encodedValue = rawValue.includes(';') ? rawValue.replace(/=3B/gi, '\\;') : rawValue;
  return isomorphicEncode(decodeQuotedPrintable(encodedValue.replace(/=[ \t]+$/gm, '=')));
}

function decodeDeclaredText(bytes: Uint8Array, charset: string): string {
  const encoding = normalizeEncoding(charset);
  if (encoding === null || encoding === 'replacement') throw new CardError('unknownCharset');
  return legacyHookDecode(bytes, encoding);
}

/** Bytes that are not UTF-8 could be in any legacy encoding, so they are refused. */
function decodeUndeclaredText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new CardError('unknownCharset');
  }
}

function decodeValue(line: ContentLine, isUtf8: boolean): string {
  const bytes = decodeTransferEncoding(line);
  const charset =
    isUtf8 && line.encoding === 'none' ? 'utf-8' : CHARSET_PARAMETER.exec(line.parameterText)?.[1];
  const text = charset ? decodeDeclaredText(bytes, charset) : decodeUndeclaredText(bytes);
  return text.replace(LINE_BREAK, '\n').replace(CONTROL_CHARACTER, '');
}

function findStandardLabel(parameterText: string): string {
  const types = parameterText.toUpperCase().split(/[;,="]/);
  return LABEL_TYPES.find(({ type }) => types.includes(type))?.label ?? '';
}

function parseGroupLabel(text: string): string {
  const builtInName = APPLE_LABEL.exec(text)?.[1];
  if (builtInName === undefined) return text;
  const standardLabel = STANDARD_LABELS.find(label => builtInName.toLowerCase().endsWith(label));
  return standardLabel ?? startCase(builtInName);
}

/**
 * Returns the text properties of one card. `cardText` holds one character a byte. `isUtf8` means
 * that the file's byte-order mark overrides the charset of each unencoded value.
 */
export function parseProperties(cardText: string, isUtf8: boolean): VcardProperty[] {
  const lines = readContentLines(cardText).filter(line => !isBinary(line));
  const isLegacy = lines.some(line => line.name === 'VERSION' && line.rawValue.trim() === '2.1');

  function unescapeText(escapedText: string): string {
    const text = escapedText.replace(
      isLegacy ? LEGACY_ESCAPE_SEQUENCE : ESCAPE_SEQUENCE,
      (_match, character: string) => (character.toLowerCase() === 'n' ? '\n' : character),
    );
    if (text.length > MAX_FIELD_LENGTH) throw new CardError('tooLong');
    return text.trim();
  }

  function getLabel({ group, parameterText }: ContentLine): string {
    const labelLine = lines.find(line => line.name === GROUP_LABEL_NAME && line.group === group);
    const groupLabel = group && labelLine ? unescapeText(decodeValue(labelLine, isUtf8)) : '';
    return parseGroupLabel(groupLabel) || findStandardLabel(parameterText);
  }

  return lines
    .filter(line => line.name !== GROUP_LABEL_NAME)
    .map(line => {
      const text = decodeValue(line, isUtf8);
      return {
        name: line.name,
        label: getLabel(line),
        value: unescapeText(text),
        components: text.split(COMPONENT_SEPARATOR).map(unescapeText),
      };
    });
}
