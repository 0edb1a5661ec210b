import { useState } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { appendCharacter, countDigits, MAX_INPUT_DIGIT_COUNT } from '../../../shared/numbers';
import { useToast } from '../../../shared/ui';
import { useDraftSetting } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import { expandExponent, inputSetting, removeLastCharacter, toggleSign } from '../model/inputText';
import type { CategoryId } from '../model/unit';

export interface ConverterInput {
  inputText: string;
  /** False for a value from an earlier visit or another category, which the next digit replaces. */
  isEditing: boolean;
  typeKey: (key: string) => void;
  deleteLastKey: () => void;
  clearInput: () => void;
  changeSign: () => void;
  replaceInput: (decimalText: string) => void;
}

export function useConverterInput(categoryId: CategoryId): ConverterInput {
  const t = useTranslate(converterLocales);
  const { showToast } = useToast();
  const [inputText, setInputText] = useDraftSetting(inputSetting);
  const [editedCategoryId, setEditedCategoryId] = useState<CategoryId | null>(null);
  const isEditing = editedCategoryId === categoryId;
  const typedText = isEditing ? inputText : '0';

  function changeText(text: string | null): void {
    if (text === null || countDigits(text) > MAX_INPUT_DIGIT_COUNT) {
      showToast({ message: t('tooLong', { limit: MAX_INPUT_DIGIT_COUNT }), tone: 'error' });
      return;
    }
    setInputText(text);
    setEditedCategoryId(categoryId);
  }

  return {
    inputText,
    isEditing,
    typeKey: key => changeText(appendCharacter(typedText, key)),
    deleteLastKey: () => changeText(removeLastCharacter(inputText)),
    clearInput: () => changeText('0'),
    changeSign: () => changeText(toggleSign(typedText)),
    replaceInput: decimalText => changeText(expandExponent(decimalText)),
  };
}
