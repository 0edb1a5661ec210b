import { useState, type ReactNode } from 'react';
import { useUnits } from '../../../../entities/settings';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { Button, ButtonRow, TextField } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import type { CycleDay } from '../../model/cycleDay';
import {
  convertFromMetric,
  DISPLAYED_DIGIT_COUNT,
  FIELD_BY_MEASUREMENT,
  getDisplayedLimits,
  parseMeasurement,
  type Measurement,
} from '../../model/measurements';
import { useUpdateCycleDay } from '../../model/periodQueries';

const MAX_TEXT_LENGTH = 8;

interface MeasurementFormProps {
  measurement: Measurement;
  day: CycleDay;
  onClose: () => void;
}

export function MeasurementForm({ measurement, day, onClose }: MeasurementFormProps): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatNumber } = useFormatter();
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  const [units] = useUnits();
  const unit = units[measurement];
  const field = FIELD_BY_MEASUREMENT[measurement];
  const savedValue = day[field];
  const [text, setText] = useState(
    savedValue === null
      ? ''
      : formatNumber(convertFromMetric(savedValue, unit), DISPLAYED_DIGIT_COUNT),
  );
  const [isInvalid, setIsInvalid] = useState(false);

  function saveValue(metricValue: number | null): void {
    updateDay({ [field]: metricValue }, { onSuccess: onClose });
  }

  function submitText(): void {
    const metricValue = parseMeasurement(text, unit);
    setIsInvalid(metricValue === null);
    if (metricValue !== null) saveValue(metricValue);
  }

  const { minimum, maximum } = getDisplayedLimits(unit);
  const rangeMessage = t('outOfRange', {
    minimum: formatNumber(minimum, 1),
    maximum: formatNumber(maximum, 1),
    unit: t(`unit.${unit}`),
  });
  return (
    <>
      <TextField
        label={t(`tracker.${measurement}`)}
        isLabelHidden
        hasPrompt
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        suffix={t(`unit.${unit}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={isInvalid ? rangeMessage : undefined}
      />
      <ButtonRow>
        {savedValue !== null && (
          <Button variant="secondary" label={t('remove')} onPress={() => saveValue(null)} />
        )}
        <Button label={tCommon('save')} onPress={submitText} />
      </ButtonRow>
    </>
  );
}
