import { useIsFocused } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, useWakeLock, type ScreenProps } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  Icon,
  PixelText,
  QueryScreen,
  Screen,
  Text,
  useToast,
} from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { getAlarmTitle, isAlarmRinging, type Alarm } from '../../model/alarm';
import { useAlarm, useSilenceAlarm } from '../../model/alarmQueries';
import { useAlarmTimeText } from './alarmHooks';

const REFRESH_INTERVAL_MS = 1000;
const SWING_ANGLE_DEGREES = 8;
const SWING_DURATION_MS = 180;

/** Reanimated stops the repetition under Reduce Motion. */
function SwingingBell(): ReactNode {
  const angle = useSharedValue(-SWING_ANGLE_DEGREES);
  useEffect(() => {
    const swing = withTiming(SWING_ANGLE_DEGREES, { duration: SWING_DURATION_MS });
    angle.set(withRepeat(swing, -1, true));
  }, [angle]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View style={rotation}>
      <Icon name="interface-essential-notification-alert" size={96} />
    </Animated.View>
  );
}

function RingingAlarm({ alarm }: { alarm: Alarm }): ReactNode {
  const t = useTranslate(timeLocales);
  const { formatDate, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { mutate: silenceAlarm } = useSilenceAlarm(alarm.id);
  const timeText = useAlarmTimeText(alarm);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  useWakeLock(true);

  const isRinging = isAlarmRinging(alarm, now);
  const [wasRinging] = useState(isRinging);
  const shouldClose = useIsFocused() && !isRinging;
  useEffect(() => {
    if (!shouldClose) return;
    if (wasRinging) navigation.goBack();
    // The Agenda and an old notification lead here while the alarm is silent.
    else navigation.popTo('Time', { tab: 'alarms' });
  }, [navigation, shouldClose, wasRinging]);
  if (!wasRinging && !isRinging) return <Screen title={t('title')} />;

  function snoozeAlarm(): void {
    const time = formatTime(addMinutes(now, alarm.snoozeMinutes));
    silenceAlarm('snooze', {
      onSuccess: () => showToast({ message: t('snoozedUntil', { time }) }),
    });
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="moon"
        label={t('snoozeFor', { minutes: alarm.snoozeMinutes })}
        onPress={snoozeAlarm}
      />
      <Button icon="bell-off" label={t('dismiss')} onPress={() => silenceAlarm('dismiss')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <SwingingBell />
        <PixelText size={56} align="center">
          {timeText}
        </PixelText>
        <Text variant="heading" role="heading" align="center">
          {getAlarmTitle(alarm)}
        </Text>
        <Text variant="small" color="secondaryText" align="center">
          {formatDate(now, 'weekdayDayMonth')}
        </Text>
      </View>
    </Screen>
  );
}

export default function AlarmRingingScreen({ route }: ScreenProps<'AlarmRinging'>): ReactNode {
  const t = useTranslate(timeLocales);
  return (
    <QueryScreen title={t('title')} query={useAlarm(route.params.alarmId)}>
      {alarm => <RingingAlarm key={alarm.id} alarm={alarm} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
