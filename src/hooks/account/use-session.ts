import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { SessionState } from '@/services/account/session';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
