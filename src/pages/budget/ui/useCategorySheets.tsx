import { useState, type ReactNode } from 'react';
import type { BudgetEntry, EntryType } from '../model/budgetEntry';
import { CategoryMenu } from './CategoryMenu';
import { CategoryNameSheet } from './CategoryNameSheet';

interface CategorySheets {
  openNewCategory: (type: EntryType) => void;
  openCategoryMenu: (entry: BudgetEntry) => void;
  /** The screen must render it. */
  sheets: ReactNode;
}

/** Adds, renames and deletes the categories of `month`, whose rows are `entries`. */
export function useCategorySheets(month: string, entries: BudgetEntry[]): CategorySheets {
  const [menuEntry, setMenuEntry] = useState<BudgetEntry | null>(null);
  const [nameTarget, setNameTarget] = useState<{ type: EntryType; entry?: BudgetEntry } | null>(
    null,
  );

  const sheets = (
    <>
      {menuEntry && (
        <CategoryMenu
          entry={menuEntry}
          onRename={() => setNameTarget({ type: menuEntry.type, entry: menuEntry })}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {nameTarget && (
        <CategoryNameSheet
          {...nameTarget}
          month={month}
          entries={entries}
          onClose={() => setNameTarget(null)}
        />
      )}
    </>
  );

  return {
    openNewCategory: type => setNameTarget({ type }),
    openCategoryMenu: setMenuEntry,
    sheets,
  };
}
