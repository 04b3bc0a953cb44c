import type { DemoDrawing } from './diagram';

export const TWO_ON_ONE: DemoDrawing = {
  title: '2-on-1 with a net drive',
  kind: 'drill',
  sport: 'hockey',
  surface: 'half',
  tags: ['rush', 'shooting'],
  description:
    'F1 attacks wide with speed and reads the defender. F2 drives the far post with the stick on the ice. Stop at the net for the rebound.',
  home: { F1: [30, -28], F2: [30, 14] },
  away: { D: [50, -5] },
  goalies: { G: [85, 0] },
  cones: [[52, -22]],
  balls: ['F1'],
  frames: [
    [
      ['carry', 'F1', [52, -31], [66, -24]],
      ['run', 'F2', [48, 17], [64, 14]],
      ['backward', 'D', [73, -8]],
    ],
    [
      ['run', 'F2', [77, 10]],
      ['pass', 'F1', [68, -4], 'F2'],
      ['shot', 'F2', [89, 3]],
    ],
  ],
};

export const BREAKOUT: DemoDrawing = {
  title: 'Strong-side breakout',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['breakout', 'defensive zone'],
  description:
    'Check your shoulder, pick up the puck and get your feet moving. The winger posts up on the wall while the centre swings low and slow.',
  home: { D1: [94, -13], D2: [77, -5], LW: [48, 28], C: [56, -2], RW: [50, -26] },
  away: { F1: [78, -23] },
  goalies: { G: [85, 0] },
  balls: ['D1'],
  frames: [
    [
      ['carry', 'D1', [96, 3], [90, 22]],
      ['run', 'LW', [55, 36], [64, 37]],
      ['run', 'C', [66, 5], [66, 18]],
      ['run', 'F1', [86, -10]],
    ],
    [
      ['pass', 'D1', 'LW'],
      ['run', 'C', [56, 22], [42, 18]],
      ['run', 'RW', [36, -18], [24, -2]],
      ['pass', 'LW', 'C'],
    ],
  ],
};

export const POWER_PLAY: DemoDrawing = {
  title: '1-3-1 power play',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['special teams', 'offensive zone'],
  description:
    'Move the box with two quick passes, then one-time it from the weak side. The net-front player takes away the goalie’s eyes.',
  home: { D: [33, 0], LW: [60, -28], RW: [60, 28], C: [62, 0], F: [78, -1] },
  away: { 1: [52, -10], 2: [52, 10], 3: [73, -11], 4: [71, 9] },
  goalies: { G: [86, 0] },
  balls: ['LW'],
  frames: [
    [
      ['pass', 'LW', 'D'],
      ['run', '2', [43, 2]],
    ],
    [
      ['pass', 'D', 'RW'],
      ['shot', 'RW', [89, 3]],
    ],
  ],
};

export const FULL_ICE_FLOW: DemoDrawing = {
  title: 'Full-ice regroup and shoot',
  kind: 'drill',
  sport: 'hockey',
  surface: 'full',
  tags: ['warm-up', 'passing'],
  description:
    'Both corners go on the whistle. Give a target, take the pass in stride and shoot from the top of the circle.',
  home: { 1: [-76, 33], 2: [-86, 28], 3: [76, -33], 4: [86, -28] },
  goalies: { G: [84, 0] },
  coach: [0, -34],
  cones: [
    [-28, 22],
    [24, 20],
  ],
  balls: ['3'],
  frames: [
    [
      ['run', '1', [-30, 32], [-8, 12]],
      ['pass', '3', '1'],
    ],
    [
      ['carry', '1', [8, 22], [25, 31], [54, 22]],
      ['shot', '1', [89, 3]],
    ],
  ],
};
