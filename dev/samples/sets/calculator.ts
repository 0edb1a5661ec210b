import { subHours } from 'date-fns/subHours';
import { evaluateExpression } from '../../../src/pages/calculator/model/evaluateExpression';
import { addHistoryEntry } from '../../../src/pages/calculator/model/historyRepository';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const CALCULATIONS = [
  { tokens: ['2500', '×', '1.045', '^', '10'], ageHours: 27 },
  { tokens: ['4.2', '×', 'tan(', '35', ')'], ageHours: 26 },
  { tokens: ['64.99', '−', '20', '%'], ageHours: 24 },
  { tokens: ['86.40', '÷', '3'], ageHours: 1 },
  { tokens: ['12', '×', '104'], ageHours: 0 },
];

export default async function addCalculatorSamples(
  { clock }: Services,
  { database }: DataStore,
): Promise<void> {
  for (const { tokens, ageHours } of CALCULATIONS) {
    const { result, failure } = evaluateExpression(tokens, 'degrees');
    if (!result) throw new Error(`Sample tokens ${tokens.join('')} gave failure "${failure}"`);
    const createdAt = subHours(clock.getTime(), ageHours).getTime();
    await addHistoryEntry(database, { tokens, angleUnit: 'degrees', result }, createdAt);
  }
}
