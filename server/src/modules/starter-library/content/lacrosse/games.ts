import type { StarterDrawing } from '../../starter-item.js';

export const FAST_BREAK: StarterDrawing = {
  key: 'lacrosse-fast-break',
  title: '4-on-3 fast break',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'high_school',
  tags: ['transition', 'fast break', 'passing'],
  purpose: 'Finding the open player before three defenders can rotate.',
  setUp:
    'Three attackers in an L against a triangle of defenders, and midfielders with balls at midfield. 8 to 16 players and a goalie.',
  procedure:
    'The midfielder carries until the top defender commits, then passes to the point. Each attacker draws the next defender and moves the ball on, until the far attacker steps in to finish. Anyone who is left open shoots.',
  coachingPoints: [
    'Draw a defender before you pass.',
    'Catch with the stick to the outside, ready to shoot.',
    'The top defender stops the ball, then drops to the far pipe.',
  ],
  surface: 'half',
  home: { M: [3, -6], A1: [21, 12], A2: [38, 13], A3: [39, -14] },
  away: { D1: [25, 1], D2: [33, 6], D3: [33, -5] },
  goalies: { G: [38.5, 0] },
  balls: ['M'],
  frames: [
    [
      ['carry', 'M', [17, -8]],
      ['run', 'D1', [22.5, -6]],
    ],
    [
      ['pass', 'M', 'A1'],
      ['run', 'D2', [25, 8]],
      ['run', 'D3', [32, 4]],
    ],
    [
      ['pass', 'A1', 'A2'],
      ['run', 'D3', [33, 10]],
      ['run', 'D1', [28, -2]],
      ['run', 'A3', [34, -7]],
    ],
    [
      ['pass', 'A2', 'A3'],
      ['shot', 'A3', [41.5, -0.5]],
    ],
  ],
};

export const PICK_GAME: StarterDrawing = {
  key: 'lacrosse-pick-game',
  title: '3-on-3 pick game',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'high_school',
  tags: ['small-sided game', 'picks', 'attack'],
  purpose: 'Using a pick, reading a switch and talking on defense.',
  setUp: 'On the women’s field: 3-on-3 around the 12-meter fan. 6 to 12 players and a goalie.',
  procedure:
    'Every possession starts with a pick on the ball while the third attacker clears space. If the defenders switch, the picker rolls to goal for the feed. A goal off a pick is worth two and a stop is worth one. Play 30-second possessions to seven.',
  coachingPoints: [
    'Set the pick standing still, where the defender can see it and has room to stop.',
    'Run off the picker’s shoulder with your eyes up.',
    'Defenders call “stay” or “switch” early, and keep out of shooting space.',
  ],
  surface: 'half',
  fieldVariant: 'womens',
  home: { 1: [25, -14], 2: [30, 10], 3: [42, 19] },
  away: { X1: [30, -12], X2: [35, 8], X3: [44, 14] },
  goalies: { G: [48.5, 0] },
  balls: ['1'],
  frames: [
    [
      ['screen', '2', [29, -6]],
      ['run', 'X2', [33, -1]],
      ['run', '3', [52, 17], [57, 10]],
      ['run', 'X3', [52, 8]],
    ],
    [
      ['carry', '1', [23, -5], [27, 6]],
      ['run', 'X2', [31, 9]],
      ['run', '2', [35, -8], [41, -5]],
      ['run', 'X1', [29, -3]],
    ],
    [
      ['pass', '1', '2'],
      ['shot', '2', [51.5, -0.5]],
    ],
  ],
};
