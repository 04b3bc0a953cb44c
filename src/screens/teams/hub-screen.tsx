import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HubEvents } from '@/components/calendar/hub-events';
import { NextEventSkeleton } from '@/components/calendar/next-event-card';
import { HubChatCard } from '@/components/chat/hub-chat-card';
import { HubPlaylists } from '@/components/playlists/hub-playlists';
import { HubHero } from '@/components/teams/hub-hero';
import { HubLibrary } from '@/components/teams/hub-library';
import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useOpenTeam } from '@/context/open-team-context';
import { formatCount } from '@/domain/format-count';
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
  const inviteCard = team.inviteCode ? (
    <InviteCodeCard
      team={team}
      code={team.inviteCode}
      title="Invite players"
      description={describePlayerInvite(team)}
    />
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
        <RowGroup>
          <ListRow
            leading={<IconTile icon="person-add-outline" tone="info" />}
            title={`Review ${formatCount(joinRequestCount, 'request')} to join`}
            onPress={openRoster}
          />
        </RowGroup>
      )}
      {isNewTeam && inviteCard}
      {/* The wrapper keeps the skeleton from growing into the screen's free height. */}
      <View>
        <QueryView query={hubQuery} skeleton={<NextEventSkeleton />}>
          {(hub) => (
            <HubEvents
              hub={hub}
              onOpenEvent={openEvent}
              onOpenPlan={openItem}
              onCreatePlan={(newPlanEvent) => navigation.navigate('PlanBuilder', { newPlanEvent })}
              onOpenCalendar={() => navigation.navigate('Calendar')}
              onAddEvent={() => navigation.navigate('NewEvent', { teamId: team.id })}
            />
          )}
        </QueryView>
      </View>
      <HubChatCard teamId={team.id} onPress={() => navigation.navigate('Chat')} />
      {!isTeamCoach(team) && <HubPlaylists teamId={team.id} onOpen={openItem} />}
      {hubQuery.data && (
        <HubLibrary
          items={hubQuery.data.recentItems}
          createActions={isTeamCoach(team) ? createActions : []}
          onOpenItem={openItem}
          onOpenLibrary={() => navigation.navigate('TeamLibrary')}
        />
      )}
      {!isCoachAccount && (
        <Section title="Your team">
          {' '}
          <RowGroup>
            <ListRow
              icon="people-outline"
              title="Roster"
              subtitle={describeMemberCount(team.memberCount)}
              onPress={openRoster}
            />
          </RowGroup>
        </Section>
      )}
      {!isNewTeam && inviteCard}
      {switcher}
    </Screen>
  );
}
