import { openTestStore } from '../../../../dev/testing/testStore';
import { ALL_ROWS } from '../../../shared/database';
import { evaluateExpression } from './evaluateExpression';
import { addHistoryEntry, listHistory, MAX_HISTORY_LENGTH } from './historyRepository';

const tokens = ['−', '1E40', '÷', '3'];
const calculation = { tokens, angleUnit: 'radians', ...evaluateExpression(tokens, 'radians') };

it('stores a calculation with all the digits of its result', async () => {
  const { database } = await openTestStore();
  await addHistoryEntry(database, calculation, 5);
  expect(await listHistory(database, ALL_ROWS)).toEqual([{ ...calculation, id: 1, createdAt: 5 }]);
});

it('drops the oldest entry beyond the limit', async () => {
  const { database } = await openTestStore();
  await database.execute(
    'INSERT INTO calculations (calculation_json, created_at) SELECT ?, value FROM json_each(?)',
    [JSON.stringify(calculation), JSON.stringify([...Array(MAX_HISTORY_LENGTH).keys()])],
  );
  await addHistoryEntry(database, calculation, MAX_HISTORY_LENGTH);
  const oldestEntries = await listHistory(database, { offset: MAX_HISTORY_LENGTH - 1, limit: 5 });
  expect(oldestEntries.map(entry => entry.createdAt)).toEqual([1]);
});
