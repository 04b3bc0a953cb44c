import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedPicker } from '@/components/discover/feed-picker';
import { ItemBrowser } from '@/components/library/item-browser';
import { EmptyView } from '@/components/ui/empty-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet-panel';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';
import type { FixedFilters } from '@/domain/library/item-filters';
import { useCurrentUser } from '@/hooks/account/use-current-user';

type Source = 'own' | 'team' | 'discover';

const EMPTY_TITLES = {
  drawing: 'No drills to choose from',
  plan: 'No plans to choose from',
  clip: 'No clips to choose from',
  playlist: 'No playlists to choose from',
};

interface PickerProps {
  filters?: FixedFilters;
  /** Also offers this team's library. A player sees only that. */
  teamId?: string;
  /** Also offers Discover, where picking an item saves a copy and picks that. */
  hasDiscover?: boolean;
  /** Marked with a check, for picking several. */
  selectedIds?: readonly string[];
  /** The sheet stays open, so that the caller can allow more picks. */
  onPick: (item: ItemSummary) => void;
}

type ItemPickerSheetProps = PickerProps & Omit<SheetProps, 'height' | 'children'>;

export function ItemPickerSheet({
  filters,
  teamId,
  hasDiscover,
  selectedIds,
  onPick,
  ...sheetProps
}: ItemPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} height="full">
      <ItemPicker {...{ filters, teamId, hasDiscover, selectedIds, onPick }} />
    </Sheet>
  );
}

function ItemPicker({
  filters,
  teamId,
  hasDiscover,
  selectedIds,
  onPick,
}: PickerProps): ReactElement {
  const hasOwnLibrary = useCurrentUser().role === 'coach';
  const [source, setSource] = useState<Source>(hasOwnLibrary ? 'own' : 'team');
  const sourceOptions: { value: Source; label: string }[] = [{ value: 'own', label: 'My Library' }];
  if (teamId) sourceOptions.push({ value: 'team', label: hasDiscover ? 'Team' : 'Team library' });
  if (hasDiscover) sourceOptions.push({ value: 'discover', label: 'Discover' });

  return (
    <View style={styles.picker}>
      {sourceOptions.length > 1 && hasOwnLibrary ? (
        <SegmentedControl
          label="Library"
          options={sourceOptions}
          value={source}
          onChange={setSource}
        />
      ) : null}
      <View style={styles.browser}>
        {source === 'discover' ? (
          <FeedPicker filters={filters} onPick={onPick} />
        ) : (
          <ItemBrowser
            key={source}
            teamId={source === 'team' ? teamId : undefined}
            isSavedOnly
            fixedFilters={filters}
            selectedIds={selectedIds}
            onPressItem={onPick}
            emptyView={
              <EmptyView
                icon="albums-outline"
                title={
                  filters?.itemType ? EMPTY_TITLES[filters.itemType] : 'Nothing to choose from'
                }
                message={
                  source === 'team'
                    ? 'What the coaches share with the team appears here.'
                    : 'What you create or save from Discover appears here.'
                }
                action={
                  hasDiscover
                    ? {
                        label: 'Browse Discover',
                        icon: 'compass-outline',
                        onPress: () => setSource('discover'),
                      }
                    : undefined
                }
              />
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACING.sm },
  browser: { flex: 1, marginHorizontal: -SCREEN_GUTTER },
});
