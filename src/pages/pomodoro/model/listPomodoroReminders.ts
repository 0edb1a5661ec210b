import { millisecondsInMinute } from 'date-fns/constants';
import {
  getRoundCount,
  listPhaseEnds,
  readTimers,
  type PhaseEnd,
  type Timer,
} from '../../../entities/timer';
import { getTranslate } from '../../../shared/i18n';
import type { Reminder, ToolContext } from '../../../shared/navigation';
import { pomodoroLocales } from '../locales';

function describePhaseEnd(timer: Timer, phaseEnd: PhaseEnd): Pick<Reminder, 'title' | 'body'> {
  const t = getTranslate(pomodoroLocales);
  const nextPhase = timer.phases.at(phaseEnd.phaseIndex + 1);
  if (!nextPhase) return { title: t('finished'), body: t('finishedHint') };

  const values = { round: nextPhase.roundNumber, total: getRoundCount(timer) };
  if (nextPhase.type === 'work')
    return { title: t('breakFinished'), body: t('startRound', values) };
  return {
    title: t('roundFinished', values),
    body: t('takeBreak', { minutes: nextPhase.durationMs / millisecondsInMinute }),
  };
}

/** Lists every remaining phase end, since no JavaScript runs on a locked phone. */
export async function listPomodoroReminders({ services, store }: ToolContext): Promise<Reminder[]> {
  const { pomodoro: timer } = await readTimers(store.database);
  if (!timer) return [];
  return listPhaseEnds(timer)
    .filter(({ time }) => time > services.clock.getTime())
    .map(phaseEnd => ({
      ...describePhaseEnd(timer, phaseEnd),
      id: String(phaseEnd.phaseIndex),
      time: phaseEnd.time,
      kind: 'timer',
      target: { name: 'Pomodoro' },
    }));
}
