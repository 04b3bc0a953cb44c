/*
 * The move that the demo video shows: a high press, a switch, an overlap and a goal. Times are in
 * seconds. Positions are in metres from the centre spot, with x toward the attacked goal, y away
 * from the camera and z up.
 */

export type Position = readonly [x: number, y: number, z?: number];
type Keyframe = readonly [time: number, x: number, y: number];

export const PLAY_DURATION_SECONDS = 28;

// prettier-ignore
export const ROUTES = {
  home2: [[0, 8, -24], [7, 19, -27], [15, 20, -20], [28, 30, -12]],
  home3: [[0, 6, 22], [12, 13, 25], [15.5, 20, 28], [18.3, 34, 29], [20, 42, 25], [22, 47, 19], [24, 48, 16], [28, 46, 9]],
  home4: [[0, 2, -8], [9, 9, -12], [18, 13, -3], [28, 21, 0]],
  home5: [[0, 2, 8], [9, 7, 4], [18, 14, 13], [28, 23, 12]],
  home6: [[0, 16, -1], [7, 19, -8], [10.2, 17, -6], [11.2, 18, -5], [18, 25, 5], [28, 37, 5]],
  home7: [[0, 29, -15], [4.2, 30, -18], [5.8, 30.5, -25], [7, 32, -27], [14, 33, -19], [20, 39, -12], [23.5, 46, -9], [28, 46, 3]],
  home8: [[0, 20, -10], [6.4, 24, -15], [7.7, 28.5, -16], [9, 28, -14], [16, 29, -6], [23, 35, -3], [28, 42, 4]],
  home9: [[0, 35, 3], [1.5, 36.5, 1], [3, 40, -3], [4.2, 41.5, -7.5], [7, 39, -13], [14, 37, -1], [20, 41, 3], [23, 48, 5.5], [28, 46.5, 6]],
  home10: [[0, 27, 2], [7, 29, -4], [12.3, 23, 6], [13.4, 24, 8], [19, 30, 6], [21.5, 35, 3], [23.3, 42, 2], [25, 44, 3.5], [28, 45, 7]],
  home11: [[0, 30, 16], [7, 32, 10], [12, 28, 22], [15, 28, 24], [18.3, 33, 20], [23, 39, 14], [28, 43.5, 8.5]],
  awayGoalie: [[0, 49.5, 0], [1, 49, -0.5], [7, 50, -3], [18, 50.5, 2], [22, 51.5, 3], [23.4, 51, 1.5], [24.2, 51, -0.5], [28, 51, -1]],
  away2: [[0, 34, 25], [10, 37, 16], [15, 35, 21], [18.3, 35.5, 19.5], [22, 45, 17], [28, 46, 15]],
  away3: [[0, 35, -25], [5.6, 35, -27], [6.8, 34.5, -26.5], [14, 38, -16], [23, 47.5, -7], [28, 48, -8]],
  away4: [[0, 43, 11], [10, 41, 6], [19, 42, 10], [23, 48.5, 8], [28, 49, 9]],
  away5: [[0, 43, -10], [2.5, 42.5, -12], [4.2, 41.5, -13], [14, 40, -4], [20, 43, 2], [23, 49, 3.8], [28, 49, 2]],
  away6: [[0, 31, -1], [5, 29, -7], [7.7, 27, -12], [11, 24, -7], [16, 30, 2], [23, 40, 8], [28, 41, 10]],
  away7: [[0, 17, 24], [12, 20, 15], [18, 26, 21], [23, 36, 21], [28, 38, 20]],
  away8: [[0, 24, 8], [9, 23, -1], [13, 26.5, 3], [19, 33, 13], [23, 41, 11], [28, 42, 13]],
  away9: [[0, 5, -3], [10, 12, -8], [20, 16, 1], [28, 19, 2]],
  away10: [[0, 17, -6], [8, 21, -18], [12, 20, -10], [23, 30, -5], [28, 32, -4]],
  away11: [[0, 13, -26], [7, 21, -29], [18, 25, -19], [28, 31, -16]],
} as const satisfies Record<string, readonly Keyframe[]>;

export type PlayerId = keyof typeof ROUTES;

/** The ball is with `holder` from `start` to `end`, then flies up to `passHeight` to the next. */
type Possession = [holder: PlayerId | Position, start: number, end: number, passHeight?: number];

const POSSESSIONS: readonly [Possession, ...Possession[]] = [
  ['awayGoalie', 0, 1],
  ['away5', 2.5, 4.2],
  ['away3', 5.6, 6.8],
  ['home8', 7.7, 9],
  ['home6', 10.2, 11.2],
  ['home10', 12.3, 13.4, 3],
  ['home11', 15, 18.3],
  ['home3', 20, 22, 0.4],
  ['home10', 23.3, 23.4, 0.9],
  [[54, -2.8], 24.1, PLAY_DURATION_SECONDS],
];

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getRoutePosition(route: readonly Keyframe[], time: number): Position {
  const from = route.findLast(([keyTime]) => keyTime <= time) ?? route[0];
  if (!from) throw new Error('A route needs at least one keyframe');
  const to = route.find(([keyTime]) => keyTime > from[0]) ?? from;
  const fraction = to === from ? 0 : (time - from[0]) / (to[0] - from[0]);
  return [interpolateValue(from[1], to[1], fraction), interpolateValue(from[2], to[2], fraction)];
}

/** The mean of `getPosition` over `time ± radiusSeconds`, which rounds off every turn. */
export function smoothPosition(
  getPosition: (time: number) => Position,
  time: number,
  radiusSeconds: number,
): Position {
  const sampleCount = 41;
  let [x, y] = [0, 0];
  for (let index = 0; index < sampleCount; index++) {
    const sample = getPosition(time + radiusSeconds * ((2 * index) / (sampleCount - 1) - 1));
    x += sample[0] / sampleCount;
    y += sample[1] / sampleCount;
  }
  return [x, y];
}

export function getPlayerPosition(id: PlayerId, time: number): Position {
  return smoothPosition((sampleTime) => getRoutePosition(ROUTES[id], sampleTime), time, 0.5);
}

function getHeldPosition(holder: PlayerId | Position, time: number): Position {
  if (typeof holder !== 'string') return holder;
  const [x, y] = getPlayerPosition(holder, time);
  return [x + (holder.startsWith('home') ? 0.6 : -0.6), y - 0.2];
}

export function getBallPosition(time: number): Position {
  const [holder, , end, passHeight = 0] =
    POSSESSIONS.findLast(([, start]) => start <= time) ?? POSSESSIONS[0];
  const next = POSSESSIONS.find(([, start]) => start > end);
  if (time <= end || !next) return getHeldPosition(holder, time);
  const [from, to] = [getHeldPosition(holder, end), getHeldPosition(next[0], next[1])];
  const fraction = (time - end) / (next[1] - end);
  const slowingFraction = fraction * (1.35 - 0.35 * fraction);
  return [
    interpolateValue(from[0], to[0], slowingFraction),
    interpolateValue(from[1], to[1], slowingFraction),
    4 * passHeight * fraction * (1 - fraction),
  ];
}
