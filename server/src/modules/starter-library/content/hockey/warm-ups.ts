import type { StarterDrawing } from '../../starter-item.js';

export const CIRCLE_CROSSOVERS: StarterDrawing = {
  key: 'hockey-circle-crossovers',
  title: 'Circle crossovers and a shot',
  kind: 'drill',
  sport: 'hockey',
  level: 'youth',
  tags: ['warm-up', 'skating', 'puck control'],
  purpose: 'Crossovers in both directions with a puck, and a shot to finish.',
  setUp: 'One line in a corner with the pucks, and a goalie. 4 to 10 skaters.',
  procedure:
    'Carry the puck around the top of the near circle, cut through the slot, then go around the far circle the other way. Come off the top and shoot. The next skater leaves when the first crosses the slot. Change corners after three turns each.',
  coachingPoints: [
    'Bend the knees and push with both the inside and the outside edge.',
    'Keep the shoulders level and look through the turn.',
    'Shoot in stride, with no glide first.',
  ],
  surface: 'half',
  home: { 1: [86, -31] },
  goalies: { G: [85, 0] },
  queue: [
    [92, -26],
    [95, -19],
  ],
  balls: ['1'],
  frames: [
    [
      [
        'carry',
        '1',
        [71, -38],
        [57, -32],
        [54, -18],
        [63, -5],
        [76, 8],
        [82, 22],
        [73, 36],
        [59, 34],
        [53, 22],
      ],
    ],
    [
      ['carry', '1', [54, 11], [62, 5]],
      ['shot', '1', [89, -3]],
    ],
  ],
};

export const HORSESHOE: StarterDrawing = {
  key: 'hockey-horseshoe',
  title: 'Horseshoe passing',
  kind: 'drill',
  sport: 'hockey',
  level: 'club',
  tags: ['warm-up', 'passing', 'shooting'],
  purpose: 'Gets feet, hands and goalie going with a long pass taken at speed.',
  setUp:
    'A line with pucks in each corner of one end, and two cones inside the blue line. 6 to 16 skaters and a goalie.',
  procedure:
    '1 skates up the wall without a puck, turns around the cone and takes a pass from 2. 1 shoots from the top of the circles. 2 leaves right after passing and gets a puck from the other corner. Shooters join the opposite line.',
  coachingPoints: [
    'Open up to the passer, with the blade on the ice as a target.',
    'Pass flat and ahead of the skater.',
    'Keep the first shots low and on the pads.',
  ],
  surface: 'half',
  home: { 1: [84, -32], 2: [84, 32], 3: [91, -27] },
  goalies: { G: [85, 0] },
  queue: [
    [95, -20],
    [91, 27],
    [95, 20],
  ],
  cones: [
    [33, -18],
    [33, 18],
  ],
  balls: ['2', '3'],
  frames: [
    [
      ['run', '1', [58, -36], [34, -29], [25, -17], [30, -5]],
      ['pass', '2', '1'],
    ],
    [
      ['carry', '1', [40, 2], [54, 4]],
      ['shot', '1', [89, 3]],
      ['run', '2', [60, 37], [36, 30], [26, 21]],
    ],
    [
      ['run', '2', [26, 10], [33, 2]],
      ['pass', '3', '2'],
      ['run', '1', [68, 14], [82, 30]],
    ],
  ],
};
