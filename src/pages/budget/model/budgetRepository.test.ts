import { openTestStore } from '../../../../dev/testing/testStore';
import { computeTotals, sumByCategory } from './budgetEntry';
import {
  addCategory,
  copyMonth,
  insertEntry,
  listEntries,
  loadMonth,
  renameCategory,
} from './budgetRepository';
import { getYearRange } from './months';

const COPY = { sourceMonth: '2026-11', targetMonth: '2027-01', includesAmounts: true };

let database;

async function listRows(month) {
  const { entries } = await loadMonth(database, month);
  return entries.map(({ category, amount }) => `${category} ${amount}`);
}

beforeEach(async () => {
  ({ database } = await openTestStore());
  const month = '2026-11';
  await insertEntry(database, {
    id: 'rent',
    month,
    type: 'out',
    category: 'Rent',
    amount: 700,
    position: 0,
  });
  await insertEntry(database, {
    id: 'pay',
    month,
    type: 'in',
    category: 'Pay',
    amount: 500,
    position: 1,
  });
});

it('adds a category at the end of its section', async () => {
  await addCategory(database, { month: '2026-11', type: 'out', category: "Bob's; --" });
  expect(await listRows('2026-11')).toEqual(['Pay 500', 'Rent 700', "Bob's; -- 0"]);
});

it('keeps the amount of a category that is added again', async () => {
  await addCategory(database, { month: '2026-11', type: 'out', category: 'Rent' });
  expect(await listRows('2026-11')).toEqual(['Pay 500', 'Rent 700']);
});

it('finds the previous month across empty ones', async () => {
  expect((await loadMonth(database, '2027-01')).previousMonth).toBe('2026-11');
});

it.each([
  [true, ['Pay 500', 'Rent 700']],
  [false, ['Pay 0', 'Rent 0']],
])('copies a month when includesAmounts is %s', async (includesAmounts, expected) => {
  await copyMonth(database, { ...COPY, includesAmounts });
  expect(await listRows('2027-01')).toEqual(expected);
});

it('does not copy into a month that has entries', async () => {
  await addCategory(database, { month: '2027-01', type: 'out', category: 'Food' });
  await copyMonth(database, COPY);
  expect(await listRows('2027-01')).toEqual(['Food 0']);
});

it('renames a category in its own month only', async () => {
  await copyMonth(database, COPY);
  await renameCategory(database, 'rent', 'Home');
  expect(await listRows('2026-11')).toContain('Home 700');
  expect(await listRows('2027-01')).toContain('Rent 700');
});

it('leaves other years out of the totals of a year', async () => {
  await copyMonth(database, COPY);
  const entries = await listEntries(database, getYearRange(2026));
  expect(computeTotals(entries)).toEqual({ in: 500, out: 700, balance: -200 });
});

it('sums a category over months regardless of its case', async () => {
  await copyMonth(database, { ...COPY, targetMonth: '2026-12' });
  await renameCategory(database, 'rent', 'rent');
  const entries = await listEntries(database, getYearRange(2026));
  expect(sumByCategory(entries, 'out')).toEqual([{ category: 'Rent', amount: 1400 }]);
});
