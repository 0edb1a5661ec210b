import upperFirst from 'lodash-es/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeUntil } from '../../../../entities/reminder';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { Icon, Panel, Text, useIsLargeText, useTextScaledWidth } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { getNextRingTime, type Alarm } from '../../model/alarm';

// At the default text size. In a narrower window, the icon would wrap the remaining time.
const MIN_WINDOW_WIDTH_WITH_ICON = 360;

/** It stays while every alarm is off, so that the switches under it do not move. */
export function NextAlarmPanel({ alarms, now }: { alarms: Alarm[]; now: number }): ReactNode {
  const t = useTranslate(timeLocales);
  const { formatDate, formatTime } = useFormatter();
  const hasIcon = useTextScaledWidth() >= MIN_WINDOW_WIDTH_WITH_ICON;
  const isLargeText = useIsLargeText();
  const ringTime = getNextRingTime(alarms, now);
  return (
    <Panel accessible style={styles.root}>
      <View style={styles.labels}>
        <Text variant="sectionLabel" color="secondaryText">
          {t('nextAlarm')}
        </Text>
        <Text variant={isLargeText ? 'button' : 'heading'}>
          {ringTime === null ? t('noNextAlarm') : formatTimeUntil(ringTime, now)}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {ringTime === null
            ? t('allAlarmsOff')
            : `${upperFirst(formatDate(ringTime, 'weekday'))} · ${formatTime(ringTime)}`}
        </Text>
      </View>
      {hasIcon && <Icon name="interface-essential-clock" size={48} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
});
