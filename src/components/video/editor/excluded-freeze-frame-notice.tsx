import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { ClipBody } from '@/contracts/api.gen';
import { countExcludedFreezeFrames } from '@/domain/video/clip-editing';

export function ExcludedFreezeFrameNotice({ clip }: { clip: ClipBody }): ReactNode {
  const excludedCount = countExcludedFreezeFrames(clip);
  if (excludedCount === 0) return null;
  const subject = excludedCount === 1 ? '1 freeze-frame is' : `${excludedCount} freeze-frames are`;
  return <Notice tone="warning" message={`${subject} outside the clip and won’t be saved.`} />;
}
