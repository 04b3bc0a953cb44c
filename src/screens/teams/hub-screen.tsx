import type { ReactElement } from 'react';

import { HubHero } from '@/components/teams/hub-hero';
import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useOpenTeam } from '@/context/open-team-context';
import { describePlayerInvite } from '@/domain/teams/describe-team';
import { useHub } from '@/hooks/teams/use-hub';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useTeamHeader } from '@/screens/teams/use-team-header';
import type { TabScreenProps } from '@/types/routes';

export function HubScreen(_props: TabScreenProps<'Hub'>): ReactElement {
  const team = useOpenTeam();
  const hubQuery = useHub(team.id);
  const { refreshTeams } = useTeamCache();
  const { onBack, openSwitcher, switcher } = useTeamHeader();
  useRefetchOnFocus(hubQuery.refetch);

  return (
    <Screen
      hero={<HubHero team={team} onBack={onBack} onSwitchTeam={openSwitcher} />}
      onRefresh={refreshTeams}
    >
      <QueryView query={hubQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {() => (
          <Section title="Coming up">
            <RowGroup>
              <ListRow
                icon="calendar-outline"
                title="No upcoming events"
                subtitle="Practices and games will appear here."
              />
            </RowGroup>
          </Section>
        )}
      </QueryView>
      {team.inviteCode ? (
        <Section title="Invite players">
          <InviteCodeCard
            team={team}
            code={team.inviteCode}
            description={describePlayerInvite(team)}
          />
        </Section>
      ) : null}
      {switcher}
    </Screen>
  );
}
