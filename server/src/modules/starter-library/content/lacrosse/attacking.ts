import type { StarterDrawing } from '../../starter-item.js';

export const SPLIT_DODGE: StarterDrawing = {
  key: 'lacrosse-split-dodge',
  title: 'Split dodge and shoot',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'high_school',
  tags: ['dodging', 'shooting', 'midfield'],
  purpose: 'Beating a defender from the top and shooting on the run.',
  setUp:
    'A line above the box, a cone as the defender and a coach who feeds. 4 to 10 players and a goalie.',
  procedure:
    'Catch the feed on the move and run at the cone. Plant, split to the other hand and go down the alley. Shoot overhand before the second cone, where the angle runs out. Take five with each hand, then put in a live defender.',
  coachingPoints: [
    'Sell the first direction with a hard step.',
    'Keep the stick close to your body as you change hands.',
    'Run toward the goal out of the dodge, and turn your hips through the shot.',
  ],
  surface: 'half',
  home: { M: [5, 2] },
  goalies: { G: [38.5, 0] },
  coach: [10, -17],
  queue: [
    [1, 5],
    [1, 10],
  ],
  cones: [
    [21, 0],
    [33, 11],
  ],
  balls: ['coach'],
  frames: [
    [
      ['run', 'M', [11, 1]],
      ['pass', 'coach', 'M'],
      ['carry', 'M', [17, -3]],
    ],
    [['carry', 'M', [20, 5], [28, 7]]],
    [
      ['shot', 'M', [41.5, -0.5]],
      ['run', 'M', [27, 15], [14, 17]],
    ],
  ],
};

export const CREASE_ROLL: StarterDrawing = {
  key: 'lacrosse-crease-roll',
  title: 'Crease roll from X',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'club',
  tags: ['dodging', 'finishing', 'attack'],
  purpose: 'Attacking from behind the goal and turning the corner with a good angle.',
  setUp:
    'On the women’s field: a feeder on the wing, and an attacker behind the goal with a defender. Groups of 3 to 6 and a goalie.',
  procedure:
    '1 pops out for the pass, then drives around the far side of the goal circle. She climbs above the goal line, turns toward the middle and shoots. The defender shadows at first and then plays live.',
  coachingPoints: [
    'Change speed as you reach the goal line.',
    'Keep your body between the defender and your stick.',
    'Take one more step to the middle, and shoot only when the lane is clear.',
  ],
  surface: 'half',
  fieldVariant: 'womens',
  home: { 1: [58, 0], 2: [45, 22] },
  away: { D: [54, -3] },
  goalies: { G: [48.5, 0] },
  queue: [
    [40, 24],
    [35, 26],
  ],
  balls: ['2'],
  frames: [
    [
      ['run', '1', [58, 10]],
      ['pass', '2', '1'],
      ['run', 'D', [54, 6]],
    ],
    [
      ['carry', '1', [58, 0], [54, -8], [44, -10]],
      ['run', 'D', [54, -1.5], [49, -5.5]],
    ],
    [
      ['carry', '1', [40, -7], [39, -2]],
      ['shot', '1', [51.5, 0.5]],
    ],
  ],
};
