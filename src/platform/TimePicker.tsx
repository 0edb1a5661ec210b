import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { commonLocales, useTranslate } from '../shared/i18n';
import type { TimeOfDay, TimePickerProps } from '../shared/services';
import { useColors } from '../shared/theme';
import { Button, Dialog } from '../shared/ui';

/** The day has no daylight-saving transition, so every time of day exists on it. */
function convertToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2024, 0, 10, hour, minute);
}

function convertToTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [initialDate] = useState(() => convertToDate(initialTime));
  const confirmDate = useEffectEvent((date: Date) => onConfirm(convertToTimeOfDay(date)));
  const cancelPicker = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [initialDate]);
  return null;
}

/** A dialog, because a sheet's drag gesture would compete with the wheels. */
function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const t = useTranslate(commonLocales);
  const colors = useColors();
  const [date, setDate] = useState(() => convertToDate(initialTime));
  const wheels = (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={date}
      onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      textColor={colors.text}
      themeVariant={colors.isDark ? 'dark' : 'light'}
      style={styles.wheels}
    />
  );
  return (
    <Dialog title={title} content={wheels} onClose={onCancel}>
      <Button variant="secondary" label={t('cancel')} onPress={onCancel} />
      <Button label={t('ok')} onPress={() => onConfirm(convertToTimeOfDay(date))} />
    </Dialog>
  );
}

export function TimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
