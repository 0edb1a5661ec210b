import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Keypad, type KeypadKey } from '../../../shared/ui';
import { useNumberKeys } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import type { ConverterInput } from './useConverterInput';

interface ConverterKeypadProps {
  input: ConverterInput;
  hasResult: boolean;
  onSwap: () => void;
  onCopy: () => void;
}

export function ConverterKeypad({
  input,
  hasResult,
  onSwap,
  onCopy,
}: ConverterKeypadProps): ReactNode {
  const t = useTranslate(converterLocales);
  const { digits, point, clear, backspace } = useNumberKeys(input);
  const tone = 'strong';
  const swap: KeypadKey = { label: t('swapUnits'), icon: 'sort-vertical', tone, onPress: onSwap };
  const copy: KeypadKey = {
    label: t('copyResult'),
    icon: 'copy',
    tone,
    isDisabled: !hasResult,
    onPress: onCopy,
  };
  const sign: KeypadKey = { label: t('changeSign'), symbol: '±', tone, onPress: input.changeSign };
  const rows = [
    [...digits.slice(7, 10), clear],
    [...digits.slice(4, 7), backspace],
    [...digits.slice(1, 4), swap],
    [sign, digits[0], point, copy],
  ];
  return <Keypad rows={rows} />;
}
