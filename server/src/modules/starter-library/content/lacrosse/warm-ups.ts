import type { StarterDrawing } from '../../starter-item.js';

export const STAR_PASSING: StarterDrawing = {
  key: 'lacrosse-star-passing',
  title: 'Star passing',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'youth',
  tags: ['warm-up', 'passing', 'stick work'],
  purpose: 'Catching, turning and throwing to a new target, with everyone moving.',
  setUp:
    'Five lines in a circle about 20 yards across, with two or more players in each. It suits the boys’ and the girls’ game.',
  procedure:
    'Skip the line next to you and pass to the one after it, then follow your pass to the back of that line. The ball draws a star. Change hands after two minutes, and add a second ball after 20 catches in a row.',
  coachingPoints: [
    'Call the name before you throw.',
    'Give a target beside your ear and catch with soft hands.',
    'Step toward the target with the opposite foot.',
  ],
  surface: 'half',
  home: { 1: [29, 0], 2: [20, 15], 3: [5, 9], 4: [5, -9], 5: [20, -15] },
  queue: [
    [33.5, 0],
    [21.5, 19.5],
    [1, -12],
    [21.5, -19.5],
    [1, 12],
  ],
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '3'],
      ['run', '1', [17, 9], [5, 15]],
    ],
    [
      ['pass', '3', '5'],
      ['run', '3', [10, -5], [16, -21]],
    ],
    [
      ['pass', '5', '2'],
      ['run', '5', [25, 0], [26, 19]],
      ['pass', '2', '4'],
    ],
  ],
};

export const GROUND_BALLS: StarterDrawing = {
  key: 'lacrosse-ground-balls',
  title: '2-on-1 ground balls',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'youth',
  tags: ['ground balls', 'warm-up', 'passing'],
  purpose: 'Winning a loose ball, running out of pressure and moving it on.',
  setUp:
    'Three lines near midfield, and a coach with balls. The outside lines are teammates. 6 to 15 players and a goalie.',
  procedure:
    'The coach rolls a ball out. The pair must scoop it and complete a pass before shooting. The middle player may go straight to goal after winning it. Rotate one line to the right.',
  coachingPoints: [
    'Get low, with the back hand near the grass, and run through the ball.',
    'Bring the stick to your face and arc away from pressure.',
    'The teammate moves to open space and calls for it.',
  ],
  surface: 'half',
  home: { 1: [4, -7], 2: [4, 7] },
  away: { X: [4, 0] },
  goalies: { G: [38.5, 0] },
  coach: [6, -18],
  balls: ['coach'],
  frames: [
    [
      ['run', '1', [18, -5]],
      ['pass', 'coach', '1'],
      ['run', 'X', [14, 0]],
      ['run', '2', [16, 11]],
    ],
    [
      ['carry', '1', [24, -8], [26, -14]],
      ['run', 'X', [21, -9]],
      ['run', '2', [24, 11], [29, 6]],
    ],
    [
      ['pass', '1', '2'],
      ['shot', '2', [41.5, 0.5]],
    ],
  ],
};
