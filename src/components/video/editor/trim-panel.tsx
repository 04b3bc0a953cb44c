import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { EdgeButtons } from '@/components/video/editor/edge-buttons';
import { EdgeSelector } from '@/components/video/editor/edge-selector';
import { EdgeSlider } from '@/components/video/editor/edge-slider';
import { ExcludedFreezeFrameNotice } from '@/components/video/editor/excluded-freeze-frame-notice';
import { SPACING } from '@/constants/theme';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import type { Trimming } from '@/hooks/video/use-trimming';

function describeMissingSource({ clip, source }: ClipEditor): string {
  if (clip.sourceVideoId === null) return 'This is a copy, without the full video.';
  return source.isUnreachable
    ? 'Trimming needs the full video, and there’s no connection to it.'
    : 'The full video was deleted, or it isn’t open to you.';
}

interface TrimPanelProps {
  editor: ClipEditor;
  trimming: Trimming | null;
  isCompact: boolean;
}

export function TrimPanel({ editor, trimming, isCompact }: TrimPanelProps): ReactElement {
  const { clip, source, session } = editor;
  if (source.isLoading) return <SkeletonRows rowCount={2} />;
  if (!trimming) {
    return (
      <Notice
        icon="lock-closed"
        title="The start and end are fixed"
        message={`${describeMissingSource(editor)} You can still draw on the clip and narrate it.`}
      />
    );
  }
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

const styles = StyleSheet.create({ regular: { gap: SPACING.lg } });
