import { useMutation, useQuery } from '@tanstack/react-query';
import { getPinDelay, verifyPin } from '../../../entities/vault';
import { commonLocales, getErrorMessage, useTranslate } from '../../../shared/i18n';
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
  const tCommon = useTranslate(commonLocales);
  const services = useServices();
  const storage = useAppStorage();
  const { errorMessage, showError, clearError } = useErrorMessage();
  const { data: delay, refetch: reloadDelay } = useQuery({
    queryKey: ['pinDelay'],
    queryFn: () => getPinDelay(storage.metadataDatabase, services.clock),
  });
  const remainingSeconds = useRemainingSeconds(delay?.endTime ?? null);

  async function getKey(pin: string): Promise<Uint8Array | null> {
    clearError();
    const result = await verifyPin(services, storage, pin);
    if (typeof result !== 'string') return result;
    const { data: nextDelay } = await reloadDelay();
    if (!nextDelay?.endTime) showError(t('pinIncorrect'));
    return null;
  }

  const check = useMutation({
    mutationFn: (pin: string) => consumeKey(() => getKey(pin)),
    onError: error => showError(getErrorMessage(error)),
  });

  const isThrottled = remainingSeconds > 0;
  const delayReason = delay?.isDiskFull ? tCommon('diskFull') : t('throttled');
  const countdown = t('retryIn', { duration: formatDuration(remainingSeconds) });
  return {
    entryProps: {
      prompt: isThrottled ? delayReason : t('enterPin'),
      errorMessage: isThrottled ? countdown : errorMessage,
      isBusy: check.isPending,
      isDisabled: isThrottled,
      onSubmit: check.mutate,
    },
    showError,
  };
}

/** `endTime` is monotonic. */
function useRemainingSeconds(endTime: number | null): number {
  const { clock } = useServices();
  const remainingMs = endTime === null ? 0 : endTime - clock.getMonotonicTime();
  useCurrentTime(remainingMs > 0 ? COUNTDOWN_INTERVAL_MS : IDLE_INTERVAL_MS);
  return Math.ceil(remainingMs / 1_000);
}
