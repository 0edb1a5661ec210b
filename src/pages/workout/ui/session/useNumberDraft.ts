import { createStore, useStore, type StoreApi } from 'zustand';

interface Draft {
  text: string;
  initialValue: number;
}

/** Holds typed text by field id, because a field unmounts when it scrolls out of view. */
export type DraftStore = StoreApi<Partial<Record<string, Draft>>>;

export function createDraftStore(): DraftStore {
  return createStore(() => ({}));
}

interface NumberDraftOptions {
  draftStore: DraftStore;
  fieldId: string;
  value: number;
  formatValue: (value: number) => string;
  parseText: (text: string) => number | null;
  onChange: (value: number) => void;
}

export interface NumberDraft {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

/**
 * Reports each valid edit at once. An invalid text reports the value from before the edits, so that
 * a valid prefix of it, such as the 655 of 6555, is not left stored.
 */
export function useNumberDraft({
  draftStore,
  fieldId,
  value,
  formatValue,
  parseText,
  onChange,
}: NumberDraftOptions): NumberDraft {
  const draft = useStore(draftStore, drafts => drafts[fieldId]);
  const setDraft = (newDraft: Draft): void => draftStore.setState({ [fieldId]: newDraft });
  return {
    value: draft?.text ?? formatValue(value),
    isInvalid: draft !== undefined && parseText(draft.text) === null,
    onChangeText(text) {
      const initialValue = draft?.initialValue ?? value;
      setDraft({ text, initialValue });
      onChange(parseText(text) ?? initialValue);
    },
    onFocus() {
      if (draft) setDraft({ ...draft, initialValue: value });
    },
  };
}
