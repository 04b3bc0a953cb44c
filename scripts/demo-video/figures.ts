import type { Projector } from '../../dev/demo-data/video/camera';
import {
  getBallPosition,
  getPlayerPosition,
  ROUTES,
  type PlayerId,
  type Position,
} from '../../dev/demo-data/video/play';
import { drawLine, drawSphere, getNoise } from './svg';

/** Figures are enlarged, so that they are legible on a phone. */
const FIGURE_SCALE = 1.2;
const STRIDES_PER_SECOND = 1.45;
const SHADOW_COLOR = '#0b2a0a4d';
const SKIN_COLORS = ['#e3b48f', '#8a5a3c', '#c98f66', '#f0c8a8'];
const KITS = {
  home: { shirt: '#1d4ed8', shorts: '#f8fafc', socks: '#1e3a8a' },
  away: { shirt: '#dc2626', shorts: '#18181b', socks: '#dc2626' },
  goalie: { shirt: '#facc15', shorts: '#18181b', socks: '#facc15' },
};

/** Projects a position onto the ground plane, along the direction of the light. */
function createShadowProjector(project: Projector): Projector {
  return ([x, y, z = 0]) => project([x + z * 0.75, y + z * 0.3]);
}

function drawPlayer(project: Projector, id: PlayerId, seed: number, time: number): string {
  const [x, y] = getPlayerPosition(id, time);
  const [nextX, nextY] = getPlayerPosition(id, time + 0.1);
  const [ballX, ballY] = getBallPosition(time);
  const [velocityX, velocityY] = [(nextX - x) * 10, (nextY - y) * 10];
  // A slow player turns toward the ball.
  const ballDistance = Math.hypot(ballX - x, ballY - y) + 3;
  const heading = Math.atan2(
    velocityY + (ballY - y) / ballDistance,
    velocityX + (ballX - x) / ballDistance,
  );
  const speedFactor = Math.min(1, 0.15 + Math.hypot(velocityX, velocityY) / 4);
  const phase = 2 * Math.PI * (time * STRIDES_PER_SECOND + getNoise(seed));
  const locateJoint = (forward: number, left: number, height: number): Position => [
    x + FIGURE_SCALE * (forward * Math.cos(heading) - left * Math.sin(heading)),
    y + FIGURE_SCALE * (forward * Math.sin(heading) + left * Math.cos(heading)),
    FIGURE_SCALE * (height + 0.04 * speedFactor * Math.abs(Math.sin(phase))),
  ];

  const kit = id === 'awayGoalie' ? KITS.goalie : id.startsWith('home') ? KITS.home : KITS.away;
  const skin = SKIN_COLORS[seed % SKIN_COLORS.length] ?? 'tan';
  const lean = 0.16 * speedFactor;
  const createLimbs = (side: number): [Position, Position, string, number][] => {
    const swing = 0.8 * speedFactor * side * Math.sin(phase);
    const shinAngle = swing - speedFactor * (0.75 + 0.7 * side * Math.cos(phase));
    const [kneeForward, kneeHeight] = [0.45 * Math.sin(swing), 0.92 - 0.45 * Math.cos(swing)];
    const hip = locateJoint(0, 0.09 * side, 0.92);
    const hem = locateJoint(kneeForward / 2, 0.11 * side, (0.92 + kneeHeight) / 2);
    const knee = locateJoint(kneeForward, 0.12 * side, kneeHeight);
    const foot = locateJoint(
      kneeForward + 0.45 * Math.sin(shinAngle),
      0.13 * side,
      kneeHeight - 0.45 * Math.cos(shinAngle),
    );
    const shoulder = locateJoint(lean, 0.19 * side, 1.4);
    const elbow = locateJoint(lean - 0.35 * swing, 0.28 * side, 1.15);
    const hand = locateJoint(
      lean - 0.4 * swing + 0.22 * speedFactor,
      0.26 * side,
      0.92 + 0.2 * speedFactor,
    );
    return [
      [hem, knee, skin, 0.17],
      [knee, foot, kit.socks, 0.14],
      [foot, foot, '#111827', 0.17],
      [hip, hem, kit.shorts, 0.24],
      [elbow, hand, skin, 0.1],
      [shoulder, elbow, kit.shirt, 0.14],
    ];
  };
  const farSide = Math.cos(heading) > 0 ? 1 : -1;
  const parts: [Position, Position, string, number][] = [
    ...createLimbs(farSide),
    [locateJoint(0, 0, 1.08), locateJoint(lean, 0, 1.33), kit.shirt, 0.42],
    ...createLimbs(-farSide),
    [locateJoint(lean, 0, 1.69), locateJoint(lean - 0.1, 0, 1.64), '#2b1b12', 0.25],
    [locateJoint(lean + 0.05, 0, 1.62), locateJoint(lean + 0.05, 0, 1.64), skin, 0.2],
  ];
  const projectShadow = createShadowProjector(project);
  const shadow = parts.map(([from, to, , width]) =>
    drawLine(projectShadow, [from, to], '#0b2a0a', width * 0.6),
  );
  const body = parts.map(([from, to, color, width]) => drawLine(project, [from, to], color, width));
  return `<g opacity="0.3">${shadow.join('')}</g>${body.join('')}`;
}

function drawBall(project: Projector, time: number): string {
  const radius = 0.19;
  const [x, y, z = 0] = getBallPosition(time);
  const center: Position = [x, y, z + radius];
  return (
    drawSphere(createShadowProjector(project), center, radius * 0.8, SHADOW_COLOR) +
    drawSphere(project, center, radius, '#ffffff')
  );
}

export function drawFigures(project: Projector, time: number): string {
  const players = (Object.keys(ROUTES) as PlayerId[])
    .map((id, index) => ({
      y: getPlayerPosition(id, time)[1],
      svg: drawPlayer(project, id, index, time),
    }))
    .sort((first, second) => second.y - first.y);
  return players.map(({ svg }) => svg).join('') + drawBall(project, time);
}
