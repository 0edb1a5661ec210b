import type { ReactNode } from 'react';
import { ActivityPanel } from '../../../widgets/timer-display';
import { useRecordingPanel } from '../../../widgets/workout-display';

export default function RunPanel(): ReactNode {
  const panelProps = useRecordingPanel();
  return panelProps && <ActivityPanel {...panelProps} />;
}
