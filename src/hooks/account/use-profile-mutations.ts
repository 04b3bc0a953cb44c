import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { ProfileForm } from '@/domain/account/account-forms';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileForm> {
  const { api, session } = useServices();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: async (body: ProfileForm) =>
      session.updateUser(await unwrap(api.PATCH('/me', { body }))),
    onSuccess() {
      void refreshTeams();
      showToast('Profile saved');
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn() {
      await unwrap(api.DELETE('/me'));
      await session.signOutUser();
    },
    onSuccess: () => showToast('Your account was deleted'),
    // Someone may have joined one of the user's teams since the list was loaded.
    onError: () => void refreshTeams(),
  });
}
