import { lazy } from 'react';
import { searchReadingItems } from '../../entities/reading-item';
import type { ToolDefinition } from '../../shared/navigation';
import { articlesLocales } from './locales';

export const articlesTool: ToolDefinition = {
  id: 'articles',
  icon: 'content-files-newspaper',
  isPaid: true,
  locales: articlesLocales,
  initialRoute: { name: 'Articles' },
  screens: {
    Articles: lazy(() => import('./ui/ArticlesScreen')),
    ArticleReader: lazy(() => import('./ui/ArticleReaderScreen')),
  },
  searchRecords: (database, searchText, limit) =>
    searchReadingItems(database, { kind: 'article', searchText }, limit),
};
