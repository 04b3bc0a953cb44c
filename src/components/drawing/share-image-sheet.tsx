import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingPoster, type TitledDrawing } from '@/components/drawing/drawing-poster';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS } from '@/constants/theme';
import { ThemeProvider } from '@/context/theme-context';
import { useImageSharing } from '@/hooks/use-image-sharing';

const SCOPE_OPTIONS = [
  { value: 'current', label: 'This frame' },
  { value: 'all', label: 'All frames' },
] as const;

interface ShareImageSheetProps {
  drawing: TitledDrawing;
  /** The frame that was displayed; null while the sheet is closed. */
  frameIndex: number | null;
  onClose: () => void;
}

export function ShareImageSheet({
  drawing,
  frameIndex,
  onClose,
}: ShareImageSheetProps): ReactElement {
  const [scope, setScope] = useState<'current' | 'all'>('current');
  const { viewRef, shareImage, isSharing } = useImageSharing(drawing.title);
  const hasSeveralFrames = drawing.frames.length > 1;
  return (
    <Sheet
      isOpen={frameIndex !== null}
      onClose={onClose}
      title="Share as image"
      footer={
        <Button label="Share image" icon="share-outline" isBusy={isSharing} onPress={shareImage} />
      }
    >
      {hasSeveralFrames && (
        <SegmentedControl
          label="Frames"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <View style={styles.preview}>
        <View ref={viewRef} collapsable={false}>
          <ThemeProvider scheme="light">
            <DrawingPoster
              drawing={drawing}
              frameIndex={hasSeveralFrames && scope === 'all' ? undefined : (frameIndex ?? 0)}
            />
          </ThemeProvider>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: RADIUS.card },
});
