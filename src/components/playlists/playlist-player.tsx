import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipRow } from '@/components/playlists/clip-row';
import { EmptyPlaylistView } from '@/components/playlists/empty-playlist-view';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { TopBar } from '@/components/ui/top-bar';
import { ClipPlayer } from '@/components/video/player/clip-player';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useShowToast } from '@/context/toast-context';
import type { Clip, Playlist } from '@/contracts/api.gen';
import { describeLength, describeWatchedCount } from '@/domain/playlists/describe-playlist';
import { useWatchedMarks } from '@/hooks/playlists/use-watched-marks';

/** The header does not scroll, and must leave room for the list. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface PlaylistPlayerProps {
  playlist: Playlist;
  /** Without it, the first clip that is left to watch. */
  startClipId: string | undefined;
  isLandscape: boolean;
  onClose: () => void;
}

/** Plays the clips in order. The next one loads behind the current one. */
export function PlaylistPlayer({
  playlist,
  startClipId,
  isLandscape,
  onClose,
}: PlaylistPlayerProps): ReactElement {
  const { clips } = playlist;
  const showToast = useShowToast();
  const { isTracked, watchedIds, watchedCount, markWatched } = useWatchedMarks(playlist);
  const [currentId, setCurrentId] = useState(
    () => startClipId ?? clips.find(({ id }) => !watchedIds.has(id))?.id,
  );
  const [isAutoAdvancing, setIsAutoAdvancing] = useState(true);
  const listRef = useRef<FlashListRef<Clip>>(null);
  const currentIndex = Math.max(
    0,
    clips.findIndex(({ id }) => id === currentId),
  );
  const [previousClip, currentClip, nextClip] = [-1, 0, 1].map(
    (offset) => clips[currentIndex + offset],
  );

  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: true });
  }, [currentIndex]);

  if (!currentClip) return <EmptyPlaylistView playlist={playlist} />;

  function handleWatched(clipId: string): void {
    const isLastUnwatched = !watchedIds.has(clipId) && watchedCount === clips.length - 1;
    markWatched(clipId);
    if (isTracked && isLastUnwatched) showToast('You’ve watched every clip');
  }

  const autoplayChip = clips.length > 1 && (
    <Chip
      label="Autoplay"
      accessibilityLabel="Autoplay the next clip"
      role="checkbox"
      icon={isAutoAdvancing ? 'checkmark' : 'pause'}
      isSelected={isAutoAdvancing}
      onPress={() => setIsAutoAdvancing(!isAutoAdvancing)}
    />
  );

  return (
    <>
      <View style={isLandscape ? styles.fill : styles.inlinePlayer}>
        {(nextClip ? [currentClip, nextClip] : [currentClip]).map((clip) => (
          <ClipPlayer
            key={clip.id}
            clip={clip}
            layout={isLandscape ? 'overlay' : 'inline'}
            isActive={clip === currentClip}
            isAutoPlaying
            header={
              <TopBar
                title={currentClip.title}
                subtitle={`Clip ${currentIndex + 1} of ${clips.length} · ${playlist.title}`}
                backIcon="close"
                onBack={onClose}
                action={autoplayChip}
              />
            }
            skip={{
              onPrevious: previousClip && (() => setCurrentId(previousClip.id)),
              onNext: nextClip && (() => setCurrentId(nextClip.id)),
            }}
            onWatched={() => handleWatched(clip.id)}
            onEnd={() => isAutoAdvancing && nextClip && setCurrentId(nextClip.id)}
          />
        ))}
      </View>
      {!isLandscape && (
        <>
          <View style={styles.listHeader}>
            <View style={styles.fill}>
              <AppText
                role="heading"
                variant="bodyStrong"
                isTabular
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                Clip {currentIndex + 1} of {clips.length}
              </AppText>
              <AppText
                aria-live="polite"
                variant="caption"
                color="textSecondary"
                isTabular
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {isTracked
                  ? describeWatchedCount(watchedCount, clips.length)
                  : describeLength(clips)}
              </AppText>
            </View>
            {autoplayChip}
          </View>
          <FlashList
            ref={listRef}
            data={clips}
            keyExtractor={({ id }) => id}
            onLoad={() =>
              void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5 })
            }
            renderItem={({ item, index }) => (
              <ClipRow
                clip={item}
                index={index}
                isCurrent={index === currentIndex}
                isWatched={isTracked ? watchedIds.has(item.id) : undefined}
                onPress={setCurrentId}
              />
            )}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inlinePlayer: { marginHorizontal: SPACING.sm },
  listHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
});
