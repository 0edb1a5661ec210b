import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DISTANCE_UNITS,
  TEMPERATURE_UNITS,
  useUnits,
  WEIGHT_UNITS,
} from '../../../entities/settings';
import { useTranslate } from '../../../shared/i18n';
import { RadioRow, Screen, Section, Text } from '../../../shared/ui';
import { settingsLocales } from '../locales';

const UNIT_CHOICES = [
  { quantity: 'distance', values: DISTANCE_UNITS },
  { quantity: 'weight', values: WEIGHT_UNITS },
  { quantity: 'temperature', values: TEMPERATURE_UNITS },
] as const;

export default function UnitsScreen(): ReactNode {
  const t = useTranslate(settingsLocales);
  const [units, setUnits] = useUnits();
  return (
    <Screen title={t('units')}>
      {UNIT_CHOICES.map(({ quantity, values }) => (
        <Section key={quantity} title={t(quantity)}>
          <View role="radiogroup" aria-label={t(quantity)}>
            {values.map(unit => (
              <RadioRow
                key={unit}
                title={t(`unit.${unit}`)}
                isSelected={unit === units[quantity]}
                onPress={() => setUnits({ ...units, [quantity]: unit })}
              />
            ))}
          </View>
        </Section>
      ))}
      <Text variant="small" color="secondaryText">
        {t('unitsNote')}
      </Text>
    </Screen>
  );
}
