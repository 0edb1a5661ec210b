import upperFirst from 'lodash-es/upperFirst';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { formatLocalDate } from '../../../../shared/lib';
import { useAppNavigation } from '../../../../shared/navigation';
import { useSetting } from '../../../../shared/storage';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import { MonthGrid, Text, Touchable } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { hasTrackerValue } from '../../model/cycleDay';
import { useMonthDays } from '../../model/periodQueries';
import { periodSetting } from '../../model/periodSettings';
import type { Phase } from '../../model/phases';
import { MONTH_TITLE_HEIGHT, WEEK_HEIGHT } from './monthLayouts';
import { usePhaseStyles } from './usePhaseStyles';

const MARK_SIZE = 41;
// Two digits must fit inside the mark, and a month's title on one line.
const MAX_CALENDAR_FONT_SCALE = 1.5;

interface CalendarMonthProps {
  month: Date;
  today: string;
  getPhase: (date: string) => Phase | null;
}

/** Returns the days of `month` on which an enabled tracker has a value. */
function useTrackedDates(month: Date): string[] {
  const [{ enabledTrackers }] = useSetting(periodSetting);
  const { data: days = [] } = useMonthDays(month);
  return days
    .filter(day => enabledTrackers.some(tracker => hasTrackerValue(day, tracker)))
    .map(({ date }) => date);
}

export const CalendarMonth = memo(function CalendarMonth({
  month,
  today,
  getPhase,
}: CalendarMonthProps): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const styles = useStyles();
  const phaseStyles = usePhaseStyles();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const trackedDates = useTrackedDates(month);

  function renderDay(day: Date): ReactNode {
    const date = formatLocalDate(day);
    const phase = getPhase(date);
    const isToday = date === today;
    const isTracked = trackedDates.includes(date);
    const labelParts = [
      formatDate(day, 'full'),
      isToday && tCommon('today'),
      phase && t(`phase.${phase}`),
      isTracked && t('logged'),
    ];
    const unfilledColor = date > today ? 'secondaryText' : 'text';
    return (
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        isDisabled={date > today}
        onPress={() => navigation.navigate('PeriodDay', { date })}
        style={styles.day}
      >
        <View style={[styles.mark, isToday && styles.todayMark, phase && phaseStyles[phase]]}>
          <Text
            variant={isToday ? 'smallStrong' : 'small'}
            color={phase === 'period' ? 'background' : unfilledColor}
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={isToday && styles.todayNumber}
          >
            {day.getDate()}
          </Text>
          {isTracked && <View style={[styles.dot, phase === 'period' && styles.invertedDot]} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.root}>
      <View style={styles.title}>
        <Text
          variant="button"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {upperFirst(formatDate(month, 'monthYear'))}
        </Text>
      </View>
      <MonthGrid month={month} renderDay={renderDay} />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  root: { paddingHorizontal: spacing.gutter },
  title: { height: MONTH_TITLE_HEIGHT, justifyContent: 'center' },
  day: { height: WEEK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  todayMark: { backgroundColor: colors.strongFill },
  todayNumber: { textDecorationLine: 'underline' },
  dot: {
    position: 'absolute',
    top: '50%',
    marginTop: 11,
    width: 3,
    height: 3,
    backgroundColor: colors.text,
  },
  invertedDot: { backgroundColor: colors.background },
}));
