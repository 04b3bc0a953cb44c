import type { ReactElement } from 'react';

import { HubEvents } from '@/components/calendar/hub-events';
import { HubChatCard } from '@/components/chat/hub-chat-card';
import { HubPlaylists } from '@/components/playlists/hub-playlists';
import { HubHero } from '@/components/teams/hub-hero';
import { HubLibrary } from '@/components/teams/hub-library';
import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useOpenTeam } from '@/context/open-team-context';
import { describeMemberCount, describePlayerInvite } from '@/domain/teams/describe-team';
import { isTeamCoach } from '@/domain/teams/roles';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useHub } from '@/hooks/teams/use-hub';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useOpenEvent } from '@/screens/calendar/use-open-event';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import { useTeamHeader } from '@/screens/teams/use-team-header';
import { RunningTimerCard } from '@/screens/timer/running-timer-card';
import type { TabScreenProps } from '@/types/routes';

export function HubScreen({ navigation }: TabScreenProps<'Hub'>): ReactElement {
  const team = useOpenTeam();
  const hubQuery = useHub(team.id);
  const { refreshTeams } = useTeamCache();
  const { onBack, openSwitcher, switcher } = useTeamHeader();
  const { openItem, createActions } = useItemNavigation();
  const openEvent = useOpenEvent();
  const isCoachAccount = useCurrentUser().role === 'coach';
  const joinRequestCount = hubQuery.data?.joinRequestCount ?? 0;
  useRefetchOnFocus(hubQuery.refetch);

  function openRoster(): void {
    if (isCoachAccount) navigation.navigate('Roster');
    else navigation.navigate('ReadOnlyRoster', { teamId: team.id });
  }

  // The invite card is first in a new team, and last otherwise.
  const isNewTeam = team.memberCount === 1;
  const inviteSection = team.inviteCode ? (
    <Section title="Invite players">
      <InviteCodeCard team={team} code={team.inviteCode} description={describePlayerInvite(team)} />
    </Section>
  ) : null;

  return (
    <Screen
      hero={
        <HubHero
          team={team}
          onBack={onBack}
          onSwitchTeam={openSwitcher}
          onOpenSettings={() => navigation.navigate('TeamSettings', { teamId: team.id })}
        />
      }
      onRefresh={refreshTeams}
    >
      <RunningTimerCard />
      {joinRequestCount > 0 && (
        <Notice
          icon="person-add"
          message={
            joinRequestCount === 1
              ? '1 person is asking to join.'
              : `${joinRequestCount} people are asking to join.`
          }
          action={{ label: 'Review', onPress: openRoster }}
        />
      )}
      {isNewTeam && inviteSection}
      <QueryView query={hubQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(hub) => (
          <HubEvents
            hub={hub}
            onOpenEvent={openEvent}
            onOpenPlan={openItem}
            onOpenCalendar={() => navigation.navigate('Calendar')}
            onAddEvent={() => navigation.navigate('NewEvent', { teamId: team.id })}
          />
        )}
      </QueryView>
      {!isTeamCoach(team) && <HubPlaylists teamId={team.id} onOpen={openItem} />}
      <HubChatCard teamId={team.id} onPress={() => navigation.navigate('Chat')} />
      {hubQuery.data && (
        <HubLibrary
          items={hubQuery.data.recentItems}
          createActions={isTeamCoach(team) ? createActions : []}
          onOpenItem={openItem}
          onOpenLibrary={() => navigation.navigate('TeamLibrary')}
        />
      )}
      {!isCoachAccount && (
        <RowGroup>
          <ListRow
            icon="people-outline"
            title="Roster"
            value={describeMemberCount(team.memberCount)}
            onPress={openRoster}
          />
        </RowGroup>
      )}
      {!isNewTeam && inviteSection}
      {switcher}
    </Screen>
  );
}
