import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { FreezeFramePicture } from '@/components/video/editor/freeze-frame-picture';
import { DEFAULT_ASPECT_RATIO } from '@/components/video/player/video-stage';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Annotation } from '@/contracts/api.gen';
import { fitSize } from '@/domain/drawing/geometry';
import { formatPreciseTime, formatSeconds } from '@/domain/video/clip-time';
import { getFreezeFrames } from '@/domain/video/clip-timeline';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import { useVideoFrames } from '@/hooks/video/use-video-frames';

const PICTURE_BOX = { width: 104, height: 58 };
const FRAME_PIXEL_WIDTH = 320;

interface FreezeFrameCardProps {
  editor: ClipEditor;
  freezeFrame: Annotation;
  number: number;
  isSelected: boolean;
}

function FreezeFrameCard({
  editor: { clip, aspectRatio, session },
  freezeFrame: { atMs, holdMs, shapes },
  number,
  isSelected,
}: FreezeFrameCardProps): ReactElement {
  const styles = useStyles();
  const videoMs = clip.startMs + atMs;
  const timesMs = useMemo(() => [videoMs], [videoMs]);
  const [frame] = useVideoFrames(session.playback, timesMs, FRAME_PIXEL_WIDTH).frames;
  const size = fitSize({ width: aspectRatio ?? DEFAULT_ASPECT_RATIO, height: 1 }, PICTURE_BOX);
  const [timeLabel, holdLabel] = [formatPreciseTime(videoMs), formatSeconds(holdMs)];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`Freeze-frame ${number}, at ${timeLabel}, holds ${holdLabel}`}
      onPress={() => session.playback.showFrame(videoMs)}
    >
      <View style={[styles.outline, isSelected && styles.selected]}>
        <View style={styles.picture}>
          <FreezeFramePicture frame={frame} shapes={shapes} sport={clip.sport} size={size} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {timeLabel} · {holdLabel}
      </AppText>
    </Touchable>
  );
}

interface FreezeFrameListProps {
  editor: ClipEditor;
  selectedAtMs: number | undefined;
}

export function FreezeFrameList({ editor, selectedAtMs }: FreezeFrameListProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Freeze-frames"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    >
      {getFreezeFrames(editor.clip).map((freezeFrame, index) => (
        <FreezeFrameCard
          key={freezeFrame.atMs}
          editor={editor}
          freezeFrame={freezeFrame}
          number={index + 1}
          isSelected={freezeFrame.atMs === selectedAtMs}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 0 },
  cards: { gap: SPACING.xs },
  outline: { padding: 2, borderColor: 'transparent', borderRadius: RADIUS.control, borderWidth: 2 },
  selected: { borderColor: colors.warning },
  picture: {
    ...PICTURE_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: RADIUS.small,
  },
}));
