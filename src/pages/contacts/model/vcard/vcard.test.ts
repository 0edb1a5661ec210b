import fc from 'fast-check';
import { encodeUtf8 } from '../../../../shared/lib';
import { EMPTY_CONTACT, STANDARD_LABELS } from '../contact';
import { formatVcard } from './formatVcard';
import { parseVcardFile } from './parseVcardFile';
import { MAX_CARD_COUNT } from './vcardLimits';

const PROPERTY_OPTIONS = { seed: 20270108 };

function buildCard(...lines) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

function parseText(text, encoding = 'utf8') {
  return [...parseVcardFile(Uint8Array.from(Buffer.from(text, encoding)))];
}

function parseCard(...lines) {
  return parseText(buildCard(...lines))[0];
}

it.each([
  [['FN:Ada Lovelace', 'N:Byron;Ada;;;'], 'Ada Lovelace'],
  [['FN:', 'N:Lovelace;Ada;King;Dr.;FRS'], 'Dr. Ada King Lovelace FRS'],
  [['N:;;;;', 'ORG:Alder Row Dental;Reception'], 'Alder Row Dental'],
  [['TEL:123', 'EMAIL:ada@example.com'], 'ada@example.com'],
  [['fn:Ada Love', ' lace\\, FRS'], 'Ada Lovelace, FRS'],
  [['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=', '=AB=', ' Roy'], 'Zoë Roy'],
  [['FN;QUOTED-PRINTABLE;CHARSET=SHIFT_JIS:=8E=52=93=63'], '山田'],
  [['FN:Ada Lovelace \0\0'], 'Ada Lovelace'],
  [['FN;ENCODING=BASE64;CHARSET=UTF-8:Wm/Dqw==', ''], 'Zoë'],
])('reads the name of %j', (lines, expectedName) => {
  expect(parseCard(...lines).name).toBe(expectedName);
});

it.each([
  ['a declared 8-bit charset', buildCard('FN;CHARSET=Windows-1252:Zoë'), 'latin1'],
  ['a fold inside a UTF-8 sequence', buildCard('FN:Zo\xC3', ' \xAB'), 'latin1'],
  ['UTF-16', `\uFEFF${buildCard('FN:Zoë')}`, 'utf16le'],
  ['a byte-order mark', `\uFEFF${buildCard('FN;CHARSET=Windows-1252:Zoë')}`, 'utf8'],
  ['LF', buildCard('FN:Zo', ' ë').replaceAll('\r', ''), 'utf8'],
  ['CR', buildCard('FN:Zo', ' ë').replaceAll('\n', ''), 'utf8'],
  ['CR CR LF', buildCard('FN:Zo', ' ë').replaceAll('\r', '\r\r'), 'utf8'],
])('reads a file with %s', (_name, text, encoding) => {
  expect(parseText(text, encoding)).toEqual([{ ...EMPTY_CONTACT, name: 'Zoë' }]);
});

it.each(['', '\uFEFF', '\r\n\r\n'])('reads files concatenated with %j', separator => {
  const text = buildCard('FN:Ada').trimEnd() + separator + buildCard('FN:Bo');
  expect(parseText(text)).toMatchObject([{ name: 'Ada' }, { name: 'Bo' }]);
});

it.each([
  [['TEL;CELL;PREF:123'], 'mobile'],
  [['TEL;type=WORK;type=FAX:123'], 'fax'],
  [['TEL;VALUE=uri;X-ID="a:b";TYPE="voice,home":tel:123'], 'home'],
  [['item1.TEL:123', 'item1.X-ABLabel:_$!<AssistantPhone>!$_'], 'Assistant Phone'],
  [['item1.TEL:123', 'item1.X-ABLabel:_$!<HomeFAX>!$_'], 'fax'],
])('reads the phone of %j', (lines, expectedLabel) => {
  expect(parseCard(...lines).phones).toEqual([{ value: '123', label: expectedLabel }]);
});

it('maps the first address to the structured fields', () => {
  expect(parseCard('FN:Ada', 'ADR:Box 4;Flat 2;3 Row\\; rear;Leeds;Yorks;LS1;UK')).toMatchObject({
    street: 'Box 4\nFlat 2\n3 Row; rear',
    city: 'Leeds',
    region: 'Yorks',
    postalCode: 'LS1',
    country: 'UK',
  });
});

