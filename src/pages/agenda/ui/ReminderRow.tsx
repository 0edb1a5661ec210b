import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTimeUntil } from '../../../entities/reminder';
import { useFormatter } from '../../../shared/i18n';
import { useOpenRoute, type Reminder } from '../../../shared/navigation';
import { createStyleHook, sizes, spacing } from '../../../shared/theme';
import { Icon, Text, Touchable, useIsLargeText } from '../../../shared/ui';

// 22:22 has as many digits as a time can have, in both hour cycles.
const LONGEST_TIME = Date.UTC(2024, 0, 1, 22, 22);
const NO_BREAK_SPACE = '\u00a0';

export function ReminderRow({ reminder, now }: { reminder: Reminder; now: number }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatTime } = useFormatter();
  const openRoute = useOpenRoute();
  const { time, title, body, target, icon = 'interface-essential-notification-alert' } = reminder;
  const detail = reminder.detail ?? (isSameDay(time, now) ? formatTimeUntil(time, now) : body);
  const timeColumnLength = `[${formatTime(LONGEST_TIME, 'UTC')}]`.length;
  return (
    <Touchable
      label={`${formatTime(time)}, ${title}, ${detail}`}
      onPress={() => openRoute(target)}
      style={styles.root}
      pressedStyle={styles.pressed}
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
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: sizes.row,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  time: { paddingTop: 3 },
  labels: { flexGrow: 1, flexBasis: 140 },
  largeTextLabels: { flexBasis: '100%' },
}));
