import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { TeamSwitcher } from '@/components/teams/team-switcher';
import { useOpenTeam } from '@/context/open-team-context';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useSetCurrentTeam } from '@/hooks/teams/use-current-team';
import type { TabScreenProps } from '@/types/routes';

interface TeamHeader {
  /** Undefined for a player, whose team is the first screen. */
  onBack: (() => void) | undefined;
  openSwitcher: () => void;
  switcher: ReactElement;
}

/** The navigation that the header of every team tab offers. */
export function useTeamHeader(): TeamHeader {
  const navigation = useNavigation<TabScreenProps<'Hub'>['navigation']>();
  const team = useOpenTeam();
  const isCoachAccount = useCurrentUser().role === 'coach';
  const setCurrentTeam = useSetCurrentTeam();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return {
    onBack: isCoachAccount ? () => navigation.pop() : undefined,
    openSwitcher: () => setIsSwitcherOpen(true),
    switcher: (
      <TeamSwitcher
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        currentTeamId={team.id}
        onSelect={
          isCoachAccount ? (teamId) => navigation.navigate('Team', { teamId }) : setCurrentTeam
        }
        onJoin={() => navigation.navigate('JoinTeam')}
        onCreate={isCoachAccount ? () => navigation.navigate('CreateTeam') : undefined}
      />
    ),
  };
}
