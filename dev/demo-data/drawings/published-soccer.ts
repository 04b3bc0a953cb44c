import type { DemoDrawing } from './diagram';

export const PASSING_DIAMOND: DemoDrawing = {
  title: 'Passing diamond',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'passing'],
  description:
    'Pass and follow your pass. Check away from the cone before you receive, and take the ball on the back foot. Change direction every two minutes.',
  home: { 1: [7, 0], 2: [18, -16], 3: [29, 0], 4: [18, 16], 5: [2, 6] },
  cones: [
    [3, 0],
    [18, -21],
    [33, 0],
    [18, 21],
  ],
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '2'],
      ['run', '1', [8, -10], [13, -19]],
    ],
    [
      ['pass', '2', '3'],
      ['run', '2', [26, -13], [31, -6]],
      ['run', '5', [7, 0]],
    ],
    [
      ['pass', '3', '4'],
      ['run', '3', [28, 11], [23, 19]],
      ['pass', '4', '5'],
    ],
  ],
};

export const TWO_V_ONE_TO_GOAL: DemoDrawing = {
  title: '2v1 to goal',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['attacking', 'finishing'],
  description:
    'Dribble at the defender until they commit, then pass into your partner’s run. If they cover the pass, go yourself. Eight seconds to score.',
  home: { 9: [18, -9], 10: [18, 10] },
  away: { 4: [37, 0] },
  goalies: { G: [50, 0] },
  cones: [
    [16, -16],
    [16, 16],
  ],
  balls: ['9'],
  frames: [
    [
      ['carry', '9', [28, -8]],
      ['run', '10', [23, 12], [29, 12]],
      ['run', '4', [35, -9]],
    ],
    [
      ['run', '10', [39, 8]],
      ['pass', '9', '10'],
      ['shot', '10', [53, 3]],
    ],
  ],
};

export const SHARKS_AND_MINNOWS: DemoDrawing = {
  title: 'Sharks and minnows',
  kind: 'drill',
  sport: 'soccer',
  surface: 'half',
  tags: ['warm-up', 'dribbling'],
  description:
    'A ball each. Dribble across without the shark kicking your ball out. Lose it and you are a shark too. The last minnow wins.',
  home: { 7: [6, -15], 9: [6, 0], 11: [6, 15] },
  away: { S: [26, 2] },
  zone: [
    [4, -22],
    [34, 22],
  ],
  cones: [
    [4, -22],
    [4, 22],
    [34, -22],
    [34, 22],
  ],
  balls: ['7', '9', '11'],
  frames: [
    [
      ['carry', '7', [19, -17]],
      ['carry', '9', [14, -1]],
      ['carry', '11', [18, 17]],
      ['run', 'S', [20, 1]],
    ],
    [
      ['carry', '7', [33, -16]],
      ['carry', '9', [18, -8], [32, -5]],
      ['carry', '11', [33, 14]],
      ['run', 'S', [26, -3]],
    ],
  ],
};

export const THROW_IN: DemoDrawing = {
  title: 'Throw-in: set and switch',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['possession', 'set pieces'],
  description:
    'The 7 runs the line to make room. Throw to the feet of the 8, who sets it back first time, and switch through the 6 before they can press.',
  home: { 2: [16, 35], 7: [25, 28], 8: [30, 15], 6: [12, 8], 3: [14, -26] },
  away: { X1: [30, 27], X2: [35, 12], X3: [22, 2] },
  goalies: { G: [50, 0] },
  balls: ['2'],
  frames: [
    [
      ['run', '7', [29, 32], [39, 32]],
      ['run', 'X1', [40, 27]],
      ['run', '8', [24, 24]],
      ['pass', '2', '8'],
      ['run', 'X2', [29, 21]],
    ],
    [
      ['run', '2', [13, 28]],
      ['pass', '8', '2'],
    ],
    [
      ['pass', '2', '6'],
      ['run', '3', [24, -27]],
      ['pass', '6', '3'],
    ],
  ],
};

export const ZONAL_CORNER: DemoDrawing = {
  title: 'Defending corners in zones',
  kind: 'system',
  sport: 'soccer',
  surface: 'half',
  tags: ['defending', 'set pieces'],
  description:
    'Attack the ball in your zone and head it high and wide. Everyone steps out together as soon as it is cleared.',
  home: { 2: [49, 13], 4: [46, 5], 5: [46, -1], 3: [46, -7], 6: [40, 4], 8: [39, -5], 9: [24, 16] },
  away: { X1: [53, 35], X2: [34, 8], X3: [34, -2] },
  goalies: { G: [51, 0] },
  balls: ['X1'],
  frames: [
    [
      ['run', '4', [44, 10]],
      ['pass', 'X1', [46, 22], '4'],
      ['run', 'X2', [39, 10]],
    ],
    [
      ['run', '9', [22, 26]],
      ['pass', '4', '9'],
      ['run', '5', [40, -1]],
      ['run', '3', [41, -10]],
      ['run', '6', [34, 3]],
      ['run', '8', [33, -7]],
      ['run', '2', [43, 17]],
    ],
  ],
};
