import { ADDRESS_FIELDS, type ContactFields, type LabeledValue } from '../contact';
import { LABEL_TYPES } from './labelTypes';

const MAX_LINE_BYTES = 75;
// The lowest code points that take 2, 3 and 4 bytes in UTF-8.
const MULTIBYTE_THRESHOLDS = [0x80, 0x800, 0x10000];

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n|\r|\n/g, '\\n');
}

function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + MULTIBYTE_THRESHOLDS.filter(threshold => codePoint >= threshold).length;
}

/** Folds between characters, because some importers decode each physical line separately. */
function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = getUtf8Length(character);
    if (byteCount + characterByteCount > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Version 3.0 requires N. The last word of `name` is taken as the family name. */
function formatStructuredName(name: string): string {
  const separatorIndex = name.search(/\s\S*$/);
  const family = separatorIndex === -1 ? '' : name.slice(separatorIndex + 1);
  const given = separatorIndex === -1 ? name : name.slice(0, separatorIndex);
  return `N:${escapeText(family)};${escapeText(given)};;;`;
}

/** A label that has no TYPE is written as Apple and Google write it. */
function formatLabeledValues(propertyName: string, labeledValues: LabeledValue[]): string[] {
  return labeledValues.flatMap(({ value, label }, index) => {
    const text = escapeText(value);
    if (label === '') return `${propertyName}:${text}`;
    const type = LABEL_TYPES.find(labelType => labelType.label === label)?.type;
    if (type) return `${propertyName};TYPE=${type}:${text}`;
    const group = `${propertyName.toLowerCase()}${index + 1}`;
    return [`${group}.${propertyName}:${text}`, `${group}.X-ABLabel:${escapeText(label)}`];
  });
}

/** Returns `contact` as one vCard 3.0 card. */
export function formatVcard(contact: ContactFields): string {
  const addressValues = ADDRESS_FIELDS.map(field => escapeText(contact[field]));
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeText(contact.name)}`,
    formatStructuredName(contact.name),
    ...formatLabeledValues('TEL', contact.phones),
    ...formatLabeledValues('EMAIL', contact.emails),
    ...(addressValues.some(Boolean) ? [`ADR:;;${addressValues.join(';')}`] : []),
    ...(contact.note === '' ? [] : [`NOTE:${escapeText(contact.note)}`]),
    'END:VCARD',
  ];
  return lines.map(line => `${foldLine(line)}\r\n`).join('');
}
