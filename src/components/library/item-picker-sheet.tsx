import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FixedFilters, ItemBrowser } from '@/components/library/item-browser';
import { EmptyView } from '@/components/ui/empty-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet-panel';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';

const SOURCE_OPTIONS = [
  { value: 'own', label: 'My Library' },
  { value: 'team', label: 'Team library' },
] as const;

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
  /** Marked with a check, for picking several. */
  selectedIds?: readonly string[];
  /** The sheet stays open, so that the caller can allow more picks. */
  onPick: (item: ItemSummary) => void;
}

type ItemPickerSheetProps = PickerProps & Omit<SheetProps, 'height' | 'children'>;

export function ItemPickerSheet({
  filters,
  teamId,
  selectedIds,
  onPick,
  ...sheetProps
}: ItemPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} height="full">
      <ItemPicker filters={filters} teamId={teamId} selectedIds={selectedIds} onPick={onPick} />
    </Sheet>
  );
}

function ItemPicker({ filters, teamId, selectedIds, onPick }: PickerProps): ReactElement {
  const hasOwnLibrary = useCurrentUser().role === 'coach';
  const [source, setSource] = useState<'own' | 'team'>(hasOwnLibrary ? 'own' : 'team');

  return (
    <View style={styles.picker}>
      {teamId && hasOwnLibrary ? (
        <SegmentedControl
          label="Library"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      ) : null}
      <View style={styles.browser}>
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
              title={filters?.itemType ? EMPTY_TITLES[filters.itemType] : 'Nothing to choose from'}
              message={
                source === 'team'
                  ? 'What the coaches share with the team appears here.'
                  : 'What you create or save from Discover appears here.'
              }
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACING.sm },
  browser: { flex: 1, marginHorizontal: -SCREEN_GUTTER },
});
