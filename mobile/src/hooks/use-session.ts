import type { Session } from '@/domain/session';
import { sessionSlot } from '@/store/session-actions';
import { useStored } from './use-stored';

export function useSession(): Session | undefined {
  return useStored((store) => store.read(sessionSlot));
}
