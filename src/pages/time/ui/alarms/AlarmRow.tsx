import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { Notice, SwitchIndicator, Text, Touchable } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { describeWeekdays, getNextRingTime, type Alarm } from '../../model/alarm';
import { useSaveAlarm, useSilenceAlarm } from '../../model/alarmQueries';
import { useAlarmTimeText, useEnableAlarm } from './alarmHooks';

export function AlarmRow({ alarm, now }: { alarm: Alarm; now: number }): ReactNode {
  const t = useTranslate(timeLocales);
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const enableAlarm = useEnableAlarm();
  const { mutate: saveAlarm } = useSaveAlarm();
  const { mutate: silenceAlarm } = useSilenceAlarm(alarm.id);

  const time = useAlarmTimeText(alarm);
  const detail = [alarm.label, describeWeekdays(alarm.weekdays)].filter(Boolean).join(' · ');
  // An alarm that rings once is off afterwards, without any write.
  const isOn = getNextRingTime([alarm], now) !== null;

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          label={`${time}, ${detail}`}
          onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
          style={styles.labels}
        >
          <Text variant="heading" color={isOn ? 'text' : 'secondaryText'}>
            {time}
          </Text>
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        </Touchable>
        <Touchable
          role="switch"
          aria-checked={isOn}
          label={t('alarmSwitch', { time })}
          onPress={() => (isOn ? saveAlarm({ ...alarm, isEnabled: false }) : enableAlarm(alarm))}
          style={styles.switch}
        >
          <SwitchIndicator isOn={isOn} />
        </Touchable>
      </View>
      {isOn && alarm.snoozedUntil !== null && alarm.snoozedUntil > now && (
        <Notice
          message={t('snoozedUntil', { time: formatTime(alarm.snoozedUntil) })}
          action={{ label: t('dismiss'), onPress: () => silenceAlarm('dismiss') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  labels: { flex: 1, paddingVertical: spacing.md },
  switch: { justifyContent: 'center', paddingLeft: spacing.lg },
});
