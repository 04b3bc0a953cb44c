import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CreateAction } from '@/components/library/create-action-list';
import type { Item } from '@/contracts/api.gen';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';

interface ItemNavigation {
  /** Stable, so that cards can be memoised. */
  openItem: (item: Pick<Item, 'id'>) => void;
  editItem: (item: Item) => void;
  createActions: CreateAction[];
}

/** The screens that show, edit and create each type of item. */
export function useItemNavigation(): ItemNavigation {
  const navigation = useNavigation();
  const sport = useCurrentTeam()?.sport;

  return {
    openItem: useCallback(
      ({ id }) => navigation.navigate('ItemDetail', { itemId: id }),
      [navigation],
    ),

    editItem({ id: itemId, itemType }) {
      if (itemType === 'drawing') navigation.navigate('DrawingEditor', { itemId });
      if (itemType === 'clip') navigation.navigate('ClipEditor', { itemId });
      if (itemType === 'plan') navigation.navigate('PlanBuilder', { itemId });
      if (itemType === 'playlist') navigation.navigate('PlaylistBuilder', { itemId });
    },

    createActions: [
      {
        label: 'Drill',
        verbLabel: 'Draw a drill',
        subtitle: 'An exercise, step by step',
        icon: 'brush-outline',
        onPress: () => navigation.navigate('DrawingEditor', { kind: 'drill', sport }),
      },
      {
        label: 'System',
        verbLabel: 'Map out a system',
        subtitle: 'How the team plays',
        icon: 'git-network-outline',
        onPress: () => navigation.navigate('DrawingEditor', { kind: 'system', sport }),
      },
      {
        label: 'Practice plan',
        verbLabel: 'Plan a practice',
        subtitle: 'Timed blocks with drills',
        icon: 'clipboard-outline',
        onPress: () => navigation.navigate('PlanBuilder', { sport }),
      },
      {
        label: 'Video clip',
        verbLabel: 'Cut a video clip',
        subtitle: 'From a game or practice',
        icon: 'film-outline',
        onPress: () => navigation.navigate('Videos'),
      },
      {
        label: 'Playlist',
        verbLabel: 'Build a playlist',
        subtitle: 'Clips for players to watch',
        icon: 'play-circle-outline',
        onPress: () => navigation.navigate('PlaylistBuilder', { sport }),
      },
    ],
  };
}
