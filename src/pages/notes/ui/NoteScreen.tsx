import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { NoteEditorScreen } from '../../../widgets/note-browser';

export default function NoteScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
  return <NoteEditorScreen noteId={route.params.noteId} />;
}
