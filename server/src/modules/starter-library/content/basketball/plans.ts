import type { StarterPlan } from '../../starter-item.js';
import { DRIVE_AND_KICK } from './attacking.js';
import { BOX_OUT, SHELL_DEFENSE } from './defending.js';
import { FAST_BREAK_GAME, PASS_AND_CUT_GAME } from './games.js';
import { BOX_INBOUND } from './systems.js';
import { TWO_LINE_LAYUPS, ZIGZAG } from './warm-ups.js';

export const YOUTH_FUNDAMENTALS_PRACTICE: StarterPlan = {
  key: 'basketball-youth-fundamentals-practice',
  title: 'Dribble, cut and finish',
  kind: 'plan',
  sport: 'basketball',
  level: 'youth',
  tags: ['ball handling', 'layups', 'cutting'],
  description:
    'An hour of fundamentals for ages 9 to 12 that ends in games. Bring a ball for every player if you can.',
  targetMinutes: 60,
  blocks: [
    {
      name: 'Dribble tag',
      minutes: 6,
      notes:
        'Everyone dribbles inside the arc and tries to knock the other balls away. Five toe taps to get back in.',
    },
    {
      name: 'Two-line layups',
      minutes: 10,
      drawing: TWO_LINE_LAYUPS,
      playerCount: 6,
      notes: 'Walk through the steps without a dribble first. Do both sides.',
    },
    {
      name: 'Zigzag',
      minutes: 10,
      drawing: ZIGZAG,
      playerCount: 4,
      notes: 'One trip each with crossovers, then one with a move of their choice.',
    },
    {
      name: 'Water and free throws',
      minutes: 5,
      notes: 'Two shots each. Move closer if the form breaks down.',
    },
    {
      name: '3-on-3 pass and cut',
      minutes: 14,
      drawing: PASS_AND_CUT_GAME,
      playerCount: 6,
      notes: 'Use both baskets. Cheer the cut even when the pass does not come.',
    },
    {
      name: 'Full-court game',
      minutes: 12,
      playerCount: 8,
      notes: '4-on-4, with each player guarding one opponent. Substitute every two minutes.',
    },
    {
      name: 'Huddle',
      minutes: 3,
      notes: 'Ask what you do after you pass. Homework: 50 dribbles a day with the weaker hand.',
    },
  ],
};

export const STOPS_PRACTICE: StarterPlan = {
  key: 'basketball-stops-practice',
  title: 'Get a stop, then run',
  kind: 'plan',
  sport: 'basketball',
  level: 'high_school',
  tags: ['defense', 'rebounding', 'transition'],
  description:
    'A 90-minute practice that links half-court defense to the fast break. It is written for 10 to 12 players and a full court.',
  targetMinutes: 90,
  blocks: [
    {
      name: 'Dynamic warm-up',
      minutes: 8,
      notes: 'Skips, lunges, slides and jump landings, baseline to half court.',
    },
    {
      name: 'Zigzag',
      minutes: 7,
      drawing: ZIGZAG,
      playerCount: 4,
      notes: 'The first trip is at half speed. After that it is live from half court.',
    },
    {
      name: 'Drive and kick',
      minutes: 10,
      drawing: DRIVE_AND_KICK,
      playerCount: 3,
      notes: 'Use both ends. Write down the makes in four minutes, then try to beat them.',
    },
    {
      name: 'Shell',
      minutes: 15,
      drawing: SHELL_DEFENSE,
      playerCount: 8,
      notes: 'Five minutes of positioning, five with drives, five live.',
    },
    {
      name: 'Box out and outlet',
      minutes: 10,
      drawing: BOX_OUT,
      playerCount: 5,
      notes: 'An offensive rebound takes a point off the defense.',
    },
    {
      name: '3-on-2, 2-on-1',
      minutes: 10,
      drawing: FAST_BREAK_GAME,
      playerCount: 8,
      notes: 'No more than three passes before a shot.',
    },
    {
      name: 'Inbound play',
      minutes: 8,
      drawing: BOX_INBOUND,
      playerCount: 5,
      notes: 'Run it from both sides of the basket, then against defenders.',
    },
    {
      name: 'Scrimmage',
      minutes: 17,
      playerCount: 10,
      notes: 'Games to seven. A stop that ends in a rebound is worth a point.',
    },
    {
      name: 'Free throws and stretch',
      minutes: 5,
      notes: 'Each player shoots a one-and-one while the team watches.',
    },
  ],
};
