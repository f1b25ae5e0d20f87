import { useStore } from 'zustand';
import type { SyncStatus } from '@/sync/status';
import { useServices } from './use-services';

export function useSyncStatus(): SyncStatus {
  return useStore(useServices().sync.status);
}
