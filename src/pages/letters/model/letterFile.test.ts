import fc from 'fast-check';
import { createLetterParty } from '../../../../dev/testing/letterParties';
import { decodeUtf8, encodeUtf8 } from '../../../shared/lib';
import { MAX_BODY_LENGTH, MAX_LETTER_FILE_BYTES } from './letter';
import { LetterRefusedError } from './letterErrors';
import { openLetterFile, parseLetterFile, sealLetterFile } from './letterFile';

const PROPERTY_OPTIONS = { seed: 20270108 };
const MESSAGE = { id: 'first', sentAt: Date.UTC(2027, 0, 8), body: 'Meet at six' };

let sender;
let recipient;
let fileBytes;

function sealMessage(message) {
  const { publicKeyBox } = sender.services;
  return sealLetterFile(publicKeyBox, sender.card, recipient.card.publicKey, message);
}

/** Returns the message, or null if the file is refused at any step. */
async function readMessage(bytes, party = recipient) {
  try {
    const file = parseLetterFile(bytes);
    return (await openLetterFile(party.services.publicKeyBox, party.card, file))?.message ?? null;
  } catch (error) {
    if (error instanceof LetterRefusedError) return null;
    throw error;
  }
}

function replaceFields(fields) {
  return encodeUtf8(JSON.stringify({ ...parseLetterFile(fileBytes), ...fields }));
}

beforeAll(async () => {
  sender = await createLetterParty('Ada');
  recipient = await createLetterParty('Bo');
  fileBytes = await sealMessage(MESSAGE);
});

it('writes four fields in standard padded base64', () => {
  expect(JSON.parse(decodeUtf8(fileBytes))).toEqual({
    v: 1,
    from: expect.stringMatching(/^[A-Za-z0-9+/]{43}=$/),
    nonce: expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
    box: expect.stringMatching(/^([A-Za-z0-9+/=]{4})+$/),
  });
});

it('writes a box that plain libsodium opens', async () => {
  const sodium = await wasmLoaders.loadSodium();
  const { box, nonce, from } = parseLetterFile(fileBytes);
  const inputs = [box, nonce, from, recipient.card.secretKey].map(text =>
    sodium.from_base64(text, sodium.base64_variants.ORIGINAL),
  );
  expect(JSON.parse(decodeUtf8(sodium.crypto_box_open_easy(...inputs)))).toEqual({
    id: 'first',
    to: recipient.card.publicKey,
    sentAt: '2027-01-08T00:00:00.000Z',
    body: 'Meet at six',
  });
});

it('uses a new nonce for each file', async () => {
  const { nonce } = parseLetterFile(await sealMessage(MESSAGE));
  expect(nonce).not.toBe(parseLetterFile(fileBytes).nonce);
});

it('seals the longest body within the file limit', async () => {
  const bytes = await sealMessage({ ...MESSAGE, body: '\u0001'.repeat(MAX_BODY_LENGTH) });
  expect(bytes.length).toBeLessThan(MAX_LETTER_FILE_BYTES);
});

it.each([
  ['a byte-order mark', text => encodeUtf8(`\uFEFF${text}`)],
  ['UTF-16', text => Uint8Array.from(Buffer.from(`\uFEFF${text}`, 'utf16le'))],
  [
    'indentation with CRLF',
    text => encodeUtf8(`${JSON.stringify(JSON.parse(text), null, 4)}\n`.replaceAll('\n', '\r\n')),
  ],
  [
    'URL-safe base64',
    text => encodeUtf8(text.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')),
  ],
])('opens a file rewritten with %s', async (_name, rewriteText) => {
  expect(await readMessage(rewriteText(decodeUtf8(fileBytes)))).toEqual(MESSAGE);
});

it.each([{ from: 'AAAA' }, { nonce: 'AAAA' }, { box: 'AAAA' }, { box: '' }, { box: '%' }])(
  'does not open a file with %j',
  async fields => {
    expect(await readMessage(replaceFields(fields))).toBeNull();
  },
);

it('does not open a reflected letter that names its recipient as the sender', async () => {
  expect(await readMessage(replaceFields({ from: recipient.card.publicKey }), sender)).toBeNull();
});

it.each([
  ['', 'notLetter'],
  ['null', 'notLetter'],
  ['{"v":1}', 'notLetter'],
  ['{"v":2,"from":"","nonce":"","box":""}', 'newerVersion'],
])('refuses %j as %s', (text, expectedReason) => {
  expect(() => parseLetterFile(encodeUtf8(text))).toThrow(expectedReason);
});

it('round-trips any body', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async body => {
      const message = { ...MESSAGE, body };
      expect(await readMessage(await sealMessage(message))).toEqual(message);
    }),
    PROPERTY_OPTIONS,
  ));

it.each([0x03, 0x80])(
  'recognises, but does not open, a file with any byte XORed with %i',
  async bitMask => {
    for (const offset of fileBytes.keys()) {
      const file = parseLetterFile(fileBytes.with(offset, fileBytes[offset] ^ bitMask));
      expect(
        await openLetterFile(recipient.services.publicKeyBox, recipient.card, file),
      ).toBeNull();
    }
  },
);

it('refuses arbitrary input without an unexpected error', () => {
  const field = fc.oneof(fc.base64String(), fc.string({ unit: 'binary' }));
  const envelopeJson = fc
    .record({ v: fc.constant(1), from: field, nonce: field, box: field })
    .map(file => JSON.stringify(file));
  const input = fc.oneof(fc.uint8Array(), fc.oneof(fc.json(), envelopeJson).map(encodeUtf8));
  return fc.assert(
    fc.asyncProperty(input, async bytes => {
      expect(await readMessage(bytes)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});
