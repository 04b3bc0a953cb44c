import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePushPermission } from '@/hooks/notifications/use-push-permission';

// Kept in the query cache, which is persisted for each user and cleared at sign-out.
const ANSWERED_KEY = ['push-prompt-answered'];

interface PushPrompt {
  isVisible: boolean;
  accept: () => void;
  dismiss: () => void;
}

/** The app's own invitation, which explains notifications before the system asks. Shown once. */
export function usePushPrompt(): PushPrompt {
  const queryClient = useQueryClient();
  const { permission, requestPermission } = usePushPermission();
  const { data: isAnswered } = useQuery<boolean>({ queryKey: ANSWERED_KEY, queryFn: skipToken });

  function dismiss(): void {
    queryClient.setQueryData(ANSWERED_KEY, true);
  }

  return {
    isVisible: permission === 'undetermined' && !isAnswered,
    dismiss,
    accept() {
      dismiss();
      requestPermission();
    },
  };
}
