import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Thread } from '@/domain/chat/thread';

/** Observes part of a thread without fetching it: the team's socket keeps it current. */
export function useThreadValue<Value>(
  teamId: string | undefined,
  select: (thread: Thread) => Value,
): Value | undefined {
  const { chat } = useServices();
  const threads = teamId === undefined ? [] : [chat.getTeamChat(teamId).thread];
  return useQueries({
    queries: threads.map(({ queryOptions }) => ({ ...queryOptions, enabled: false })),
    combine: ([result]) => result?.data && select(result.data),
  });
}
