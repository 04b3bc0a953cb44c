import type { Projector } from '../../dev/demo-data/video/camera';
import type { Position } from '../../dev/demo-data/video/play';
import { drawLine, drawPolygon, drawSequence, drawSphere, getNoise } from './svg';

const GOAL_LINE_X = 52.5;
const TOUCHLINE_Y = 34;
const FENCE = { x: 59, y: 39 };
const LINE_COLOR = '#eef5e8d9';
const BOARD_COLORS = ['#14284b', '#e9ecef', '#b3261e', '#14284b', '#f2b705'];
const COAT_COLORS = ['#2c4a96', '#a3aab4', '#20293a', '#7a3034', '#94803f', '#3f4b60', '#2c4a96'];

function createRectangle(fromX: number, toX: number, fromY: number, toY: number): Position[] {
  return [
    [fromX, fromY],
    [toX, fromY],
    [toX, toY],
    [fromX, toY],
  ];
}

function drawGrass(project: Projector): string {
  const stripes = drawSequence(7, (index) =>
    drawPolygon(
      project,
      createRectangle(index * 10.5 - 15.75, index * 10.5 - 10.5, -42, FENCE.y),
      '#5c9c42',
    ),
  );
  const crossStripes = drawSequence(6, (index) =>
    drawPolygon(
      project,
      createRectangle(-16, FENCE.x, index * 13.6 - 40.8, index * 13.6 - 34),
      '#0000000a',
    ),
  );
  const wornPatches = drawSequence(260, (index) => {
    const { x, y, scale } = project([getNoise(index) * 58, getNoise(index + 500) * 72 - 36]);
    const radius = (0.3 + getNoise(index + 900) * 1.1) * scale;
    const fill = index % 2 ? '#c9c06a10' : '#12380c0e';
    return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * 0.3}" fill="${fill}"/>`;
  });
  return stripes + crossStripes + wornPatches;
}

function drawMarkings(project: Projector): string {
  const drawMarking = (positions: Position[]): string =>
    positions
      .map((position, index) =>
        drawLine(project, [position, positions[index + 1] ?? position], LINE_COLOR, 0.085),
      )
      .join('');
  const drawBox = (depth: number, halfWidth: number): string =>
    drawMarking(createRectangle(GOAL_LINE_X, GOAL_LINE_X - depth, -halfWidth, halfWidth));
  const drawArc = (centerX: number, halfAngle: number): string =>
    drawMarking(
      Array.from({ length: 33 }, (_, index) => {
        const angle = halfAngle * (index / 16 - 1);
        return [centerX - 9.15 * Math.cos(angle), 9.15 * Math.sin(angle)];
      }),
    );
  return [
    drawMarking(createRectangle(-16, GOAL_LINE_X, -TOUCHLINE_Y, TOUCHLINE_Y)),
    drawMarking([
      [0, -TOUCHLINE_Y],
      [0, TOUCHLINE_Y],
    ]),
    drawBox(16.5, 20.16),
    drawBox(5.5, 9.16),
    drawArc(0, Math.PI),
    drawArc(41.5, Math.acos(5.5 / 9.15)),
    drawMarking([
      [41.4, 0],
      [41.6, 0],
    ]),
    drawLine(
      project,
      [
        [GOAL_LINE_X, TOUCHLINE_Y],
        [GOAL_LINE_X, TOUCHLINE_Y, 1.6],
      ],
      '#fde047',
      0.08,
    ),
  ].join('');
}

/** A terrace of spectators behind boards. `getPosition` maps its coordinates to the pitch. */
function drawStand(
  project: Projector,
  getPosition: (alongMetres: number, depthMetres: number, height: number) => Position,
): string {
  const drawWall = (
    from: number,
    to: number,
    depthMetres: number,
    height: number,
    fill: string,
  ): string =>
    drawPolygon(
      project,
      [
        getPosition(from, depthMetres, 0),
        getPosition(to, depthMetres, 0),
        getPosition(to, depthMetres, height),
        getPosition(from, depthMetres, height),
      ],
      fill,
    );
  const rowCount = 12;
  const rows = drawSequence(rowCount, (index) => {
    const row = rowCount - index;
    const [back, height] = [1 + row * 0.7, row * 0.5];
    const spectators = drawSequence(95, (seat) => {
      const seed = row * 131 + seat;
      if (getNoise(seed) > 0.5) return '';
      const alongMetres = seat * 0.8 + getNoise(seed + 7) * 0.3;
      const coat = COAT_COLORS[Math.floor(getNoise(seed + 3) * COAT_COLORS.length)] ?? 'gray';
      return (
        drawLine(
          project,
          [getPosition(alongMetres, back, height), getPosition(alongMetres, back, height + 0.4)],
          coat,
          0.48,
        ) +
        drawSphere(
          project,
          getPosition(alongMetres, back, height + 0.76),
          0.14,
          seat % 3 ? '#b08d75' : '#7a4f35',
        )
      );
    });
    return spectators + drawWall(-12, 76, back, height, row % 2 ? '#5b6470' : '#535b67');
  });
  const boards = drawSequence(13, (index) =>
    drawWall(index * 6, index * 6 + 6, 0, 1, BOARD_COLORS[index % BOARD_COLORS.length] ?? 'gray'),
  );
  return (
    drawWall(-12, 76, 9.5, 20, '#2b323d') + rows + drawWall(-2, 76, 0.2, 1.2, '#39414d') + boards
  );
}

export function drawGround(project: Projector): string {
  return [
    '<rect width="100%" height="100%" fill="#518f39"/>',
    drawGrass(project),
    drawMarkings(project),
    drawStand(project, (alongMetres, depthMetres, height) => [
      FENCE.x + depthMetres,
      FENCE.y - alongMetres,
      height,
    ]),
    drawStand(project, (alongMetres, depthMetres, height) => [
      FENCE.x - alongMetres,
      FENCE.y + depthMetres,
      height,
    ]),
  ].join('');
}

export function drawGoal(project: Projector): string {
  const [halfWidth, height, backX] = [3.66, 2.44, GOAL_LINE_X + 2];
  const drawThread = (...positions: [Position, ...Position[]]): string =>
    drawLine(project, positions, '#ffffff70', 0.025);
  const net =
    drawSequence(21, (index) => {
      const y = halfWidth * (index / 10 - 1);
      return drawThread([GOAL_LINE_X, y, height], [backX, y, height], [backX, y]);
    }) +
    drawSequence(9, (index) => {
      const [x, z] = [GOAL_LINE_X + index / 4, (height * index) / 8];
      return (
        drawThread(
          [GOAL_LINE_X, -halfWidth, z],
          [backX, -halfWidth, z],
          [backX, halfWidth, z],
          [GOAL_LINE_X, halfWidth, z],
        ) +
        drawThread([x, -halfWidth], [x, -halfWidth, height], [x, halfWidth, height], [x, halfWidth])
      );
    });
  const frame = drawLine(
    project,
    [
      [GOAL_LINE_X, -halfWidth],
      [GOAL_LINE_X, -halfWidth, height],
      [GOAL_LINE_X, halfWidth, height],
      [GOAL_LINE_X, halfWidth],
    ],
    '#ffffff',
    0.14,
  );
  return net + frame;
}
