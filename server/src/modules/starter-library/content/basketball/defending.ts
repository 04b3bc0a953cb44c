import type { StarterDrawing } from '../../starter-item.js';

export const SHELL_DEFENSE: StarterDrawing = {
  key: 'basketball-shell-defense',
  title: '4-on-4 shell',
  kind: 'drill',
  sport: 'basketball',
  level: 'high_school',
  tags: ['defense', 'help side', 'communication'],
  purpose: 'Puts every defender in the right spot as the ball moves.',
  setUp: 'Four attackers around the arc, each with a defender. 8 to 12 players.',
  procedure:
    'The attackers hold each pass for two seconds. Defenders move between guarding the ball, the gap one pass away, and the middle of the lane two passes away. Add skip passes and drives, then play live. Three stops in a row get the defense out.',
  coachingPoints: [
    'Move while the ball is in the air.',
    'Always see both your player and the ball.',
    'Call your job on every pass: “ball”, “gap” or “help”.',
  ],
  surface: 'half',
  home: { X1: [19.5, -7], X2: [21, 4], X3: [26, -12], X4: [30, 6] },
  away: { 1: [14, -8], 2: [14, 8], 3: [29, -22], 4: [29, 22] },
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '3'],
      ['run', 'X3', [31, -17]],
      ['run', 'X1', [24, -11]],
      ['run', 'X2', [27, -1]],
      ['run', 'X4', [34, 1]],
    ],
    [
      ['pass', '3', [17, -11], '2'],
      ['run', 'X2', [19.5, 8]],
      ['run', 'X1', [21, -3]],
      ['run', 'X3', [31, -5]],
      ['run', 'X4', [26, 12]],
    ],
    [
      ['pass', '2', '4'],
      ['run', 'X4', [31, 17]],
      ['run', 'X2', [24, 12]],
      ['run', 'X1', [27, 1]],
      ['run', 'X3', [34, 1]],
    ],
  ],
};

export const BOX_OUT: StarterDrawing = {
  key: 'basketball-box-out',
  title: 'Box out and outlet',
  kind: 'drill',
  sport: 'basketball',
  level: 'club',
  tags: ['rebounding', 'defense', 'transition'],
  purpose: 'Finishing a defensive possession with contact, a rebound and a first pass.',
  setUp:
    'Two defenders in the lane, two attackers outside it, a guard for the outlet and a coach with the ball. 5 to 12 players.',
  procedure:
    'The coach shoots. Each defender finds an attacker, makes contact and then goes for the ball. The rebounder turns to the sideline and passes to the guard. Attackers who get the rebound try to score. Play to five.',
  coachingPoints: [
    'Find your player first and the ball second.',
    'Rebound with two hands and bring the ball to your chin.',
    'The guard calls for it with their back to the sideline.',
  ],
  surface: 'half',
  home: { X1: [34, -5], X2: [34, 5], 1: [11, 11] },
  away: { 4: [24, -13], 5: [24, 13] },
  coach: [16, 0],
  balls: ['coach'],
  frames: [
    [
      ['shot', 'coach', [36.75, 0]],
      ['screen', 'X1', [27, -10]],
      ['screen', 'X2', [27, 10]],
    ],
    [
      ['run', 'X2', [36.75, 0]],
      ['run', 'X1', [33, -6]],
      ['run', '1', [17, 19], [26, 22]],
    ],
    [
      ['pass', 'X2', '1'],
      ['carry', '1', [14, 20], [4, 12]],
    ],
  ],
};
