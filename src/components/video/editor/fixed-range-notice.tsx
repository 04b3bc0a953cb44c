import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { trimClip } from '@/domain/video/clip-editing';
import { EDGES } from '@/domain/video/clip-range';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';

function describeMissingSource({ clip, source }: ClipEditor): string {
  if (clip.sourceVideoId === null) return 'This is a copy, without the full video.';
  return source.isUnreachable
    ? 'Trimming needs the full video, and there’s no connection to it.'
    : 'The full video was deleted, or it isn’t shared with you.';
}

/** Displays why a clip cannot be trimmed. */
export function FixedRangeNotice({ editor }: { editor: ClipEditor }): ReactElement {
  const { clip, setClip, source } = editor;
  const { storedClip } = source;
  // A draft may have been trimmed before the source was deleted, and the server refuses that range.
  const canUndoTrim =
    storedClip && !source.isUnreachable && EDGES.some((edge) => clip[edge] !== storedClip[edge]);
  if (canUndoTrim) {
    return (
      <Notice
        tone="warning"
        title="Your trim can’t be saved"
        message={describeMissingSource(editor)}
        action={{ label: 'Undo the trim', onPress: () => setClip(trimClip(clip, storedClip)) }}
      />
    );
  }
  return (
    <Notice
      icon="lock-closed"
      title="The start and end are fixed"
      message={`${describeMissingSource(editor)} You can still draw on the clip and narrate it.`}
    />
  );
}