it('keeps a quoted-printable semicolon inside its component', () => {
  const contact = parseCard('FN:Ada', 'ADR;QUOTED-PRINTABLE:;;Row=3B rear;Leeds');
  expect(contact).toMatchObject({ street: 'Row; rear', city: 'Leeds' });
});

it('puts what has no field into the note', () => {
  const { note } = parseCard(
    'FN:Ada',
    'NOTE:Likes tea',
    'ADR:;;3 Row;;;;',
    'ADR;WORK:;;1 Mill St;York;;YO1;',
    'BDAY:18151210',
    'X-SKYPE:ada.l',
    'UID:1234',
    'PHOTO;ENCODING=BASE64:AAAA',
    'BBBB',
  );
  expect(note).toBe(
    'Likes tea\n\nAddress (Work): 1 Mill St, York YO1\nBirthday: 1815-12-10\nSkype: ada.l',
  );
});

it('exports the family name after a no-break space', () => {
  expect(formatVcard({ ...EMPTY_CONTACT, name: 'Ada\u00a0Lovelace' })).toContain('N:Lovelace;Ada;');
});

it('keeps a backslash in version 2.1', () => {
  expect(parseCard('VERSION:2.1', 'FN:Ada', 'NOTE:C:\\new').note).toBe('C:\\new');
});

it('reports a card in a legacy encoding that it does not declare', () => {
  expect(parseText(buildCard('FN:Jürgen Müller'), 'latin1')).toEqual([
    { cardNumber: 1, reason: 'unknownCharset' },
  ]);
});

it.each([
  ['incomplete', 'BEGIN:VCARD\r\nFN:Cut off\r\n'],
  ['incomplete', 'FN:No first line\r\nEND:VCARD\r\n'],
  ['malformed', buildCard('FN:Cy', 'TEL 123')],
  ['unknownCharset', buildCard('FN;CHARSET=KLINGON:Cy')],
  ['empty', buildCard('VERSION:3.0')],
  ['tooLong', buildCard('FN:Cy', `NOTE:${'x'.repeat(100_001)}`)],
])('reports a card as %s between two readable cards', (expectedReason, cardText) => {
  expect(parseText(buildCard('FN:Ada') + cardText + buildCard('FN:Bo'))).toMatchObject([
    { name: 'Ada' },
    { cardNumber: 2, reason: expectedReason },
    { name: 'Bo' },
  ]);
});

it.each(['', 'name,phone\nAda,123'])('refuses %j as not a vCard', text => {
  expect(() => parseText(text)).toThrow('notVcard');
});

it('refuses a file with too many cards', () => {
  expect(() => parseText('BEGIN:VCARD\n'.repeat(MAX_CARD_COUNT + 1))).toThrow('tooManyCards');
});

describe('for any contact', () => {
  const syntaxToken = fc.constantFrom('\\', ';', ',', ':', '\n', 'n', '=', '"', '\nEND:VCARD\n');
  const text = fc
    .string({ unit: fc.oneof(syntaxToken, fc.string({ unit: 'grapheme' })) })
    .map(value => value.trim());
  const nonEmptyText = text.filter(Boolean);
  const label = fc.oneof(fc.constantFrom(...STANDARD_LABELS), text);
  const labeledValues = fc.array(fc.record({ value: nonEmptyText, label }), { maxLength: 3 });
  const contactFields = fc.record({
    name: nonEmptyText,
    phones: labeledValues,
    emails: labeledValues,
    street: text,
    city: text,
    region: text,
    postalCode: text,
    country: text,
    note: text,
  });

  it('imports exactly what was exported', () => {
    fc.assert(
      fc.property(contactFields, contact => {
        expect(parseText(formatVcard(contact))).toEqual([contact]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('exports no line longer than 75 bytes', () => {
    fc.assert(
      fc.property(contactFields, contact => {
        const lines = formatVcard(contact).split('\r\n');
        expect(Math.max(...lines.map(line => encodeUtf8(line).length))).toBeLessThanOrEqual(75);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });

  it('reads the card after one that arbitrary bytes have damaged', () => {
    fc.assert(
      fc.property(contactFields, fc.nat(), fc.uint8Array(), (contact, offset, insertedBytes) => {
        const bytes = [...encodeUtf8(formatVcard(contact))];
        bytes.splice(1 + (offset % bytes.length), 0, ...insertedBytes);
        const file = Uint8Array.from([...bytes, ...encodeUtf8(`\r\n${buildCard('FN:Bo')}`)]);
        expect([...parseVcardFile(file)].at(-1)).toEqual({ ...EMPTY_CONTACT, name: 'Bo' });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
