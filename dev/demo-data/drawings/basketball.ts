import type { DemoDrawing } from './diagram';

export const PICK_AND_ROLL: DemoDrawing = {
  title: 'High pick and roll',
  kind: 'system',
  sport: 'basketball',
  surface: 'half',
  tags: ['offense', 'screens'],
  description:
    'Wait for the screen and come off it shoulder to hip. If the big defender steps up, hit the roller; if the corner helps, kick it out.',
  home: { 1: [11, -3], 2: [36, 22], 3: [20, -18], 4: [36, -22], 5: [25, 9] },
  away: { X1: [16, -4], X5: [29, 6] },
  balls: ['1'],
  frames: [
    [
      ['screen', '5', [20, 5], [16, 0]],
      ['run', 'X5', [23, 5]],
    ],
    [
      ['carry', '1', [12, 5], [20, 14]],
      ['run', 'X5', [24, 13]],
    ],
    [
      ['run', '5', [24, -1], [31, 2]],
      ['pass', '1', [23, 7], '5'],
      ['shot', '5', [36.75, 0]],
    ],
  ],
};

export const THREE_PLAYER_WEAVE: DemoDrawing = {
  title: 'Three-player weave',
  kind: 'drill',
  sport: 'basketball',
  surface: 'full',
  tags: ['passing', 'conditioning'],
  description:
    'Pass and run behind the player you passed to. No dribbles, and the ball never touches the floor.',
  home: { 1: [-38, 0], 2: [-38, -17], 3: [-38, 17] },
  balls: ['1'],
  frames: [
    [
      ['run', '2', [-24, -6]],
      ['pass', '1', '2'],
      ['run', '1', [-31, -13], [-18, -18]],
      ['run', '3', [-22, 16]],
    ],
    [
      ['run', '3', [-6, 5]],
      ['pass', '2', '3'],
      ['run', '2', [-14, 10], [2, 18]],
      ['run', '1', [-2, -17]],
    ],
    [
      ['run', '1', [14, -5]],
      ['pass', '3', '1'],
      ['run', '3', [5, -11], [20, -18]],
      ['run', '2', [18, 17]],
    ],
    [
      ['run', '2', [31, 6]],
      ['pass', '1', '2'],
      ['shot', '2', [36.75, 0]],
    ],
  ],
};
