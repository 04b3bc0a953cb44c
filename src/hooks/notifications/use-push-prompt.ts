import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { usePreference, useSetPreference } from '@/hooks/use-preference';

const ANSWERED_KEY = ['push-prompt-answered'];

interface PushPrompt {
  isVisible: boolean;
  acceptPrompt: () => void;
  dismissPrompt: () => void;
}

/** The app's own invitation, which explains notifications before the system asks. Shown once. */
export function usePushPrompt(): PushPrompt {
  const { permission, requestPermission } = usePushPermission();
  const isAnswered = usePreference<boolean>(ANSWERED_KEY);
  const setIsAnswered = useSetPreference<boolean>(ANSWERED_KEY);

  function dismissPrompt(): void {
    setIsAnswered(true);
  }

  return {
    isVisible: permission === 'undetermined' && !isAnswered,
    dismissPrompt,
    acceptPrompt() {
      dismissPrompt();
      requestPermission();
    },
  };
}
