import { subDays } from 'date-fns/subDays';
import { saveEntry } from '../../../src/pages/journal/model/journalRepository';
import { formatLocalDate } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const ENTRIES = [
  {
    ageDays: 1,
    mood: 4,
    body: 'Signed for the flat. Walked home the long way, past the canal.\n\nThe keys are heavier than I expected. Tomorrow: measure the alcove, and find out which day the bins go out.',
  },
  { ageDays: 2, mood: 2, body: 'Rain all day and a meeting that ran over. Soup helped.' },
  { ageDays: 4, mood: 3, body: 'First day back. Cleared the desk, made a list, lost the list.' },
  { ageDays: 5, mood: null, body: 'Rang Mira. An hour on nothing at all.' },
  { ageDays: 7, mood: 5, body: 'Cold swim at sunrise. Never again. Same time next year.' },
  { ageDays: 11, mood: 4, body: '' },
  { ageDays: 15, mood: 1, body: 'Missed the last train and slept badly on a borrowed sofa.' },
  { ageDays: 22, mood: 4, body: 'Found a café that lets you read for hours over one pot of tea.' },
] as const;

export default async function addJournalSamples(
  { clock }: Services,
  { database }: DataStore,
): Promise<void> {
  for (const { ageDays, ...content } of ENTRIES) {
    const day = subDays(clock.getTime(), ageDays);
    await saveEntry(database, { ...content, date: formatLocalDate(day), updatedAt: day.getTime() });
  }
}
