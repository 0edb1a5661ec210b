import pick from 'lodash-es/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { getErrorMessage, useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useToast } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { parseAmount } from '../model/amounts';
import type { BudgetEntry } from '../model/budgetEntry';
import { useSaveAmount } from '../model/budgetQueries';

type DraftsById = Partial<Record<string, { text: string; saveErrorMessage?: string }>>;

export interface MonthDrafts {
  store: StoreApi<DraftsById>;
  /** Does nothing unless the entry has a valid draft. */
  saveDraft: (entryId: string) => void;
}

/**
 * Holds the unsaved text of `entries` outside their rows, which the list recycles. It saves when
 * the app goes to the background, and reports an invalid amount when the month is left.
 */
export function useMonthDrafts(entries: BudgetEntry[]): MonthDrafts {
  const t = useTranslate(budgetLocales);
  const { appLifecycle } = useServices();
  const { showToast } = useToast();
  const { mutateAsync: saveAmount } = useSaveAmount();
  const [store] = useState(() => createStore<DraftsById>(() => ({})));

  async function saveDraft(id: string): Promise<void> {
    const draft = store.getState()[id];
    const amount = draft && parseAmount(draft.text).amount;
    if (!draft || amount === undefined) return;
    const remainingDraft = await saveAmount({ id, amount }).then(
      () => undefined,
      error => ({ text: draft.text, saveErrorMessage: getErrorMessage(error) }),
    );
    // Text that was typed during the write is a newer draft.
    if (store.getState()[id] === draft) store.setState({ [id]: remainingDraft });
  }

  const saveDrafts = useEffectEvent(() => Object.keys(store.getState()).forEach(saveDraft));
  const reportInvalidDrafts = useEffectEvent(() => {
    const category = entries
      .filter(({ id }) => parseAmount(store.getState()[id]?.text ?? '').failure)
      .map(entry => entry.category)
      .join(', ');
    if (category !== '') showToast({ message: t('amountNotSaved', { category }), tone: 'error' });
  });

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(state => {
      if (state === 'background') saveDrafts();
    });
    return () => {
      unsubscribe();
      reportInvalidDrafts();
    };
  }, [appLifecycle]);

  // A deleted entry that Undo restores shows its stored amount.
  useEffect(() => {
    const entryIds = entries.map(({ id }) => id);
    store.setState(drafts => pick(drafts, entryIds), true);
  }, [entries, store]);

  return { store, saveDraft };
}
