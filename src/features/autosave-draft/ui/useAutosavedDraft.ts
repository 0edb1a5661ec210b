import { useRef, useState } from 'react';
import { useAutosave } from '../../../shared/services';
import { useStoreMutation, useWriteBehindOnUnmount, type DataStore } from '../../../shared/storage';
import { useDiscardGuard } from '../../../shared/ui';
import { checkDraftLength } from '../model/draftLength';

export interface AutosavedDraft<Draft> {
  getDraft: () => Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Saves without delay. Resolves with false if that fails. */
  flushDraft: () => Promise<boolean>;
  /** Ignores later changes, which would write a deleted or moved record again. */
  closeDraft: () => void;
  /** Why the latest save failed. Null once a save succeeds. */
  saveError: Error | null;
}

/** Saves an editor's content while it changes, and asks before leaving after a failed save. */
export function useAutosavedDraft<Draft extends object>(
  resourceName: string,
  initialDraft: Draft,
  saveDraft: (store: DataStore, draft: Draft) => Promise<void>,
): AutosavedDraft<Draft> {
  const draftRef = useRef(initialDraft);
  const savedDraftRef = useRef(initialDraft);
  const isClosedRef = useRef(false);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const allowLeaving = useDiscardGuard(saveError !== null, () => {
    isClosedRef.current = true;
  });

  async function writeDraft(store: DataStore, draft: Draft): Promise<void> {
    checkDraftLength(draft);
    await saveDraft(store, draft);
    savedDraftRef.current = draft;
  }

  const { mutate, mutateAsync } = useStoreMutation([resourceName], writeDraft, {
    onSuccess: () => setSaveError(null),
    onError: error => setSaveError(error),
  });
  const scheduleSave = useAutosave<Draft>(mutate);
  useWriteBehindOnUnmount([resourceName], async store => {
    if (isClosedRef.current || draftRef.current === savedDraftRef.current) return;
    await writeDraft(store, draftRef.current);
  });

  return {
    saveError,
    getDraft: () => draftRef.current,
    updateDraft(changes) {
      if (isClosedRef.current) return;
      draftRef.current = { ...draftRef.current, ...changes };
      scheduleSave(draftRef.current);
    },
    async flushDraft() {
      scheduleSave.cancel();
      const [result] = await Promise.allSettled([mutateAsync(draftRef.current)]);
      return result.status === 'fulfilled';
    },
    closeDraft() {
      isClosedRef.current = true;
      scheduleSave.cancel();
      allowLeaving();
    },
  };
}
