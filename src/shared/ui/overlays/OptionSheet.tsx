import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../lists/RadioRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Chooses one of a few values, then closes. */
export function OptionSheet<Value extends string | number>({
  values,
  selectedValue,
  getLabel,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {values.map(value => (
          <RadioRow
            key={value}
            title={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onChange(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
