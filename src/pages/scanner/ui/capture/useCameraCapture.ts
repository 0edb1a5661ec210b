import { useIsMutating, useMutation } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { useTranslate } from '../../../../shared/i18n';
import type { LumaImage } from '../../../../shared/imaging/types';
import { useServices, type CameraHandle } from '../../../../shared/services';
import { usePlayHaptic } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import {
  INITIAL_TRACKER,
  trackCapture,
  trackFrame,
  type CaptureTracker,
} from '../../model/captureTracker';
import { computePageSignature } from '../../model/pageSignature';

const CAPTURE_MUTATION_KEY = ['capturePhoto'];

/** Changes on every frame, so only the outline and the hint subscribe to it. */
export type TrackerStore = StoreApi<CaptureTracker>;

export interface CameraCapture {
  cameraRef: RefObject<CameraHandle | null>;
  trackerStore: TrackerStore;
  /** Photos taken since the screen opened. */
  photoCount: number;
  takePhoto: () => void;
  handleFrame: (frame: LumaImage) => Promise<void>;
}

export function useIsTakingPhoto(): boolean {
  return useIsMutating({ mutationKey: CAPTURE_MUTATION_KEY }) > 0;
}

/** Calls `onShutter` as soon as a photo starts. It must handle the rejection of `photo`. */
export function useCameraCapture(
  isAutomatic: boolean,
  onShutter: (photo: Promise<Uint8Array>) => void,
): CameraCapture {
  const t = useTranslate(scannerLocales);
  const { clock, imageProcessor } = useServices();
  const playHaptic = usePlayHaptic();
  const cameraRef = useRef<CameraHandle>(null);
  const [trackerStore] = useState(() => createStore(() => INITIAL_TRACKER));
  const [photoCount, setPhotoCount] = useState(0);

  const { mutateAsync: capturePhoto } = useMutation({
    mutationKey: CAPTURE_MUTATION_KEY,
    scope: { id: 'camera' },
    mutationFn: (camera: CameraHandle) => camera.capturePhoto(),
    onSuccess() {
      playHaptic('impact');
      AccessibilityInfo.announceForAccessibility(t('pageCaptured'));
      setPhotoCount(count => count + 1);
    },
    onError: noop,
  });

  function takePhoto(): void {
    if (cameraRef.current === null) return;
    trackerStore.setState(trackCapture);
    onShutter(capturePhoto(cameraRef.current));
  }

  async function handleFrame(frame: LumaImage): Promise<void> {
    const analysis = await imageProcessor.analyzeFrame(frame);
    const signature = analysis.corners && computePageSignature(frame, analysis.corners);
    const trackedFrame = { ...analysis, signature, time: clock.getTime() };
    trackerStore.setState(tracker => trackFrame(tracker, trackedFrame));
    if (isAutomatic && trackerStore.getState().countdownProgress === 1) takePhoto();
  }

  return { cameraRef, trackerStore, photoCount, takePhoto, handleFrame };
}
