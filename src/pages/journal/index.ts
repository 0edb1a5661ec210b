import { lazy } from 'react';
import { parseLocalDate } from '../../shared/lib';
import type { ToolDefinition } from '../../shared/navigation';
import { journalLocales } from './locales';
import { listEntries } from './model/journalRepository';

export const journalTool: ToolDefinition = {
  id: 'journal',
  icon: 'content-files-quill-ink',
  isPaid: false,
  locales: journalLocales,
  initialRoute: { name: 'Journal' },
  screens: {
    Journal: lazy(() => import('./ui/JournalScreen')),
    JournalCalendar: lazy(() => import('./ui/CalendarScreen')),
    JournalEntry: lazy(() => import('./ui/EntryScreen')),
  },
  async searchRecords(database, searchText, limit, { formatDate }) {
    const entries = await listEntries(database, searchText, { limit, offset: 0 });
    return entries.map(({ date, excerpt }) => ({
      id: date,
      title: formatDate(parseLocalDate(date), 'full'),
      detail: excerpt,
      target: { name: 'JournalEntry', params: { date } },
    }));
  },
};
