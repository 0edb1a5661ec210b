import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { WORKOUTS_RESOURCE } from '../../../entities/workout';
import { useServices } from '../../../shared/services';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import { getRecorder, type Recorder, type RecorderState } from './recorder';

type RecorderAction = (recorder: Recorder) => Promise<void>;

/** Attaches the recorder to the current storage. The app calls it at launch and after a restore. */
export function useRecordingRecovery(): UseQueryResult<Recorder> {
  const recorder = getRecorder(useServices());
  return useStoreQuery(['recorder'], async () => {
    await recorder.loadRecording();
    return recorder;
  });
}

export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(getRecorder(useServices()).store, selectValue);
}

/** Returns a function that runs an action as a mutation, so that lists reload and failures show. */
export function useRecorderAction(onSuccess?: () => void): (action: RecorderAction) => void {
  const recorder = getRecorder(useServices());
  return useStoreMutation(
    [WORKOUTS_RESOURCE],
    (_store, action: RecorderAction) => action(recorder),
    {
      onSuccess,
    },
  ).mutate;
}
