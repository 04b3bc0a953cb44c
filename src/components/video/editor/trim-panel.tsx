import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { EdgeControls } from '@/components/video/editor/edge-controls';
import { EDGE_NAMES } from '@/components/video/editor/time-sheet';
import { SPACING } from '@/constants/theme';
import type { ClipBody } from '@/contracts/api.gen';
import { countExcludedFreezeFrames } from '@/domain/video/clip-editing';
import { moveEdge, type Edge } from '@/domain/video/clip-range';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import type { Trimming } from '@/hooks/video/use-trimming';

const EDGES: Edge[] = ['startMs', 'endMs'];

export function ExcludedFreezeFrameNotice({ clip }: { clip: ClipBody }): ReactNode {
  const count = countExcludedFreezeFrames(clip);
  if (count === 0) return null;
  const subject = count === 1 ? '1 freeze-frame is' : `${count} freeze-frames are`;
  return <Notice tone="warning" message={`${subject} outside the clip and won’t be saved.`} />;
}

function describeMissingSource({ clip, source }: ClipEditor): string {
  if (clip.sourceVideoId === null) return 'This is a copy, without the full video.';
  return source.isUnreachable
    ? 'Trimming needs the full video, and there’s no connection to it.'
    : 'The full video was deleted, or it isn’t open to you.';
}

interface TrimPanelProps {
  editor: ClipEditor;
  trimming: Trimming | null;
}

export function TrimPanel({ editor, trimming }: TrimPanelProps): ReactElement {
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

  const moveToPlayhead = (edge: Edge): void => {
    const { videoMs } = session.playback.store.getState();
    trimming.commit(moveEdge(clip, edge, videoMs, trimming.sourceMs), edge);
  };

  return (
    <>
      <View>
        {EDGES.map((edge) => (
          <EdgeControls key={edge} edge={edge} trimming={trimming} />
        ))}
      </View>
      <ExcludedFreezeFrameNotice clip={clip} />
      <View style={styles.buttons}>
        {EDGES.map((edge) => (
          <Button
            key={edge}
            label={`${EDGE_NAMES[edge]} here`}
            variant="secondary"
            size="compact"
            onPress={() => moveToPlayhead(edge)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
