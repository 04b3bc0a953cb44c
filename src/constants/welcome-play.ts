import type { Shape } from '@/contracts/api.gen';

function createPlayer(style: Shape['style'], label: string, x: number, y: number): Shape {
  return { id: `${style}-${x}-${y}`, type: 'player', style, label, x, y };
}

function createArrow(style: Shape['style'], ...path: [number, number][]): Shape {
  const points = path.map(([x, y]) => ({ x, y }));
  return { id: `${style}-${path.join()}`, type: 'arrow', style, x: 0, y: 0, ...points[0], points };
}

/** An overlap and a cut-back on a full soccer pitch, drawn on the sign-in screen. */
export const WELCOME_PLAY: readonly Shape[] = [
  createArrow('carry', [0.2, 0.62], [0.38, 0.42]),
  createArrow('pass', [0.39, 0.4], [0.7, 0.17]),
  createArrow('run', [0.3, 0.2], [0.48, 0.11], [0.68, 0.13]),
  createArrow('pass', [0.73, 0.17], [0.77, 0.47]),
  createArrow('run', [0.6, 0.7], [0.7, 0.66], [0.765, 0.54]),
  createArrow('shot', [0.79, 0.5], [0.94, 0.485]),
  createPlayer('home', '8', 0.2, 0.62),
  createPlayer('home', '3', 0.3, 0.2),
  createPlayer('home', '9', 0.6, 0.7),
  createPlayer('away', 'X', 0.64, 0.38),
  createPlayer('away', 'X', 0.85, 0.68),
  createPlayer('away', 'X', 0.83, 0.27),
];
