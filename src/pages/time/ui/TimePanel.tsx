import type { ReactNode } from 'react';
import { getTranslate } from '../../../shared/i18n';
import { TimerPanel } from '../../../widgets/timer-display';
import { timeLocales } from '../locales';
import { getCountdownLabel } from '../model/countdown';
import { getIntervalLabel } from '../model/interval';

function getStopwatchLabel(): string {
  return getTranslate(timeLocales)('tab.stopwatch');
}

const PANELS = [
  { kind: 'countdown', tab: 'timer', getLabel: getCountdownLabel },
  { kind: 'interval', tab: 'interval', getLabel: getIntervalLabel },
  { kind: 'stopwatch', tab: 'stopwatch', getLabel: getStopwatchLabel },
] as const;

/** `activityId` is the kind of the timer. */
export default function TimePanel({ activityId }: { activityId: string }): ReactNode {
  const panel = PANELS.find(({ kind }) => kind === activityId);
  if (!panel) throw new RangeError(`activityId ${activityId} is not a timer kind`);
  const { kind, tab, getLabel } = panel;
  return <TimerPanel kind={kind} target={{ name: 'Time', params: { tab } }} getLabel={getLabel} />;
}
