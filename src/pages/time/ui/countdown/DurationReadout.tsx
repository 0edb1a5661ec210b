import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { PixelText, Text } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { splitDigits } from '../../model/countdown';

const UNITS = ['hours', 'minutes', 'seconds'] as const;

// Below this height, the larger digits would push the keypad's last row out of view.
const COMPACT_WINDOW_HEIGHT = 640;

export function DurationReadout({ digits }: { digits: string }): ReactNode {
  const t = useTranslate(timeLocales);
  const fontSize = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 28 : 40;
  const values = splitDigits(digits);
  const leadingUnitCount = UNITS.length - Math.ceil(digits.length / 2);
  return (
    <View style={styles.root}>
      <View
        accessible
        aria-live="polite"
        aria-label={UNITS.map(unit => `${Number(values[unit])} ${t(`unit.${unit}`)}`).join(' ')}
        style={styles.row}
      >
        {UNITS.map((unit, index) => (
          <Fragment key={unit}>
            {index > 0 && (
              <View style={styles.separator}>
                <PixelText size={fontSize} align="center" color="decoration">
                  :
                </PixelText>
              </View>
            )}
            <View style={styles.unit}>
              <PixelText
                size={fontSize}
                align="center"
                color={index < leadingUnitCount ? 'decoration' : 'text'}
              >
                {values[unit]}
              </PixelText>
              <Text variant="metadata" color="secondaryText" align="center">
                {t(`unit.${unit}`)}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  separator: { flex: 1 },
  unit: { flex: 2 },
});
