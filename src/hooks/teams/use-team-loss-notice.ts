import { useEffect, useRef } from 'react';

import { useShowToast } from '@/context/toast-context';
import type { Team } from '@/contracts/api.gen';
import { useTeams } from '@/hooks/teams/use-teams';

/** Explains why the screen changed when `openTeam` drops out of the user's teams. */
export function useTeamLossNotice(openTeam: Team | undefined): void {
  const { data: teams } = useTeams();
  const showToast = useShowToast();
  const previousTeamRef = useRef(openTeam);

  useEffect(() => {
    const previousTeam = previousTeamRef.current;
    previousTeamRef.current = openTeam;
    if (previousTeam && teams?.every(({ id }) => id !== previousTeam.id)) {
      showToast(`You’re no longer in ${previousTeam.name}`, { tone: 'info' });
    }
  }, [openTeam, showToast, teams]);
}
