import {
  STORE_TIMEOUT_MS,
  StoreUnavailableError,
  type Billing,
  type Clock,
  type Entitlement,
} from '../src/shared/services';

export const TEST_REDEEM_CODE = 'HOLDALL-TEST';

export const STORE_OUTCOMES = ['succeed', 'cancel', 'pending', 'timeout', 'unavailable'] as const;

/** The state of the store account. It outlives the app, so it survives a simulated reinstall. */
export interface FakeStoreAccount {
  outcome: (typeof STORE_OUTCOMES)[number];
  /** ISO 8601 instant, or null if the account does not own Lifetime. */
  purchasedAt: string | null;
}

export function createFakeBilling(
  clock: Clock,
  account: FakeStoreAccount = { outcome: 'succeed', purchasedAt: null },
): Billing {
  async function connectToStore(): Promise<void> {
    const { outcome } = account;
    if (outcome === 'timeout') {
      await new Promise<void>(resolve => setTimeout(resolve, STORE_TIMEOUT_MS));
    }
    if (outcome === 'timeout' || outcome === 'unavailable') {
      throw new StoreUnavailableError(`account.outcome is "${outcome}"`);
    }
  }

  function grantLifetime(source: Entitlement['source']): Entitlement {
    account.purchasedAt ??= new Date(clock.getTime()).toISOString();
    return { lifetime: true, source, since: account.purchasedAt };
  }

  async function findEntitlement(): Promise<Entitlement | 'notFound'> {
    await connectToStore();
    return account.purchasedAt === null ? 'notFound' : grantLifetime('restore');
  }

  return {
    acceptsTypedCode: true,
    getEntitlement: findEntitlement,
    restore: findEntitlement,
    async getPrice() {
      await connectToStore();
      return '£19.99';
    },
    async buy() {
      await connectToStore();
      if (account.outcome === 'cancel') return 'cancelled';
      return account.outcome === 'pending' ? 'pending' : grantLifetime('purchase');
    },
    async redeem(code) {
      await connectToStore();
      return code === TEST_REDEEM_CODE ? grantLifetime('code') : 'invalid';
    },
  };
}
