import { useMutation, useQuery } from '@tanstack/react-query';
import { useSaveEntitlement } from '../../../entities/entitlement';
import { StoreUnavailableError, useServices, type Entitlement } from '../../../shared/services';

type Refusal = 'cancelled' | 'pending' | 'notFound' | 'invalid' | 'storeUnavailable';

interface Purchase {
  /** Undefined while the store has not given a price. */
  price: string | undefined;
  isWaiting: boolean;
  /** Why the last request did not grant Lifetime. */
  refusal: Refusal | null;
  buyLifetime: () => void;
  restoreLifetime: () => void;
  redeemCode: (code: string) => void;
}

export function usePurchase(onGranted: () => void): Purchase {
  const { billing } = useServices();
  const saveEntitlement = useSaveEntitlement();
  const price = useQuery({ queryKey: ['lifetimePrice'], queryFn: () => billing.getPrice() });

  async function runStoreRequest(
    sendRequest: () => Promise<Entitlement | Refusal>,
  ): Promise<Refusal | null> {
    try {
      const answer = await sendRequest();
      if (typeof answer === 'string') return answer;
      await saveEntitlement(answer);
      onGranted();
      return null;
    } catch (error) {
      if (error instanceof StoreUnavailableError) return 'storeUnavailable';
      throw error;
    }
  }

  const request = useMutation({ mutationFn: runStoreRequest });
  return {
    price: price.data,
    isWaiting: request.isPending,
    refusal: request.isIdle && price.isError ? 'storeUnavailable' : (request.data ?? null),
    buyLifetime: () => request.mutate(() => billing.buy()),
    restoreLifetime: () => request.mutate(() => billing.restore()),
    redeemCode: code => request.mutate(() => billing.redeem(code)),
  };
}
