import { useServices } from '@/context/services-context';
import type { TeamChat } from '@/services/chat/team-chat';

export function useTeamChat(teamId: string): TeamChat {
  return useServices().chat.getTeamChat(teamId);
}
