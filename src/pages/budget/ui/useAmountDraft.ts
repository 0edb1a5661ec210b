import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage, useTranslate } from '../../../shared/i18n';
import { normalizeNumerals } from '../../../shared/numbers';
import { useServices } from '../../../shared/services';
import { budgetLocales } from '../locales';
import { parseAmount } from '../model/amounts';
import type { BudgetEntry } from '../model/budgetEntry';
import { useSaveAmount } from '../model/budgetQueries';
import { useMoneyFormatter } from './useMoneyFormatter';
import { useUnsavedAmountToast } from './useUnsavedAmountToast';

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

/**
 * Holds what is typed into a row. A valid amount is saved when editing ends, the row unmounts or
 * the app goes to the background. It is never saved on a key, since "12.34" may become "12.345".
 */
export function useAmountDraft(entry: BudgetEntry): AmountDraft {
  const { id, amount } = entry;
  const t = useTranslate(budgetLocales);
  const { appLifecycle } = useServices();
  const { formatAmount, formatEditableAmount } = useMoneyFormatter();
  const { mutate: saveAmount, error: saveError } = useSaveAmount(id);
  const showUnsavedToast = useUnsavedAmountToast(entry);
  const [draftText, setDraftText] = useState<string | null>(null);

  function saveDraft(): void {
    if (draftText === null) return;
    const parsed = parseAmount(draftText);
    if (parsed.failure) return;
    saveAmount(parsed.amount, {
      onSuccess: () =>
        setDraftText(currentText => (currentText === draftText ? null : currentText)),
    });
  }

  function getDraftError(text: string): string | null {
    const { failure } = parseAmount(text);
    if (!failure) return saveError && getErrorMessage(saveError);
    return t(`failure.${failure}`, {
      example: formatEditableAmount(EXAMPLE_AMOUNT),
      digits: normalizeNumerals(text).replace(/\D/g, ''),
    });
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  const closeDraft = useEffectEvent(() => {
    if (draftText !== null && parseAmount(draftText).failure) showUnsavedToast();
    else saveDraft();
  });
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(state => {
      if (state === 'background') saveLatestDraft();
    });
    return () => {
      unsubscribe();
      closeDraft();
    };
  }, [appLifecycle]);

  return {
    text: draftText ?? (amount === 0 ? '' : formatEditableAmount(amount)),
    savedText: draftText === null && amount > 0 ? formatAmount(amount) : null,
    placeholder: formatAmount(0),
    errorMessage: draftText === null ? null : getDraftError(draftText),
    changeText: setDraftText,
    saveDraft,
  };
}
