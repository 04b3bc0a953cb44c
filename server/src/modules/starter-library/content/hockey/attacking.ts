import type { StarterDrawing } from '../../starter-item.js';

export const LOW_TO_HIGH_TIP: StarterDrawing = {
  key: 'hockey-low-to-high-tip',
  title: 'Low to high with a tip',
  kind: 'drill',
  sport: 'hockey',
  level: 'junior',
  tags: ['shooting', 'offensive zone', 'net front'],
  purpose: 'Turns possession in the corner into a point shot with traffic at the net.',
  setUp:
    'F1 with pucks in a corner, F2 on the far circle and two defensemen on the blue line. Groups of 4 and a goalie.',
  procedure:
    'F1 passes up the wall. D1 walks the line and slides the puck to D2 while both forwards go to the net. D2 shoots for F2’s blade, and F1 plays the rebound. Alternate corners.',
  coachingPoints: [
    'D1 gets off the wall at once, with eyes up.',
    'Point shots stay below the knee, and nobody shoots until the forwards are looking.',
    'One forward takes the goalie’s eyes and the other stays a stick length off the post.',
  ],
  surface: 'half',
  home: { F1: [86, -30], F2: [66, 28], D1: [31, -34], D2: [31, 20] },
  goalies: { G: [85, 0] },
  balls: ['F1'],
  frames: [
    [
      ['pass', 'F1', 'D1'],
      ['run', 'F2', [68, 17], [73, 7]],
    ],
    [
      ['carry', 'D1', [31, -12]],
      ['pass', 'D1', 'D2'],
      ['run', 'F1', [78, -22], [77, -10]],
    ],
    [
      ['shot', 'D2', 'F2'],
      ['shot', 'F2', [89, 3]],
    ],
  ],
};

export const REGROUP_RUSH: StarterDrawing = {
  key: 'hockey-regroup-rush',
  title: '3-on-2 from a regroup',
  kind: 'drill',
  sport: 'hockey',
  level: 'college',
  tags: ['transition', 'neutral zone', 'rush'],
  purpose: 'Builds speed through the neutral zone and attacks with a middle drive.',
  setUp:
    'A forward line, its defense pair and two defenders at the far blue line. 7 skaters and a goalie per rep.',
  procedure:
    'The defense go D to D as the forwards swing back. RD hits the winger on the wall, who touches it to the center. The center crosses the line, kicks it wide and drives the net. The far winger arrives late in the slot for the shot. Play the rebound until the whistle.',
  coachingPoints: [
    'Forwards face the puck all the way through the swing.',
    'The center comes from underneath, so the pass finds a player at full speed.',
    'Drive between the defenders: that is what opens the slot.',
  ],
  surface: 'full',
  home: { LD: [-52, -16], RD: [-52, 16], LW: [8, -22], C: [10, -2], RW: [8, 24] },
  away: { X1: [32, -12], X2: [32, 16] },
  goalies: { G: [85, 0] },
  balls: ['LD'],
  frames: [
    [
      ['pass', 'LD', 'RD'],
      ['run', 'LW', [-8, -26], [-20, -35]],
      ['run', 'C', [-12, -10], [-28, -4], [-28, 8]],
      ['run', 'RW', [-4, 28], [-16, 36]],
    ],
    [
      ['pass', 'RD', 'RW'],
      ['run', 'C', [4, 8]],
      ['pass', 'RW', 'C'],
      ['run', 'RW', [16, 35]],
      ['run', 'LW', [6, -32]],
      ['backward', 'X1', [46, -12]],
      ['backward', 'X2', [46, 16]],
    ],
    [
      ['carry', 'C', [27, 5]],
      ['run', 'RW', [40, 33]],
      ['pass', 'C', 'RW'],
      ['carry', 'RW', [64, 29]],
      ['run', 'C', [50, 2], [75, 5]],
      ['run', 'LW', [32, -26], [55, -7]],
      ['backward', 'X1', [72, -15]],
      ['backward', 'X2', [68, 16]],
    ],
    [
      ['pass', 'RW', 'LW'],
      ['shot', 'LW', [89, -3]],
    ],
  ],
};
