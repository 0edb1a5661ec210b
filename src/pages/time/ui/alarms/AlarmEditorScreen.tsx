import isEqual from 'lodash-es/isEqual';
import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { generateId } from '../../../../shared/lib';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import {
  Button,
  IconButton,
  QueryScreen,
  Screen,
  StepperRow,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import type { Alarm, AlarmDraft } from '../../model/alarm';
import { useAlarm, useDeleteAlarm, useSaveAlarm } from '../../model/alarmQueries';
import { useEnableAlarm } from './alarmHooks';
import { AlarmTimeField } from './AlarmTimeField';
import { WeekdayPicker } from './WeekdayPicker';

const MAX_LABEL_LENGTH = 80;
const MAX_SNOOZE_MINUTES = 30;

function createDraft(): AlarmDraft {
  return { id: generateId(), hour: 7, minute: 0, label: '', weekdays: [], snoozeMinutes: 10 };
}

function DeleteButton({ alarm, onDeleted }: { alarm: Alarm; onDeleted: () => void }): ReactNode {
  const t = useTranslate(timeLocales);
  const tCommon = useTranslate(commonLocales);
  const { showToast } = useToast();
  const { mutate: saveAlarm } = useSaveAlarm();
  const { mutate: deleteAlarm, isPending } = useDeleteAlarm(() => {
    onDeleted();
    const action = { label: tCommon('undo'), onPress: () => saveAlarm(alarm) };
    showToast({ message: t('alarmDeleted'), action });
  });
  return (
    <IconButton
      icon="trash"
      label={tCommon('delete')}
      isDisabled={isPending}
      onPress={() => deleteAlarm(alarm.id)}
    />
  );
}

function AlarmForm({ alarm }: { alarm?: Alarm }): ReactNode {
  const t = useTranslate(timeLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const [initialDraft] = useState(() => alarm ?? createDraft());
  const [draft, setDraft] = useState(initialDraft);
  const markSaved = useDiscardGuard(!isEqual(draft, initialDraft));
  const enableAlarm = useEnableAlarm(closeForm);
  const updateDraft = (changes: Partial<AlarmDraft>): void => setDraft({ ...draft, ...changes });

  function closeForm(): void {
    markSaved();
    // A double tap on Delete succeeds twice, and must not close the alarm list too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t(alarm ? 'alarm' : 'newAlarm')}
      backButton="close"
      actions={alarm && <DeleteButton alarm={alarm} onDeleted={closeForm} />}
      footer={<Button label={tCommon('save')} onPress={() => enableAlarm(draft)} />}
    >
      <AlarmTimeField draft={draft} onChange={updateDraft} />
      <WeekdayPicker weekdays={draft.weekdays} onChange={weekdays => updateDraft({ weekdays })} />
      <TextField
        label={t('label')}
        placeholder={t('alarm')}
        value={draft.label}
        onChangeText={label => updateDraft({ label })}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <StepperRow
        title={t('snooze')}
        value={draft.snoozeMinutes}
        valueText={t('minutes', { minutes: draft.snoozeMinutes })}
        minimum={1}
        maximum={MAX_SNOOZE_MINUTES}
        onChange={snoozeMinutes => updateDraft({ snoozeMinutes })}
      />
    </Screen>
  );
}

function StoredAlarmForm({ alarmId }: { alarmId: string }): ReactNode {
  const t = useTranslate(timeLocales);
  return (
    <QueryScreen title={t('alarm')} query={useAlarm(alarmId)}>
      {alarm => <AlarmForm alarm={alarm} />}
    </QueryScreen>
  );
}

export default function AlarmEditorScreen({ route }: ScreenProps<'AlarmEditor'>): ReactNode {
  return route.params ? <StoredAlarmForm alarmId={route.params.alarmId} /> : <AlarmForm />;
}
