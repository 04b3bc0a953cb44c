import type { StarterDrawing } from '../../starter-item.js';

export const CUTBACK_FINISHING: StarterDrawing = {
  key: 'soccer-cutback-finishing',
  title: 'Cutback finishing',
  kind: 'drill',
  sport: 'soccer',
  level: 'high_school',
  tags: ['finishing', 'crossing', 'attacking'],
  purpose: 'Scoring from the pass that is pulled back from the goal line.',
  setUp:
    'A passer, a winger and two finishers, with a cone as the fullback. 8 to 16 players and a keeper.',
  procedure:
    '8 plays 7 in behind the cone. As 7 drives toward the goal line, 9 sprints to the near post and 10 holds back, then arrives at the penalty spot for a first-time finish. Alternate sides, then add one defender.',
  coachingPoints: [
    'The winger looks up before the last touch and keeps the pass on the ground.',
    'The near-post run must be real, because it clears the space.',
    'Arrive late and guide the ball with the inside of the foot.',
  ],
  surface: 'half',
  home: { 8: [22, 8], 7: [28, 29], 9: [32, -1], 10: [22, -11] },
  goalies: { G: [50.5, 1] },
  queue: [
    [17, 8],
    [23, 29],
  ],
  cones: [[38, 25]],
  balls: ['8'],
  frames: [
    [
      ['run', '7', [37, 30], [44, 24]],
      ['pass', '8', '7'],
    ],
    [
      ['carry', '7', [49, 16]],
      ['run', '9', [42, 0], [47, 5]],
      ['run', '10', [33, -8]],
    ],
    [
      ['run', '10', [40, -2]],
      ['pass', '7', '10'],
      ['shot', '10', [53, -3]],
    ],
  ],
};

export const COUNTERATTACK: StarterDrawing = {
  key: 'soccer-counterattack',
  title: '3v2 counterattack',
  kind: 'drill',
  sport: 'soccer',
  level: 'club',
  tags: ['transition', 'attacking', 'decision making'],
  purpose: 'Using an extra player before the defense can recover.',
  setUp:
    'Three lines at halfway and two defenders at the edge of the box. 10 to 16 players and a keeper.',
  procedure:
    '10 drives at the defenders until one steps out, then releases the free winger. The far winger attacks the back post. The attack has eight seconds to score. Defenders who win the ball score by passing it over halfway.',
  coachingPoints: [
    'Run at a defender and make them choose.',
    'Wingers stay wide and onside until the pass is on.',
    'Play the ball into the runner’s path so the attack never slows.',
  ],
  surface: 'half',
  home: { 10: [5, 0], 7: [6, 21], 11: [6, -21] },
  away: { X1: [36, -7], X2: [35, 7] },
  goalies: { G: [50.5, 2] },
  balls: ['10'],
  frames: [
    [
      ['carry', '10', [21, 0]],
      ['run', '7', [24, 22]],
      ['run', '11', [24, -20]],
      ['run', 'X2', [27, 1]],
    ],
    [
      ['run', '7', [35, 17]],
      ['pass', '10', '7'],
      ['run', '11', [37, -14]],
      ['run', 'X1', [39, 3]],
      ['run', '10', [31, -6]],
    ],
    [
      ['carry', '7', [45, 14]],
      ['run', 'X1', [41, 8]],
      ['run', '11', [45, -7]],
      ['pass', '7', '11'],
      ['shot', '11', [53, -2]],
    ],
  ],
};
