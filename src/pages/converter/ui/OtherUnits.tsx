import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { formatDecimalText } from '../../../shared/numbers';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { useSeparators } from '../../../widgets/number-entry';
import { converterLocales } from '../locales';
import { convertValue } from '../model/convertValue';
import type { Unit, UnitPair } from '../model/unit';
import { listOtherUnits } from '../model/unitSelection';

/** The typed value in the category's other common units. */
export function OtherUnits({ pair, inputText }: { pair: UnitPair; inputText: string }): ReactNode {
  const t = useTranslate(converterLocales);
  const separators = useSeparators();

  function formatValue(target: Unit): string {
    const conversion = convertValue(inputText, { ...pair, target });
    return conversion.failure ? '–' : formatDecimalText(conversion.decimalText, separators);
  }

  return (
    <View style={styles.root}>
      {listOtherUnits(pair).map(unit => (
        <View key={unit.id} accessible style={styles.row}>
          <Text variant="small" color="secondaryText">
            {t(`unit.${unit.id}`)}
          </Text>
          <Text variant="small" align="right" style={styles.value}>
            {formatValue(unit)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: 6, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  value: { flexGrow: 1 },
});
