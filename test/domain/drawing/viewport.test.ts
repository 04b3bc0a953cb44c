import { createSurfaceCanvas, projectPoint } from '@/domain/drawing/canvas';
import { getDistance } from '@/domain/drawing/geometry';
import { getSurfaceExtent } from '@/domain/drawing/surface';
import { PLAYER_RADIUS } from '@/domain/drawing/symbols/player';
import {
  FITTED_VIEWPORT,
  getViewBox,
  locateTouch,
  panViewport,
  zoomViewport,
} from '@/domain/drawing/viewport';

const CANVAS = { width: 400, height: 400 };
const CONTAINER = { width: 200, height: 200 };

test('zooming keeps the canvas position under the focal point', () => {
  const focalPoint = { x: 60, y: 130 };
  const viewport = zoomViewport(CANVAS, CONTAINER, FITTED_VIEWPORT, 3, focalPoint);
  const position = locateTouch(focalPoint, getViewBox(CANVAS, CONTAINER, viewport), CONTAINER);
  expect(getDistance(position, { x: 120, y: 260 })).toBeCloseTo(0);
});

test.each([
  [0.1, 1],
  [1.5, 3],
  [10, 4],
])('the factor %d changes zoom 2 to %d', (factor, expectedZoom) => {
  expect(zoomViewport(CANVAS, CONTAINER, { zoom: 2 }, factor, { x: 0, y: 0 }).zoom).toBe(
    expectedZoom,
  );
});

test('panning moves the canvas by the offset', () => {
  const viewport = panViewport(CANVAS, CONTAINER, { zoom: 2 }, { x: 30, y: -20 });
  expect(getViewBox(CANVAS, CONTAINER, viewport)).toMatchObject({ x: 70, y: 120 });
});

test('panning back from beyond the edge moves the canvas immediately', () => {
  const atEdge = panViewport(CANVAS, CONTAINER, { zoom: 2 }, { x: 500, y: 0 });
  const viewport = panViewport(CANVAS, CONTAINER, atEdge, { x: -10, y: 0 });
  expect(getViewBox(CANVAS, CONTAINER, viewport).x).toBe(10);
});

test.each(['hockey', 'soccer', 'basketball', 'lacrosse'] as const)(
  'the view of a half %s surface contains a player on the centre line',
  (sport) => {
    const spec = { sport, surface: 'half' } as const;
    const canvas = createSurfaceCanvas(spec, { orientation: 'sideways', scheme: 'light' });
    const extent = getSurfaceExtent(spec);
    const center = projectPoint({ x: -extent.x / extent.width, y: 0.5 }, canvas);

    expect(getViewBox(canvas, canvas).x).toBeLessThan(center.x - PLAYER_RADIUS);
  },
);
