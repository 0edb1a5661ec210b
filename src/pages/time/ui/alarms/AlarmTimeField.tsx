import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { useServices, type TimeOfDay } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { Icon, Panel, PixelText, Text, Touchable } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { describeWeekdays, type AlarmDraft } from '../../model/alarm';
import { useAlarmTimeText } from './alarmHooks';

interface AlarmTimeFieldProps {
  draft: AlarmDraft;
  onChange: (time: TimeOfDay) => void;
}

export function AlarmTimeField({ draft, onChange }: AlarmTimeFieldProps): ReactNode {
  const t = useTranslate(timeLocales);
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = useAlarmTimeText(draft);

  function confirmTime(time: TimeOfDay): void {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <Touchable label={t('changeTime', { time: timeText })} onPress={() => setIsPickerOpen(true)}>
        <Panel style={styles.panel}>
          <View style={styles.labels}>
            <PixelText size={40}>{timeText}</PixelText>
            <Text variant="small" color="secondaryText">
              {describeWeekdays(draft.weekdays)}
            </Text>
          </View>
          <Icon name="pencil" />
        </Panel>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={t('time')}
          initialTime={draft}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  labels: { flex: 1 },
});
