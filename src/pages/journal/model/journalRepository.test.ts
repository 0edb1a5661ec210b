import { openTestStore } from '../../../../dev/testing/testStore';
import { ALL_ROWS } from '../../../shared/database';
import {
  deleteEntry,
  findEntry,
  listEntries,
  listMonthEntries,
  moveEntry,
  restoreEntry,
  saveEntry,
  saveMood,
} from './journalRepository';

const ENTRY = { date: '2027-01-31', body: 'Café by the canal', mood: 4, updatedAt: 1 };

let database;

beforeEach(async () => {
  ({ database } = await openTestStore());
  await saveEntry(database, ENTRY);
});

it('keeps one entry a day', async () => {
  await saveEntry(database, { ...ENTRY, body: 'Rewritten' });
  expect(await listEntries(database, '', ALL_ROWS)).toEqual([
    { date: ENTRY.date, mood: 4, excerpt: 'Rewritten' },
  ]);
});

it('does not keep an entry left empty', async () => {
  await saveEntry(database, { ...ENTRY, body: ' \n', mood: null });
  expect(await findEntry(database, ENTRY.date)).toBeNull();
});

it('keeps the text when only the mood changes', async () => {
  await saveMood(database, { date: ENTRY.date, mood: null, updatedAt: 1 });
  expect(await findEntry(database, ENTRY.date)).toEqual({ ...ENTRY, mood: null });
});

it('finds a moved entry under its new date', async () => {
  await moveEntry(database, ENTRY.date, '2026-12-24');
  expect(await listEntries(database, 'cafe', ALL_ROWS)).toMatchObject([{ date: '2026-12-24' }]);
});

it('changes neither entry when the target date is occupied', async () => {
  const otherEntry = { ...ENTRY, date: '2027-01-30', body: 'Rain' };
  await saveEntry(database, otherEntry);
  expect(await moveEntry(database, ENTRY.date, otherEntry.date)).toBe('targetOccupied');
  expect(await findEntry(database, ENTRY.date)).toEqual(ENTRY);
  expect(await findEntry(database, otherEntry.date)).toEqual(otherEntry);
});

it('lists only the days of the month', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-02-01'])
    await saveEntry(database, { ...ENTRY, date });
  expect(await listMonthEntries(database, '2027-01')).toMatchObject([
    { date: '2027-01-31' },
    { date: '2027-01-01' },
  ]);
});

it('keeps newer text when a deletion is undone', async () => {
  const deletedEntry = await deleteEntry(database, ENTRY.date);
  await saveEntry(database, { ...ENTRY, body: 'Later', mood: null });
  await restoreEntry(database, deletedEntry);
  expect(await findEntry(database, ENTRY.date)).toEqual({
    ...ENTRY,
    body: 'Café by the canal\n\nLater',
  });
});
