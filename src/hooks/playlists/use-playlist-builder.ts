import { useCallback, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ItemSummary, PlaylistBody } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import type { ItemDetailsValues } from '@/domain/library/item-details';
import { moveElement } from '@/domain/move-element';
import { type SaveOutcome, useBodyForm } from '@/hooks/library/use-body-form';
import type { ItemEditor } from '@/hooks/library/use-item-editor';

interface PlaylistBuilder {
  form: UseFormReturn<ItemDetailsValues>;
  clipIds: string[];
  /** Appends the clip, or removes it when it is listed. Returns false when the playlist is full. */
  toggleClip: (clip: ItemSummary) => boolean;
  removeClip: (clipId: string) => void;
  moveClip: (fromIndex: number, toIndex: number) => void;
  hasUnsavedChanges: () => boolean;
  saveItem: () => Promise<SaveOutcome | 'clips'>;
}

/** Joins the clips and the details into one body, and reports every change for autosave. */
export function usePlaylistBuilder(
  initialBody: PlaylistBody,
  itemEditor: ItemEditor<PlaylistBody>,
): PlaylistBuilder {
  const [sport, setSport] = useState(initialBody.sport);
  const [clipIds, setClipIds] = useState(() => [...new Set(initialBody.clipIds)]);
  const getContent = useCallback(
    () => ({ ...initialBody, sport, clipIds }),
    [initialBody, sport, clipIds],
  );
  const { form, hasUnsavedChanges, saveItem } = useBodyForm(initialBody, itemEditor, getContent);

  const removeClip = useCallback(
    (clipId: string) => setClipIds((ids) => ids.filter((id) => id !== clipId)),
    [],
  );

  return {
    form,
    clipIds,
    removeClip,
    moveClip: useCallback(
      (fromIndex, toIndex) => setClipIds((ids) => moveElement(ids, fromIndex, toIndex)),
      [],
    ),
    hasUnsavedChanges,

    toggleClip(clip) {
      if (clipIds.includes(clip.id)) {
        removeClip(clip.id);
        return true;
      }
      if (clipIds.length >= LIMITS.playlistClipMaxCount) return false;
      // A playlist takes the sport of the first clip that is added.
      if (clipIds.length === 0) setSport(clip.sport);
      setClipIds([...clipIds, clip.id]);
      return true;
    },

    saveItem: () =>
      saveItem({ validateContent: () => (clipIds.length === 0 ? 'clips' : undefined) }),
  };
}
