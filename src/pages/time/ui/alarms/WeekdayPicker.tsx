import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { Chip, ChipGroup, Section, useIsLargeText } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { MONDAY_TO_FRIDAY, WEEKDAYS, type Weekday } from '../../model/alarm';

interface WeekdayPickerProps {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const t = useTranslate(timeLocales);
  // The working days have a line of their own where they fit on one.
  const firstLineDays = useIsLargeText() ? [] : MONDAY_TO_FRIDAY;
  const isEveryDay = weekdays.length === WEEKDAYS.length;
  const renderChip = (weekday: Weekday): ReactNode => (
    <Chip
      key={weekday}
      role="checkbox"
      label={t(`weekday.${weekday}`)}
      isSelected={weekdays.includes(weekday)}
      onPress={() => onChange(xor(weekdays, [weekday]))}
    />
  );

  return (
    <Section title={t('repeat')}>
      <ChipGroup>{firstLineDays.map(renderChip)}</ChipGroup>
      <ChipGroup>
        {xor(WEEKDAYS, firstLineDays).map(renderChip)}
        <Chip
          role="checkbox"
          icon="repeat"
          label={t('everyDay')}
          isSelected={isEveryDay}
          onPress={() => onChange(isEveryDay ? [] : [...WEEKDAYS])}
        />
      </ChipGroup>
    </Section>
  );
}
