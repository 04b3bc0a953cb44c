import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SeekBar } from '@/components/video/player/seek-bar';
import { JumpButton, PlayButton, RateButton } from '@/components/video/player/transport-buttons';
import { VideoStage } from '@/components/video/player/video-stage';
import { VideoWorkspace } from '@/components/video/player/video-workspace';
import { SourceClipList } from '@/components/video/review/source-clip-list';
import { SourceClipMenu } from '@/components/video/review/source-clip-menu';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { SourceClip, Sport } from '@/contracts/api.gen';
import { getRangeFrom } from '@/domain/video/clip-range';
import type { TimeRange } from '@/domain/video/played-ranges';
import type { ClippableVideo } from '@/domain/video/video-entry';
import { useIsShortWindow } from '@/hooks/video/use-is-short-window';
import { useSourceClips } from '@/hooks/video/use-source-clips';
import { useVideoReview } from '@/hooks/video/use-video-review';

const REVIEW_RATES = [1, 2, 0.5, 0.25];
const JUMP_SECONDS = 10;

interface VideoReviewProps {
  video: ClippableVideo;
  sport: Sport;
  /** The time in the video to open at. */
  startMs: number;
  isLandscape: boolean;
  onCreateClip: (range: TimeRange) => void;
  onCreatePlaylist: (clipIds: string[]) => void;
  /** Memoised. */
  onEditClip: (clip: SourceClip) => void;
  /** Memoised. */
  onNarrateClip: (clip: SourceClip) => void;
}

/** Plays a whole game, for marking clips in one viewing. */
export function VideoReview({
  video,
  sport,
  startMs,
  isLandscape,
  onCreateClip,
  onCreatePlaylist,
  onEditClip,
  onNarrateClip,
}: VideoReviewProps): ReactElement {
  const styles = useStyles();
  const clipsQuery = useSourceClips(video.id);
  const clips = clipsQuery.data ?? [];
  const isCompact = useIsShortWindow();
  const { session, aspectRatio, clipLastSeconds } = useVideoReview(video, sport, clips);
  const { playback } = session;
  const isLoaded = useStore(playback.store, (state) => state.video !== null);
  // The selection outlives its menu, so that the menu can animate out.
  const [selectedClip, setSelectedClip] = useState<SourceClip | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback((clip: SourceClip) => {
    setSelectedClip(clip);
    setIsMenuOpen(true);
  }, []);
  useEffect(() => playback.seek(startMs), [playback, startMs]);

  return (
    <VideoWorkspace
      isLandscape={isLandscape}
      aspectRatio={aspectRatio}
      renderStage={(style) => (
        <VideoStage session={session} sport={sport} aspectRatio={aspectRatio} style={style} />
      )}
      timeline={<SeekBar playback={playback} marks={clips} />}
    >
      <View style={styles.transport}>
        <RateButton playback={playback} rates={REVIEW_RATES} />
        <View style={styles.group}>
          <JumpButton playback={playback} seconds={-JUMP_SECONDS} />
          <PlayButton playback={playback} size={isCompact ? MIN_TOUCH_TARGET : undefined} />
          <JumpButton playback={playback} seconds={JUMP_SECONDS} />
        </View>
        <IconButton
          icon="add"
          label="New clip from here"
          onPress={() =>
            onCreateClip(getRangeFrom(playback.store.getState().videoMs, video.durationMs))
          }
        />
      </View>
      <View style={styles.list}>
        <SourceClipList
          query={clipsQuery}
          onCreatePlaylist={onCreatePlaylist}
          onEdit={onEditClip}
          onNarrate={onNarrateClip}
          onOpenMenu={openMenu}
        />
      </View>
      <Button
        label="Clip that"
        icon="cut"
        isDisabled={!isLoaded}
        onPress={() => void clipLastSeconds()}
        style={styles.clipButton}
      />
      {selectedClip && (
        <SourceClipMenu
          key={selectedClip.id}
          clip={selectedClip}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onEdit={() => onEditClip(selectedClip)}
          onShowInVideo={() => {
            playback.seek(selectedClip.startMs);
            playback.play();
          }}
        />
      )}
    </VideoWorkspace>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  list: { flex: 1, borderBottomColor: colors.border, borderBottomWidth: StyleSheet.hairlineWidth },
  clipButton: { marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.sm, marginBottom: SPACING.md },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
