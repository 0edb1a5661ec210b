import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { contactsLocales } from './locales';

export const contactsTool: ToolDefinition = {
  id: 'contacts',
  icon: 'content-files-phone-book',
  isPaid: false,
  locales: contactsLocales,
  initialRoute: { name: 'Contacts' },
  screens: {
    Contacts: lazy(() => import('./ui/ContactsScreen')),
    ContactDetail: lazy(() => import('./ui/detail/DetailScreen')),
    ContactEditor: lazy(() => import('./ui/editor/EditorScreen')),
  },
  searchRecords: async (database, searchText, limit) =>
    (await import('./model/searchContactRecords')).searchContactRecords(
      database,
      searchText,
      limit,
    ),
};
