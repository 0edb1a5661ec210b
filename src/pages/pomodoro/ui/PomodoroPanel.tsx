import type { ReactNode } from 'react';
import { TimerPanel } from '../../../widgets/timer-display';
import { getPhaseLabel } from '../model/session';

export default function PomodoroPanel(): ReactNode {
  return <TimerPanel kind="pomodoro" target={{ name: 'Pomodoro' }} getLabel={getPhaseLabel} />;
}
