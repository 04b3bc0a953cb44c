import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { PushData } from '@/contracts/api.gen';
import { zPushData } from '@/contracts/zod.gen';
import { useTeams } from '@/hooks/teams/use-teams';
import { invalidateItems } from '@/services/library/item-cache';
import type { PushNotification } from '@/types/push';

/** Calls `onOpen` for a tapped notification. One that arrives in the foreground becomes a toast. */
export function useIncomingNotifications(onOpen: (data: PushData) => void): void {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  // A team's tabs do not exist until the list has loaded. The launching tap waits for a listener.
  const hasLoadedTeams = useTeams().data !== undefined;

  const handleNotification = useEffectEvent(({ title, body, data, isTapped }: PushNotification) => {
    const { data: target } = zPushData.safeParse(data);
    const isMessage = target?.subject === 'message';
    if (!isMessage) invalidateItems(queryClient);

    if (isTapped) {
      if (target) onOpen(target);
    } else if (!isMessage) {
      // A message needs no toast: the socket has already put it in the chat or on a badge.
      const action = target && { label: 'Open', onPress: () => onOpen(target) };
      showToast(`${title}: ${body}`, { tone: 'info', action });
    }
  });

  useEffect(() => {
    if (hasLoadedTeams) return push.onReceive((notification) => handleNotification(notification));
  }, [push, hasLoadedTeams]);
}
