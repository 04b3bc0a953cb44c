import type { StarterDrawing } from '../../starter-item.js';

export const DRIBBLING_GATES: StarterDrawing = {
  key: 'soccer-dribbling-gates',
  title: 'Dribbling through gates',
  kind: 'drill',
  sport: 'soccer',
  level: 'youth',
  tags: ['warm-up', 'dribbling', 'scanning'],
  purpose: 'Close control and looking up, with a ball for every player.',
  setUp:
    'A 25 by 30 m area with gates of two cones, 2 m wide. Set out more gates than players. 4 to 16 players.',
  procedure:
    'Players dribble through as many gates as they can in 45 seconds, never the same one twice in a row. Then they try to beat their own score with the weaker foot, with the outside of the foot, and with a coach blocking gates.',
  coachingPoints: [
    'Small touches near a gate, longer ones in open space.',
    'Look up between touches to find a free gate.',
    'Speed up as you come out of the gate.',
  ],
  surface: 'half',
  home: { 1: [8, -15], 2: [31, 15] },
  zone: [
    [4, -22],
    [35, 22],
  ],
  cones: [
    [17, -18],
    [17, -12],
    [25, -3],
    [31, -3],
    [22, 11],
    [22, 17],
    [9, 3],
    [15, 3],
  ],
  balls: ['1', '2'],
  frames: [
    [
      ['carry', '1', [17, -15], [26, -12]],
      ['carry', '2', [22, 14], [14, 11]],
    ],
    [
      ['carry', '1', [28, -3], [28, 6]],
      ['carry', '2', [12, 3], [11, -6]],
    ],
    [
      ['carry', '1', [27, 12], [22, 14], [14, 16]],
      ['carry', '2', [11, -13], [17, -15], [25, -17]],
    ],
  ],
};

export const Y_PASSING: StarterDrawing = {
  key: 'soccer-y-passing',
  title: 'Y passing pattern',
  kind: 'drill',
  sport: 'soccer',
  level: 'club',
  tags: ['warm-up', 'passing', 'first touch'],
  purpose: 'Checking away from a marker and receiving on the half-turn.',
  setUp:
    'Four cones in a Y, about 12 m apart, with a player at each and spare players at the base. Groups of 6 to 8.',
  procedure:
    '2 checks off the cone and receives from 1, turns and plays to 3. 3 takes a touch past the cone and dribbles back to the start. Everyone follows their pass, and the next ball goes to 4. Add a wall pass once it flows.',
  coachingPoints: [
    'Move as the passer’s head comes up, not before.',
    'Look over your shoulder, then receive on the back foot.',
    'Pass firmly to the foot that your teammate needs next.',
  ],
  surface: 'half',
  home: { 1: [7, 0], 2: [22, 0], 3: [34, 17], 4: [34, -17] },
  queue: [
    [2, 0],
    [2, -5],
  ],
  cones: [
    [7, -4],
    [25.5, 0],
    [37, 19],
    [37, -19],
  ],
  balls: ['1'],
  frames: [
    [
      ['run', '2', [19, 7]],
      ['pass', '1', '2'],
    ],
    [
      ['run', '3', [27, 20]],
      ['pass', '2', '3'],
      ['run', '1', [14, -3], [22, -1]],
    ],
    [
      ['carry', '3', [18, 22], [7, 15], [2, 6]],
      ['run', '2', [34, 15]],
    ],
  ],
};
