import mapValues from 'lodash-es/mapValues';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Keypad, type KeypadKey } from '../../../shared/ui';
import { useNumberKeys } from '../../../widgets/number-entry';
import { calculatorLocales } from '../locales';
import { SECOND_FUNCTION_KEYS, SYMBOL_KEYS } from './symbolKeys';
import type { Calculator } from './useCalculator';

interface CalculatorKeypadProps {
  calculator: Calculator;
  isScientific: boolean;
}

export function CalculatorKeypad({ calculator, isScientific }: CalculatorKeypadProps): ReactNode {
  const t = useTranslate(calculatorLocales);
  const [isShifted, setIsShifted] = useState(false);
  const { digits, point, clear, backspace } = useNumberKeys(calculator);

  const keys = mapValues(
    isShifted ? { ...SYMBOL_KEYS, ...SECOND_FUNCTION_KEYS } : SYMBOL_KEYS,
    ({ labelKey, input, symbol }): KeypadKey => ({
      label: t(labelKey),
      symbol,
      tone: 'strong',
      onPress() {
        calculator.typeKey(input);
        setIsShifted(false);
      },
    }),
  );
  const equals: KeypadKey = {
    label: t('key.equals'),
    symbol: '=',
    tone: 'primary',
    onPress: calculator.submitExpression,
  };
  const shift: KeypadKey = {
    label: t(isShifted ? 'key.showFirstFunctions' : 'key.showSecondFunctions'),
    symbol: '2nd',
    tone: isShifted ? 'primary' : 'strong',
    onPress: () => setIsShifted(!isShifted),
  };
  const angleUnit: KeypadKey = {
    label: t(`angleKey.${calculator.angleUnit}`),
    symbol: t(`angle.${calculator.angleUnit}`),
    tone: 'strong',
    onPress: calculator.toggleAngleUnit,
  };

  const digitRows = [
    [...digits.slice(7, 10), keys.multiply],
    [...digits.slice(4, 7), keys.subtract],
    [...digits.slice(1, 4), keys.add],
    [digits[0], point, backspace, equals],
  ];
  if (!isScientific) {
    return <Keypad rows={[[clear, keys.parentheses, keys.percent, keys.divide], ...digitRows]} />;
  }

  const leadingKeys = [keys.square, keys.pi, keys.eulerNumber, keys.exponent];
  const rows = [
    [shift, angleUnit, keys.sine, keys.cosine, keys.tangent],
    [keys.root, keys.naturalLogarithm, keys.commonLogarithm, keys.openGroup, keys.closeGroup],
    [keys.power, clear, keys.factorial, keys.percent, keys.divide],
    ...digitRows.map((row, index) => [leadingKeys[index], ...row]),
  ];
  return <Keypad rows={rows} isDense />;
}
