import type { Diagram } from './diagram';

export const PICK_AND_ROLL: Diagram = {
  title: 'High pick and roll',
  kind: 'system',
  sport: 'basketball',
  surface: 'half',
  tags: ['offense', 'screens'],
  description:
    'Wait for the screen and come off it shoulder to hip. If the big defender steps up, hit the roller; if the corner helps, kick it out.',
  frames: [
    {
      home: { 1: [11, -3], 2: [36, 22], 3: [20, -18], 4: [36, -22], 5: [25, 8] },
      away: { 1: [15.5, -3], 5: [29, 5] },
      ball: [11, -0.5],
      arrows: [
        ['screen', [25, 8], [20, 5], [16, 0.5]],
        ['carry', [11, -3], [13, 7], [22, 14]],
      ],
    },
    {
      home: { 1: [22, 14], 5: [17, 1] },
      away: { 1: [16, 7], 5: [26, 11] },
      ball: [24, 15.5],
      arrows: [
        ['run', [17, 1], [25, -2], [33, 0]],
        ['pass', [22, 14], [24, 6], [32, 2]],
      ],
    },
  ],
};

export const THREE_PLAYER_WEAVE: Diagram = {
  title: 'Three-player weave',
  kind: 'drill',
  sport: 'basketball',
  surface: 'full',
  tags: ['passing', 'conditioning'],
  description:
    'Pass and run behind the player you passed to. No dribbles, and the ball never touches the floor.',
  frames: [
    {
      home: { 1: [-36, 0], 2: [-36, -17], 3: [-36, 17] },
      ball: [-33, -1.5],
      arrows: [
        ['pass', [-36, 0], [-24, -9]],
        ['pass', [-19, -6], [-9, -1]],
        ['run', [-36, -17], [-22, -10], [-8, 12], [8, 17]],
        ['run', [-36, 17], [-18, 12], [0, -12], [16, -17]],
        ['carry', [18, -16], [28, -11], [34, -3]],
      ],
    },
  ],
};
