import type { StarterDrawing } from '../../starter-item.js';

export const BOX_INBOUND: StarterDrawing = {
  key: 'basketball-box-inbound',
  title: 'Box baseline inbound',
  kind: 'system',
  sport: 'basketball',
  level: 'club',
  tags: ['inbounds', 'screens', 'set plays'],
  purpose: 'A layup from under your own basket, with two safe passes if it is covered.',
  setUp:
    '1 takes the ball out. The others stand on the blocks and elbows, with your best finisher, 5, on the far elbow.',
  procedure:
    'On the slap, 4 sprints to the corner and 3 pops out high, which empties the ball side. 2 screens up for 5, who cuts to the ball-side block. If the defenders switch, 2 turns and seals. The corner and the top are the outlets.',
  coachingPoints: [
    'The inbounder stands clear of the backboard and fakes to the corner.',
    '5 waits for the screen to be set.',
    'Count in your head, and use an outlet by three.',
  ],
  surface: 'half',
  home: { 1: [44, 10], 2: [37, -8], 3: [23, 7], 4: [34, 7], 5: [22, -7] },
  away: { X5: [26, -6], X4: [34, 11] },
  balls: ['1'],
  frames: [
    [
      ['run', '4', [31, 15], [36, 22]],
      ['run', 'X4', [36, 17]],
      ['run', '3', [13, 12]],
      ['screen', '2', [30, -6]],
    ],
    [
      ['run', '5', [24, 0], [32, 4.5]],
      ['pass', '1', '5'],
    ],
    [
      ['shot', '5', [36.75, 0]],
      ['run', '2', [35, -5]],
      ['run', 'X5', [28, 0]],
    ],
  ],
};

export const ZONE_DEFENSE: StarterDrawing = {
  key: 'basketball-zone-defense',
  title: '2-3 zone slides',
  kind: 'system',
  sport: 'basketball',
  level: 'high_school',
  tags: ['defense', 'zone', 'team shape'],
  purpose: 'Protects the lane and shows each defender where to go as the ball moves.',
  setUp:
    'Two guards above the free-throw line, two forwards outside the blocks and the center in the middle.',
  procedure:
    'On the pass to the wing, the near guard takes the ball and the other guard covers the high post. On the pass to the corner, the forward closes out, the center takes the ball-side block and the far forward drops under the rim.',
  coachingPoints: [
    'All five move on every pass, with hands up.',
    'Never let the ball be caught at the high post.',
    'The far forward owns the weak-side rebound.',
  ],
  surface: 'half',
  home: { X1: [20, -5], X2: [20, 5], X3: [32, -11], X4: [30, 9], X5: [31, -1] },
  away: { 1: [12, 0], 2: [20, 19], 3: [20, -19], 4: [38, 23], 5: [38, -10] },
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '2'],
      ['run', 'X2', [23, 14]],
      ['run', 'X1', [23, 2]],
      ['run', 'X4', [32, 14]],
      ['run', 'X5', [32, 5]],
      ['run', 'X3', [31, -4]],
    ],
    [
      ['pass', '2', '4'],
      ['run', 'X4', [37, 18]],
      ['run', 'X5', [37, 9]],
      ['run', 'X3', [35, -2]],
      ['run', 'X2', [28, 15]],
      ['run', 'X1', [27, 5]],
    ],
  ],
};
