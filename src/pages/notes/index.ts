import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { notesLocales } from './locales';

export const notesTool: ToolDefinition = {
  id: 'notes',
  icon: 'content-files-notepad',
  isPaid: false,
  locales: notesLocales,
  initialRoute: { name: 'Notes' },
  screens: {
    Notes: lazy(() => import('./ui/NotesScreen')),
    NoteEditor: lazy(() => import('./ui/NoteScreen')),
  },
  async searchRecords(database, searchText, limit) {
    const { listNotes } = await import('../../entities/note');
    const notes = await listNotes(database, searchText, { limit, offset: 0 });
    return notes.map(({ id, title, excerpt }) => ({
      id,
      title,
      detail: excerpt,
      target: { name: 'NoteEditor', params: { noteId: id } },
    }));
  },
};
