import type { StarterDrawing } from '../../starter-item.js';

export const DELAY_DEFENDING: StarterDrawing = {
  key: 'soccer-delay-defending',
  title: '1v1: delay and show outside',
  kind: 'drill',
  sport: 'soccer',
  level: 'youth',
  tags: ['defense', '1v1', 'pressing'],
  purpose: 'Closing down under control and choosing the moment to tackle.',
  setUp:
    'A 12 by 20 m channel with a small goal at the defender’s end. 4 to 8 players per channel.',
  procedure:
    'The defender passes to the attacker and closes down. The attacker tries to score in the small goal. A defender who wins the ball scores by dribbling over the far line. Swap lines after each turn.',
  coachingPoints: [
    'Sprint while the ball travels, then slow down with short steps.',
    'Curve the run and stand side-on, to show the attacker away from goal.',
    'Do not dive in. Step across when the touch is heavy.',
  ],
  surface: 'half',
  home: { D: [32, 0] },
  away: { A: [7, 0] },
  zone: [
    [5, -13],
    [35, 13],
  ],
  cones: [
    [5, -13],
    [5, 13],
    [35, -13],
    [35, 13],
  ],
  nets: [[[36, 0], 0]],
  balls: ['D'],
  frames: [
    [
      ['pass', 'D', 'A'],
      ['run', 'D', [23, 5], [14, 4]],
    ],
    [
      ['carry', 'A', [12, -5], [19, -7]],
      ['backward', 'D', [24, -2]],
    ],
    [
      ['carry', 'A', [26, -11]],
      ['run', 'D', [31, -7]],
      ['note', 'Tackle now', [28, -22]],
    ],
  ],
};

export const CLAIM_AND_COUNTER: StarterDrawing = {
  key: 'soccer-claim-and-counter',
  title: 'Keeper: claim and counter',
  kind: 'drill',
  sport: 'soccer',
  level: 'high_school',
  tags: ['goalie', 'crossing', 'distribution'],
  purpose: 'Taking a cross cleanly and starting an attack on the other side.',
  setUp:
    'A server out wide, one attacker, a fullback and a small goal near halfway. 3 players and a keeper.',
  procedure:
    'The server crosses and the attacker challenges, passively at first. The keeper calls, catches and throws to the fullback breaking on the far side, who dribbles and passes into the small goal. Six crosses from each side.',
  coachingPoints: [
    'Start in an open stance, seeing both the ball and the attacker.',
    'Call early, go late, and catch at the highest point.',
    'Throw in front of the runner so the ball rolls on arrival.',
  ],
  surface: 'half',
  home: { 2: [39, -18] },
  away: { X1: [42, 29], X2: [33, 7] },
  goalies: { G: [52, -2] },
  nets: [[[4, -20], 180]],
  balls: ['X1'],
  frames: [
    [
      ['run', 'G', [46, 2]],
      ['pass', 'X1', [46, 16], 'G'],
      ['run', 'X2', [41, 6]],
    ],
    [
      ['run', '2', [35, -26], [27, -28]],
      ['pass', 'G', '2'],
    ],
    [
      ['carry', '2', [16, -24]],
      ['shot', '2', [4, -20]],
    ],
  ],
};
