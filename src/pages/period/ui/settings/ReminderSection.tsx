import union from 'lodash-es/union';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ReminderPermissionNotice,
  useRequestReminderPermission,
} from '../../../../features/schedule-reminders';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useServices, type TimeOfDay } from '../../../../shared/services';
import { useSetting } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import { IconButton, ListRow, Section, SwitchRow, Text, TextButton } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import {
  ADVANCE_REMINDER_TIME,
  getReminderInstant,
  MAX_REMINDER_COUNT,
  parseReminderTime,
  periodSetting,
  serializeReminderTime,
} from '../../model/periodSettings';

const DEFAULT_REMINDER_TIME = '21:00';
// No zone changes its clocks on this day, so every time of day exists on it.
const REFERENCE_DATE = '2025-01-15';

export function ReminderSection(): ReactNode {
  const t = useTranslate(periodLocales);
  const { formatTime } = useFormatter();
  const { TimePicker } = useServices();
  const requestPermission = useRequestReminderPermission();
  const [settings, setSettings] = useSetting(periodSetting);
  const { reminderTimes, hasAdvanceReminder } = settings;
  // `replacedTime` is absent while a reminder is being added.
  const [picker, setPicker] = useState<{ replacedTime?: string } | null>(null);

  const formatReminderTime = (time: string): string =>
    formatTime(getReminderInstant(REFERENCE_DATE, time));
  const listOtherTimes = (time?: string): string[] => reminderTimes.filter(other => other !== time);

  function saveTime(time: TimeOfDay): void {
    const times = union(listOtherTimes(picker?.replacedTime), [serializeReminderTime(time)]);
    setSettings({ ...settings, reminderTimes: times.sort() });
    setPicker(null);
    requestPermission();
  }

  return (
    <Section title={t('reminders')} gap={spacing.xs}>
      <Text variant="metadata" color="secondaryText">
        {t('remindersHint')}
      </Text>
      <SwitchRow
        title={t('advanceReminder')}
        subtitle={t('advanceReminderHint', { time: formatReminderTime(ADVANCE_REMINDER_TIME) })}
        isOn={hasAdvanceReminder}
        onChange={isOn => {
          setSettings({ ...settings, hasAdvanceReminder: isOn });
          if (isOn) requestPermission();
        }}
      />
      {(hasAdvanceReminder || reminderTimes.length > 0) && <ReminderPermissionNotice />}
      {reminderTimes.map(time => (
        <View key={time} style={styles.row}>
          <View style={styles.title}>
            <ListRow
              title={formatReminderTime(time)}
              subtitle={t('everyDay')}
              accessory={null}
              onPress={() => setPicker({ replacedTime: time })}
            />
          </View>
          <IconButton
            icon="close"
            label={t('removeReminder', { time: formatReminderTime(time) })}
            onPress={() => setSettings({ ...settings, reminderTimes: listOtherTimes(time) })}
          />
        </View>
      ))}
      {reminderTimes.length < MAX_REMINDER_COUNT && (
        <View style={styles.row}>
          <TextButton variant="add" label={t('addReminder')} onPress={() => setPicker({})} />
        </View>
      )}
      {picker && (
        <TimePicker
          title={t('dailyReminder')}
          initialTime={parseReminderTime(picker.replacedTime ?? DEFAULT_REMINDER_TIME)}
          onConfirm={saveTime}
          onCancel={() => setPicker(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  title: { flex: 1 },
});
