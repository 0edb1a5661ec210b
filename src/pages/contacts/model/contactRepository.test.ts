import { openTestStore } from '../../../../dev/testing/testStore';
import { ALL_ROWS } from '../../../shared/database';
import { EMPTY_CONTACT } from './contact';
import { getGroupLetter } from './contactOrder';
import { deleteContact, findContact, listContactSummaries, saveContact } from './contactRepository';
import { searchContactRecords } from './searchContactRecords';

const ELISE = {
  id: 'elise',
  name: 'Élise O’Neil',
  phones: [{ value: '+44 20 7946 0123', label: 'work' }],
  emails: [{ value: 'eo@example.org', label: '' }],
  street: '3 Alder Row',
  city: 'Leeds',
  region: 'Yorkshire',
  postalCode: 'LS1 4AP',
  country: 'UK',
  note: '東京の友人',
};

let database;

async function listNames(searchText) {
  return (await listContactSummaries(database, searchText, ALL_ROWS)).map(({ name }) => name);
}

beforeEach(async () => {
  ({ database } = await openTestStore());
  await saveContact(database, ELISE);
  for (const name of ['Zoe', '24h Taxi', 'Łukasz', 'adam']) {
    await saveContact(database, { ...EMPTY_CONTACT, id: name, name });
  }
});

it('returns every stored field', async () => {
  expect(await findContact(database, 'elise')).toEqual(ELISE);
});

it('orders names alphabetically, with non-letters last', async () => {
  expect((await listNames('')).map(getGroupLetter)).toEqual(['A', 'E', 'L', 'Z', '#']);
});

it.each(['ELIS', 'eo@example', 'alder leeds', '79460', '(20) 7946-01', '東京'])(
  'finds a contact by %s',
  async searchText => {
    expect(await listNames(searchText)).toEqual([ELISE.name]);
  },
);

it.each(['"', '*', 'zoe OR adam'])('treats %s as plain text', async searchText => {
  expect(await listNames(searchText)).toEqual([]);
});

it('does not find a value that an edit removed', async () => {
  await saveContact(database, { ...ELISE, city: 'Hull' });
  expect(await listNames('leeds')).toEqual([]);
});

it('does not find a deleted contact', async () => {
  await deleteContact(database, 'elise');
  expect(await listNames('elise')).toEqual([]);
});

it('links a search result to its detail screen', async () => {
  expect(await searchContactRecords(database, 'elise', 5)).toMatchObject([
    { detail: '+44 20 7946 0123', target: { params: { contactId: 'elise' } } },
  ]);
});
