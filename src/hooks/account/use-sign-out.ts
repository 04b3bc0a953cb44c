import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';

interface SignOut {
  /** Drafts, messages and uploads that signing out deletes, counted at this render. */
  unsyncedCount: number;
  isPending: boolean;
  signOut: () => void;
}

export function useSignOut(): SignOut {
  const { account, session } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: account.signOut });
  return { unsyncedCount: session.countUnsyncedChanges(), isPending, signOut: () => mutate() };
}
