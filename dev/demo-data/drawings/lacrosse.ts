import type { Diagram } from './diagram';

export const ALLEY_DODGE: Diagram = {
  title: '2-3-1 alley dodge',
  kind: 'system',
  sport: 'lacrosse',
  surface: 'half',
  tags: ['offense', 'dodging'],
  description:
    'Dodge hard to draw the slide, then move the ball through X to the back side before the defense recovers.',
  frames: [
    {
      home: { M1: [19, -10], M2: [19, 10], M3: [33, 0], A1: [36, -18], A2: [36, 18], A3: [48, 0] },
      away: { 1: [24, -6], 2: [33, -5] },
      goalie: [39, 0],
      ball: [20.5, -12.5],
      arrows: [
        ['carry', [19, -10], [25, -15], [32, -13]],
        ['run', [36, -18], [42, -17], [46, -11]],
        ['run', [19, 10], [17, 3], [19, -4]],
      ],
    },
    {
      home: { M1: [32, -13], M2: [19, -4], A1: [46, -11] },
      away: { 1: [28, -10], 2: [34, -8] },
      ball: [34, -15],
      arrows: [
        ['pass', [32, -13], [46, -11]],
        ['pass', [46, -11], [48, 0]],
        ['pass', [48, 0], [35, 11]],
        ['run', [36, 18], [32, 15], [33, 10]],
      ],
    },
  ],
};

export const EIGHT_METER_CUTS: Diagram = {
  title: 'Feed and cut from X',
  kind: 'drill',
  sport: 'lacrosse',
  surface: 'half',
  fieldVariant: 'womens',
  tags: ['cutting', 'shooting'],
  description:
    'The cutter steps away, then cuts ball side with her stick up. The feeder passes as she turns the corner.',
  frames: [
    {
      home: { 1: [56, 3], 2: [30, -12], 3: [25, -15], 4: [30, 13] },
      away: { D: [37, -3] },
      goalie: [49, 0],
      cones: [
        [35, -12],
        [35, 12],
      ],
      ball: [57, 0.3],
      arrows: [
        ['carry', [56, 3], [56, -5], [53, -12]],
        ['run', [30, 13], [34, 5], [42, 3]],
        ['pass', [52, -12], [43, 1.5]],
      ],
    },
  ],
};
