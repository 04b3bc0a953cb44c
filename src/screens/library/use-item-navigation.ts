import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MenuAction } from '@/components/ui/action-menu';
import type { Item } from '@/contracts/api.gen';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';

interface ItemNavigation {
  /** Stable, so that cards can be memoised. */
  openItem: (item: Pick<Item, 'id'>) => void;
  editItem: (item: Item) => void;
  createActions: MenuAction[];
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
        subtitle: 'Draw an exercise',
        icon: 'brush-outline',
        onPress: () => navigation.navigate('DrawingEditor', { kind: 'drill', sport }),
      },
      {
        label: 'System',
        subtitle: 'Draw how the team plays',
        icon: 'git-network-outline',
        onPress: () => navigation.navigate('DrawingEditor', { kind: 'system', sport }),
      },
      {
        label: 'Practice plan',
        subtitle: 'Timed blocks with drills',
        icon: 'clipboard-outline',
        onPress: () => navigation.navigate('PlanBuilder', { sport }),
      },
      {
        label: 'Video clip',
        subtitle: 'Cut from a game or practice',
        icon: 'film-outline',
        onPress: () => navigation.navigate('Videos'),
      },
      {
        label: 'Playlist',
        subtitle: 'Clips for players to watch',
        icon: 'play-circle-outline',
        onPress: () => navigation.navigate('PlaylistBuilder', { sport }),
      },
    ],
  };
}
