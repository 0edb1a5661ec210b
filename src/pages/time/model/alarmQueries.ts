import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useServices, type AlarmAction } from '../../../shared/services';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import type { Alarm } from './alarm';
import { deleteAlarm, listAlarms, saveAlarm, silenceAlarm } from './alarmRepository';

const ALARMS_RESOURCE = 'alarms';

export function useAlarms(): UseQueryResult<Alarm[]> {
  return useStoreQuery([ALARMS_RESOURCE], ({ database }) => listAlarms(database));
}

export function useAlarm(alarmId: string): UseQueryResult<Alarm | null> {
  return useStoreQuery(
    [ALARMS_RESOURCE, alarmId],
    async ({ database }) => (await listAlarms(database)).find(({ id }) => id === alarmId) ?? null,
  );
}

export function useSaveAlarm(
  onSuccess?: (alarm: Alarm) => void,
): UseMutationResult<void, Error, Alarm> {
  return useStoreMutation(
    [ALARMS_RESOURCE],
    ({ database }, alarm: Alarm) => saveAlarm(database, alarm),
    { onSuccess: (_result, alarm) => onSuccess?.(alarm) },
  );
}

export function useDeleteAlarm(onSuccess: () => void): UseMutationResult<void, Error, string> {
  return useStoreMutation(
    [ALARMS_RESOURCE],
    ({ database }, alarmId: string) => deleteAlarm(database, alarmId),
    { onSuccess },
  );
}

export function useSilenceAlarm(alarmId: string): UseMutationResult<void, Error, AlarmAction> {
  const { clock, notifications } = useServices();
  return useStoreMutation([ALARMS_RESOURCE], async ({ database }, action: AlarmAction) => {
    await notifications.clearDeliveredAlarms();
    await silenceAlarm(database, alarmId, action, clock.getTime());
  });
}
