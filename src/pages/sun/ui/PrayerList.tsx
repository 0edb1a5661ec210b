import sortBy from 'lodash-es/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTimeUntil } from '../../../entities/reminder';
import { ReminderPermissionNotice } from '../../../features/schedule-reminders';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { Icon, Section, Text, Touchable, useIsLargeText, useToast } from '../../../shared/ui';
import { sunLocales } from '../locales';
import type { PrayerTime, SunDay } from '../model/sunDay';
import type { Prayer } from '../model/sunSettings';
import { usePrayerReminders } from './usePrayerReminders';

const ROW_INSET = 10;

interface PrayerRowProps {
  prayer: Prayer;
  timeText: string;
  /** Given for the next prayer, which is highlighted. */
  timeLeftText?: string;
}

function PrayerRow({ prayer, timeText, timeLeftText }: PrayerRowProps): ReactNode {
  const t = useTranslate(sunLocales);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { showToast } = useToast();
  const [remindedPrayers, toggleReminder] = usePrayerReminders();
  const hasReminder = remindedPrayers.includes(prayer);
  const isNext = timeLeftText !== undefined;
  const color = isNext ? 'background' : 'text';
  const name = t(`prayer.${prayer}`);

  const timeLeft = isNext && (
    <Text variant="metadata" color={color}>
      {timeLeftText}
    </Text>
  );

  function handlePress(): void {
    toggleReminder(prayer);
    showToast({ message: t(hasReminder ? 'reminderOff' : 'reminderOn', { prayer: name }) });
  }

  return (
    <Touchable
      role="switch"
      aria-checked={hasReminder}
      label={t('prayerReminder', {
        prayer: [name, timeText, timeLeftText].filter(Boolean).join(', '),
      })}
      onPress={handlePress}
      style={[styles.row, isNext && styles.nextRow]}
    >
      <View style={styles.content}>
        <View style={[styles.line, isLargeText && styles.largeTextLine]}>
          <View style={styles.labels}>
            <Text variant="rowTitle" color={color}>
              {name}
            </Text>
            {!isLargeText && timeLeft}
          </View>
          <Text variant="button" color={color}>
            {timeText}
          </Text>
        </View>
        {isLargeText && timeLeft}
      </View>
      <Icon name={hasReminder ? 'bell' : 'bell-off'} color={hasReminder ? color : 'decoration'} />
    </Touchable>
  );
}

interface PrayerListProps {
  sunDay: SunDay;
  isToday: boolean;
  nextPrayer: PrayerTime | undefined;
  now: number;
  timeZone: string;
}

/** Today's list also holds the next prayer when that belongs to another day. */
export function PrayerList({
  sunDay,
  isToday,
  nextPrayer,
  now,
  timeZone,
}: PrayerListProps): ReactNode {
  const t = useTranslate(sunLocales);
  const { formatTime } = useFormatter();
  const [remindedPrayers] = usePrayerReminders();
  const { prayerTimes, isEstimate } = sunDay;
  const listDate = prayerTimes[0].date;
  const hasExtraRow = isToday && nextPrayer !== undefined && nextPrayer.date !== listDate;
  const rows = hasExtraRow ? sortBy([...prayerTimes, nextPrayer], 'date') : prayerTimes;

  function formatTimeLeft({ date, time }: PrayerTime): string | undefined {
    if (time !== nextPrayer?.time) return undefined;
    const timeLeft = formatTimeUntil(time, now);
    return date > listDate ? t('tomorrowTimeLeft', { timeLeft }) : timeLeft;
  }

  return (
    <>
      <Section title={t(isEstimate ? 'estimatedPrayerTimes' : 'prayerTimes')}>
        {rows.map(row => (
          <PrayerRow
            key={`${row.date}.${row.prayer}`}
            prayer={row.prayer}
            timeText={`${isEstimate ? '≈ ' : ''}${formatTime(row.time, timeZone)}`}
            timeLeftText={formatTimeLeft(row)}
          />
        ))}
      </Section>
      {remindedPrayers.length > 0 && <ReminderPermissionNotice />}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    marginHorizontal: -ROW_INSET,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  nextRow: { backgroundColor: colors.text },
  content: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  largeTextLine: { flexWrap: 'wrap' },
  labels: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
