import type { StarterDrawing } from '../../starter-item.js';

export const TWO_LINE_LAYUPS: StarterDrawing = {
  key: 'basketball-two-line-layups',
  title: 'Two-line layups',
  kind: 'drill',
  sport: 'basketball',
  level: 'youth',
  tags: ['warm-up', 'layups', 'footwork'],
  purpose: 'Layup footwork at game speed, with a rebound and an outlet pass.',
  setUp:
    'A shooting line on one wing and a rebounding line on the other. 6 to 12 players and one or two balls.',
  procedure:
    '1 dribbles in for a layup. 2 rebounds and passes to the next shooter, and the two swap lines. Make 15 as a team, then do the same from the left.',
  coachingPoints: [
    'On the right, step right, then left, and drive the right knee up.',
    'Aim for the near top corner of the square.',
    'The rebounder takes the ball before it bounces.',
  ],
  surface: 'half',
  home: { 1: [18, 16], 2: [18, -16], 3: [13, 19] },
  queue: [
    [9, 21],
    [14, -18],
    [10, -20],
  ],
  balls: ['1'],
  frames: [
    [
      ['carry', '1', [26, 12], [32, 5]],
      ['shot', '1', [36.75, 0]],
      ['run', '2', [25, -13], [31, -7]],
    ],
    [
      ['run', '2', [36.75, 0]],
      ['run', '1', [24, -2], [12, -12], [6, -21]],
    ],
    [
      ['carry', '2', [36, 9]],
      ['run', '3', [19, 16]],
      ['pass', '2', '3'],
    ],
  ],
};

export const ZIGZAG: StarterDrawing = {
  key: 'basketball-zigzag',
  title: 'Full-court zigzag',
  kind: 'drill',
  sport: 'basketball',
  level: 'youth',
  tags: ['warm-up', 'ball handling', 'defense'],
  purpose: 'Changes of direction for the dribbler and slides for the defender.',
  setUp: 'Pairs with one ball, working between the sideline and the lane line. 4 to 16 players.',
  procedure:
    'The dribbler takes three dribbles at an angle, changes hands and goes the other way, all the way down the floor. The defender slides to stay in front. Swap roles and come back on the other side. Start at half speed with no steals.',
  coachingPoints: [
    'Plant the outside foot and cross over below the knee.',
    'The defender beats the dribbler to the spot, without crossing the feet.',
    'If you are beaten, turn and sprint to get back in front.',
  ],
  surface: 'full',
  home: { 1: [-39, 21], 2: [39, -21] },
  away: { X1: [-31, 21], X2: [31, -21] },
  balls: ['1', '2'],
  frames: [
    [
      ['carry', '1', [-24, 7]],
      ['backward', 'X1', [-16, 7]],
      ['carry', '2', [24, -7]],
      ['backward', 'X2', [16, -7]],
    ],
    [
      ['carry', '1', [-9, 21]],
      ['backward', 'X1', [-1, 21]],
      ['carry', '2', [9, -21]],
      ['backward', 'X2', [1, -21]],
    ],
    [
      ['carry', '1', [6, 7]],
      ['backward', 'X1', [14, 7]],
      ['carry', '2', [-6, -7]],
      ['backward', 'X2', [-14, -7]],
    ],
    [
      ['carry', '1', [21, 21]],
      ['backward', 'X1', [29, 21]],
      ['carry', '2', [-21, -21]],
      ['backward', 'X2', [-29, -21]],
    ],
  ],
};
