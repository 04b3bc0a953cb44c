import type { DemoDrawing } from './diagram';

export const CORNER_CYCLE: DemoDrawing = {
  title: 'Corner cycle and shoot',
  kind: 'drill',
  sport: 'hockey',
  surface: 'half',
  tags: ['cycling', 'shooting'],
  description:
    'F1 carries up the wall and leaves the puck for F2, then curls to the slot with the stick ready. Shoot without stopping the puck.',
  home: { F1: [88, -30], F2: [72, -12], D: [30, -24] },
  goalies: { G: [85, 0] },
  balls: ['F1'],
  frames: [
    [
      ['carry', 'F1', [76, -37], [60, -35]],
      ['run', 'F2', [82, -18], [85, -31]],
    ],
    [
      ['pass', 'F1', 'F2'],
      ['run', 'F1', [52, -20], [64, -3]],
    ],
    [
      ['pass', 'F2', 'F1'],
      ['shot', 'F1', [89, 3]],
    ],
  ],
};

export const FORECHECK: DemoDrawing = {
  title: '2-1-2 forecheck',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['forecheck'],
  description:
    'F1 gets on the puck carrier at once and F2 cuts off the pass behind the net. F3 stays high in the slot, ready to shoot or backcheck.',
  home: { F1: [66, -22], F2: [66, 16], F3: [46, 0], LD: [29, -18], RD: [29, 18] },
  away: { D1: [92, -22], D2: [93, 26], W: [62, -37] },
  goalies: { G: [85, 0] },
  balls: ['D1'],
  frames: [
    [
      ['run', 'F1', [84, -22]],
      ['run', 'F2', [80, 15]],
      ['run', 'LD', [36, -33]],
      ['run', 'F3', [54, -4]],
    ],
    [
      ['run', 'F2', [95, 12]],
      ['pass', 'D1', [97, -4], 'F2'],
      ['run', 'F3', [64, 2]],
    ],
    [
      ['pass', 'F2', 'F3'],
      ['shot', 'F3', [89, -3]],
    ],
  ],
};

export const DRIBBLE_HANDOFF: DemoDrawing = {
  title: 'Dribble hand-off',
  kind: 'drill',
  sport: 'basketball',
  surface: 'half',
  tags: ['shooting', 'spacing'],
  description:
    'Dribble at the wing’s defender. The wing sets up the cut, takes the ball at full speed and turns the corner.',
  home: { 1: [13, 0], 2: [29, 21], 3: [20, -19] },
  away: { X2: [29, 16] },
  balls: ['1'],
  frames: [
    [
      ['carry', '1', [19, 10]],
      ['run', '2', [23, 21], [16, 17]],
      ['run', 'X2', [23, 17]],
    ],
    [
      ['run', '2', [14, 11], [15, 4]],
      ['pass', '1', '2'],
    ],
    [
      ['carry', '2', [22, 1], [31, 3]],
      ['shot', '2', [36.75, 0]],
      ['run', '1', [30, 10]],
    ],
  ],
};

export const GROUND_BALL_TO_GOAL: DemoDrawing = {
  title: 'Ground ball to goal',
  kind: 'drill',
  sport: 'lacrosse',
  surface: 'half',
  tags: ['ground balls', 'shooting'],
  description:
    'Scoop through the ball, run to space and move it at once. The cutter shoots on the run.',
  home: { M1: [8, -10], M2: [14, 12] },
  away: { 1: [23, -8] },
  goalies: { G: [38.5, 0] },
  coach: [10, -24],
  balls: ['coach'],
  frames: [
    [
      ['run', 'M1', [19, -16]],
      ['pass', 'coach', 'M1'],
    ],
    [
      ['carry', 'M1', [25, -19], [32, -16]],
      ['run', 'M2', [23, 12], [30, 6]],
      ['pass', 'M1', 'M2'],
      ['shot', 'M2', [41.5, 0.5]],
    ],
  ],
};
