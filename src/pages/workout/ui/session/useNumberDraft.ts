import { useState } from 'react';

interface NumberDraftOptions {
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
  value,
  formatValue,
  parseText,
  onChange,
}: NumberDraftOptions): NumberDraft {
  const [draft, setDraft] = useState<{ text: string; initialValue: number } | null>(null);
  return {
    value: draft?.text ?? formatValue(value),
    isInvalid: draft !== null && parseText(draft.text) === null,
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
