import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { useTeams } from '@/hooks/teams/use-teams';

/** Connects all of the user's teams, so that badges are live and the outbox is sent on any screen. */
export function useChatConnections(): void {
  const { chat } = useServices();
  const { data: teams } = useTeams();

  useEffect(() => {
    if (teams) chat.setTeams(teams.map(({ id }) => id));
  }, [chat, teams]);
}
