import { useTranslate } from '../../../shared/i18n';
import { useStoreMutation } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import type { BudgetEntry } from '../model/budgetEntry';
import { hasEntry } from '../model/budgetRepository';

/** Returns a function that reports the invalid amount of a row that is unmounting. */
export function useUnsavedAmountToast({ id, category }: BudgetEntry): () => void {
  const t = useTranslate(budgetLocales);
  const { showToast } = useToast();
  return useStoreMutation([], async ({ database }) => {
    // A deleted row unmounts too, and its Undo toast must stay.
    if (!(await hasEntry(database, id))) return;
    showToast({ message: t('amountNotSaved', { category }), tone: 'error' });
  }).mutate;
}
