import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/context/services-context';
import type { Playlist } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { useTeams } from '@/hooks/teams/use-teams';
import { createWatchedQuery } from '@/services/playlists/playlist-queries';
import { listRecords } from '@/services/storage/record-store';

export interface WatchedMarks {
  /** False for coaches, whose viewing is not recorded. */
  isTracked: boolean;
  /** Includes the marks that wait to sync. */
  watchedIds: ReadonlySet<string>;
  watchedCount: number;
  hasPendingMarks: boolean;
  markWatched: (clipId: string) => void;
}

/** The user's own marks in one playlist. */
export function useWatchedMarks({ id, canEdit, clips }: Playlist): WatchedMarks {
  const { api, watchedMarks } = useServices();
  const isPlayer = useTeams().data?.some((team) => !isTeamCoach(team)) ?? false;
  const isTracked = isPlayer && !canEdit;
  const { data: storedIds } = useQuery({ ...createWatchedQuery(api, id), enabled: isTracked });
  const pendingIds = useStore(
    watchedMarks.pendingMarks,
    useShallow((marks) =>
      listRecords(marks).flatMap((mark) => (mark.playlistId === id ? mark.clipId : [])),
    ),
  );
  const watchedIds = useMemo(
    () => new Set(isTracked ? [...(storedIds ?? []), ...pendingIds] : []),
    [isTracked, storedIds, pendingIds],
  );

  return {
    isTracked,
    watchedIds,
    watchedCount: clips.filter((clip) => watchedIds.has(clip.id)).length,
    hasPendingMarks: pendingIds.length > 0,
    markWatched(clipId) {
      if (isTracked && !watchedIds.has(clipId)) watchedMarks.markWatched(id, clipId);
    },
  };
}
