import { useState } from 'react';
import { useAutosave, useServices } from '../../../../shared/services';
import { useStoreMutation } from '../../../../shared/storage';
import { LETTERS_RESOURCE, type LetterDraft } from '../../model/letter';
import { saveDraft } from '../../model/letterRepository';

interface DraftEditor {
  draft: LetterDraft;
  updateDraft: (changes: Partial<LetterDraft>) => void;
  cancelPendingSave: () => void;
}

/** Holds the draft, and saves it as it changes. */
export function useDraftEditor(initialDraft: LetterDraft): DraftEditor {
  const { clock } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const saving = useStoreMutation([LETTERS_RESOURCE], ({ database }, changedDraft: LetterDraft) =>
    saveDraft(database, changedDraft, clock.getTime()),
  );
  const scheduleSave = useAutosave<LetterDraft>(saving.mutate);

  function updateDraft(changes: Partial<LetterDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    scheduleSave(changedDraft);
  }

  return { draft, updateDraft, cancelPendingSave: scheduleSave.cancel };
}
