import range from 'lodash-es/range';
import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { CancellationError, encodeUtf8 } from '../../../shared/lib';
import { listContacts, saveContact } from './contactRepository';
import { importContacts } from './importContacts';
import { formatVcard } from './vcard/formatVcard';

const buildCard = (...lines) => `BEGIN:VCARD\n${lines.join('\n')}\nEND:VCARD\n`;
const ADA_CARD = buildCard('FN:Ada', 'TEL:020 7946 0123', 'BDAY:1815-12-10');

let device;
let database;

function importText(text, signal = new AbortController().signal) {
  const file = createPickedFile(device.fileSystem, { name: 'all.vcf', bytes: encodeUtf8(text) });
  return importContacts(device.fileSystem, database, file, signal);
}

beforeEach(async () => {
  device = createTestDevice();
  ({ database } = await openTestStore(device));
});

it('imports the other cards around one bad card among 4,000', async () => {
  const cards = range(4_000).map(index => buildCard(`FN:Person ${index}`));
  cards[2_499] = buildCard('unreadable');
  const { failures } = await importText(cards.join(''));
  expect(failures).toEqual([{ cardNumber: 2_500, reason: 'malformed' }]);
  expect(await listContacts(database)).toHaveLength(3_999);
});

it('adds nothing when it is cancelled after the first card', async () => {
  let checkCount = 0;
  const signal = {
    get aborted() {
      return checkCount++ > 0;
    },
  };
  await expect(importText(ADA_CARD + buildCard('FN:Bo'), signal)).rejects.toThrow(
    CancellationError,
  );
  expect(await listContacts(database)).toEqual([]);
});

describe('with a stored contact', () => {
  beforeEach(() => importText(ADA_CARD));

  it.each([
    ['the same file', ADA_CARD],
    ['another spelling of the number', buildCard('FN:ADA', 'TEL:(020) 7946-0123')],
  ])('adds no duplicate for %s', async (_name, text) => {
    expect(await importText(text)).toMatchObject({ addedIds: [], duplicateCount: 1 });
  });

  it('adds no duplicate for its own export', async () => {
    const [contact] = await listContacts(database);
    expect((await importText(formatVcard(contact))).addedIds).toEqual([]);
  });

  it('adds no duplicate of a card that was imported in another language', async () => {
    const [contact] = await listContacts(database);
    await saveContact(database, { ...contact, note: 'Geburtstag: 1815-12-10' });
    expect((await importText(ADA_CARD)).addedIds).toEqual([]);
  });

  it.each([
    ['a namesake', buildCard('FN:Ada', 'TEL:07700 900412')],
    ['another person with the same number', buildCard('FN:Bo', 'TEL:020 7946 0123')],
    ['a card with a new detail', buildCard('FN:Ada', 'TEL:020 7946 0123', 'NOTE:Moved')],
  ])('adds %s', async (_name, text) => {
    expect((await importText(text)).addedIds).toHaveLength(1);
  });
});
