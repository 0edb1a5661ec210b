import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addSplitTime, createTimer, MAX_SPLIT_COUNT, type Timer } from '../../../../entities/timer';
import { useTranslate } from '../../../../shared/i18n';
import { useWakeLock } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { Button, ButtonRow, useIsLargeText, VirtualList } from '../../../../shared/ui';
import { PauseButton, StartButton, useTimerActions } from '../../../../widgets/timer-display';
import { timeLocales } from '../../locales';
import { formatCentiseconds, listLaps } from '../../model/laps';
import { TimeTabScreen } from '../TimeTabScreen';
import { LapRow } from './LapRow';
import { StopwatchReadout } from './StopwatchReadout';

function StopwatchButtons({ timer }: { timer: Timer | undefined }): ReactNode {
  const t = useTranslate(timeLocales);
  const { startTimer, changeTimer, resetTimer } = useTimerActions('stopwatch');
  if (!timer) return <StartButton onPress={() => startTimer([])} />;
  return (
    <ButtonRow isEvenlySized>
      {timer.resumedAt === null ? (
        <Button variant="secondary" label={t('reset')} onPress={() => resetTimer(timer)} />
      ) : (
        <Button
          variant="secondary"
          label={t('lap')}
          isDisabled={timer.splitTimesMs.length >= MAX_SPLIT_COUNT}
          onPress={() => changeTimer(addSplitTime)}
        />
      )}
      <PauseButton kind="stopwatch" timer={timer} />
    </ButtonRow>
  );
}

export function StopwatchTab({ storedTimer }: { storedTimer: Timer | undefined }): ReactNode {
  const isLargeText = useIsLargeText();
  const { region } = useServices();
  const { decimalSeparator } = useMemo(() => region.getSettings(), [region]);
  const timer = storedTimer ?? createTimer([], null);
  const laps = listLaps(timer.splitTimesMs);
  const formatTime = (centiseconds: number): string =>
    formatCentiseconds(centiseconds, decimalSeparator);
  useWakeLock(timer.resumedAt !== null);

  const readout = <StopwatchReadout timer={timer} formatTime={formatTime} />;
  // At a large text size, a fixed readout would leave the laps no room.
  return (
    <TimeTabScreen
      tab="stopwatch"
      layout="fullBleed"
      footer={<StopwatchButtons timer={storedTimer} />}
    >
      {!isLargeText && (
        <View style={[styles.readout, laps.length === 0 && styles.centered]}>{readout}</View>
      )}
      {(isLargeText || laps.length > 0) && (
        <VirtualList
          ListHeaderComponent={isLargeText ? readout : null}
          items={laps}
          getKey={lap => String(lap.lapNumber)}
          renderItem={lap => <LapRow lap={lap} formatTime={formatTime} />}
        />
      )}
    </TimeTabScreen>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: spacing.gutter },
  centered: { flex: 1, justifyContent: 'center' },
});
