import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAutosave } from '../../../../shared/services';
import { Button, MoodPicker, RadioRow, Sheet, TextField } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { MAX_NOTE_LENGTH, type CycleDay, type DayUpdate } from '../../model/cycleDay';
import { useUpdateCycleDay } from '../../model/periodQueries';
import { MeasurementForm } from './MeasurementForm';

export const SHEET_TRACKERS = ['mood', 'temperature', 'weight', 'pregnancyTest', 'note'] as const;
export type SheetTracker = (typeof SHEET_TRACKERS)[number];

const TEST_RESULTS = [null, 'neg', 'pos'] as const;

interface FormProps {
  day: CycleDay;
  onClose: () => void;
}

function MoodForm({ day, onClose }: FormProps): ReactNode {
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  return (
    <MoodPicker value={day.mood} onChange={mood => updateDay({ mood }, { onSuccess: onClose })} />
  );
}

function PregnancyTestForm({ day, onClose }: FormProps): ReactNode {
  const t = useTranslate(periodLocales);
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  return (
    <View role="radiogroup">
      {TEST_RESULTS.map(pregTest => (
        <RadioRow
          key={pregTest ?? 'none'}
          title={t(`test.${pregTest ?? 'none'}`)}
          isSelected={pregTest === day.pregTest}
          onPress={() => updateDay({ pregTest }, { onSuccess: onClose })}
        />
      ))}
    </View>
  );
}

/** It saves while the user types, so that dismissing the sheet loses nothing. */
function NoteForm({ day, onClose }: FormProps): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  const scheduleSave = useAutosave<DayUpdate>(updateDay);
  const [text, setText] = useState(day.note);
  return (
    <>
      <TextField
        label={t('tracker.note')}
        isLabelHidden
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={newText => {
          setText(newText);
          scheduleSave({ note: newText.trim() });
        }}
      />
      <Button
        label={tCommon('done')}
        onPress={() => {
          scheduleSave.cancel();
          updateDay({ note: text.trim() }, { onSuccess: onClose });
        }}
      />
    </>
  );
}

export function TrackerSheet({
  tracker,
  ...formProps
}: FormProps & { tracker: SheetTracker }): ReactNode {
  const t = useTranslate(periodLocales);
  return (
    <Sheet title={t(`tracker.${tracker}`)} onClose={formProps.onClose}>
      {tracker === 'mood' && <MoodForm {...formProps} />}
      {tracker === 'pregnancyTest' && <PregnancyTestForm {...formProps} />}
      {tracker === 'note' && <NoteForm {...formProps} />}
      {(tracker === 'temperature' || tracker === 'weight') && (
        <MeasurementForm measurement={tracker} {...formProps} />
      )}
    </Sheet>
  );
}
