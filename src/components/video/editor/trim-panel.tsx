import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonRows } from '@/components/ui/skeleton';
import { EdgeButtons } from '@/components/video/editor/edge-buttons';
import { EdgeSelector } from '@/components/video/editor/edge-selector';
import { EdgeSlider } from '@/components/video/editor/edge-slider';
import { ExcludedFreezeFrameNotice } from '@/components/video/editor/excluded-freeze-frame-notice';
import { FixedRangeNotice } from '@/components/video/editor/fixed-range-notice';
import { SPACING } from '@/constants/theme';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import type { Trimming } from '@/hooks/video/use-trimming';

interface TrimPanelProps {
  editor: ClipEditor;
  trimming: Trimming | null;
  isCompact: boolean;
}

export function TrimPanel({ editor, trimming, isCompact }: TrimPanelProps): ReactElement {
  const { clip, source, session } = editor;
  if (source.isLoading) return <SkeletonRows rowCount={2} />;
  if (!trimming) return <FixedRangeNotice editor={editor} />;
  return (
    <>
      <View style={!isCompact && styles.regular}>
        <EdgeSelector trimming={trimming} isCompact={isCompact} />
        <EdgeSlider trimming={trimming} />
        <EdgeButtons trimming={trimming} playback={session.playback} />
      </View>
      <ExcludedFreezeFrameNotice clip={clip} />
    </>
  );
}

const styles = StyleSheet.create({ regular: { gap: SPACING.lg, marginBottom: SPACING.sm } });
