import { lazy } from 'react';
import { searchReadingItems } from '../../entities/reading-item';
import type { ToolDefinition } from '../../shared/navigation';
import { booksLocales } from './locales';

export const booksTool: ToolDefinition = {
  id: 'books',
  icon: 'content-files-open-book',
  isPaid: true,
  locales: booksLocales,
  initialRoute: { name: 'Books' },
  screens: {
    Books: lazy(() => import('./ui/BooksScreen')),
    BookReader: lazy(() => import('./ui/BookReaderScreen')),
  },
  searchRecords: (database, searchText, limit) =>
    searchReadingItems(database, { kind: 'book', searchText }, limit),
};
