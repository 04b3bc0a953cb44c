import { focusManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAdapters, useServices } from '@/context/services-context';
import type { ItemBody, ItemType } from '@/contracts/api.gen';
import { type BodyOf, isSameBody, toItemBody } from '@/domain/library/item-body';
import { useLocalState } from '@/hooks/library/use-local-states';
import { useShowError } from '@/hooks/use-show-error';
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
  /** Reports the current body, for autosave. Stable, and causes no render. */
  updateBody: (body: Body) => void;
  /** Queues the write, also offline. Shows a toast and resolves to false when storing fails. */
  saveBody: (body: Body) => Promise<boolean>;
  /** Drops the changes made since the last save. The caller then closes the editor. */
  discardDraft: () => Promise<void>;
}

interface InitialState {
  body: ItemBody;
  baseUpdatedAt: string | null;
  isDraft: boolean;
}

export function useItemEditor<Type extends ItemType>(
  options: ItemEditorOptions<Type>,
): ItemEditor<BodyOf<Type>> {
  const { api, drafts, session } = useServices();
  const { createUuid } = useAdapters();
  const showError = useShowError();
  const [{ itemId, isNew }] = useState(() => ({
    itemId: options.itemId ?? createUuid(),
    isNew: options.itemId === undefined,
  }));
  const localState = useLocalState(itemId);

  const [initialState, setInitialState] = useState<InitialState | undefined>(() => {
    if (isNew) return { body: options.createBody(), baseUpdatedAt: null, isDraft: false };
    return localState && { ...localState.edit, isDraft: localState.draft !== undefined };
  });
  const {
    data: storedItem,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    ...createItemQuery(api, itemId),
    enabled: !initialState,
  });
  if (!initialState && storedItem) {
    setInitialState({
      body: toItemBody(storedItem),
      baseUpdatedAt: storedItem.updatedAt,
      isDraft: false,
    });
  }

  const baseUpdatedAt = initialState?.baseUpdatedAt ?? null;
  const lastSavedBody = useRef<ItemBody>(undefined);

  const autosaveBody = useDebouncedCallback(
    (body: ItemBody) => {
      const savedBody =
        lastSavedBody.current ?? (initialState?.isDraft ? undefined : initialState?.body);
      const isUnchanged = savedBody !== undefined && isSameBody(body, savedBody);
      if (isUnchanged) drafts.discardDraft(itemId).catch(showError);
      else drafts.saveDraft({ id: itemId, body, baseUpdatedAt }).catch(showError);
    },
    AUTOSAVE_INTERVAL_MS,
    { maxWait: AUTOSAVE_INTERVAL_MS },
  );

  const updateBody = useCallback(
    (body: ItemBody) => {
      autosaveBody(body);
      // Timers stop in the background, where an interrupted voiceover arrives.
      if (!focusManager.isFocused()) autosaveBody.flush();
    },
    [autosaveBody],
  );

  useEffect(() => {
    const flushAutosave = (): void => void autosaveBody.flush();
    // The end of a session closes the draft store before this editor unmounts.
    const unsubscribers = [
      focusManager.subscribe(flushAutosave),
      session.store.subscribe(flushAutosave),
    ];
    return () => {
      flushAutosave();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [autosaveBody, session]);

  if (initialState && initialState.body.itemType !== options.itemType) {
    throw new Error(
      `Item ${itemId} has type ${initialState.body.itemType}, expected ${options.itemType}`,
    );
  }

  return {
    itemId,
    isNew,
    query: {
      data: initialState?.body as BodyOf<Type> | undefined,
      error: initialState ? null : error,
      fetchStatus,
      refetch,
    },
    hasDraft: localState?.draft !== undefined,
    updateBody,
    async saveBody(body) {
      autosaveBody.cancel();
      try {
        await drafts.queueWrite({ id: itemId, body, baseUpdatedAt });
      } catch (saveError) {
        showError(saveError as Error);
        return false;
      }
      lastSavedBody.current = body;
      return true;
    },
    async discardDraft() {
      autosaveBody.cancel();
      await drafts.discardDraft(itemId);
    },
  };
}
