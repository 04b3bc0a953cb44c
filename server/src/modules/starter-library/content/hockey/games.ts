import type { StarterDrawing } from '../../starter-item.js';

export const CORNER_BATTLE: StarterDrawing = {
  key: 'hockey-corner-battle',
  title: 'Corner battle to the net',
  kind: 'drill',
  sport: 'hockey',
  level: 'high_school',
  tags: ['battle', 'puck protection', '1-on-1'],
  purpose: 'Winning a loose puck, protecting it and getting off the wall.',
  setUp:
    'Pairs of similar size at the top of a circle, and a coach with pucks. 4 to 12 skaters and a goalie.',
  procedure:
    'The coach spots a puck in the corner. Whoever gets it attacks the net, and the other defends. A defender who wins it passes to the coach for a point. Whistle after 15 seconds.',
  coachingPoints: [
    'Check your shoulder and go in at an angle, never straight at the boards.',
    'Keep your body between the checker and the puck, with your feet moving.',
    'The defender stays on the net side. No contact from behind.',
  ],
  surface: 'half',
  home: { F: [56, -30] },
  away: { X: [56, -20] },
  goalies: { G: [85, 0] },
  coach: [50, 0],
  queue: [
    [46, -30],
    [39, -30],
  ],
  balls: ['coach'],
  frames: [
    [
      ['run', 'F', [76, -33], [90, -23]],
      ['pass', 'coach', 'F'],
      ['run', 'X', [70, -22], [80, -16]],
    ],
    [
      ['carry', 'F', [85, -33], [72, -37], [61, -31]],
      ['run', 'X', [77, -24], [70, -26]],
    ],
    [
      ['carry', 'F', [58, -19], [65, -7]],
      ['run', 'X', [74, -16]],
      ['shot', 'F', [89, 3]],
    ],
  ],
};

export const CROSS_ICE_GAME: StarterDrawing = {
  key: 'hockey-cross-ice-game',
  title: 'Cross-ice 3-on-3',
  kind: 'drill',
  sport: 'hockey',
  level: 'youth',
  tags: ['small-sided game', 'passing', 'support'],
  purpose: 'Lots of touches and quick decisions in a small space.',
  setUp:
    'Two nets face each other across one end zone. The coach has the pucks at the blue line. 6 to 18 skaters and 2 goalies.',
  procedure:
    'The coach puts a puck in and the teams play 3-on-3. A team must complete a pass before it shoots, and a give-and-go goal counts double. Change every 40 seconds, leaving the puck where it lies.',
  coachingPoints: [
    'Pass, then jump into open ice.',
    'Give the puck carrier one close option and one far one.',
    'When you lose it, get between your check and your net.',
  ],
  surface: 'half',
  home: { 1: [45, -18], 2: [80, -22], 3: [59, -22] },
  away: { X1: [54, 6], X2: [76, 22], X3: [70, -14] },
  goalies: { G1: [64, -31], G2: [64, 31] },
  coach: [27, -4],
  nets: [
    [[64, -38], 270],
    [[64, 38], 90],
  ],
  balls: ['coach'],
  frames: [
    [
      ['pass', 'coach', '1'],
      ['run', '2', [80, -8], [74, 2]],
      ['run', 'X1', [50, -6]],
    ],
    [
      ['pass', '1', '2'],
      ['run', 'X2', [74, 11]],
      ['run', '1', [40, -4], [45, 10], [55, 16]],
    ],
    [
      ['pass', '2', '1'],
      ['shot', '1', [61, 38]],
      ['run', 'X1', [50, 6]],
    ],
  ],
};
