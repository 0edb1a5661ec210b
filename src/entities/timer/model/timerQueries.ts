import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../shared/services';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import type { Timer, TimerKind, Timers } from './timer';
import { listPomodoroRounds, readTimers, updateTimer, type PomodoroRound } from './timerRepository';

const TIMERS_RESOURCE = 'timers';

type TimerTransform = (timer: Timer | undefined, now: number) => Timer | undefined;

export function useTimers(): UseQueryResult<Timers> {
  return useStoreQuery([TIMERS_RESOURCE], ({ database }) => readTimers(database));
}

export function useUpdateTimer(kind: TimerKind): (transformTimer: TimerTransform) => void {
  const { clock } = useServices();
  return useStoreMutation([TIMERS_RESOURCE], ({ database }, transformTimer: TimerTransform) => {
    const now = clock.getTime();
    return updateTimer(database, kind, now, timer => transformTimer(timer, now));
  }).mutate;
}

/** `phaseIndex` is part of the key, because a round ends without any write. */
export function usePomodoroRounds(
  startTime: number,
  phaseIndex: number,
): UseQueryResult<PomodoroRound[]> {
  const { clock } = useServices();
  return useStoreQuery(
    [TIMERS_RESOURCE, 'pomodoroRounds', startTime, phaseIndex],
    ({ database }) => listPomodoroRounds(database, startTime, clock.getTime()),
    { placeholderData: keepPreviousData },
  );
}
