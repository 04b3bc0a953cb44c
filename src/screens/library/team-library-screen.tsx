import { type ReactElement, useState } from 'react';

import { ItemBrowser } from '@/components/library/item-browser';
import { ItemPickerSheet } from '@/components/library/item-picker-sheet';
import { LibraryIllustration } from '@/components/library/library-illustration';
import { ShareSheet } from '@/components/library/share-sheet';
import { EmptyView } from '@/components/ui/empty-view';
import { IconButton } from '@/components/ui/icon-button';
import { useOpenTeam } from '@/context/open-team-context';
import { useLibraryRefresh } from '@/hooks/library/use-library-refresh';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import { TeamTabScreen } from '@/screens/teams/team-tab-screen';

const SHARE_LABEL = 'Share from My Library';

export function TeamLibraryScreen(): ReactElement {
  const team = useOpenTeam();
  const isCoach = team.role !== 'player';
  const { openItem } = useItemNavigation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'share' | null>(null);
  const [pickedItemId, setPickedItemId] = useState<string>();
  const openPicker = (): void => setOpenSheet('picker');
  const closeSheet = (): void => setOpenSheet(null);
  useLibraryRefresh();

  return (
    <TeamTabScreen
      title="Library"
      layout="fixed"
      action={
        isCoach && (
          <IconButton icon="add" label={SHARE_LABEL} variant="primary" onPress={openPicker} />
        )
      }
    >
      <ItemBrowser
        teamId={team.id}
        onPressItem={openItem}
        emptyView={
          <EmptyView
            illustration={<LibraryIllustration sport={team.sport} />}
            title="Nothing shared yet"
            message={
              isCoach
                ? 'Share drills, plans and video with your staff or the whole team.'
                : 'Drills, plans and video appear here when your coaches share them.'
            }
            action={isCoach ? { label: 'Choose what to share', onPress: openPicker } : undefined}
          />
        }
      />
      <ItemPickerSheet
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        title={SHARE_LABEL}
        onPick={({ id }) => {
          setPickedItemId(id);
          setOpenSheet('share');
        }}
      />
      {pickedItemId && (
        <ShareSheet
          key={pickedItemId}
          itemId={pickedItemId}
          teamId={team.id}
          isOpen={openSheet === 'share'}
          onClose={closeSheet}
        />
      )}
    </TeamTabScreen>
  );
}
