import {
  DRAWING_PALETTES,
  VIDEO_SYMBOLS,
  type PaletteScheme,
  type SymbolPalette,
} from '@/constants/drawing-palettes';
import type { Point, Shape, Sport } from '@/contracts/api.gen';
import type { Size, Vector } from '@/domain/drawing/geometry';
import { getSurfaceDefinition, getSurfaceExtent, type SurfaceSpec } from '@/domain/drawing/surface';
import { createPath, traceBox, type PathElement } from '@/domain/drawing/svg-elements';
import { clamp } from '@/domain/math';
import type { PaddedSize } from '@/domain/drawing/viewport';

/** `upright` puts the length on the vertical axis, with `x` = 1 at the top. */
export type Orientation = 'upright' | 'sideways';

interface SurfaceLayer {
  /** SVG transform from the surface's unit to canvas units. */
  transform: string;
  elements: PathElement[];
}

/** The space that shapes are drawn in: a playing surface or a video picture, in canvas units. */
export interface Canvas extends PaddedSize {
  sport: Sport;
  orientation: Orientation;
  palette: SymbolPalette;
  /** Multiplies the size of markers, strokes and text. */
  symbolScale: number;
  /** Absent over a video picture. */
  surfaceLayer?: SurfaceLayer;
}

interface SurfaceCanvasOptions {
  orientation: Orientation;
  scheme: PaletteScheme;
  symbolScale?: number;
}

/** Every canvas has the same area, so symbols look equally large on every surface. */
const CANVAS_AREA = 400 * 400;
const MARKING_WIDTH = 1.3;
/** The room that a player on the centre line of a half surface needs, outline and shadow included. */
const MIN_HALF_MARGIN = 16;
const COORDINATE_PRECISION = 10_000;

function getCanvasSize(aspectRatio: number): Size {
  return {
    width: Math.sqrt(CANVAS_AREA * aspectRatio),
    height: Math.sqrt(CANVAS_AREA / aspectRatio),
  };
}

export function getSurfaceCanvasSize(spec: SurfaceSpec, orientation: Orientation): Size {
  const { width, height } = getSurfaceExtent(spec);
  return getCanvasSize(orientation === 'upright' ? height / width : width / height);
}

/** Upright in portrait. In landscape, whichever orientation is wider than it is tall. */
export function selectOrientation(spec: SurfaceSpec, isLandscape: boolean): Orientation {
  const { width, height } = getSurfaceExtent(spec);
  return isLandscape && width > height ? 'sideways' : 'upright';
}

export function createSurfaceCanvas(
  spec: SurfaceSpec,
  { orientation, scheme, symbolScale = 1 }: SurfaceCanvasOptions,
): Canvas {
  const { surface, symbols } = DRAWING_PALETTES[spec.sport][scheme];
  const { length, margin, createMarkings } = getSurfaceDefinition(spec);
  const extent = getSurfaceExtent(spec);
  const size = getSurfaceCanvasSize(spec, orientation);
  const scale = Math.sqrt(CANVAS_AREA / (extent.width * extent.height));
  const padding = spec.surface === 'half' ? Math.max(0, MIN_HALF_MARGIN - margin * scale) : 0;
  const rotation = orientation === 'upright' ? `translate(0 ${size.height}) rotate(-90) ` : '';
  return {
    ...size,
    padding,
    sport: spec.sport,
    orientation,
    palette: symbols,
    symbolScale,
    surfaceLayer: {
      transform: `${rotation}scale(${scale}) translate(${-extent.x} ${-extent.y})`,
      elements: [
        // Oversized, so that a view box of another aspect ratio is still filled.
        createPath(traceBox(-2 * length, -2 * length, 2 * length, 2 * length), {
          fill: surface.surround,
        }),
        ...createMarkings(surface, (MARKING_WIDTH * symbolScale) / scale),
        // Fades the half that is not in use, where the view box reaches beyond the canvas.
        createPath(traceBox(-length, -length, extent.x - padding / scale, length), {
          fill: surface.surround,
          fillOpacity: 0.7,
        }),
      ],
    },
  };
}

/** Canvas over a video picture whose width divided by its height is `aspectRatio`. */
export function createPictureCanvas(sport: Sport, aspectRatio: number): Canvas {
  return {
    ...getCanvasSize(aspectRatio),
    sport,
    orientation: 'sideways',
    palette: VIDEO_SYMBOLS,
    symbolScale: 1.6,
  };
}

/** Clamps to 0–1 and rounds to a precision finer than a pixel, which keeps drawings small. */
export function normalizePoint({ x, y }: Vector): Point {
  const normalizeCoordinate = (value: number): number =>
    Math.round(clamp(value, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return { x: normalizeCoordinate(x), y: normalizeCoordinate(y) };
}

export type Projection = Pick<Canvas, 'width' | 'height' | 'orientation'>;

export function projectPoint({ x, y }: Point, { width, height, orientation }: Projection): Vector {
  return orientation === 'upright'
    ? { x: y * width, y: (1 - x) * height }
    : { x: x * width, y: y * height };
}

export function unprojectPoint(
  { x, y }: Vector,
  { width, height, orientation }: Projection,
): Point {
  return normalizePoint(
    orientation === 'upright'
      ? { x: 1 - y / height, y: x / width }
      : { x: x / width, y: y / height },
  );
}

/** A shape's `points` in canvas units, or its position when it has none. */
export function projectShapePoints(shape: Shape, canvas: Projection): Vector[] {
  return (shape.points?.length ? shape.points : [shape]).map((point) =>
    projectPoint(point, canvas),
  );
}

/** Converts a displacement in canvas units to one in 0–1 coordinates. */
export function unprojectOffset(
  { x, y }: Vector,
  { width, height, orientation }: Projection,
): Vector {
  return orientation === 'upright'
    ? { x: -y / height, y: x / width }
    : { x: x / width, y: y / height };
}
