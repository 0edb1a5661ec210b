export interface Entitlement {
  lifetime: boolean;
  source: 'purchase' | 'restore' | 'code';
  /** ISO 8601 instant of the purchase. */
  since: string;
}

/** The store is unreachable, refused the request, or exceeded `STORE_TIMEOUT_MS`. */
export class StoreUnavailableError extends Error {}

/** Applies to connecting and querying, never to the payment sheet or a sign-in prompt. */
export const STORE_TIMEOUT_MS = 10_000;

/** The store's one-time Lifetime product. Every method can reject with `StoreUnavailableError`. */
export interface Billing {
  /** False where codes are typed only in the store's own sheet, as on iOS. */
  acceptsTypedCode: boolean;
  /** Returns the price as the store formats it. */
  getPrice(): Promise<string>;
  /**
   * Queries the store without user interaction. 'revoked' is a refund that the store reports.
   * 'notFound' is an empty answer from a reachable store, which may come from a stale device cache.
   */
  getEntitlement(): Promise<Entitlement | 'notFound' | 'revoked'>;
  buy(): Promise<Entitlement | 'cancelled' | 'pending'>;
  restore(): Promise<Entitlement | 'notFound' | 'cancelled'>;
  /** `code` is ignored unless `acceptsTypedCode` is true. */
  redeem(code: string): Promise<Entitlement | 'invalid'>;
}
