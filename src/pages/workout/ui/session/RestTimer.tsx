import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { useWakeLock } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  BlockMeter,
  Icon,
  IconButton,
  Text,
  TextButton,
  useIsLargeText,
} from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useWorkoutWrite } from '../../model/queries';
import { extendRest, getRest, skipRest } from '../../model/session';

const EXTENSION_SECONDS = 30;

export function RestTimer({ workout }: { workout: Workout }): ReactNode {
  const t = useTranslate(workoutLocales);
  const runWrite = useWorkoutWrite();
  const isLargeText = useIsLargeText();
  const rest = getRest(workout, useCurrentTime(500));
  useWakeLock(rest !== null);
  if (!rest) return null;

  const time = formatDuration(rest.remainingSeconds);
  const label = t('restRemaining', { time });
  const skipAction = { label: t('skip'), onPress: () => runWrite(skipRest) };
  // At a large text size, icons replace two words so that the timer stays on one line.
  return (
    <View style={styles.root}>
      <View style={styles.row}>
        {isLargeText && <Icon name="clock" />}
        <Text variant="button" role="timer" aria-label={label} style={styles.time}>
          {isLargeText ? time : label}
        </Text>
        <TextButton
          label={t('extendRest', { seconds: EXTENSION_SECONDS })}
          accessibilityLabel={t('extendRestLabel', { seconds: EXTENSION_SECONDS })}
          onPress={() => runWrite(transaction => extendRest(transaction, EXTENSION_SECONDS))}
        />
        {isLargeText ? <IconButton icon="next" {...skipAction} /> : <TextButton {...skipAction} />}
      </View>
      <BlockMeter fraction={rest.progress} blockHeight={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  time: { flexGrow: 1 },
});
