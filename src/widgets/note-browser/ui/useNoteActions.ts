import {
  deleteNote,
  findNote,
  formatNoteText,
  NOTES_RESOURCE,
  restoreNote,
  setNotePinned,
  type Note,
  type NoteText,
} from '../../../entities/note';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useStoreMutation } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

type PinState = Pick<Note, 'id' | 'isPinned'>;

interface NoteActions {
  togglePin: (note: PinState) => void;
  /** Takes the id of a stored note, or the text in the editor. */
  shareNote: (source: string | NoteText) => void;
  deleteWithUndo: (noteId: string, options?: { onSuccess: () => void }) => void;
}

export function useNoteActions(): NoteActions {
  const t = useTranslate(noteBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const { sharing } = useServices();
  const { showToast } = useToast();

  const { mutate: togglePin } = useStoreMutation([NOTES_RESOURCE], ({ database }, note: PinState) =>
    setNotePinned(database, note.id, !note.isPinned),
  );

  const { mutate: shareNote } = useStoreMutation(
    [],
    async ({ database }, source: string | NoteText) => {
      const note = typeof source === 'string' ? await findNote(database, source) : source;
      const text = note ? formatNoteText(note) : '';
      if (text === '') showToast({ message: t('nothingToShare'), tone: 'info' });
      else await sharing.shareText(text);
    },
  );

  const { mutate: undoDeletion } = useStoreMutation([NOTES_RESOURCE], restoreNote);
  const { mutate: deleteWithUndo } = useStoreMutation([NOTES_RESOURCE], deleteNote, {
    onSuccess(deletedNote) {
      if (!deletedNote) return;
      const action = { label: tCommon('undo'), onPress: (): void => undoDeletion(deletedNote) };
      showToast({ message: t('deleted'), action });
    },
  });

  return { togglePin, shareNote, deleteWithUndo };
}
