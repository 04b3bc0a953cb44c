import { createURL } from 'expo-linking';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useCopyText } from '@/hooks/use-copy-text';

interface InviteSharing {
  copyCode: () => void;
  shareCode: () => void;
}

export function useInviteSharing(teamName: string, code: string): InviteSharing {
  const { shareText } = useAdapters();
  const showToast = useShowToast();
  const copyText = useCopyText();

  function shareCode(): void {
    const invitation = `Join ${teamName} on Drillside with the code ${code}`;
    shareText(`${invitation}\n${createURL(`join/${code}`)}`).catch(() =>
      showToast('Couldn’t open sharing. Copy the code instead.', { tone: 'error' }),
    );
  }

  return { copyCode: () => void copyText(code, 'Code copied'), shareCode };
}
