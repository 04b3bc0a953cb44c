import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SCREEN_GUTTER } from '@/constants/theme';
import type { SourceClip } from '@/contracts/api.gen';
import { isUnsavedNewItem } from '@/domain/library/local-edit';
import { useLocalStates } from '@/hooks/library/use-local-states';

interface SourceClipHeaderProps {
  /** Latest in the game first. */
  clips: SourceClip[];
  /** Receives the saved clips in the order of the game. */
  onCreatePlaylist: (clipIds: string[]) => void;
}

export function SourceClipHeader({ clips, onCreatePlaylist }: SourceClipHeaderProps): ReactNode {
  const localStates = useLocalStates();
  if (clips.length === 0) return null;
  const savedIds = clips
    .map(({ id }) => id)
    .filter((id) => {
      const localState = localStates.get(id);
      return !localState || !isUnsavedNewItem(localState);
    })
    .reverse();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="smallStrong" color="textSecondary">
        Your clips · {clips.length}
      </AppText>
      <Button
        label="Make playlist"
        icon="albums-outline"
        variant="ghost"
        size="compact"
        isDisabled={savedIds.length === 0}
        onPress={() => onCreatePlaylist(savedIds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The borderless button's own padding is the right gutter.
    paddingLeft: SCREEN_GUTTER,
  },
});
