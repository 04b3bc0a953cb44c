import { useState, type ReactElement } from 'react';

import { SubscribeSheet } from '@/components/calendar/subscribe-sheet';
import { TeamMuteRow } from '@/components/notifications/team-mute-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Team } from '@/contracts/api.gen';

/** The settings that affect only the signed-in member. */
export function TeamPreferencesGroup({ team }: { team: Team }): ReactElement {
  const [isSubscribing, setIsSubscribing] = useState(false);
  return (
    <>
      <RowGroup title="Just for you">
        <TeamMuteRow teamId={team.id} />
        <ListRow
          icon="calendar-outline"
          title="Add to your calendar"
          subtitle="Practices and games"
          onPress={() => setIsSubscribing(true)}
        />
      </RowGroup>
      <SubscribeSheet team={team} isOpen={isSubscribing} onClose={() => setIsSubscribing(false)} />
    </>
  );
}
