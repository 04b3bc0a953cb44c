import type { Diagram } from './diagram';

export const PASSING_DIAMOND: Diagram = {
  title: 'Passing diamond',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'passing'],
  description:
    'Pass and follow your pass. Check away from the cone before you receive, and take the ball on the back foot. Change direction every two minutes.',
  frames: [
    {
      cones: [
        [3, 0],
        [18, -21],
        [33, 0],
        [18, 21],
      ],
      home: { 1: [7, 0], 2: [18, -16], 3: [29, 0], 4: [18, 16], 5: [3, 5] },
      ball: [9, -2.5],
      arrows: [
        ['pass', [7, 0], [18, -16]],
        ['run', [7, 0], [8, -10], [13, -18]],
      ],
    },
    {
      home: { 1: [13, -18], 5: [7, 0] },
      ball: [20.5, -14],
      arrows: [
        ['pass', [18, -16], [29, 0]],
        ['pass', [29, 0], [18, 16]],
        ['run', [18, -16], [26, -13], [31, -6]],
      ],
    },
  ],
};

export const TWO_V_ONE_TO_GOAL: Diagram = {
  title: '2v1 to goal',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['attacking', 'finishing'],
  description:
    'Dribble at the defender until they commit, then pass into your partner’s run. If they cover the pass, go yourself. Eight seconds to score.',
  frames: [
    {
      cones: [
        [16, -16],
        [16, 16],
      ],
      home: { 9: [18, -9], 10: [18, 10] },
      away: { 4: [34, -2] },
      goalie: [50, 0],
      ball: [20.5, -8],
      arrows: [
        ['carry', [18, -9], [29, -8]],
        ['run', [18, 10], [28, 13], [38, 9]],
      ],
    },
    {
      home: { 9: [29, -8], 10: [38, 9] },
      away: { 4: [34, -6] },
      ball: [30.5, -5.5],
      arrows: [
        ['pass', [29, -8], [38, 9]],
        ['shot', [38, 9], [52, -2.5]],
      ],
    },
  ],
};

export const DRIBBLING_GATES: Diagram = {
  title: 'Dribbling gates',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'dribbling'],
  description:
    'A ball each. How many gates can you dribble through in a minute? Never the same gate twice in a row. Then beat your score with the other foot.',
  frames: [
    {
      zone: [
        [4, -22],
        [34, 22],
      ],
      cones: [
        [13, -16],
        [13, -9],
        [26, -4],
        [31, -4],
        [20, 10],
        [20, 17],
      ],
      home: { 7: [7, -15], 11: [8, 13] },
      ball: [9.5, -14],
      arrows: [
        ['carry', [7, -15], [20, -12], [28, -6], [29, 5]],
        ['run', [8, 13], [20, 13.5], [30, 17]],
      ],
    },
  ],
};

export const BUILD_UP: Diagram = {
  title: 'Playing out from the back',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['possession', 'goal kick'],
  description:
    'Centre-backs split to the corners of the box and the full-backs go high. When their striker presses one side, find the 6 behind them and switch.',
  frames: [
    {
      goalie: [48, 0],
      home: { 4: [42, -17], 5: [42, 17], 6: [28, 2], 2: [22, -28], 3: [22, 28] },
      away: { 9: [33, -5], 7: [22, -17], 11: [20, 14] },
      ball: [46, -2.5],
      arrows: [
        ['pass', [48, 0], [42, -17]],
        ['run', [33, -5], [38, -10]],
      ],
    },
    {
      away: { 9: [39, -10] },
      ball: [39.5, -16],
      arrows: [
        ['pass', [42, -17], [28, 2]],
        ['pass', [28, 2], [22, 28]],
      ],
    },
  ],
};

export const COMPACT_BLOCK: Diagram = {
  title: '4-4-2 compact block',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['defending', 'shape'],
  description:
    'Ten metres between the lines. Show them outside, then slide across together while the ball travels.',
  frames: [
    {
      goalie: [50, 0],
      home: {
        2: [35, -20],
        4: [36, -7],
        5: [36, 7],
        3: [35, 20],
        7: [24, -19],
        6: [25, -6],
        8: [25, 6],
        11: [24, 19],
        9: [14, -5],
        10: [14, 6],
      },
      away: { A: [4, 0], B: [12, -29] },
      ball: [5, -3],
      arrows: [
        ['pass', [4, 0], [12, -29]],
        ['run', [24, -19], [17, -26]],
        ['run', [25, -6], [23, -15]],
        ['run', [24, 19], [25, 11]],
      ],
    },
  ],
};
