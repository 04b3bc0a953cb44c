import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { FreezeFramePicture } from '@/components/video/editor/freeze-frame-picture';
import { DEFAULT_ASPECT_RATIO } from '@/components/video/player/video-stage';
import { SCREEN_GUTTER } from '@/constants/theme';
import type { Shape } from '@/contracts/api.gen';
import { fitSize } from '@/domain/drawing/geometry';
import { useImageSharing } from '@/hooks/use-image-sharing';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import { useVideoFrames } from '@/hooks/video/use-video-frames';

const FRAME_PIXEL_WIDTH = 1920;
const MAX_PREVIEW_HEIGHT_RATIO = 0.5;

interface ShareFreezeFrameSheetProps {
  editor: ClipEditor;
  freezeFrame: { videoMs: number; shapes: readonly Shape[] };
  isOpen: boolean;
  onClose: () => void;
}

/** A captured video view is blank, so the image is made from a still of the frame. */
function SharingForm({
  editor: { clip, form, session, aspectRatio },
  freezeFrame: { videoMs, shapes },
}: Pick<ShareFreezeFrameSheetProps, 'editor' | 'freezeFrame'>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { viewRef, shareImage, isSharing } = useImageSharing(
    form.getValues('title') || 'Freeze-frame',
  );
  const timesMs = useMemo(() => [videoMs], [videoMs]);
  const { frames, hasFailed } = useVideoFrames(session.playback, timesMs, FRAME_PIXEL_WIDTH);
  const [isLoaded, setIsLoaded] = useState(false);
  const size = fitSize(
    { width: aspectRatio ?? DEFAULT_ASPECT_RATIO, height: 1 },
    { width: width - 2 * SCREEN_GUTTER, height: height * MAX_PREVIEW_HEIGHT_RATIO },
  );

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        message="Couldn’t read this frame. Check your connection and try again."
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <View ref={viewRef} collapsable={false}>
          <FreezeFramePicture
            frame={frames[0]}
            shapes={shapes}
            sport={clip.sport}
            size={size}
            onLoad={() => setIsLoaded(true)}
          />
        </View>
        {!isLoaded && <ActivityIndicator style={StyleSheet.absoluteFill} />}
      </View>
      <SheetFooter>
        <Button
          label="Share image"
          icon="share-outline"
          isBusy={isSharing}
          isDisabled={!isLoaded}
          onPress={shareImage}
        />
      </SheetFooter>
    </>
  );
}

export function ShareFreezeFrameSheet({
  editor,
  freezeFrame,
  ...sheetProps
}: ShareFreezeFrameSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Share as image">
      <SharingForm editor={editor} freezeFrame={freezeFrame} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
