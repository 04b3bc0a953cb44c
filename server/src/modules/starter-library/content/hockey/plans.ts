import type { StarterPlan } from '../../starter-item.js';
import { REGROUP_RUSH } from './attacking.js';
import { GAP_CONTROL, POST_TO_SLOT } from './defending.js';
import { CORNER_BATTLE, CROSS_ICE_GAME } from './games.js';
import { BOX_PENALTY_KILL, FORECHECK } from './systems.js';
import { CIRCLE_CROSSOVERS, HORSESHOE } from './warm-ups.js';

export const YOUTH_SKILLS_PRACTICE: StarterPlan = {
  key: 'hockey-youth-skills-practice',
  title: 'Edges, passing and small games',
  kind: 'plan',
  sport: 'hockey',
  level: 'youth',
  tags: ['skating', 'passing', 'small-sided game'],
  description:
    'A 50-minute half-ice practice for ages 9 to 12, with short lines and a puck on every stick. Bring 30 pucks, 4 cones and two nets.',
  targetMinutes: 50,
  blocks: [
    {
      name: 'Free puck and tag',
      minutes: 5,
      notes:
        'Everyone has a puck. Coaches are it, and a tagged player does a tight turn each way to get back in.',
    },
    {
      name: 'Circle crossovers',
      minutes: 10,
      drawing: CIRCLE_CROSSOVERS,
      playerCount: 5,
      notes: 'The first turn is without a puck. Change corners halfway.',
    },
    {
      name: 'Horseshoe passing',
      minutes: 10,
      drawing: HORSESHOE,
      playerCount: 7,
      notes: 'Move the cones closer if passes do not arrive. Count completed passes as a team.',
    },
    {
      name: 'Water',
      minutes: 2,
      notes: 'Coaches gather the pucks in one corner.',
    },
    {
      name: 'Corner races',
      minutes: 8,
      drawing: CORNER_BATTLE,
      playerCount: 5,
      notes: 'No body checking: win it with position and a stick lift. Match players by size.',
    },
    {
      name: 'Cross-ice 3-on-3',
      minutes: 12,
      drawing: CROSS_ICE_GAME,
      playerCount: 8,
      notes: 'Shifts of 40 seconds. Praise the player who moves after passing.',
    },
    {
      name: 'Shootout',
      minutes: 3,
      notes: 'One try each, and everyone picks up pucks afterward.',
    },
  ],
};

export const PRESSURE_PRACTICE: StarterPlan = {
  key: 'hockey-pressure-practice',
  title: 'Pressure and transition',
  kind: 'plan',
  sport: 'hockey',
  level: 'high_school',
  tags: ['forecheck', 'transition', 'special teams'],
  description:
    'A 75-minute full-ice practice on winning the puck back and attacking at once. It works best with three lines, four defensemen and two goalies.',
  targetMinutes: 75,
  blocks: [
    {
      name: 'Horseshoe warm-up',
      minutes: 8,
      drawing: HORSESHOE,
      playerCount: 7,
      notes: 'Run it at both ends. Long shots only for the first three minutes.',
    },
    {
      name: 'Goalie work',
      minutes: 7,
      drawing: POST_TO_SLOT,
      playerCount: 4,
      notes: 'Three shooters stay with the goalies. The rest pass in pairs in the neutral zone.',
    },
    {
      name: 'Gap control',
      minutes: 10,
      drawing: GAP_CONTROL,
      playerCount: 7,
      notes: 'Alternate sides. The defense get a point for each rush that ends without a shot.',
    },
    {
      name: '1-2-2 forecheck',
      minutes: 15,
      drawing: FORECHECK,
      playerCount: 11,
      notes: 'Walk each line through it once, then go live from a dump-in.',
    },
    {
      name: 'Regroup and rush',
      minutes: 12,
      drawing: REGROUP_RUSH,
      playerCount: 8,
      notes: 'Insist on the middle drive. An offside ends the rep.',
    },
    {
      name: 'Penalty kill',
      minutes: 10,
      drawing: BOX_PENALTY_KILL,
      playerCount: 10,
      notes: 'Shifts of 30 seconds. Two clears win the shift for the killers.',
    },
    {
      name: 'Cross-ice 3-on-3',
      minutes: 10,
      drawing: CROSS_ICE_GAME,
      playerCount: 8,
      notes: 'A goal within five seconds of a takeaway counts double.',
    },
    {
      name: 'Cool-down',
      minutes: 3,
      notes: 'Two easy laps. Ask each line to name its three forecheck jobs.',
    },
  ],
};
