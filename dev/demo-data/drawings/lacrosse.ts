import type { DemoDrawing } from './diagram';

export const ALLEY_DODGE: DemoDrawing = {
  title: '2-3-1 alley dodge',
  kind: 'system',
  sport: 'lacrosse',
  surface: 'half',
  tags: ['offense', 'dodging'],
  description:
    'Dodge hard to draw the slide, then move the ball through X to the back side before the defense recovers.',
  home: { M1: [19, -10], M2: [19, 10], M3: [32, 1], A1: [36, -20], A2: [36, 18], A3: [49, 2] },
  away: { 1: [24, -7], 2: [32, -4] },
  goalies: { G: [38.5, 0] },
  balls: ['M1'],
  frames: [
    [
      ['carry', 'M1', [25, -15], [32, -15]],
      ['run', 'A1', [42, -19], [47, -12]],
      ['run', 'M2', [17, 3], [19, -4]],
      ['run', '1', [28, -11]],
      ['run', '2', [35, -10]],
    ],
    [
      ['pass', 'M1', 'A1'],
      ['pass', 'A1', 'A3'],
      ['run', 'A2', [32, 15], [34, 9]],
      ['pass', 'A3', 'A2'],
      ['shot', 'A2', [41.5, 0.5]],
    ],
  ],
};

export const EIGHT_METER_CUTS: DemoDrawing = {
  title: 'Feed and cut from X',
  kind: 'drill',
  sport: 'lacrosse',
  surface: 'half',
  fieldVariant: 'womens',
  tags: ['cutting', 'shooting'],
  description:
    'The cutter steps away, then cuts ball side with her stick up. The feeder passes as she turns the corner.',
  home: { 1: [57, 3], 2: [30, -12], 3: [25, -15], 4: [30, 13] },
  away: { D: [35, 16] },
  goalies: { G: [48.5, 0] },
  cones: [
    [35, -12],
    [33, 20],
  ],
  balls: ['1'],
  frames: [
    [
      ['carry', '1', [57, -5], [53, -12]],
      ['run', '4', [27, 7]],
    ],
    [
      ['run', '4', [34, 2], [41, -2]],
      ['run', 'D', [38, 5]],
      ['pass', '1', '4'],
      ['shot', '4', [51.5, 0.5]],
    ],
  ],
};
