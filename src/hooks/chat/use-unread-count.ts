import { listUnreadMessages } from '@/domain/chat/thread';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useThreadValue } from '@/hooks/chat/use-thread-value';
import { useTeams } from '@/hooks/teams/use-teams';

/** Live once the thread has loaded; until then, the count that came with the team list. */
export function useUnreadCount(teamId: string | undefined): number {
  const user = useCurrentUser();
  const listedCount = useTeams().data?.find(({ id }) => id === teamId)?.unreadCount;
  const liveCount = useThreadValue(teamId, (thread) => listUnreadMessages(thread, user.id).length);
  return liveCount ?? listedCount ?? 0;
}
