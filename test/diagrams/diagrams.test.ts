import type { Shape } from '@/contracts/api.gen';
import { createFrameMotion, isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import { getArrowCurve } from '@/domain/drawing/animation/routes';
import { createSurfaceCanvas, projectPoint } from '@/domain/drawing/canvas';
import { getDistance } from '@/domain/drawing/geometry';
import { isBallArrow } from '@/domain/drawing/notation';
import { samplePolyline } from '@/domain/drawing/polyline';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';
import { PLAYER_RADIUS } from '@/domain/drawing/symbols/player';

import * as basketball from '../../dev/demo-data/drawings/basketball';
import * as hockey from '../../dev/demo-data/drawings/hockey';
import * as lacrosse from '../../dev/demo-data/drawings/lacrosse';
import * as publishedOtherSports from '../../dev/demo-data/drawings/published-other-sports';
import * as publishedSoccer from '../../dev/demo-data/drawings/published-soccer';
import * as soccer from '../../dev/demo-data/drawings/soccer';
import { STARTER_ITEMS } from '../../server/src/modules/starter-library/catalog';
import { compileDiagram } from '../../server/src/modules/starter-library/notation/compile-diagram';

const DEMO_MODULES = [basketball, hockey, lacrosse, soccer, publishedOtherSports, publishedSoccer];
const DIAGRAMS = [
  ...STARTER_ITEMS.filter((item) => item.kind !== 'plan'),
  ...DEMO_MODULES.flatMap((exports) => Object.values(exports)),
];
const SAMPLE_COUNT = 200;

test('no two starter or demo drawings have the same title', () => {
  const titles = DIAGRAMS.map(({ title }) => title.toLowerCase());
  expect(titles).toEqual([...new Set(titles)]);
});

describe.each(DIAGRAMS)('$title', (diagram) => {
  const canvas = createSurfaceCanvas(diagram, { orientation: 'upright', scheme: 'light' });
  // The appended frame has the positions at the end of the last frame's arrows.
  const { frames } = compileDiagram({ ...diagram, frames: [...diagram.frames, []] });
  const motions = frames.map(({ shapes }) => createFrameMotion(shapes, canvas));

  function samplePath(frameIndex: number, { id }: Shape) {
    const { duration, locators } = motions[frameIndex];
    return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
      locators.get(id)!((duration * index) / SAMPLE_COUNT),
    );
  }

  /** Every shape that matches `predicate`, by frame index and id. */
  function findShapes(predicate: (shape: Shape, frameIndex: number) => boolean) {
    return frames.flatMap(({ shapes }, frameIndex) =>
      shapes.filter((shape) => predicate(shape, frameIndex)).map(({ id }) => [frameIndex, id]),
    );
  }

  test('each marker ends a frame where the next frame has it', () => {
    const misplacedMarkers = findShapes((shape, frameIndex) => {
      if (frameIndex === 0 || !isMovingMarker(shape)) return false;
      const end = samplePath(frameIndex - 1, shape)[SAMPLE_COUNT];
      // A ball may settle on another side of its holder.
      const tolerance = shape.type === 'ball' ? BALL_HOLD_DISTANCE + 1 : 0.1;
      return getDistance(end, projectPoint(shape, canvas)) > tolerance;
    });
    expect(misplacedMarkers).toEqual([]);
  });

  test('a marker travels along each arrow', () => {
    const unusedArrows = findShapes((arrow, frameIndex) => {
      if (arrow.type !== 'arrow') return false;
      const curve = getArrowCurve(arrow, canvas);
      const midpoint = samplePolyline(curve, curve.length / 2);
      return !frames[frameIndex].shapes
        .filter(({ type }) => type === (isBallArrow(arrow) ? 'ball' : 'player'))
        .some((marker) =>
          samplePath(frameIndex, marker).some(
            (position) => getDistance(position, midpoint) < PLAYER_RADIUS / 2,
          ),
        );
    });
    expect(unusedArrows).toEqual([]);
  });

  test('no two players overlap', () => {
    const overlappingPlayers = findShapes((player, frameIndex) =>
      frames[frameIndex].shapes.some(
        (other) =>
          other !== player &&
          [player, other].every(({ type }) => type === 'player') &&
          getDistance(projectPoint(player, canvas), projectPoint(other, canvas)) <
            2 * PLAYER_RADIUS,
      ),
    );
    expect(overlappingPlayers).toEqual([]);
  });
});
