import type { ReactNode } from 'react';
import type { Note, NoteText } from '../../../entities/note';
import type { AutosavedDraft } from '../../../features/autosave-draft';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';
import { useNoteActions } from './useNoteActions';

interface EditorActionsProps {
  noteId: string;
  note: Note | null;
  draft: AutosavedDraft<NoteText>;
}

export function EditorActions({ noteId, note, draft }: EditorActionsProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { togglePin, shareNote, deleteWithUndo } = useNoteActions();
  const isPinned = note?.isPinned ?? false;

  function closeEditor(): void {
    draft.closeDraft();
    navigation.goBack();
  }

  async function deleteNote(): Promise<void> {
    // Undo restores the stored note, which must include the last keystrokes.
    await draft.flushDraft();
    deleteWithUndo(noteId, { onSuccess: closeEditor });
  }

  return (
    <>
      <IconButton
        icon="bookmark"
        label={t('pin')}
        isSelected={isPinned}
        isDisabled={note === null}
        onPress={() => togglePin({ id: noteId, isPinned })}
      />
      <IconButton
        icon="share"
        label={t('shareAsText')}
        isDisabled={note === null && draft.saveError === null}
        onPress={() => shareNote(draft.getDraft())}
      />
      <IconButton
        icon="trash"
        label={tCommon('delete')}
        isDisabled={note === null}
        onPress={deleteNote}
      />
    </>
  );
}
