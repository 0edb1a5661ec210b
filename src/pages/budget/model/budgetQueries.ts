import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import type { BudgetEntry } from './budgetEntry';
import {
  addCategory,
  copyMonth,
  deleteEntry,
  insertEntry,
  listEntries,
  loadMonth,
  renameCategory,
  saveAmount,
  type BudgetMonth,
  type MonthCopy,
  type NewCategory,
} from './budgetRepository';
import { getYearRange } from './months';

const BUDGET_RESOURCE = 'budget';

type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

export function useBudgetMonth(month: string): UseQueryResult<BudgetMonth> {
  return useStoreQuery([BUDGET_RESOURCE, 'month', month], ({ database }) =>
    loadMonth(database, month),
  );
}

export function useYearEntries(year: number): UseQueryResult<BudgetEntry[]> {
  return useStoreQuery([BUDGET_RESOURCE, 'year', year], ({ database }) =>
    listEntries(database, getYearRange(year)),
  );
}

export function useAddCategory(): Mutation<NewCategory> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, newCategory) =>
    addCategory(database, newCategory),
  );
}

export function useSaveAmount(): Mutation<Pick<BudgetEntry, 'id' | 'amount'>> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, { id, amount }) =>
    saveAmount(database, id, amount),
  );
}

export function useRenameCategory(): Mutation<Pick<BudgetEntry, 'id' | 'category'>> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, { id, category }) =>
    renameCategory(database, id, category),
  );
}

export function useDeleteEntry(
  onDeleted: (entry: BudgetEntry) => void,
): Mutation<string, BudgetEntry | null> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, id) => deleteEntry(database, id), {
    onSuccess: entry => entry && onDeleted(entry),
  });
}

export function useRestoreEntry(): Mutation<BudgetEntry> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, entry) => insertEntry(database, entry));
}

export function useCopyMonth(): Mutation<MonthCopy> {
  return useStoreMutation([BUDGET_RESOURCE], ({ database }, copy) => copyMonth(database, copy));
}
