import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { filesLocales } from './locales';

export const filesTool: ToolDefinition = {
  id: 'files',
  icon: 'content-files-folder-open',
  isPaid: true,
  isPinProtected: true,
  locales: filesLocales,
  initialRoute: { name: 'Files' },
  screens: {
    Files: lazy(() => import('./ui/FilesScreen')),
    FileViewer: lazy(() => import('./ui/FileViewerScreen')),
  },
  searchRecords: async (database, searchText, limit) =>
    (await import('./model/searchFiles')).searchFiles(database, searchText, limit),
};
