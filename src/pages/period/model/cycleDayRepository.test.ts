import { addCycleHistory } from '../../../../dev/samples/cycleHistory';
import { openTestStore } from '../../../../dev/testing/testStore';
import {
  listCycleDays,
  readCycleDay,
  readHistory,
  readRecentCycles,
  updateCycleDay,
} from './cycleDayRepository';
import { predictNextStart } from './cycles';

const DATE = '2027-01-08';

it('stores every field of a day', async () => {
  const { database } = await openTestStore();
  const day = {
    date: DATE,
    flow: 'heavy',
    symptoms: ['cramps', 'acne'],
    mood: 2,
    pill: true,
    pregTest: 'neg',
    tempC: 36.55,
    weightKg: 61.2,
    note: `'); -- "tired" 🌙`,
  };
  await updateCycleDay(database, DATE, day);
  expect(await readCycleDay(database, DATE)).toEqual(day);
});

it('keeps both of two concurrent updates', async () => {
  const { database } = await openTestStore();
  await Promise.all(
    ['cramps', 'acne'].map(symptom =>
      updateCycleDay(database, DATE, day => ({ symptoms: [...day.symptoms, symptom] })),
    ),
  );
  expect((await readCycleDay(database, DATE)).symptoms).toEqual(['cramps', 'acne']);
});

it('deletes the row of a day that becomes empty', async () => {
  const { database } = await openTestStore();
  await updateCycleDay(database, DATE, { flow: 'light' });
  await updateCycleDay(database, DATE, { flow: 'none' });
  expect(await listCycleDays(database, DATE, DATE)).toEqual([]);
});

it.each([
  ['spotting', DATE, { symptoms: ['spotting'] }],
  ['flow after today', '2027-01-09', { flow: 'light' }],
])('starts no cycle for %s', async (_name, date, update) => {
  const { database } = await openTestStore();
  await updateCycleDay(database, date, update);
  expect((await readHistory(database, DATE)).cycles).toEqual([]);
});

it.each([
  ['three cycles', [24, 33, 33]],
  ['thirty cycles', [...Array(24).fill(21), ...Array(6).fill(30)]],
  ['cycles before ten long gaps', [...Array(6).fill(30), ...Array(10).fill(100)]],
])('predicts a length of 30 days from the recent rows of %s', async (_name, lengthsDays) => {
  const { database } = await openTestStore();
  await addCycleHistory(database, DATE, [...lengthsDays, 1]);
  expect(predictNextStart(await readRecentCycles(database, DATE))).toBe('2027-02-07');
});
