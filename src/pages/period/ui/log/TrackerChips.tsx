import { useState, type ReactNode } from 'react';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { useUnits } from '../../../../entities/settings';
import { useSetting } from '../../../../shared/storage';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import { Chip, ChipGroup, Text, Touchable } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import type { CycleDay } from '../../model/cycleDay';
import {
  convertFromMetric,
  DISPLAYED_DIGIT_COUNT,
  FIELD_BY_MEASUREMENT,
  type Measurement,
} from '../../model/measurements';
import { useUpdateCycleDay } from '../../model/periodQueries';
import { periodSetting } from '../../model/periodSettings';
import { SHEET_TRACKERS, TrackerSheet, type SheetTracker } from './TrackerSheet';

/** Returns each tracker's logged value as text, or null if it has none. */
function useValueTexts(day: CycleDay): Record<SheetTracker, string | null> {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatNumber } = useFormatter();
  const [units] = useUnits();

  function formatMeasurement(measurement: Measurement): string | null {
    const metricValue = day[FIELD_BY_MEASUREMENT[measurement]];
    if (metricValue === null) return null;
    const unit = units[measurement];
    const value = convertFromMetric(metricValue, unit);
    return `${formatNumber(value, DISPLAYED_DIGIT_COUNT)} ${t(`unit.${unit}`)}`;
  }

  return {
    mood: day.mood === null ? null : tCommon(`mood.${day.mood}`),
    pregnancyTest: day.pregTest === null ? null : t(`test.${day.pregTest}`),
    temperature: formatMeasurement('temperature'),
    weight: formatMeasurement('weight'),
    note: day.note === '' ? null : day.note,
  };
}

export function TrackerChips({ day }: { day: CycleDay }): ReactNode {
  const t = useTranslate(periodLocales);
  const styles = useStyles();
  const [{ enabledTrackers }] = useSetting(periodSetting);
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  const valueTexts = useValueTexts(day);
  const [openTracker, setOpenTracker] = useState<SheetTracker | null>(null);

  function getLabel(tracker: SheetTracker): string {
    const name = t(`tracker.${tracker}`);
    const value = valueTexts[tracker];
    return value === null || tracker === 'note'
      ? name
      : t('trackerValue', { tracker: name, value });
  }

  return (
    <>
      <ChipGroup>
        {enabledTrackers.includes('pill') && (
          <Chip
            role="checkbox"
            icon={day.pill ? 'check' : undefined}
            label={t('tracker.pill')}
            isSelected={day.pill}
            onPress={() => updateDay(({ pill }) => ({ pill: !pill }))}
          />
        )}
        {SHEET_TRACKERS.filter(tracker => enabledTrackers.includes(tracker)).map(tracker => (
          <Chip
            key={tracker}
            label={getLabel(tracker)}
            isSelected={valueTexts[tracker] !== null}
            onPress={() => setOpenTracker(tracker)}
          />
        ))}
      </ChipGroup>
      {enabledTrackers.includes('note') && day.note !== '' && (
        <Touchable label={day.note} onPress={() => setOpenTracker('note')} style={styles.note}>
          <Text variant="small">{day.note}</Text>
        </Touchable>
      )}
      {openTracker && (
        <TrackerSheet tracker={openTracker} day={day} onClose={() => setOpenTracker(null)} />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  note: {
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
