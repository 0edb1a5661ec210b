import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { useSetting } from '../../../../shared/storage';
import { StepperRow } from '../../../../shared/ui';
import { StartButton, useTimerActions } from '../../../../widgets/timer-display';
import { timeLocales } from '../../locales';
import {
  buildIntervalPhases,
  DURATION_STEPS_SECONDS,
  intervalSetting,
  MAX_ROUND_COUNT,
} from '../../model/interval';
import { TimeTabScreen } from '../TimeTabScreen';
import { IntervalSummary } from './IntervalSummary';

interface DurationRowProps {
  field: 'workSeconds' | 'restSeconds' | 'preparationSeconds';
}

/** Steps through the indexes of `DURATION_STEPS_SECONDS`, whose first element is 0. */
function DurationRow({ field }: DurationRowProps): ReactNode {
  const t = useTranslate(timeLocales);
  const [interval, saveInterval] = useSetting(intervalSetting);
  const seconds = interval[field];
  return (
    <StepperRow
      title={t(field)}
      value={DURATION_STEPS_SECONDS.indexOf(seconds)}
      valueText={seconds === 0 ? t('off') : formatDuration(seconds)}
      minimum={field === 'workSeconds' ? 1 : 0}
      maximum={DURATION_STEPS_SECONDS.length - 1}
      onChange={index => saveInterval({ ...interval, [field]: DURATION_STEPS_SECONDS[index] })}
    />
  );
}

export function IntervalSetup(): ReactNode {
  const t = useTranslate(timeLocales);
  const { startTimer } = useTimerActions('interval');
  const [interval, saveInterval] = useSetting(intervalSetting);
  const phases = buildIntervalPhases(interval);
  return (
    <TimeTabScreen tab="interval" footer={<StartButton onPress={() => startTimer(phases)} />}>
      <IntervalSummary phases={phases} />
      <View>
        <DurationRow field="workSeconds" />
        <DurationRow field="restSeconds" />
        <StepperRow
          title={t('roundCount')}
          value={interval.roundCount}
          valueText={String(interval.roundCount)}
          minimum={1}
          maximum={MAX_ROUND_COUNT}
          onChange={roundCount => saveInterval({ ...interval, roundCount })}
        />
        <DurationRow field="preparationSeconds" />
      </View>
    </TimeTabScreen>
  );
}
