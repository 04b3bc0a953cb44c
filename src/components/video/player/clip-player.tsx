import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PlayerControls, type PlayerActions } from '@/components/video/player/player-controls';
import { MissingCutNotice } from '@/components/video/player/stage-notice';
import { DEFAULT_ASPECT_RATIO, VideoStage } from '@/components/video/player/video-stage';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles, ThemeProvider } from '@/context/theme-context';
import type { Clip } from '@/contracts/api.gen';
import { useClipPlayer, type ClipPlayerOptions } from '@/hooks/video/use-clip-player';
import { useControlsVisibility } from '@/hooks/video/use-controls-visibility';

/** Leaves the controls in view under a portrait video. */
const MAX_INLINE_HEIGHT_RATIO = 0.5;

interface ClipPlayerProps extends ClipPlayerOptions, PlayerActions {
  clip: Clip;
  /** `inline` has its own height. `fill` and `overlay` fill the parent; `overlay` suits landscape. */
  layout?: 'inline' | 'fill' | 'overlay';
  /** Shown over the top of the picture, together with the controls, in the `overlay` layout. */
  header?: ReactNode;
}

/** Plays a clip with its freeze-frames and voiceover. Dark in both colour schemes. */
export function ClipPlayer(props: ClipPlayerProps): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <PlayerContent {...props} />
    </ThemeProvider>
  );
}

function PlayerContent({
  clip: inputClip,
  layout = 'inline',
  header,
  skip,
  onFullScreen,
  ...options
}: ClipPlayerProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { clip, session, hasFile, aspectRatio } = useClipPlayer(inputClip, options);
  const { playback } = session;
  const [areControlsVisible, toggleControls] = useControlsVisibility(playback);
  const isOverlay = layout === 'overlay';
  const isActive = options.isActive ?? true;
  const canPlay = hasFile && !session.failure;
  const hasControls = isActive && (!isOverlay || areControlsVisible || !canPlay);
  const inlineStageStyle = {
    width: '100%',
    aspectRatio: aspectRatio ?? DEFAULT_ASPECT_RATIO,
    maxHeight: height * MAX_INLINE_HEIGHT_RATIO,
  } as const;

  return (
    <View
      aria-hidden={!isActive}
      style={[layout === 'inline' ? styles.inline : styles.filling, !isActive && styles.inactive]}
    >
      <VideoStage
        session={session}
        sport={clip.sport}
        aspectRatio={aspectRatio}
        notice={hasFile ? undefined : <MissingCutNotice clip={clip} />}
        style={layout === 'inline' ? inlineStageStyle : styles.filling}
        onPress={isOverlay ? toggleControls : undefined}
      />
      {isOverlay && hasControls && header && <View style={[styles.bar, styles.top]}>{header}</View>}
      {hasControls && (canPlay || skip) && (
        <View style={isOverlay && [styles.bar, styles.bottom]}>
          <PlayerControls
            playback={playback}
            canPlay={canPlay}
            isSingleRow={isOverlay}
            skip={skip}
            onFullScreen={onFullScreen}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inline: { overflow: 'hidden', backgroundColor: colors.card, borderRadius: RADIUS.card },
  filling: { flex: 1 },
  inactive: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.scrim },
  top: { top: 0 },
  bottom: { bottom: 0 },
}));
