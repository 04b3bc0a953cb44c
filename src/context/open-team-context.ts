import { createContext, use } from 'react';

import type { Team } from '@/contracts/api.gen';

export const OpenTeamContext = createContext<Team | undefined>(undefined);

/** The team whose tabs contain the calling screen. */
export function useOpenTeam(): Team {
  const team = use(OpenTeamContext);
  if (!team) throw new Error('useOpenTeam was called outside the tabs of a team');
  return team;
}
