import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { isTimeOnly, useRecorderState, type Recording } from '../../../features/record-route';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useWakeLock } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { defineSetting, useSetting } from '../../../shared/storage';
import { ActionSheet, Button, ButtonRow, IconButton, Screen } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { LiveFigures, LiveTimer } from './LiveFigures';
import { MapStatus, RecordingNotices } from './RecordingStatus';
import { RouteMap } from './RouteMap';
import { useEndControls, usePauseControl } from './useRecordingControls';

const DOUBLE_TAP_INTERVAL_MS = 500;

const keepScreenOnSetting = defineSetting('recorder.keepScreenOn', z.boolean(), false);

interface RecordingContentProps {
  recording: Recording;
  isPaused: boolean;
}

function RecordingContent({ recording, isPaused }: RecordingContentProps): ReactNode {
  const hasNoGps = useRecorderState(({ gps }) => isTimeOnly(gps.status));
  const hasRoute = recording.route.lastPoint !== null;
  if (hasNoGps && !hasRoute) {
    return (
      <>
        <LiveTimer workout={recording.workout} />
        <RecordingNotices />
      </>
    );
  }
  return (
    <>
      <LiveFigures recording={recording} />
      <RecordingNotices />
      <RouteMap route={recording.route} isLive={!isPaused} style={styles.map}>
        <MapStatus isPaused={isPaused} hasRoute={hasRoute} />
      </RouteMap>
    </>
  );
}

interface LiveRecordingScreenProps {
  title: string;
  recording: Recording;
}

export function LiveRecordingScreen({ title, recording }: LiveRecordingScreenProps): ReactNode {
  const t = useTranslate(displayLocales);
  const tCommon = useTranslate(commonLocales);
  const { clock } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [keepsScreenOn, setKeepsScreenOn] = useSetting(keepScreenOnSetting);
  const { workout } = recording;
  const isPaused = workout.resumedAt === null;
  const pauseControl = usePauseControl(isPaused);
  const { confirmFinish, confirmDiscard } = useEndControls(workout);
  useWakeLock(keepsScreenOn && !isPaused);

  function togglePause(): void {
    // Pause replaces Start and Resume at the same position, so it receives a double tap's second tap.
    const isDoubleTap =
      workout.resumedAt !== null &&
      Math.abs(clock.getTime() - workout.resumedAt) < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) pauseControl.onPress();
  }

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="more-vertical"
          label={tCommon('more')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('finish')} onPress={confirmFinish} />
          <Button {...pauseControl} onPress={togglePause} />
        </ButtonRow>
      }
    >
      <RecordingContent recording={recording} isPaused={isPaused} />
      {isMenuOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: keepsScreenOn ? 'moon' : 'sun',
              label: t(keepsScreenOn ? 'allowScreenOff' : 'keepScreenOn'),
              onPress: () => setKeepsScreenOn(!keepsScreenOn),
            },
            {
              icon: 'trash',
              label: tCommon('discard'),
              isDestructive: true,
              onPress: confirmDiscard,
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1 } });
