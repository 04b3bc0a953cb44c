import type { Diagram } from './diagram';

export const RONDO: Diagram = {
  title: 'Rondo 5v2',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'possession'],
  description:
    'Two touches at most. Open your body before the ball arrives, and look for the pass that splits the defenders. Whoever loses the ball goes in the middle.',
  frames: [
    {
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
      home: { 4: [8, -6], 6: [22, -15], 10: [34, 0], 8: [25, 15], 7: [8, 8] },
      away: { A: [16, -4], B: [22, 5] },
      ball: [10.5, -8],
      arrows: [
        ['pass', [8, -6], [22, -15]],
        ['run', [16, -4], [19, -6], [21, -10]],
      ],
    },
    {
      away: { A: [21, -9], B: [19, 5] },
      ball: [24.5, -13],
      arrows: [
        ['pass', [22, -15], [34, 0]],
        ['run', [19, 5], [25, 5], [30, 3]],
      ],
    },
    {
      away: { A: [26, -7], B: [29, 6] },
      ball: [31, -0.5],
      arrows: [['pass', [34, 0], [8, -6]]],
      caption: ['Split them!', [39.5, 0]],
    },
  ],
};

export const OVERLAP_AND_CROSS: Diagram = {
  title: 'Overlap and cross',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['attacking', 'crossing', 'finishing'],
  description:
    'The winger drives inside to pull the full-back in, then releases the overlap. Near-post and far-post runs start when the crosser lifts her head.',
  frames: [
    {
      home: { 8: [14, -2], 7: [24, 22], 2: [12, 27], 9: [32, -4], 11: [27, -21] },
      away: { 3: [34, 21], 5: [39, 3] },
      goalie: [50, 0],
      ball: [16, 0.5],
      arrows: [
        ['pass', [14, -2], [24, 22]],
        ['run', [12, 27], [23, 31], [35, 29]],
        ['run', [27, -21], [31, -19], [35, -15]],
      ],
    },
    {
      home: { 2: [35, 29], 11: [35, -15] },
      ball: [26.5, 20],
      arrows: [
        ['carry', [24, 22], [27, 17], [30, 11]],
        ['run', [35, 29], [41, 28], [46, 25]],
        ['run', [34, 21], [35, 16]],
      ],
    },
    {
      home: { 7: [30, 11], 2: [46, 25] },
      away: { 3: [35, 16] },
      ball: [46, 22],
      arrows: [
        ['pass', [46, 25], [43.5, 16], [44, 6]],
        ['run', [32, -4], [39, -3], [44, 3]],
        ['run', [35, -15], [42, -13], [47, -7]],
        ['shot', [45, 5], [52, 2.5]],
      ],
    },
  ],
};

export const GIVE_AND_GO: Diagram = {
  title: 'Slalom, give and go, finish',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['finishing', 'dribbling'],
  description:
    'Small touches through the cones, a firm pass into the striker, then sprint for the return. Finish first time, low and across the keeper.',
  frames: [
    {
      home: { 10: [12, -14], 6: [7, -14], 9: [33, 8] },
      away: { 4: [35, -5] },
      goalie: [50, 0],
      coach: [20, 22],
      cones: [
        [17, -17],
        [21, -10],
        [25, -17],
      ],
      ball: [14.5, -12],
      arrows: [
        ['carry', [12, -14], [20, -14], [28, -12]],
        ['pass', [28.5, -10.5], [33, 8]],
      ],
    },
    {
      home: { 10: [28, -12] },
      ball: [34.5, 5.5],
      arrows: [
        ['run', [28, -12], [35, -14], [41, -10]],
        ['pass', [33, 8], [41, -7.5]],
        ['shot', [43, -9], [52, -3]],
      ],
    },
  ],
};

export const HIGH_PRESS: Diagram = {
  title: '4-3-3 high press',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['defending', 'pressing'],
  description:
    'The pass to a centre-back is our trigger. The 9 curves her run to shut the switch, and we win the ball against the touchline.',
  frames: [
    {
      home: {
        9: [32, -1],
        7: [28, 19],
        11: [28, -18],
        10: [20, 7],
        8: [17, -8],
        6: [9, 1],
        2: [8, 25],
      },
      away: { 4: [43, 14], 5: [43, -14], 3: [35, 29], 2: [35, -29], 6: [26, 4] },
      goalie: [49, 0],
      ball: [47.5, 2.8],
      arrows: [
        ['pass', [49, 0], [43, 14]],
        ['run', [32, -1], [39, 1], [42, 8]],
        ['run', [28, -18], [33, -14], [36, -8]],
      ],
    },
    {
      home: { 9: [42, 8], 11: [36, -8] },
      ball: [42, 17],
      zone: [
        [24, 21],
        [44, 34],
      ],
      arrows: [
        ['pass', [43, 14], [35, 29]],
        ['run', [28, 19], [32, 25]],
        ['run', [8, 25], [21, 29]],
        ['run', [20, 7], [25, 13]],
        ['run', [9, 1], [13, 14]],
      ],
      caption: ['Trap here', [48, 27]],
    },
  ],
};

export const NEAR_POST_CORNER: Diagram = {
  title: 'Near-post corner',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['set pieces', 'attacking'],
  description:
    'One arm up means near post. The 9 attacks the front of the six-yard box for a flick, and the 5 arrives late at the back.',
  frames: [
    {
      home: { 7: [53, 35], 9: [37, 3], 4: [37, -3], 5: [37, -9], 10: [30, 10], 6: [22, -2] },
      away: { 2: [49, 14], 4: [44, -1], 3: [44, -7] },
      goalie: [50.5, 0],
      ball: [51, 32.5],
      arrows: [
        ['pass', [53, 35], [46, 22], [46, 9]],
        ['run', [37, 3], [41, 7], [45, 7]],
        ['run', [37, -9], [42, -13], [49, -8]],
      ],
    },
  ],
};
