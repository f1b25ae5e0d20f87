/** What a cached entitlement is worth at a given moment. */
import type { Entitlement } from './billing';

/** `grace`: expired, but the store cannot say whether it was renewed. `checking`: expired, and it is being asked. */
export type Access = 'none' | 'active' | 'grace' | 'checking' | 'lapsed';

export const GRACE_PERIOD = 3 * 24 * 3600 * 1000;

export function accessAt(now: number, cached: Entitlement | undefined, isStoreUnreachable: boolean): Access {
  if (!cached?.active) return cached?.product ? 'lapsed' : 'none';
  const { expiresAt = Infinity, checkedAt } = cached;
  if (now < expiresAt) return 'active';
  if (isStoreUnreachable) return now < expiresAt + GRACE_PERIOD ? 'grace' : 'lapsed';
  // A store can keep a subscription on past its expiry, while it retries a payment.
  return checkedAt < expiresAt ? 'checking' : 'active';
}

export const isUnlocked = (access: Access): boolean => access === 'active' || access === 'grace';
