import type { ReactElement } from 'react';

import { NoTeamView } from '@/components/teams/no-team-view';
import { TeamCard } from '@/components/teams/team-card';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { useTeams } from '@/hooks/teams/use-teams';

interface TeamListProps {
  onOpenTeam: (teamId: string) => void;
  onCreate: () => void;
  onJoin: () => void;
}

export function TeamList({ onOpenTeam, onCreate, onJoin }: TeamListProps): ReactElement {
  return (
    <QueryView query={useTeams()} skeleton={<Skeleton height={148} radius={RADIUS.card} />}>
      {(teams) =>
        teams.length === 0 ? (
          <Card isPadded={false}>
            <NoTeamView
              title="Bring your team together"
              message="One place for your calendar, chat, drills, plans and video."
              action={{ label: 'Create your first team', onPress: onCreate }}
              secondaryAction={{ label: 'Join with code', icon: 'keypad-outline', onPress: onJoin }}
            />
          </Card>
        ) : (
          teams.map((team) => (
            <TeamCard key={team.id} team={team} onPress={() => onOpenTeam(team.id)} />
          ))
        )
      }
    </QueryView>
  );
}
