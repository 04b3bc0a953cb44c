import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowError } from '@/hooks/use-show-error';
import { unwrap } from '@/services/api/unwrap';

const SETTINGS_PATH = '/teams/{id}/notification-settings';

interface TeamMute {
  isMuted: boolean;
  setMuted: (isMuted: boolean) => void;
}

export function useTeamMute(teamId: string): TeamMute {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const params = { path: { id: teamId } };
  const queryKey = ['notification-settings', teamId];

  const { data: settings } = useQuery({
    queryKey,
    queryFn: ({ signal }) => unwrap(api.GET(SETTINGS_PATH, { params, signal })),
  });
  const update = useMutation({
    scope: { id: `mute/${teamId}` },
    mutationFn: (isMuted: boolean) => unwrap(api.PUT(SETTINGS_PATH, { params, body: { isMuted } })),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: (savedSettings) => queryClient.setQueryData(queryKey, savedSettings),
    onError: showError,
  });

  return {
    isMuted: update.isPending ? update.variables : (settings?.isMuted ?? false),
    setMuted: update.mutate,
  };
}
