import type { AutosavedDraft } from '../../../features/autosave-draft';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useStoreMutation } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { JOURNAL_RESOURCE } from '../model/journalQueries';
import {
  deleteEntry,
  restoreEntry,
  type EntryContent,
  type JournalEntry,
} from '../model/journalRepository';

/** Returns a function that deletes the entry, closes the editor and offers Undo. */
export function useDeleteEntry(
  date: string,
  draft: AutosavedDraft<EntryContent>,
): () => Promise<void> {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { mutate: undoDeletion } = useStoreMutation(
    [JOURNAL_RESOURCE],
    ({ database }, entry: JournalEntry) => restoreEntry(database, entry),
  );
  // The callbacks of `mutate` run for its last call only, which deletes nothing in a double tap.
  const deletion = useStoreMutation(
    [JOURNAL_RESOURCE],
    ({ database }) => deleteEntry(database, date),
    { onSuccess: offerUndo },
  );

  function offerUndo(deletedEntry: JournalEntry | null): void {
    if (!deletedEntry) return;
    const action = { label: tCommon('undo'), onPress: (): void => undoDeletion(deletedEntry) };
    showToast({ message: t('deleted'), action });
  }

  function closeEditor(): void {
    draft.closeDraft();
    navigation.goBack();
  }

  return async function deleteWithUndo() {
    // Undo restores the stored entry, which must include the last keystrokes.
    await draft.flushDraft();
    deletion.mutate(undefined, { onSuccess: closeEditor });
  };
}
