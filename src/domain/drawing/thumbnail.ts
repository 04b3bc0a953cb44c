import type { PaletteScheme } from '@/constants/drawing-palettes';
import type { Shape } from '@/contracts/api.gen';
import {
  createSurfaceCanvas,
  getSurfaceCanvasSize,
  projectShapePoints,
  selectOrientation,
  type Canvas,
} from '@/domain/drawing/canvas';
import { fitSize, getBounds, type Rectangle } from '@/domain/drawing/geometry';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { alignWindow } from '@/domain/drawing/viewport';

interface ThumbnailLayout {
  canvas: Canvas;
  viewBox: Rectangle;
}

const CONTENT_PADDING = 26;
/** View box width at which symbols have their normal size; wider views enlarge them. */
const REFERENCE_WIDTH = 320;

/** Fills a picture of `aspectRatio` with the surface, zooming out only as far as `shapes` need. */
export function layOutThumbnail(
  spec: SurfaceSpec,
  shapes: readonly Shape[],
  aspectRatio: number,
  scheme: PaletteScheme,
): ThumbnailLayout {
  const picture = { width: aspectRatio, height: 1 };
  const orientation = selectOrientation(spec, aspectRatio > 1);
  const size = getSurfaceCanvasSize(spec, orientation);
  const points = shapes.flatMap((shape) => projectShapePoints(shape, { ...size, orientation }));
  const content = points.length > 0 ? getBounds(points, CONTENT_PADDING) : { x: 0, y: 0, ...size };
  const width = Math.max(fitSize(picture, size).width, content.width, content.height * aspectRatio);
  const height = width / aspectRatio;
  const canvas = createSurfaceCanvas(spec, {
    orientation,
    scheme,
    symbolScale: Math.max(1, width / REFERENCE_WIDTH),
  });
  return {
    canvas,
    viewBox: {
      x: alignWindow(content.x + content.width / 2, width, size.width, canvas.padding),
      y: alignWindow(content.y + content.height / 2, height, size.height, canvas.padding),
      width,
      height,
    },
  };
}
