import type { AutosavedDraft } from '../../../features/autosave-draft';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useAppNavigation } from '../../../shared/navigation';
import { useStoreMutation } from '../../../shared/storage';
import { useConfirm, useToast } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { JOURNAL_RESOURCE } from '../model/journalQueries';
import { moveEntry, type EntryContent } from '../model/journalRepository';

/** Returns a function that moves the entry. If the target day is occupied, it offers to open it. */
export function useChangeDate(
  date: string,
  draft: AutosavedDraft<EntryContent>,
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
