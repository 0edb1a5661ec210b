import type { ReactNode } from 'react';
import {
  DISTANCE_UNITS,
  TEMPERATURE_UNITS,
  useUnits,
  WEIGHT_UNITS,
} from '../../../entities/settings';
import { useTranslate } from '../../../shared/i18n';
import { Screen, Section, SegmentedControl, Text } from '../../../shared/ui';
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
          <SegmentedControl
            label={t(quantity)}
            values={values}
            selectedValue={units[quantity]}
            getLabel={unit => t(`unit.${unit}`)}
            onChange={unit => setUnits({ ...units, [quantity]: unit })}
          />
        </Section>
      ))}
      <Text variant="small" color="secondaryText">
        {t('unitsNote')}
      </Text>
    </Screen>
  );
}
