import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../src/shared/i18n';
import type { TimePickerProps } from '../../../src/shared/services';
import { spacing } from '../../../src/shared/theme';
import { Button, Dialog, IconButton, PixelText, Text } from '../../../src/shared/ui';

interface WheelProps {
  name: string;
  value: number;
  valueCount: number;
  onChange: (value: number) => void;
}

function Wheel({ name, value, valueCount, onChange }: WheelProps): ReactNode {
  const t = useTranslate(commonLocales);
  const addToValue = (step: number): void => onChange((value + step + valueCount) % valueCount);
  return (
    <div onWheel={event => addToValue(Math.sign(event.deltaY))}>
      <View style={styles.wheel}>
        <IconButton
          variant="filled"
          icon="chevron-up"
          label={t('increase', { name })}
          onPress={() => addToValue(1)}
        />
        <PixelText size={32} align="center">
          {String(value).padStart(2, '0')}
        </PixelText>
        <IconButton
          variant="filled"
          icon="chevron-down"
          label={t('decrease', { name })}
          onPress={() => addToValue(-1)}
        />
      </View>
    </div>
  );
}

export function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const t = useTranslate(commonLocales);
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  const wheels = (
    <View style={styles.wheels}>
      <Wheel name="hour" value={hour} valueCount={24} onChange={setHour} />
      <Text variant="title">:</Text>
      <Wheel name="minute" value={minute} valueCount={60} onChange={setMinute} />
    </View>
  );
  return (
    <Dialog title={title} content={wheels} onClose={onCancel}>
      <Button variant="secondary" label={t('cancel')} onPress={onCancel} />
      <Button label={t('ok')} onPress={() => onConfirm({ hour, minute })} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  wheel: { width: 88, alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
