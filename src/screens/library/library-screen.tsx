import { type ReactElement, useState } from 'react';

import { ItemBrowser } from '@/components/library/item-browser';
import { LibraryIllustration } from '@/components/library/library-illustration';
import { ActionMenu } from '@/components/ui/action-menu';
import { EmptyView } from '@/components/ui/empty-view';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLibraryRefresh } from '@/hooks/library/use-library-refresh';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import type { TabScreenProps } from '@/types/routes';

export function LibraryScreen({ route, navigation }: TabScreenProps<'Library'>): ReactElement {
  const sport = useCurrentTeam()?.sport;
  const { openItem, createActions } = useItemNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  useLibraryRefresh();

  return (
    <Screen
      title="My Library"
      subtitle="Your drills, plans and video"
      layout="fixed"
      action={<IconButton icon="add" label="Create" variant="primary" onPress={openMenu} />}
    >
      <ItemBrowser
        requestedSelection={route.params}
        onPressItem={openItem}
        emptyView={
          <EmptyView
            illustration={<LibraryIllustration sport={sport ?? 'soccer'} />}
            title="Your library is empty"
            message="Create or discover your first drill."
            action={{ label: 'Start creating', icon: 'add', onPress: openMenu }}
            secondaryAction={{
              label: 'Browse Discover',
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        }
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Create"
        actions={createActions}
      />
    </Screen>
  );
}
