import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { useWakeLock } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { BlockMeter, Text, TextButton } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useWorkoutWrite } from '../../model/queries';
import { extendRest, getRest, skipRest } from '../../model/session';

const EXTENSION_SECONDS = 30;

export function RestTimer({ workout }: { workout: Workout }): ReactNode {
  const t = useTranslate(workoutLocales);
  const runWrite = useWorkoutWrite();
  const rest = getRest(workout, useCurrentTime(500));
  useWakeLock(rest !== null);
  if (!rest) return null;

  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <Text variant="button" role="timer" style={styles.time}>
          {t('restRemaining', { time: formatDuration(rest.remainingSeconds) })}
        </Text>
        <TextButton
          label={t('extendRest', { seconds: EXTENSION_SECONDS })}
          accessibilityLabel={t('extendRestLabel', { seconds: EXTENSION_SECONDS })}
          onPress={() => runWrite(transaction => extendRest(transaction, EXTENSION_SECONDS))}
        />
        <TextButton label={t('skip')} onPress={() => runWrite(skipRest)} />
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
