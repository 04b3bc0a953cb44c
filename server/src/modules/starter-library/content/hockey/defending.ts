import type { StarterDrawing } from '../../starter-item.js';

export const GAP_CONTROL: StarterDrawing = {
  key: 'hockey-gap-control',
  title: 'Gap control 1-on-1',
  kind: 'drill',
  sport: 'hockey',
  level: 'high_school',
  tags: ['defense', 'angling', 'skating'],
  purpose: 'Teaches defensemen to close the gap early and steer the rush to the wall.',
  setUp:
    'Forwards with pucks in one corner, defensemen at the red line on the same side. 6 to 16 skaters and a goalie.',
  procedure:
    'On the whistle the forward attacks up the wall. The defenseman skates forward to close the gap, pivots and matches speed, then angles the forward into the corner. The rep ends on a shot or a takeaway.',
  coachingPoints: [
    'Be two stick lengths away at the red line and one at your own blue line.',
    'Line your outside shoulder up with the attacker’s inside shoulder.',
    'Stick on puck, eyes on the chest, one hand on the stick.',
  ],
  surface: 'full',
  home: { D: [0, 8] },
  away: { F: [-80, 29] },
  goalies: { G: [85, 0] },
  queue: [
    [0, -8],
    [0, -18],
  ],
  balls: ['F'],
  frames: [
    [
      ['carry', 'F', [-64, 33], [-46, 32]],
      ['run', 'D', [-16, 10], [-26, 20]],
    ],
    [
      ['carry', 'F', [-10, 33], [24, 31]],
      ['backward', 'D', [6, 20], [37, 22]],
    ],
    [
      ['carry', 'F', [50, 36], [72, 35]],
      ['run', 'D', [58, 22], [77, 24]],
      ['note', 'Close it off on the wall', [46, 2]],
    ],
  ],
};

export const POST_TO_SLOT: StarterDrawing = {
  key: 'hockey-post-to-slot',
  title: 'Goalie: post to the slot',
  kind: 'drill',
  sport: 'hockey',
  level: 'club',
  tags: ['goalie', 'rebounds', 'skating'],
  purpose: 'Trains a strong push off the post, a set stance and control of the rebound.',
  setUp: 'A passer below the goal line and two shooters in the high slot. 3 skaters and a goalie.',
  procedure:
    'The goalie starts sealed on the post. 1 passes out to 2, who waits for the goalie to set, then shoots low. The goalie steers the rebound to the corner, recovers and squares up to 3 for a second shot. Five reps on each post, then rest.',
  coachingPoints: [
    'Eyes first, then hands, then the push.',
    'Arrive on angle and stop before the shot.',
    'Watch the puck all the way in and all the way out.',
  ],
  surface: 'half',
  home: { 1: [93, -22], 2: [60, 14], 3: [58, -16] },
  goalies: { G: [87, -5] },
  balls: ['1', '3'],
  frames: [
    [
      ['pass', '1', '2'],
      ['run', 'G', [80, 4]],
    ],
    [
      ['shot', '2', 'G'],
      ['pass', 'G', [88, 30]],
    ],
    [
      ['run', 'G', [79, -5]],
      ['note', 'Recover and square up', [46, 0]],
    ],
    [['shot', '3', 'G']],
  ],
};
