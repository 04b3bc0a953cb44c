import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Clip } from '@/contracts/api.gen';
import { formatRange } from '@/domain/video/clip-time';
import { getVideoTitle, isClippable } from '@/domain/video/video-entry';
import { useSourceVideo } from '@/hooks/video/use-source-video';

interface SourceVideoRowProps {
  clip: Clip;
  onOpen: (videoId: string) => void;
}

/** Links a clip to its start time in the full video, for a coach who may open that video. */
export function SourceVideoRow({ clip, onOpen }: SourceVideoRowProps): ReactNode {
  const video = useSourceVideo(clip.canEdit ? clip.sourceVideoId : null).data;
  if (!video || !isClippable(video)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="film-outline"
        title="Watch in the full video"
        subtitle={`${formatRange(clip)} · ${getVideoTitle(video)}`}
        onPress={() => onOpen(video.id)}
      />
    </RowGroup>
  );
}
