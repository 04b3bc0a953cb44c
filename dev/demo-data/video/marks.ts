import type { Point, Shape } from '@/contracts/api.gen';
import { normalizePoint } from '@/domain/drawing/canvas';

import { createProjector, PICTURE_HEIGHT, PICTURE_WIDTH, type Pixel } from './camera';
import type { Anchor, FreezeFrameScript } from './clip-scripts';
import { getPlayerPosition, type Position } from './play';

const WAIST_HEIGHT = 1;
const RADIUS_METRES = { circle: 1.7, spotlight: 2.8 };

function getAnchorPosition(anchor: Anchor, time: number): Position {
  if (typeof anchor === 'string') return getPlayerPosition(anchor, time);
  return 'player' in anchor ? getPlayerPosition(anchor.player, anchor.time) : anchor;
}

function convertToPoint({ x, y }: Pick<Pixel, 'x' | 'y'>): Point {
  return normalizePoint({ x: x / PICTURE_WIDTH, y: y / PICTURE_HEIGHT });
}

/** Projects the marks through the camera that rendered the video, so they align with the players. */
export function createShapes({ time, marks }: FreezeFrameScript): Shape[] {
  const project = createProjector(time);
  const locateAnchor = (anchor: Anchor, height = 0): Pixel => {
    const [x, y] = getAnchorPosition(anchor, time);
    return project([x, y, height]);
  };

  return marks.map((mark, index): Shape => {
    const id = `mark-${index}`;
    if (mark.type === 'arrow') {
      const points = mark.through.map((anchor) => convertToPoint(locateAnchor(anchor)));
      const start = convertToPoint(locateAnchor(mark.through[0]));
      return { id, type: 'arrow', style: mark.style, ...start, points };
    }
    const center = locateAnchor(mark.at, WAIST_HEIGHT);
    const shape = { id, type: mark.type, style: 'default', ...convertToPoint(center) } as const;
    if (mark.type === 'text') return { ...shape, label: mark.label };
    const rim = { x: center.x + RADIUS_METRES[mark.type] * center.scale, y: center.y };
    return { ...shape, points: [convertToPoint(center), convertToPoint(rim)] };
  });
}
