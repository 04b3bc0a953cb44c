import { focusManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAdapters, useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { ItemBody, ItemType } from '@/contracts/api.gen';
import { type BodyOf, isSameBody, toItemBody } from '@/domain/library/item-body';
import { useLocalState } from '@/hooks/library/use-local-states';
import { getErrorMessage } from '@/services/api/error-messages';
import { createItemQuery } from '@/services/library/item-queries';
import type { QueryState } from '@/types/query-state';

const AUTOSAVE_INTERVAL_MS = 10_000;

interface ItemEditorOptions<Type extends ItemType> {
  itemType: Type;
  /** Undefined for a new item. Read once. */
  itemId: string | undefined;
  createBody: () => BodyOf<Type>;
}

export interface ItemEditor<Body> {
  itemId: string;
  isNew: boolean;
  /** `data` is the body to start from. It does not change while the editor is open. */
  query: QueryState<Body>;
  hasDraft: boolean;
  /** Why the last autosave or save failed. A toast has already said so. */
  errorMessage: string | null;
  /** Reports the current body, for autosave. Stable, and causes no render. */
  update: (body: Body) => void;
  /** Queues the write, also offline. Resolves to false when the edit could not be stored. */
  save: (body: Body) => Promise<boolean>;
  /** Drops the changes made since the last save. The caller then closes the editor. */
  discardDraft: () => Promise<void>;
}

interface StartingPoint {
  body: ItemBody;
  baseUpdatedAt: string | null;
  isDraft: boolean;
}

export function useItemEditor<Type extends ItemType>(
  options: ItemEditorOptions<Type>,
): ItemEditor<BodyOf<Type>> {
  const { api, drafts, session } = useServices();
  const { createUuid } = useAdapters();
  const showToast = useShowToast();
  const [{ itemId, isNew }] = useState(() => ({
    itemId: options.itemId ?? createUuid(),
    isNew: options.itemId === undefined,
  }));
  const localState = useLocalState(itemId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [start, setStart] = useState<StartingPoint | undefined>(() => {
    if (isNew) return { body: options.createBody(), baseUpdatedAt: null, isDraft: false };
    return localState && { ...localState.edit, isDraft: localState.edit !== localState.write };
  });
  const {
    data: stored,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    ...createItemQuery(api, itemId),
    enabled: !start,
  });
  if (!start && stored) {
    setStart({ body: toItemBody(stored), baseUpdatedAt: stored.updatedAt, isDraft: false });
  }

  const baseUpdatedAt = start?.baseUpdatedAt ?? null;
  const lastSavedBody = useRef<ItemBody>(undefined);

  const reportOutcome = useCallback(
    async (operation: Promise<void>): Promise<boolean> => {
      const message = await operation.then(() => null, getErrorMessage);
      setErrorMessage(message);
      if (message) showToast(message, { tone: 'error' });
      return message === null;
    },
    [showToast],
  );

  const autosave = useDebouncedCallback(
    (body: ItemBody) => {
      const savedBody = lastSavedBody.current ?? (start?.isDraft ? undefined : start?.body);
      const isUnchanged = savedBody !== undefined && isSameBody(body, savedBody);
      void reportOutcome(
        isUnchanged
          ? drafts.discardDraft(itemId)
          : drafts.saveDraft({ id: itemId, body, baseUpdatedAt }),
      );
    },
    AUTOSAVE_INTERVAL_MS,
    { maxWait: AUTOSAVE_INTERVAL_MS },
  );

  const update = useCallback(
    (body: ItemBody) => {
      autosave(body);
      // Timers stop in the background, where an interrupted voiceover arrives.
      if (!focusManager.isFocused()) autosave.flush();
    },
    [autosave],
  );

  useEffect(() => {
    const flushAutosave = (): void => void autosave.flush();
    // The end of a session closes the draft store before this editor unmounts.
    const unsubscribers = [
      focusManager.subscribe(flushAutosave),
      session.store.subscribe(flushAutosave),
    ];
    return () => {
      flushAutosave();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [autosave, session]);

  if (start && start.body.itemType !== options.itemType) {
    throw new Error(`Item ${itemId} has type ${start.body.itemType}, expected ${options.itemType}`);
  }

  return {
    itemId,
    isNew,
    errorMessage,
    query: {
      data: start?.body as BodyOf<Type> | undefined,
      error: start ? null : error,
      fetchStatus,
      refetch,
    },
    hasDraft: localState !== undefined && localState.edit !== localState.write,
    update,
    async save(body) {
      autosave.cancel();
      const isSaved = await reportOutcome(drafts.queueWrite({ id: itemId, body, baseUpdatedAt }));
      if (isSaved) lastSavedBody.current = body;
      return isSaved;
    },
    async discardDraft() {
      autosave.cancel();
      await drafts.discardDraft(itemId);
    },
  };
}
