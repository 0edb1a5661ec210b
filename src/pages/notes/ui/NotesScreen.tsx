import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { NoteListScreen } from '../../../widgets/note-browser';
import { notesLocales } from '../locales';

export default function NotesScreen(): ReactNode {
  const t = useTranslate(notesLocales);
  return (
    <NoteListScreen
      title={t('title')}
      getEditorRoute={noteId => ({ name: 'NoteEditor', params: { noteId } })}
    />
  );
}
