import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';

interface InviteSharing {
  copyCode: () => void;
  shareCode: () => void;
}

export function useInviteSharing(teamName: string, code: string): InviteSharing {
  const { shareText } = useAdapters();
  const showToast = useShowToast();

  async function copyCode(): Promise<void> {
    if (await setStringAsync(code)) showToast('Code copied');
    else showToast('Couldn’t copy the code', { tone: 'error' });
  }

  function shareCode(): void {
    const invitation = `Join ${teamName} on Drillside with the code ${code}`;
    shareText(`${invitation}\n${createURL(`join/${code}`)}`).catch(() =>
      showToast('Couldn’t open sharing. Copy the code instead.', { tone: 'error' }),
    );
  }

  return { copyCode: () => void copyCode(), shareCode };
}
