import type { DemoDrawing } from './diagram';

export const RONDO: DemoDrawing = {
  title: 'Rondo 5v2',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'possession'],
  description:
    'Two touches at most. Open your body before the ball arrives, and look for the pass that splits the defenders. Whoever loses the ball goes in the middle.',
  home: { 4: [8, -6], 6: [22, -15], 10: [34, 0], 8: [25, 15], 7: [8, 8] },
  away: { A: [15, -2], B: [20, 6] },
  zone: [
    [8, -15],
    [34, 15],
  ],
  cones: [
    [8, -15],
    [8, 15],
    [34, -15],
    [34, 15],
  ],
  balls: ['4'],
  frames: [
    [
      ['pass', '4', '6'],
      ['run', 'A', [20, -9]],
    ],
    [
      ['pass', '6', '10'],
      ['run', 'B', [29, 5]],
      ['run', 'A', [26, -7]],
    ],
    [
      ['pass', '10', '4'],
      ['note', 'Split them!', [40, 0]],
    ],
  ],
};

export const OVERLAP_AND_CROSS: DemoDrawing = {
  title: 'Overlap and cross',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['attacking', 'crossing', 'finishing'],
  description:
    'The winger drives inside to pull the full-back in, then releases the overlap. Near-post and far-post runs start when the crosser lifts her head.',
  home: { 8: [14, -2], 7: [24, 22], 2: [12, 27], 9: [32, -4], 11: [27, -21] },
  away: { 3: [34, 21], 5: [39, 3] },
  goalies: { G: [50, 0] },
  balls: ['8'],
  frames: [
    [
      ['pass', '8', '7'],
      ['run', '2', [19, 30], [27, 30]],
      ['run', '11', [35, -15]],
    ],
    [
      ['carry', '7', [29, 14]],
      ['run', '3', [34, 12]],
      ['run', '2', [37, 30], [45, 25]],
      ['pass', '7', '2'],
    ],
    [
      ['run', '9', [39, -2], [45, 5]],
      ['run', '11', [42, -13], [47, -7]],
      ['pass', '2', [44, 15], '9'],
      ['shot', '9', [53, 3]],
    ],
  ],
};

export const GIVE_AND_GO: DemoDrawing = {
  title: 'Slalom, give and go, finish',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['finishing', 'dribbling'],
  description:
    'Small touches through the cones, a firm pass into the striker, then sprint for the return. Finish first time, low and across the keeper.',
  home: { 10: [12, -14], 6: [7, -14], 9: [33, 8] },
  away: { 4: [35, -5] },
  goalies: { G: [50, 0] },
  coach: [20, 22],
  cones: [
    [17, -17],
    [21, -10],
    [25, -17],
  ],
  balls: ['10'],
  frames: [
    [
      ['carry', '10', [20, -14], [28, -12]],
      ['pass', '10', '9'],
    ],
    [
      ['run', '10', [35, -14], [42, -9]],
      ['pass', '9', [39, 0], '10'],
      ['shot', '10', [53, -3]],
    ],
  ],
};

export const HIGH_PRESS: DemoDrawing = {
  title: '4-3-3 high press',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['defending', 'pressing'],
  description:
    'The pass to a centre-back is our trigger. The 9 curves her run to shut the switch, and we win the ball against the touchline.',
  home: {
    9: [32, -1],
    7: [28, 19],
    11: [28, -18],
    10: [20, 7],
    8: [17, -8],
    6: [9, 1],
    2: [8, 25],
  },
  away: { RCB: [43, -14], LCB: [43, 14], LB: [35, 29], RB: [35, -29], DM: [26, 4] },
  goalies: { G: [49, 0] },
  zone: [
    [24, 21],
    [44, 34],
  ],
  balls: ['G'],
  frames: [
    [
      ['pass', 'G', 'LCB'],
      ['run', '9', [39, 1], [42, 8]],
      ['run', '11', [33, -14], [36, -8]],
    ],
    [
      ['pass', 'LCB', 'LB'],
      ['run', '7', [31, 25]],
      ['run', '2', [21, 29]],
      ['run', '10', [25, 12]],
      ['run', '6', [13, 14]],
      ['note', 'Trap here', [48, 27]],
    ],
  ],
};

export const NEAR_POST_CORNER: DemoDrawing = {
  title: 'Near-post corner',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['set pieces', 'attacking'],
  description:
    'One arm up means near post. The 9 attacks the front of the six-yard box for a flick, and the 5 arrives late at the back.',
  home: { 7: [53, 35], 9: [36, 3], 4: [36, -3], 5: [36, -9], 10: [30, 10], 6: [22, -2] },
  away: { X1: [51, 13], X2: [43, -1], X3: [43, -7] },
  goalies: { G: [51, 1] },
  balls: ['7'],
  frames: [
    [
      ['run', '9', [41, 7], [47, 7]],
      ['pass', '7', [46, 21], '9'],
      ['run', '5', [41, -13]],
    ],
    [
      ['run', '5', [48, -7]],
      ['pass', '9', '5'],
      ['shot', '5', [53, -3]],
    ],
  ],
};
