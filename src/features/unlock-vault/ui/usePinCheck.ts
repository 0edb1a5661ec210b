import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPinRetryTime, verifyPin } from '../../../entities/vault';
import { getErrorMessage, useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { useCurrentTime, useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import { unlockVaultLocales } from '../locales';
import { useErrorMessage } from './useErrorMessage';

const COUNTDOWN_INTERVAL_MS = 250;
const IDLE_INTERVAL_MS = 60_000;

/** Runs `getKey`, which gives null for a refused PIN, and uses its result. */
type ConsumeKey = (getKey: () => Promise<Uint8Array | null>) => Promise<void>;

interface PinCheck {
  /** For `PinEntryScreen`. */
  entryProps: {
    prompt: string;
    errorMessage: string | undefined;
    isBusy: boolean;
    isDisabled: boolean;
    onSubmit: (pin: string) => void;
  };
  showError: (message: string) => void;
}

/** Checks entered PINs, and counts down the delay that follows repeated failures. */
export function usePinCheck(consumeKey: ConsumeKey): PinCheck {
  const t = useTranslate(unlockVaultLocales);
  const services = useServices();
  const storage = useAppStorage();
  const { errorMessage, showError, clearError } = useErrorMessage();
  const { data: retryTime = 0, refetch: reloadRetryTime } = useQuery({
    queryKey: ['pinRetryTime'],
    queryFn: () => getPinRetryTime(storage.metadataDatabase, services.clock),
  });
  const remainingSeconds = useRemainingSeconds(retryTime);
  // The user may have changed the clock while the app was in the background.
  useEffect(
    () => services.appLifecycle.subscribe(() => reloadRetryTime()),
    [reloadRetryTime, services],
  );

  async function getKey(pin: string): Promise<Uint8Array | null> {
    clearError();
    const result = await verifyPin(services, storage, pin);
    if (typeof result !== 'string') return result;
    const { data: nextRetryTime } = await reloadRetryTime();
    if (!nextRetryTime) showError(t('pinIncorrect'));
    return null;
  }

  const check = useMutation({
    mutationFn: (pin: string) => consumeKey(() => getKey(pin)),
    onError: error => showError(getErrorMessage(error)),
  });

  const isThrottled = remainingSeconds > 0;
  const countdown = t('retryIn', { duration: formatDuration(remainingSeconds) });
  return {
    entryProps: {
      prompt: t(isThrottled ? 'throttled' : 'enterPin'),
      errorMessage: isThrottled ? countdown : errorMessage,
      isBusy: check.isPending,
      isDisabled: isThrottled,
      onSubmit: check.mutate,
    },
    showError,
  };
}

function useRemainingSeconds(endTime: number): number {
  const { clock } = useServices();
  const intervalMs = endTime > clock.getTime() ? COUNTDOWN_INTERVAL_MS : IDLE_INTERVAL_MS;
  return Math.ceil((endTime - useCurrentTime(intervalMs)) / 1_000);
}
