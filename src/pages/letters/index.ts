import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { lettersLocales } from './locales';

export { IncomingLetterListener } from './ui/IncomingLetterListener';

export const lettersTool: ToolDefinition = {
  id: 'letters',
  icon: 'email-envelope-close',
  isPaid: false,
  locales: lettersLocales,
  initialRoute: { name: 'Letters' },
  screens: {
    Letters: lazy(() => import('./ui/LettersScreen')),
    LetterScan: lazy(() => import('./ui/scan/ScanScreen')),
    LetterCompose: lazy(() => import('./ui/compose/ComposeScreen')),
    LetterReader: lazy(() => import('./ui/ReaderScreen')),
  },
  searchRecords: async (database, searchText, limit) =>
    (await import('./model/searchLetterRecords')).searchLetterRecords(database, searchText, limit),
};
