import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeUntil } from '../../../entities/reminder';
import { useFormatter } from '../../../shared/i18n';
import { useOpenRoute, type Reminder } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Icon, Text, TouchableRow, useIsLargeText } from '../../../shared/ui';

// 22:22 has as many digits as a time can have, in both hour cycles.
const LONGEST_TIME = Date.UTC(2024, 0, 1, 22, 22);
const NO_BREAK_SPACE = '\u00a0';

export function ReminderRow({ reminder, now }: { reminder: Reminder; now: number }): ReactNode {
  const isLargeText = useIsLargeText();
  const { formatTime } = useFormatter();
  const openRoute = useOpenRoute();
  const { time, title, body, target, icon = 'interface-essential-notification-alert' } = reminder;
  const detail = reminder.detail ?? (isSameDay(time, now) ? formatTimeUntil(time, now) : body);
  const timeColumnLength = `[${formatTime(LONGEST_TIME, 'UTC')}]`.length;
  return (
    <TouchableRow
      label={`${formatTime(time)}, ${title}, ${detail}`}
      onPress={() => openRoute(target)}
      style={[styles.root, isLargeText && styles.largeTextRoot]}
    >
      <Text variant="metadata" color="secondaryText" style={styles.time}>
        {`[${formatTime(time)}]`.padEnd(timeColumnLength, NO_BREAK_SPACE)}
      </Text>
      <Icon name={icon} />
      <View style={[styles.labels, isLargeText && styles.largeTextLabels]}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="metadata" color="secondaryText">
          {detail}
        </Text>
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  root: { flexWrap: 'wrap', paddingVertical: spacing.sm },
  largeTextRoot: { alignItems: 'center' },
  time: { paddingTop: 3 },
  labels: { flexGrow: 1, flexBasis: 140 },
  largeTextLabels: { flexBasis: '100%' },
});
