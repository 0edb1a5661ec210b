import { addDays } from 'date-fns/addDays';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { formatLocalDate, getLocalInstant, parseLocalDate } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { DateNavigator, ListRow } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import type { WorkoutForm } from '../../model/workoutForm';

export function StartFields({ control }: { control: Control<WorkoutForm> }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate, formatTime } = useFormatter();
  const { clock, TimePicker } = useServices();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = parseLocalDate(date.value);

  return (
    <View>
      <DateNavigator
        unit="day"
        title={formatDate(day, 'dayMonthYear')}
        isNextDisabled={date.value >= formatLocalDate(clock.getTime())}
        onStep={offset => date.onChange(formatLocalDate(addDays(day, offset)))}
      />
      <ListRow
        icon="clock"
        title={t('startTime')}
        value={formatTime(getLocalInstant(date.value, time.value))}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={t('startTime')}
          initialTime={time.value}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={value => {
            setIsPickerOpen(false);
            time.onChange(value);
          }}
        />
      )}
    </View>
  );
}
