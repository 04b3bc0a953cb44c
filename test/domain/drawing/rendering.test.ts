import fc from 'fast-check';

import { createSurfaceCanvas, projectPoint, unprojectPoint } from '@/domain/drawing/canvas';
import { getLegendEntries } from '@/domain/drawing/legend';
import { serializeFrame } from '@/domain/drawing/svg-serializer';
import { layOutThumbnail } from '@/domain/drawing/thumbnail';

import {
  buildArrow,
  buildBall,
  buildPlayer,
  buildShape,
  framesArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  SQUARE_CANVAS,
  SURFACE_SPECS,
} from '../../support/shapes';

const specArbitrary = fc.constantFrom(...SURFACE_SPECS);
const canvasArbitrary = fc
  .tuple(specArbitrary, fc.constantFrom('upright', 'sideways'))
  .map(([spec, orientation]) => createSurfaceCanvas(spec, { orientation, scheme: 'light' }));

test('any shapes that the server accepts are drawn with finite numbers', () => {
  fc.assert(
    fc.property(framesArbitrary, canvasArbitrary, ([{ shapes }], canvas) => {
      expect(serializeFrame(shapes, canvas)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a point is the same after projecting it and back, in either orientation', () => {
  fc.assert(
    fc.property(pointArbitrary, canvasArbitrary, (point, canvas) => {
      expect(unprojectPoint(projectPoint(point, canvas), canvas)).toEqual(point);
    }),
    PROPERTY_OPTIONS,
  );
});

test('markup in a label is escaped in the SVG', () => {
  const note = buildShape('text', 0.5, 0.5, { label: '</text><b>"A&B"' });
  expect(serializeFrame([note], SQUARE_CANVAS)).toContain(
    '>&#60;/text&#62;&#60;b&#62;&#34;A&#38;B&#34;</text>',
  );
});

test.each([
  ['hockey', 'pass', 'run'],
  ['soccer', 'run', 'pass'],
] as const)('in %s a %s is dashed and a %s is not', (sport, dashedStyle, solidStyle) => {
  const [dashed, solid] = [dashedStyle, solidStyle].map((style) =>
    serializeFrame([buildArrow(style, [0.1, 0.1], [0.9, 0.9])], { ...SQUARE_CANVAS, sport }),
  );
  expect(dashed).toContain('stroke-dasharray');
  expect(solid).not.toContain('stroke-dasharray');
});

test('the legend lists the symbols in use once each, in the sport’s terms', () => {
  const frames = [
    { shapes: [buildArrow('run', [0, 0], [1, 1]), buildBall(0, 0)] },
    { shapes: [buildBall(1, 1), buildPlayer('a', 0, 0)] },
  ];
  expect(getLegendEntries(frames, 'hockey').map(({ name }) => name)).toEqual([
    'Skate',
    'Player',
    'Puck',
  ]);
});

test('a thumbnail shows every player', () => {
  fc.assert(
    fc.property(specArbitrary, fc.array(pointArbitrary, { minLength: 1 }), (spec, points) => {
      const { canvas, viewBox } = layOutThumbnail(
        spec,
        points.map(({ x, y }) => buildPlayer('a', x, y)),
        4 / 3,
        'light',
      );
      for (const { x, y } of points.map((point) => projectPoint(point, canvas))) {
        const margins = [
          x - viewBox.x,
          y - viewBox.y,
          viewBox.x + viewBox.width - x,
          viewBox.y + viewBox.height - y,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(-0.001);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
