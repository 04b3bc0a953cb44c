import type { StarterDrawing } from '../../starter-item.js';

export const EXTRA_PLAYER_OFFENSE: StarterDrawing = {
  key: 'lacrosse-extra-player-offense',
  title: '3-3 man-up',
  kind: 'system',
  sport: 'lacrosse',
  level: 'college',
  tags: ['man-up', 'special teams', 'offense'],
  purpose: 'Makes five defenders rotate until a low wing is open.',
  setUp:
    'Three shooters across the top, two attackers on the low wings and a finisher on the crease.',
  procedure:
    'Swing the ball across the top. M2 steps in to draw a top defender, so the low defender has to come up to M3. A3 sneaks up from the goal line into the space behind and finishes. If the crease defender leaves, feed A2.',
  coachingPoints: [
    'Be a threat to shoot on every catch.',
    'Move the ball faster than they can rotate: one cradle at most.',
    'The far low attacker backs up every shot.',
  ],
  surface: 'half',
  home: { M1: [22, -13], M2: [17, 0], M3: [23, 15], A1: [38, -14], A2: [30, 0], A3: [42, 14] },
  away: { D1: [27, -9], D2: [27, 7], D3: [36, -8], D4: [35, 8], D5: [34, -2.5] },
  goalies: { G: [38.5, 0] },
  balls: ['M1'],
  frames: [
    [
      ['pass', 'M1', 'M2'],
      ['run', 'D2', [22.5, 2]],
    ],
    [
      ['pass', 'M2', 'M3'],
      ['run', 'D4', [26, 10]],
      ['run', 'A3', [35, 10]],
    ],
    [
      ['pass', 'M3', 'A3'],
      ['shot', 'A3', [41.5, 0.5]],
      ['run', 'A1', [46, -7]],
    ],
  ],
};

export const SETTLED_CLEAR: StarterDrawing = {
  key: 'lacrosse-settled-clear',
  title: 'Settled clear',
  kind: 'system',
  sport: 'lacrosse',
  level: 'high_school',
  tags: ['clearing', 'transition', 'goalie'],
  purpose: 'Uses the goalie as the extra player to get the ball over midfield.',
  setUp:
    'Two defenders wide and level with the goalie, the third up the middle, and three midfielders spread along midfield.',
  procedure:
    'The goalie walks it up until a rider commits, then passes to the defender who was left. That defender carries up the side. When the next rider steps up, the midfielder breaks over the line for the pass.',
  coachingPoints: [
    'Stay wide, so that one rider cannot cover two players.',
    'Carry until someone stops you, then pass before they arrive.',
    'If a long pole crosses midfield, a midfielder stays back and says so.',
  ],
  surface: 'full',
  home: { D1: [-44, -22], D2: [-44, 22], D3: [-20, 6], M1: [-5, -22], M2: [-5, 22], M3: [-3, 2] },
  away: { X1: [-33, -14], X2: [-35, 16], X3: [-26, 8], X4: [-9, -16], X5: [-10, 17], X6: [-9, -1] },
  goalies: { G: [-45, -4] },
  balls: ['G'],
  frames: [
    [
      ['carry', 'G', [-35, -5]],
      ['run', 'X1', [-26, -9]],
      ['run', 'D1', [-32, -25]],
    ],
    [
      ['pass', 'G', 'D1'],
      ['carry', 'D1', [-20, -25]],
      ['run', 'X4', [-13, -20]],
      ['run', 'M1', [3, -26]],
    ],
    [
      ['run', 'M1', [13, -24]],
      ['pass', 'D1', [-5, -27], 'M1'],
      ['carry', 'M1', [27, -15]],
      ['run', 'M3', [20, 2]],
      ['run', 'X6', [14, -3]],
    ],
  ],
};
