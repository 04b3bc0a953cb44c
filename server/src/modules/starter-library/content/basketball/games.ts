import type { StarterDrawing } from '../../starter-item.js';

export const FAST_BREAK_GAME: StarterDrawing = {
  key: 'basketball-fast-break-game',
  title: '3-on-2, 2-on-1',
  kind: 'drill',
  sport: 'basketball',
  level: 'club',
  tags: ['transition', 'fast break', 'conditioning'],
  purpose: 'Quick decisions with an extra player, and getting back after a shot.',
  setUp: 'Three lines on one baseline, and two defenders stacked in the far lane. 8 to 15 players.',
  procedure:
    'Three attack two. The top defender stops the ball and the bottom one takes the first pass. After a shot or a turnover, the shooter or passer sprints back to defend and the two defenders attack 2-on-1. The other two attackers stay as the next defenders.',
  coachingPoints: [
    'Wings run wide and cut in at the free-throw line.',
    'After passing, the ball handler goes to the ball-side elbow.',
    'In the 2-on-1, attack the rim until the defender stops you.',
  ],
  surface: 'full',
  home: { 1: [-34, 0], 2: [-34, 18], 3: [-34, -18] },
  away: { X1: [20, 0], X2: [31, 0] },
  balls: ['1'],
  frames: [
    [
      ['carry', '1', [11, 0]],
      ['run', '2', [-4, 21], [22, 19]],
      ['run', '3', [-4, -21], [22, -19]],
    ],
    [
      ['pass', '1', '2'],
      ['run', 'X2', [28, 14]],
      ['run', 'X1', [30, -5]],
      ['run', '3', [33, -12]],
      ['run', '1', [21, 6]],
    ],
    [
      ['pass', '2', '1'],
      ['shot', '1', [36.75, 0]],
    ],
    [
      ['run', 'X1', [36.75, 0]],
      ['carry', 'X1', [22, -8], [-14, -9]],
      ['run', 'X2', [8, 16], [-16, 12]],
      ['run', '1', [-27, 1]],
    ],
  ],
};

export const PASS_AND_CUT_GAME: StarterDrawing = {
  key: 'basketball-pass-and-cut-game',
  title: '3-on-3 pass and cut',
  kind: 'drill',
  sport: 'basketball',
  level: 'youth',
  tags: ['small-sided game', 'cutting', 'spacing'],
  purpose: 'Builds the habit of cutting after every pass and filling the empty spot.',
  setUp:
    'Three attackers at the top and on the wings, with three defenders. 6 to 12 players per basket.',
  procedure:
    'Play 3-on-3 with at most two dribbles per catch. Whoever passes must cut to the basket, and a teammate fills their spot. A layup from a cut is worth three points and any other basket one. Play to nine.',
  coachingPoints: [
    'Step away first, then cut in front of your defender.',
    'Show a target hand and cut all the way to the rim.',
    'Catch, face the basket and look at the cutter first.',
  ],
  surface: 'half',
  home: { 1: [13, 0], 2: [22, 19], 3: [22, -19] },
  away: { X1: [18, -1], X2: [26.5, 15.5], X3: [26, -12] },
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '2'],
      ['run', '1', [15, 4], [20, 5]],
    ],
    [
      ['run', '1', [26, 5]],
      ['run', 'X1', [22, 0]],
      ['pass', '2', '1'],
      ['run', '3', [15, -11], [13, 0]],
      ['run', 'X3', [21, -6]],
    ],
    [
      ['carry', '1', [32, 4]],
      ['shot', '1', [36.75, 0]],
      ['run', 'X1', [30, -1]],
    ],
  ],
};
