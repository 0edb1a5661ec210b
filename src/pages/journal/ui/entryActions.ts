import type { AutosavedDraft } from '../../../features/autosave-draft';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useAppNavigation } from '../../../shared/navigation';
import { useStoreMutation } from '../../../shared/storage';
import { useConfirm, useToast } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { JOURNAL_RESOURCE } from '../model/journalQueries';
import {
  deleteEntry,
  moveEntry,
  restoreEntry,
  type EntryContent,
  type JournalEntry,
} from '../model/journalRepository';

type EntryDraft = AutosavedDraft<EntryContent>;

/** Returns a function that moves the entry. If the target day is occupied, it offers to open it. */
export function useChangeDate(
  date: string,
  draft: EntryDraft,
): (targetDate: string) => Promise<void> {
  const t = useTranslate(journalLocales);
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { mutate: moveToDate } = useStoreMutation(
    [JOURNAL_RESOURCE],
    ({ database }, targetDate: string) => moveEntry(database, date, targetDate),
  );

  return async function changeDate(targetDate) {
    if (!(await draft.flushDraft())) return;
    const values = { date: formatDate(parseLocalDate(targetDate), 'dayMonth') };
    const question = {
      title: t('occupiedTitle', values),
      message: t('occupiedMessage'),
      confirmLabel: t('openThatDay'),
    };
    moveToDate(targetDate, {
      async onSuccess(result) {
        if (result === 'targetOccupied' && !(await confirm(question))) return;
        if (result === 'moved') showToast({ message: t('moved', values) });
        draft.closeDraft();
        navigation.setParams({ date: targetDate });
      },
    });
  };
}

/** Returns a function that deletes the entry, closes the editor and offers Undo. */
export function useDeleteEntry(date: string, draft: EntryDraft): () => Promise<void> {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const deletion = useStoreMutation([JOURNAL_RESOURCE], ({ database }) =>
    deleteEntry(database, date),
  );
  const { mutate: undoDeletion } = useStoreMutation(
    [JOURNAL_RESOURCE],
    ({ database }, entry: JournalEntry) => restoreEntry(database, entry),
  );

  function closeEditor(deletedEntry: JournalEntry | null): void {
    draft.closeDraft();
    navigation.goBack();
    if (!deletedEntry) return;
    const action = { label: tCommon('undo'), onPress: (): void => undoDeletion(deletedEntry) };
    showToast({ message: t('deleted'), action });
  }

  return async function deleteWithUndo() {
    // Undo restores the stored entry, which must include the last keystrokes.
    await draft.flushDraft();
    deletion.mutate(undefined, { onSuccess: closeEditor });
  };
}
