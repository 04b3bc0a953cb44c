import { useState, type ReactElement } from 'react';

import { TeamMuteRow } from '@/components/notifications/team-mute-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { Team } from '@/contracts/api.gen';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { useTeamMute } from '@/hooks/notifications/use-team-mute';

/** A bell that opens the team's notification settings. */
export function NotificationSettingsButton({ team }: { team: Team }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isMuted } = useTeamMute(team.id);
  const { permission, requestPermission } = usePushPermission();

  return (
    <>
      <IconButton
        icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
        label={isMuted ? 'Notifications, muted' : 'Notifications'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Notifications"
        subtitle={team.name}
        footer={
          permission === 'undetermined' && (
            <Button label="Turn on notifications" onPress={requestPermission} />
          )
        }
      >
        {permission === 'denied' && (
          <PermissionNotice
            title="Notifications are off on this phone"
            message="You’ll still see unread badges when you open Drillside."
          />
        )}
        <RowGroup footnote="Muting stops notifications for this team’s messages, events and shared items.">
          <TeamMuteRow teamId={team.id} />
        </RowGroup>
      </Sheet>
    </>
  );
}
