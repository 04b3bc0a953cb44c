import type { StarterDrawing } from '../../starter-item.js';

export const FOUR_GOAL_GAME: StarterDrawing = {
  key: 'soccer-four-goal-game',
  title: 'Four-goal game',
  kind: 'drill',
  sport: 'soccer',
  level: 'youth',
  tags: ['small-sided game', 'switching play', 'width'],
  purpose: 'Shows players why and when to switch the play.',
  setUp:
    'An area 25 m long and 35 m wide, with two small goals on each end line. 4v4, with no keepers.',
  procedure:
    'Each team attacks two goals and defends two. Restart with a pass or a dribble from the line. A goal that follows a switch from one side to the other counts double. Play rounds of four minutes.',
  coachingPoints: [
    'If one goal is crowded, go back and out the other side.',
    'One player stays wide on the far side, even when the ball is a long way off.',
    'Take your first touch toward the open goal.',
  ],
  surface: 'half',
  home: { 1: [10, -3], 2: [17, -20], 3: [17, 19], 4: [25, -3] },
  away: { X1: [31, -14], X2: [18, -5], X3: [24, 10], X4: [31, 1] },
  zone: [
    [5, -25],
    [35, 25],
  ],
  nets: [
    [[36, -17], 0],
    [[36, 17], 0],
    [[4, -17], 180],
    [[4, 17], 180],
  ],
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '2'],
      ['run', 'X1', [23, -19]],
      ['run', 'X2', [19, -12]],
      ['run', 'X3', [20, 1]],
      ['run', '4', [26, -10]],
      ['run', 'X4', [31, -9]],
    ],
    [
      ['pass', '2', '1'],
      ['pass', '1', '3'],
    ],
    [
      ['carry', '3', [26, 18]],
      ['run', 'X3', [25, 10]],
      ['shot', '3', [36, 17]],
    ],
  ],
};

export const POSITIONAL_POSSESSION: StarterDrawing = {
  key: 'soccer-positional-possession',
  title: '4v4 plus 3 possession',
  kind: 'drill',
  sport: 'soccer',
  level: 'college',
  tags: ['possession', 'small-sided game', 'pressing'],
  purpose: 'Keeping shape in possession and reacting at once when the ball is lost.',
  setUp: 'A 20 by 25 m area. One neutral player at each end and one in the middle. 11 players.',
  procedure:
    'The team with the ball takes the long sides and uses the neutrals to play from end to end for a point. The other four press inside. When they win it, the teams swap places while play goes on. Two touches, in rounds of three minutes.',
  coachingPoints: [
    'Draw the press to one side, then find the middle player.',
    'The middle player stands between defenders, on the half-turn.',
    'On losing the ball, the nearest player presses before anyone moves out.',
  ],
  surface: 'half',
  home: {
    N1: [5, 0],
    N2: [21, 3],
    N3: [35, 0],
    2: [11, -19],
    3: [11, 19],
    7: [29, -19],
    8: [29, 19],
  },
  away: { X1: [12, -3], X2: [13, 10], X3: [27, -8], X4: [29, 7] },
  zone: [
    [5, -19],
    [35, 19],
  ],
  cones: [
    [5, -19],
    [5, 19],
    [35, -19],
    [35, 19],
  ],
  balls: ['N1'],
  frames: [
    [
      ['pass', 'N1', '2'],
      ['run', 'X1', [9, -13]],
      ['run', 'X3', [22, -16]],
      ['run', 'X2', [11, 1]],
      ['run', 'N2', [19, -5]],
      ['run', 'X4', [28, -4]],
    ],
    [
      ['pass', '2', 'N2'],
      ['pass', 'N2', '8'],
    ],
    [
      ['pass', '8', 'N3'],
      ['run', 'N2', [23, 6]],
    ],
  ],
};
