import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useTeamMute } from '@/hooks/notifications/use-team-mute';

export function TeamMuteRow({ teamId }: { teamId: string }): ReactElement {
  const { isMuted, setMuted } = useTeamMute(teamId);
  return (
    <SwitchRow
      icon="notifications-off-outline"
      title="Mute this team"
      subtitle="Unread badges stay"
      value={isMuted}
      onChange={setMuted}
    />
  );
}
