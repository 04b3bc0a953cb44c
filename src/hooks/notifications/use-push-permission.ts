import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useShowError } from '@/hooks/use-show-error';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';
import type { PushPermission } from '@/types/push';

const PERMISSION_KEY = ['push-permission'];

interface PushPermissionState {
  /** Undefined until the system has answered. Read again on each return to the app. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showError = useShowError();
  const { data: permission } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  });
  const request = useMutation({
    mutationFn: () => push.requestToken(),
    onSuccess(token) {
      if (token) showToast('Notifications are on');
    },
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  return { permission, requestPermission: () => request.mutate() };
}
