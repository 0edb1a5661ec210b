import { sub } from 'date-fns/sub';
import { createTimer, updateTimer } from '../../../src/entities/timer';
import { buildSessionPhases, sessionSetting } from '../../../src/pages/pomodoro/model/session';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

export default function addPomodoroSamples(
  { clock }: Services,
  { database }: DataStore,
): Promise<void> {
  const now = clock.getTime();
  const startedAt = sub(now, { minutes: 37, seconds: 18 }).getTime();
  const phases = buildSessionPhases(sessionSetting.defaultValue);
  return updateTimer(database, 'pomodoro', now, () => createTimer(phases, startedAt));
}
