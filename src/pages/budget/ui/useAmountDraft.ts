import { useStore } from 'zustand';
import { useTranslate } from '../../../shared/i18n';
import { normalizeNumerals } from '../../../shared/numbers';
import { budgetLocales } from '../locales';
import { parseAmount } from '../model/amounts';
import type { BudgetEntry } from '../model/budgetEntry';
import { useMoneyFormatter } from './useMoneyFormatter';
import type { MonthDrafts } from './useMonthDrafts';

const EXAMPLE_AMOUNT = 1250;

export interface AmountDraft {
  text: string;
  /** The stored amount with grouping, or null if it is 0 or `text` is not saved yet. */
  savedText: string | null;
  placeholder: string;
  errorMessage: string | null;
  changeText: (text: string) => void;
  saveDraft: () => void;
}

/** Returns what a row shows. `changeText` never saves, since "12.34" may become "12.345". */
export function useAmountDraft(
  { id, amount }: BudgetEntry,
  { store, saveDraft }: MonthDrafts,
): AmountDraft {
  const t = useTranslate(budgetLocales);
  const { formatAmount, formatEditableAmount } = useMoneyFormatter();
  const draft = useStore(store, drafts => drafts[id]);

  function getValidationMessage(text: string): string | null {
    const { failure } = parseAmount(text);
    if (!failure) return null;
    return t(`failure.${failure}`, {
      example: formatEditableAmount(EXAMPLE_AMOUNT),
      digits: normalizeNumerals(text).replace(/\D/g, ''),
    });
  }

  return {
    text: draft?.text ?? (amount === 0 ? '' : formatEditableAmount(amount)),
    savedText: !draft && amount > 0 ? formatAmount(amount) : null,
    placeholder: formatAmount(0),
    errorMessage: draft ? (draft.saveErrorMessage ?? getValidationMessage(draft.text)) : null,
    changeText: text => store.setState({ [id]: { text } }),
    saveDraft: () => saveDraft(id),
  };
}
