import type { StarterDrawing } from '../../starter-item.js';

export const CREASE_SLIDE: StarterDrawing = {
  key: 'lacrosse-crease-slide',
  title: 'Slide and recover',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'college',
  tags: ['defense', 'slides', 'communication'],
  purpose: 'The first slide, the second slide and the recovery behind them.',
  setUp:
    '3-on-3 with a dodger up top, an attacker on the crease and one on the far side. 6 to 12 players and a goalie.',
  procedure:
    'A1 dodges the alley with a step on D1. D2 slides from the crease and D3 drops in to cover it. When the ball is moved, D1 recovers to the crease and sends D3 back out to the ball. Play on to a shot or a stop.',
  coachingPoints: [
    'Name the first and second slide before the dodge starts.',
    'Slide to where the dodger is going, under control and stick first.',
    'The beaten defender sprints to the middle, then finds the open player.',
  ],
  surface: 'half',
  home: { D1: [21, -9], D2: [30, -2], D3: [26, 10] },
  away: { A1: [16, -12], A2: [33, 2], A3: [21, 17] },
  goalies: { G: [38.5, 0] },
  balls: ['A1'],
  frames: [
    [
      ['carry', 'A1', [23, -17], [30, -16]],
      ['run', 'D1', [26, -12]],
      ['run', 'D2', [34, -11]],
      ['run', 'D3', [30, 6]],
    ],
    [
      ['carry', 'A1', [24, -23]],
      ['run', 'D2', [30, -17]],
      ['run', 'A3', [17, 6]],
      ['pass', 'A1', 'A3'],
      ['run', 'D1', [29, -1]],
    ],
    [
      ['run', 'D3', [22, 6]],
      ['note', 'Matched up again', [12, -8]],
    ],
  ],
};

export const SAVE_AND_OUTLET: StarterDrawing = {
  key: 'lacrosse-save-and-outlet',
  title: 'Goalie: arc, save and outlet',
  kind: 'drill',
  sport: 'lacrosse',
  level: 'club',
  tags: ['goalie', 'clearing', 'footwork'],
  purpose: 'Staying square as the ball moves, then turning a save into a clear.',
  setUp:
    'Three shooters 12 to 15 yards out and a defender beside the goal. 4 players and a goalie.',
  procedure:
    'The shooters pass around the top while the goalie steps along the arc. One shoots at a pace that the goalie can handle. On the save the goalie calls “clear”, steps out behind the goal and hits the defender breaking toward the far sideline. Ten shots, then rest.',
  coachingPoints: [
    'Take small steps and be set before the shot.',
    'Lead with the top hand and step to the ball.',
    'Outlet away from where the shot came from, and never through the middle.',
  ],
  surface: 'half',
  home: { D: [46, -14] },
  away: { 1: [28, -11], 2: [24, 0], 3: [28, 11] },
  goalies: { G: [39, -3] },
  balls: ['1'],
  frames: [
    [
      ['pass', '1', '2'],
      ['pass', '2', '3'],
      ['run', 'G', [37, 0], [38, 3]],
    ],
    [['shot', '3', 'G']],
    [
      ['carry', 'G', [43, 3], [45, -3]],
      ['run', 'D', [41, -21], [33, -25]],
      ['pass', 'G', 'D'],
      ['carry', 'D', [20, -26]],
    ],
  ],
};
