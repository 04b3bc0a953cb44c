import type { Diagram } from './diagram';

export const CORNER_CYCLE: Diagram = {
  title: 'Corner cycle and shoot',
  kind: 'drill',
  sport: 'hockey',
  surface: 'half',
  tags: ['cycling', 'shooting'],
  description:
    'F1 carries up the wall and leaves the puck for F2, then curls to the slot with the stick ready. Shoot without stopping the puck.',
  frames: [
    {
      goalie: [85, 0],
      home: { F1: [88, -30], F2: [74, -12], D: [30, -24] },
      ball: [84, -33],
      arrows: [
        ['carry', [88, -30], [76, -37], [60, -35]],
        ['run', [74, -12], [84, -20], [84, -33]],
      ],
    },
    {
      home: { F1: [60, -35], F2: [84, -33] },
      ball: [64, -36],
      arrows: [
        ['pass', [60, -35], [84, -33]],
        ['run', [60, -35], [52, -20], [64, -3]],
      ],
    },
    {
      home: { F1: [64, -3] },
      ball: [81, -30],
      arrows: [
        ['pass', [84, -33], [64, -3]],
        ['shot', [64, -3], [88, 2]],
      ],
    },
  ],
};

export const FORECHECK: Diagram = {
  title: '1-2-2 forecheck',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['forecheck'],
  description:
    'F1 angles the puck carrier to the wall. F2 seals the boards, F3 takes the middle, and both defenders hold the blue line.',
  frames: [
    {
      goalie: [85, 0],
      home: { F1: [68, 4], F2: [52, -20], F3: [52, 20], LD: [29, -18], RD: [29, 18] },
      away: { D: [94, -12], W: [64, -36] },
      ball: [93, -16.5],
      arrows: [
        ['run', [68, 4], [78, -10], [81, -24]],
        ['run', [52, -20], [57, -33]],
        ['run', [52, 20], [56, 0]],
      ],
    },
  ],
};

export const DRIVE_AND_KICK: Diagram = {
  title: 'Drive and kick',
  kind: 'drill',
  sport: 'basketball',
  surface: 'half',
  tags: ['shooting', 'spacing'],
  description:
    'Get two feet in the paint before you pass. The wing drifts to the corner with hands ready.',
  frames: [
    {
      home: { 1: [12, 0], 2: [20, 19], 3: [20, -19] },
      away: { 2: [26, 13] },
      ball: [13.5, 2],
      arrows: [
        ['carry', [12, 0], [28, 3]],
        ['run', [20, 19], [28, 22], [36, 22]],
      ],
    },
    {
      home: { 1: [28, 3], 2: [36, 22] },
      away: { 2: [32, 6] },
      ball: [28, 5.5],
      arrows: [
        ['pass', [28, 3], [36, 22]],
        ['shot', [36, 22], [37, 1]],
      ],
    },
  ],
};

export const GROUND_BALL_TO_GOAL: Diagram = {
  title: 'Ground ball to goal',
  kind: 'drill',
  sport: 'lacrosse',
  surface: 'half',
  tags: ['ground balls', 'shooting'],
  description:
    'Scoop through the ball, run to space and move it at once. The cutter shoots on the run.',
  frames: [
    {
      goalie: [39, 0],
      coach: [12, -22],
      home: { M1: [18, -14], M2: [16, 12] },
      away: { 1: [23, -8] },
      ball: [20, -16],
      arrows: [
        ['carry', [18, -14], [25, -19], [32, -16]],
        ['run', [16, 12], [23, 12], [30, 6]],
        ['pass', [32, -16], [30, 6]],
        ['shot', [30, 6], [40, 1]],
      ],
    },
  ],
};
