import { Fragment, type ReactElement } from 'react';

import { formatBadgeCount } from '@/components/ui/count-badge';
import { OpenTeamContext } from '@/context/open-team-context';
import type { Team } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';
import { Tab, useTabOptions } from '@/navigation/tab-navigator';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { CalendarScreen } from '@/screens/calendar/calendar-screen';
import { ChatScreen } from '@/screens/chat/chat-screen';
import { TeamLibraryScreen } from '@/screens/library/team-library-screen';
import { RosterScreen } from '@/screens/roster/roster-screen';
import { HubScreen } from '@/screens/teams/hub-screen';
import { PlayerHomeScreen } from '@/screens/teams/player-home-screen';

/** `team` is undefined for a player who has not joined one. */
export function TeamTabs({ team }: { team: Team | undefined }): ReactElement {
  const isCoachAccount = useCurrentUser().role === 'coach';
  const unreadCount = useUnreadCount(team?.id);
  const chatOptions = {
    tabBarBadge: unreadCount > 0 ? formatBadgeCount(unreadCount) : undefined,
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `Chat, ${formatBadgeCount(unreadCount)} unread` : undefined,
  };
  return (
    <OpenTeamContext value={team}>
      <Tab.Navigator screenOptions={useTabOptions()}>
        {team ? (
          <Tab.Group screenLayout={({ children }) => <Fragment key={team.id}>{children}</Fragment>}>
            <Tab.Screen name="Hub" component={HubScreen} />
            <Tab.Screen name="Calendar" component={CalendarScreen} />
            <Tab.Screen name="Chat" component={ChatScreen} options={chatOptions} />
            {isCoachAccount && <Tab.Screen name="Roster" component={RosterScreen} />}
            <Tab.Screen name="TeamLibrary" component={TeamLibraryScreen} />
          </Tab.Group>
        ) : (
          <Tab.Screen name="Home" component={PlayerHomeScreen} />
        )}
        {!isCoachAccount && <Tab.Screen name="Profile" component={ProfileScreen} />}
      </Tab.Navigator>
    </OpenTeamContext>
  );
}
