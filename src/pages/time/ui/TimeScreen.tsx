import type { ReactNode } from 'react';
import { useTimers, type Timers } from '../../../entities/timer';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useSetting } from '../../../shared/storage';
import { QueryScreen } from '../../../shared/ui';
import { timeLocales } from '../locales';
import { AlarmsTab } from './alarms/AlarmsTab';
import { CountdownSetup } from './countdown/CountdownSetup';
import { RunningCountdown } from './countdown/RunningCountdown';
import { IntervalSetup } from './interval/IntervalSetup';
import { RunningInterval } from './interval/RunningInterval';
import { StopwatchTab } from './stopwatch/StopwatchTab';
import { lastTabSetting } from './TimeTabScreen';

export default function TimeScreen({ route }: ScreenProps<'Time'>): ReactNode {
  const t = useTranslate(timeLocales);
  const [lastTab] = useSetting(lastTabSetting);

  function renderTab({ countdown, interval, stopwatch }: Timers): ReactNode {
    switch (route.params?.tab ?? lastTab) {
      case 'timer':
        return countdown ? <RunningCountdown timer={countdown} /> : <CountdownSetup />;
      case 'interval':
        return interval ? <RunningInterval timer={interval} /> : <IntervalSetup />;
      case 'stopwatch':
        return <StopwatchTab storedTimer={stopwatch} />;
      case 'alarms':
        return <AlarmsTab />;
    }
  }

  return (
    <QueryScreen title={t('title')} query={useTimers()}>
      {renderTab}
    </QueryScreen>
  );
}
