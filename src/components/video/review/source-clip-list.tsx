import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Touchable } from '@/components/ui/touchable';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import { SourceClipHeader } from '@/components/video/review/source-clip-header';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { SourceClip } from '@/contracts/api.gen';
import { QUICK_CLIP_MS } from '@/domain/video/clip-range';
import { formatRange } from '@/domain/video/clip-time';
import { useLocalState } from '@/hooks/library/use-local-states';
import { useIsNarrowForText } from '@/hooks/use-is-narrow-for-text';
import { useIsShortWindow } from '@/hooks/video/use-is-short-window';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';
import type { QueryState } from '@/types/query-state';

interface RowCallbacks {
  onEdit: (clip: SourceClip) => void;
  onNarrate: (clip: SourceClip) => void;
  onOpenMenu: (clip: SourceClip) => void;
}

const SourceClipRow = memo(function SourceClipRow({
  clip,
  onEdit,
  onNarrate,
  onOpenMenu,
}: RowCallbacks & { clip: SourceClip }): ReactElement {
  const source = useThumbnailSource(clip);
  const hasThumbnail = !useIsNarrowForText();
  const localState = useLocalState(clip.id);
  const isDraft = localState !== undefined && localState.edit !== localState.write;
  const subtitle = [formatRange(clip), isDraft && 'Draft'].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        label={`${clip.title}, ${subtitle}`}
        onPress={() => onEdit(clip)}
        style={styles.clip}
      >
        {hasThumbnail && <ClipThumbnail source={source} />}
        <View style={styles.texts}>
          <AppText variant="smallStrong" numberOfLines={2}>
            {clip.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={clip.voiceoverKey ? 'mic' : 'mic-outline'}
        label={clip.voiceoverKey ? `Voiceover of ${clip.title}` : `Narrate ${clip.title}`}
        variant={clip.voiceoverKey ? 'plain' : 'outlined'}
        color={clip.voiceoverKey ? 'success' : 'text'}
        onPress={() => onNarrate(clip)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${clip.title}`}
        variant="plain"
        onPress={() => onOpenMenu(clip)}
      />
    </View>
  );
});

interface SourceClipListProps extends RowCallbacks {
  query: QueryState<SourceClip[]>;
  onCreatePlaylist: (clipIds: string[]) => void;
}

export function SourceClipList({
  query,
  onCreatePlaylist,
  ...callbacks
}: SourceClipListProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <QueryView query={query}>
      {(clips) => (
        <FlashList
          data={clips}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SourceClipRow clip={item} {...callbacks} />}
          // A new clip must appear at the top, not above the visible rows.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={clips.length === 0 ? styles.empty : undefined}
          ListHeaderComponent={
            <SourceClipHeader clips={clips} onCreatePlaylist={onCreatePlaylist} />
          }
          ListEmptyComponent={
            <EmptyView
              icon={isCompact ? undefined : 'cut-outline'}
              title="No clips yet"
              message={`Play the game, and tap “Clip that” just after something happens. It saves the last ${QUICK_CLIP_MS / 1000} seconds and plays on.`}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  clip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: SPACING.xs,
  },
  texts: { flex: 1 },
  empty: { flexGrow: 1 },
});
