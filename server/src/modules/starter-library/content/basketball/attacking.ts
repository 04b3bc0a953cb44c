import type { StarterDrawing } from '../../starter-item.js';

export const DRIVE_AND_KICK: StarterDrawing = {
  key: 'basketball-drive-and-kick',
  title: 'Drive, kick and relocate',
  kind: 'drill',
  sport: 'basketball',
  level: 'high_school',
  tags: ['shooting', 'spacing', 'passing'],
  purpose: 'Moving with a drive so that the passer always has an open shooter.',
  setUp: 'Three players around the arc with one ball. Up to 9 per basket.',
  procedure:
    '1 drives the lane and kicks to 2, who has drifted to the corner. 1 clears to the far corner while 2 drives the middle and finds 3 at the top. 3 shoots and 2 rebounds. The first group to make ten wins.',
  coachingPoints: [
    'Get two feet in the paint before you pass.',
    'Slide to where the driver can see you, with hands and feet ready.',
    'After the pass, sprint back outside the arc.',
  ],
  surface: 'half',
  home: { 1: [13, 0], 2: [22, 18], 3: [22, -18] },
  balls: ['1'],
  frames: [
    [
      ['carry', '1', [20, 3], [28, 3]],
      ['run', '2', [29, 22], [38, 22]],
      ['pass', '1', '2'],
    ],
    [
      ['run', '1', [33, -7], [38, -22]],
      ['carry', '2', [31, 15], [28, 6]],
      ['run', '3', [17, -14], [15, -7]],
      ['pass', '2', '3'],
    ],
    [
      ['shot', '3', [36.75, 0]],
      ['run', '2', [33, 5]],
    ],
  ],
};

export const PIN_DOWN_READS: StarterDrawing = {
  key: 'basketball-pin-down-reads',
  title: 'Pin-down reads',
  kind: 'drill',
  sport: 'basketball',
  level: 'college',
  tags: ['screens', 'shooting', 'decision making'],
  purpose: 'Reading the defender when coming off a down screen.',
  setUp:
    'A passer at the top, a screener on the wing, and a shooter on the block with a defender. Groups of 4.',
  procedure:
    '5 screens down for 2. If the defender trails, as drawn, 2 curls into the lane. If the defender goes under, 2 fades to the corner. The defender picks a route on each rep. Rotate after five shots.',
  coachingPoints: [
    'Wait until the screener is set, then go shoulder to shoulder.',
    'Watch your defender, not the ball.',
    'The pass arrives as the shooter clears the screen.',
  ],
  surface: 'half',
  home: { 1: [13, -6], 2: [37, 10], 5: [21, 16] },
  away: { X2: [33, 6] },
  balls: ['1'],
  frames: [
    [
      ['screen', '5', [30, 10]],
      ['carry', '1', [14, 2]],
    ],
    [
      ['run', '2', [32, 16], [26, 13], [23, 6]],
      ['run', 'X2', [33.5, 12.5]],
      ['pass', '1', '2'],
    ],
    [
      ['carry', '2', [30, 1]],
      ['run', 'X2', [29, 14.5], [25, 9]],
      ['shot', '2', [36.75, 0]],
    ],
  ],
};
