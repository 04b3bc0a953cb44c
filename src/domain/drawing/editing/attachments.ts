import type { Point, Shape } from '@/contracts/api.gen';
import { LINK_RADIUS } from '@/domain/drawing/animation/routes';
import { normalizePoint, projectPoint, type Projection } from '@/domain/drawing/canvas';
import {
  findNearest,
  getDistance,
  interpolateVector,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { isBallArrow } from '@/domain/drawing/notation';

const NO_OFFSET: Vector = { x: 0, y: 0 };

export function isSamePosition(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

function bendArrow(arrow: Shape, points: Point[], startOffset: Vector, endOffset: Vector): Shape {
  const bentPoints = points.map((point, index) => {
    const fraction = index / Math.max(1, points.length - 1);
    return normalizePoint(
      translateVector(point, interpolateVector(startOffset, endOffset, fraction)),
    );
  });
  return { ...arrow, ...bentPoints[0], points: bentPoints };
}

/**
 * Completes the edit of a frame from `shapesBeforeEdit` to `shapesAfterEdit`: a player who moved
 * keeps their ball, the arrows that start on them and the passes that end on them. Other shapes
 * keep their identity.
 */
export function moveAttachments(
  shapesBeforeEdit: readonly Shape[],
  shapesAfterEdit: readonly Shape[],
  projection: Projection,
): Shape[] {
  const players = shapesBeforeEdit.filter(({ type }) => type === 'player');
  const measureDistance = (first: Point, second: Point): number =>
    getDistance(projectPoint(first, projection), projectPoint(second, projection));

  function findPlayerAt(point: Point): Shape | undefined {
    const nearest = findNearest(players, (player) => measureDistance(player, point));
    return nearest && measureDistance(nearest, point) <= LINK_RADIUS ? nearest : undefined;
  }

  function getOffset(player: Shape | undefined): Vector {
    const movedPlayer = shapesAfterEdit.find(({ id }) => id === player?.id);
    return player && movedPlayer && !isSamePosition(player, movedPlayer)
      ? subtractVectors(movedPlayer, player)
      : NO_OFFSET;
  }

  function moveBall(ball: Shape): Shape {
    const holder = findPlayerAt(ball);
    const offset = getOffset(holder);
    if (!holder || offset === NO_OFFSET) return ball;
    // A player takes one ball from a pile.
    const balls = shapesBeforeEdit.filter(({ type }) => type === 'ball');
    const isHeld = findNearest(balls, (other) => measureDistance(holder, other)) === ball;
    return isHeld ? { ...ball, ...normalizePoint(translateVector(ball, offset)) } : ball;
  }

  function moveArrow(arrow: Shape): Shape {
    const { points = [] } = arrow;
    const startOffset = getOffset(findPlayerAt(arrow));
    const endOffset = isBallArrow(arrow)
      ? getOffset(findPlayerAt(points.at(-1) ?? arrow))
      : NO_OFFSET;
    if (startOffset === NO_OFFSET && endOffset === NO_OFFSET) return arrow;
    return bendArrow(arrow, points, startOffset, endOffset);
  }

  const previousShapes = new Set(shapesBeforeEdit);
  return shapesAfterEdit.map((shape) => {
    if (!previousShapes.has(shape)) return shape;
    if (shape.type === 'ball') return moveBall(shape);
    return shape.type === 'arrow' ? moveArrow(shape) : shape;
  });
}
