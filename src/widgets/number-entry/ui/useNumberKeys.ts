import { useTranslate } from '../../../shared/i18n';
import type { KeypadKey } from '../../../shared/ui';
import { numberEntryLocales } from '../locales';
import { useSeparators } from './useSeparators';

interface NumberKeyActions {
  /** Receives a digit or ".". */
  typeKey: (key: string) => void;
  deleteLastKey: () => void;
  clearInput: () => void;
}

interface NumberKeys extends Record<'point' | 'clear' | 'backspace', KeypadKey> {
  /** Indexed by digit. */
  digits: KeypadKey[];
}

/** Returns the keys that every number keypad has. */
export function useNumberKeys({
  typeKey,
  deleteLastKey,
  clearInput,
}: NumberKeyActions): NumberKeys {
  const t = useTranslate(numberEntryLocales);
  const { decimalSeparator } = useSeparators();
  return {
    digits: [...'0123456789'].map(digit => ({ label: digit, onPress: () => typeKey(digit) })),
    point: { label: t('decimalPoint'), symbol: decimalSeparator, onPress: () => typeKey('.') },
    clear: { label: t('clear'), symbol: 'C', tone: 'strong', onPress: clearInput },
    backspace: {
      label: t('backspace'),
      icon: 'delete',
      tone: 'strong',
      onPress: deleteLastKey,
      onLongPress: clearInput,
    },
  };
}
