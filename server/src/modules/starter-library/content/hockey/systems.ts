import type { StarterDrawing } from '../../starter-item.js';

export const FORECHECK: StarterDrawing = {
  key: 'hockey-forecheck',
  title: '1-2-2 forecheck',
  kind: 'system',
  sport: 'hockey',
  level: 'junior',
  tags: ['forecheck', 'defense', 'turnovers'],
  purpose: 'Steers the breakout to one wall and takes away every way out of it.',
  setUp: 'Five skaters against a breakout unit. It starts with their defenseman behind the net.',
  procedure:
    'F1 angles the carrier to one side and shuts off the pass back. F2 jumps the winger on the wall, and F3 slides across to take the center. D1 holds the wall at the blue line and collects the chip, with D2 behind in the middle.',
  coachingPoints: [
    'F1 steers and does not chase behind the net.',
    'F2 leaves as the pass is made, to arrive with the puck.',
    'D1 steps up only while F3 is above the puck.',
  ],
  surface: 'half',
  home: { F1: [68, 6], F2: [46, -18], F3: [48, 18], D1: [20, -22], D2: [20, 16] },
  away: { D: [96, -2], W: [62, -37], C: [68, -8], X: [60, 34] },
  goalies: { G: [85, 0] },
  balls: ['D'],
  frames: [
    [
      ['carry', 'D', [94, -18], [86, -30]],
      ['run', 'F1', [77, -6], [81, -20]],
      ['run', 'C', [67, -19]],
      ['run', 'F3', [52, 0]],
      ['run', 'D1', [30, -35]],
      ['run', 'D2', [24, -2]],
    ],
    [
      ['pass', 'D', 'W'],
      ['run', 'F2', [55, -29]],
      ['run', 'F3', [58, -14]],
    ],
    [
      ['pass', 'W', 'D1'],
      ['run', 'F1', [76, -10]],
      ['note', 'Keep it in', [38, -18]],
    ],
  ],
};

export const BOX_PENALTY_KILL: StarterDrawing = {
  key: 'hockey-box-penalty-kill',
  title: 'Box penalty kill',
  kind: 'system',
  sport: 'hockey',
  level: 'high_school',
  tags: ['special teams', 'penalty kill', 'defense'],
  purpose: 'Keeps a power play on the outside and protects the slot with four skaters.',
  setUp: 'Two forwards high and two defensemen low, against five attackers.',
  procedure:
    'The nearest player pressures the puck and the other three shift toward it. When it goes below the goal line, D1 goes out, D2 takes the front of the net and the forwards sink. Pick off the pass to the slot and clear the length of the ice.',
  coachingPoints: [
    'Stop and start in straight lines, with no big turns.',
    'Sticks stay in the passing lanes through the middle.',
    'Clear it hard on the first try, then change.',
  ],
  surface: 'half',
  home: { F1: [48, -10], F2: [48, 12], D1: [74, -8], D2: [75, 12] },
  away: { X1: [31, 0], X2: [56, -36], X3: [56, 32], X4: [90, -30], X5: [64, 4] },
  goalies: { G: [85, 0] },
  balls: ['X1'],
  frames: [
    [
      ['pass', 'X1', 'X2'],
      ['run', 'F1', [56, -26]],
      ['run', 'F2', [52, 0]],
      ['run', 'D1', [72, -17]],
    ],
    [
      ['pass', 'X2', 'X4'],
      ['run', 'D1', [79, -25]],
      ['run', 'D2', [74, -7]],
      ['run', 'F1', [66, -20]],
      ['run', 'F2', [57, -7]],
    ],
    [
      ['pass', 'X4', 'D2'],
      ['pass', 'D2', [2, -24]],
      ['note', 'Clear it', [18, -6]],
    ],
  ],
};
