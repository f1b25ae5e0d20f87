import { useSyncExternalStore } from 'react';
import { isUnlocked, type Access } from '@/purchases/access';
import type { Entitlement } from '@/purchases/billing';
import { useServices } from './use-services';

export function useAccess(): { access: Access; isPaid: boolean; entitlement?: Entitlement } {
  const { paidTier } = useServices();
  const access = useSyncExternalStore(paidTier.subscribe, paidTier.getAccess);
  const entitlement = useSyncExternalStore(paidTier.subscribe, () => paidTier.entitlement);
  return { access, isPaid: isUnlocked(access), entitlement };
}
