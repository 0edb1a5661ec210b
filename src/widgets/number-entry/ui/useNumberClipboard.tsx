import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import {
  localizeSeparators,
  listRegionInterpretations,
  type Separators,
  type TextParser,
} from '../../../shared/numbers';
import { useServices } from '../../../shared/services';
import { Button, Sheet, Text, TextButton, useToast } from '../../../shared/ui';
import { numberEntryLocales } from '../locales';
import { useSeparators } from './useSeparators';

const MAX_PASTE_LENGTH = 2000;

interface PasteOptions<Value> {
  parseText: TextParser<Value>;
  formatValue: (value: Value, separators: Separators) => string;
  /** Shown if `parseText` rejects the clipboard's text. */
  invalidMessage: string;
  onPaste: (value: Value) => void;
}

interface NumberClipboard {
  copyNumber: (decimalText: string) => void;
  pasteText: () => void;
  /** Asks what ambiguous text means. The screen must render it. */
  ambiguitySheet: ReactNode;
}

export function useNumberClipboard<Value>(options: PasteOptions<Value>): NumberClipboard {
  const { parseText, formatValue, invalidMessage, onPaste } = options;
  const t = useTranslate(numberEntryLocales);
  const tCommon = useTranslate(commonLocales);
  const { clipboard } = useServices();
  const { showToast } = useToast();
  const separators = useSeparators();
  const [ambiguity, setAmbiguity] = useState<{ text: string; values: Value[] } | null>(null);

  const showError = (message: string): void => showToast({ message, tone: 'error' });
  const closeSheet = (): void => setAmbiguity(null);

  function handleText(text: string): void {
    if (text === '') return showError(t('clipboardEmpty'));
    if (text.length > MAX_PASTE_LENGTH) return showError(t('clipboardTooLong'));
    const values = listRegionInterpretations(text, parseText, separators.decimalSeparator);
    if (values.length === 0) showError(invalidMessage);
    else if (values.length === 1) onPaste(values[0]);
    else setAmbiguity({ text, values });
  }

  const { mutate: pasteText } = useMutation({
    mutationFn: () => clipboard.getText(),
    onSuccess: text => handleText(text.trim()),
  });

  function copyNumber(decimalText: string): void {
    const number = localizeSeparators(decimalText, separators);
    clipboard.setText(number);
    showToast({ message: t('copied', { number }) });
  }

  const ambiguitySheet = ambiguity && (
    <Sheet title={t('ambiguousTitle')} onClose={closeSheet}>
      <Text>{t('ambiguousMessage', { text: ambiguity.text })}</Text>
      {ambiguity.values.map((value, index) => (
        <Button
          key={index}
          variant="secondary"
          label={formatValue(value, { ...separators, groupingSeparator: '' })}
          onPress={() => {
            closeSheet();
            onPaste(value);
          }}
        />
      ))}
      <TextButton label={tCommon('cancel')} onPress={closeSheet} />
    </Sheet>
  );

  return { copyNumber, pasteText, ambiguitySheet };
}
