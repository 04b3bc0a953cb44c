import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useTeamChat } from '@/hooks/chat/use-team-chat';
import { useShowError } from '@/hooks/use-show-error';

interface MessageActions {
  retryMessage: (clientId: string) => void;
  discardMessage: (clientId: string) => void;
  deletion: UseMutationResult<void, Error, string>;
}

export function useMessageActions(teamId: string): MessageActions {
  const { outbox } = useServices().chat;
  const teamChat = useTeamChat(teamId);
  const showToast = useShowToast();
  const showError = useShowError();

  return {
    retryMessage: (clientId) => void teamChat.retryMessage(clientId).catch(showError),
    discardMessage: (clientId) => void outbox.remove(clientId),
    deletion: useMutation({
      mutationFn: teamChat.deleteMessage,
      onSuccess: () => showToast('Message deleted'),
    }),
  };
}
