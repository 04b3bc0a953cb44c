import { sql } from 'drizzle-orm';

import type { Config } from '../../config.js';
import type { ClipMedia } from '../../db/schema/items.js';
import { signMediaUrl } from '../media/signed-url.js';
import type { ClipBody } from './schemas/body.js';
import type { VideoStatus } from './schemas/summary.js';

/** The status of the video of the row of `items`. */
export const videoStatusColumn = sql<VideoStatus>`(
  case when items.video_key is null then 'processing' else 'ready' end
)`;

export function createThumbnailUrl(config: Config, thumbnailKey: string | null): string | null {
  return thumbnailKey && signMediaUrl(config.MEDIA_SIGNING_SECRET, thumbnailKey).url;
}

/** The media columns of a clip that `userId` saves over `previous`. */
export function resolveClipMedia(
  userId: string,
  body: ClipBody,
  previous: ClipMedia | undefined,
): ClipMedia {
  const hasSameSource = previous?.sourceVideoId === body.sourceVideoId;
  return {
    sourceVideoId: body.sourceVideoId,
    voiceoverKey: body.voiceoverKey,
    thumbnailKey: body.thumbnailKey,
    videoKey: hasSameSource ? previous.videoKey : null,
    videoUploaderId: hasSameSource ? previous.videoUploaderId : userId,
  };
}
