import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { teamKeys } from '@/hooks/teams/team-keys';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { itemKeys } from '@/services/library/item-queries';

/** Refetches the teams whenever Home regains the focus, and returns its pull-to-refresh action. */
export function useRefreshHome(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const refreshTeams = useCallback(
    () => queryClient.invalidateQueries({ queryKey: teamKeys.all }),
    [queryClient],
  );
  useRefetchOnFocus(refreshTeams);
  return () =>
    Promise.all([refreshTeams(), queryClient.invalidateQueries({ queryKey: itemKeys.all })]);
}
