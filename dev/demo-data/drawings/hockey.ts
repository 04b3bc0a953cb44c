import type { Diagram } from './diagram';

export const TWO_ON_ONE: Diagram = {
  title: '2-on-1 with a net drive',
  kind: 'drill',
  sport: 'hockey',
  surface: 'half',
  tags: ['rush', 'shooting'],
  description:
    'F1 attacks wide with speed and reads the defender. F2 drives the far post with the stick on the ice. Stop at the net for the rebound.',
  frames: [
    {
      home: { F1: [30, -28], F2: [30, 14] },
      away: { D: [50, -5] },
      goalie: [85, 0],
      cones: [[52, -22]],
      ball: [34.5, -26],
      arrows: [
        ['carry', [30, -28], [52, -31], [69, -22]],
        ['run', [30, 14], [52, 17], [72, 10]],
        ['backward', [50, -5], [70, -5]],
      ],
    },
    {
      home: { F1: [69, -22], F2: [72, 10] },
      away: { D: [67, -7] },
      ball: [72.5, -19],
      arrows: [
        ['pass', [69, -22], [78, 8]],
        ['shot', [79, 10], [88, 3]],
      ],
    },
  ],
};

export const BREAKOUT: Diagram = {
  title: 'Strong-side breakout',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['breakout', 'defensive zone'],
  description:
    'Check your shoulder, pick up the puck and get your feet moving. The winger posts up on the wall while the centre swings low and slow.',
  frames: [
    {
      home: { D1: [94, -13], D2: [77, -5], RW: [50, 30], C: [58, -2], LW: [50, -26] },
      away: { F1: [78, -23] },
      goalie: [85, 0],
      ball: [96, -8.5],
      arrows: [
        ['carry', [94, -13], [96, 3], [90, 22]],
        ['run', [50, 30], [56, 36], [64, 37]],
        ['run', [58, -2], [68, 6], [66, 18]],
      ],
    },
    {
      home: { D1: [90, 22], RW: [64, 37], C: [66, 18] },
      away: { F1: [82, 10] },
      ball: [86.5, 25],
      arrows: [
        ['pass', [90, 22], [64, 37]],
        ['run', [66, 18], [56, 22], [42, 18]],
        ['run', [50, -26], [36, -18], [24, -2]],
        ['pass', [64, 37], [42, 22]],
      ],
    },
  ],
};

export const POWER_PLAY: Diagram = {
  title: '1-3-1 power play',
  kind: 'system',
  sport: 'hockey',
  surface: 'half',
  tags: ['special teams', 'offensive zone'],
  description:
    'Move the box with two quick passes, then one-time it from the weak side. The net-front player takes away the goalie’s eyes.',
  frames: [
    {
      home: { D: [33, 0], LW: [60, -28], RW: [60, 28], C: [62, 0], F: [78, 0] },
      away: { 1: [52, -10], 2: [52, 10], 3: [73, -11], 4: [73, 11] },
      goalie: [86, 0],
      ball: [56, -27],
      arrows: [
        ['pass', [60, -28], [33, 0]],
        ['pass', [33, 0], [60, 28]],
        ['shot', [60, 28], [78, 17], [87, 5]],
      ],
    },
  ],
};

export const FULL_ICE_FLOW: Diagram = {
  title: 'Full-ice regroup and shoot',
  kind: 'drill',
  sport: 'hockey',
  surface: 'full',
  tags: ['warm-up', 'passing'],
  description:
    'Both corners go on the whistle. Give a target, take the pass in stride and shoot from the top of the circle.',
  frames: [
    {
      home: { 1: [-76, 33], 2: [-86, 30], 3: [76, -33], 4: [86, -30] },
      goalie: [84, 0],
      coach: [0, -34],
      cones: [
        [-28, 22],
        [24, 20],
      ],
      ball: [71, -35],
      arrows: [
        ['run', [-76, 33], [-30, 32], [-8, 12]],
        ['pass', [76, -33], [-4, 7]],
        ['carry', [-2, 12], [25, 31], [54, 22]],
        ['shot', [57, 20], [80, 5]],
      ],
    },
  ],
};
