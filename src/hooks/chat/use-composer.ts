import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useServices } from '@/context/services-context';
import type { ItemSummary } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { useTeamChat } from '@/hooks/chat/use-team-chat';
import { useShowError } from '@/hooks/use-show-error';

const DRAFT_SAVE_DELAY_MS = 500;

interface Composer {
  text: string;
  attachment: ItemSummary | null;
  /** How many characters `text` has over the limit. */
  excessLength: number;
  canSend: boolean;
  changeText: (text: string) => void;
  setAttachment: (item: ItemSummary | null) => void;
  sendMessage: () => void;
}

/** The message being written. Its text survives leaving the chat and restarting the app. */
export function useComposer(teamId: string): Composer {
  const { composerDrafts } = useServices().chat;
  const teamChat = useTeamChat(teamId);
  const showError = useShowError();
  const [text, setText] = useState(() => composerDrafts.get(teamId)?.body ?? '');
  const [attachment, setAttachment] = useState<ItemSummary | null>(null);
  const body = text.trim();
  const excessLength = Math.max(0, body.length - LIMITS.messageMaxLength);

  const saveDraft = useDebouncedCallback(
    (draft: string) => composerDrafts.put({ id: teamId, body: draft }).catch(showError),
    DRAFT_SAVE_DELAY_MS,
    { flushOnExit: true },
  );

  return {
    text,
    attachment,
    excessLength,
    canSend: excessLength === 0 && (body !== '' || attachment !== null),
    setAttachment,
    changeText(newText) {
      setText(newText);
      void saveDraft(newText);
    },
    sendMessage() {
      const itemRef = attachment && { itemType: attachment.itemType, itemId: attachment.id };
      teamChat.sendMessage({ body, itemRef }).catch(showError);
      saveDraft.cancel();
      void composerDrafts.remove(teamId);
      setText('');
      setAttachment(null);
    },
  };
}
