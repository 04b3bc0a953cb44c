import type { StarterPlan } from '../../starter-item.js';
import { SPLIT_DODGE } from './attacking.js';
import { CREASE_SLIDE, SAVE_AND_OUTLET } from './defending.js';
import { FAST_BREAK } from './games.js';
import { EXTRA_PLAYER_OFFENSE, SETTLED_CLEAR } from './systems.js';
import { GROUND_BALLS, STAR_PASSING } from './warm-ups.js';

export const YOUTH_STICK_PRACTICE: StarterPlan = {
  key: 'lacrosse-youth-stick-practice',
  title: 'Scoop, pass and shoot',
  kind: 'plan',
  sport: 'lacrosse',
  level: 'youth',
  tags: ['ground balls', 'passing', 'shooting'],
  description:
    'An hour for ages 9 to 12, with as many touches as possible and no body contact. Bring 30 balls, 10 cones and a goal.',
  targetMinutes: 60,
  blocks: [
    {
      name: 'Cradle tag',
      minutes: 6,
      notes: 'Everyone cradles inside the box. Scoop a dropped ball and keep going.',
    },
    {
      name: 'Partner passing',
      minutes: 8,
      playerCount: 2,
      notes: 'Ten yards apart. Twenty catches with the stronger hand, then ten with the other.',
    },
    {
      name: 'Ground balls',
      minutes: 12,
      drawing: GROUND_BALLS,
      playerCount: 7,
      notes: 'Vary the roll: away, toward them and bouncing.',
    },
    {
      name: 'Star passing',
      minutes: 8,
      drawing: STAR_PASSING,
      playerCount: 10,
      notes: 'Count catches in a row aloud. Use a smaller star for new players.',
    },
    {
      name: 'Water',
      minutes: 3,
      notes: 'Players collect the balls from behind the goal.',
    },
    {
      name: 'Split dodge',
      minutes: 8,
      drawing: SPLIT_DODGE,
      playerCount: 4,
      notes: 'Walk through the change of hands first. Shoot at an empty goal.',
    },
    {
      name: '3-on-3',
      minutes: 12,
      playerCount: 6,
      notes: 'Start each round with a ground ball. Two passes before a shot.',
    },
    {
      name: 'Huddle',
      minutes: 3,
      notes: 'Name the best ground ball of the day. Homework: 50 throws against a wall.',
    },
  ],
};

export const CLEAR_AND_BREAK_PRACTICE: StarterPlan = {
  key: 'lacrosse-clear-and-break-practice',
  title: 'Stop, clear and break',
  kind: 'plan',
  sport: 'lacrosse',
  level: 'high_school',
  tags: ['defense', 'clearing', 'transition'],
  description:
    'A 90-minute boys’ practice that follows the ball from a defensive stop to a goal at the other end. It needs a full field and both goals.',
  targetMinutes: 90,
  blocks: [
    {
      name: 'Dynamic warm-up',
      minutes: 8,
      notes: 'Jog, lunges, shuffles and three sprints, with a ball in the stick.',
    },
    {
      name: 'Star passing',
      minutes: 7,
      drawing: STAR_PASSING,
      playerCount: 10,
      notes: 'Two balls, both hands. Long poles make a wider star of their own.',
    },
    {
      name: 'Goalie warm-up',
      minutes: 8,
      drawing: SAVE_AND_OUTLET,
      playerCount: 5,
      notes: 'The other players shoot on the run at the far goal.',
    },
    {
      name: 'Slide and recover',
      minutes: 15,
      drawing: CREASE_SLIDE,
      playerCount: 7,
      notes: 'No rep starts until both slides have been called.',
    },
    {
      name: 'Settled clear',
      minutes: 12,
      drawing: SETTLED_CLEAR,
      playerCount: 13,
      notes: 'Start from the end line and from a save. Count the 20 seconds aloud.',
    },
    {
      name: '4-on-3 fast break',
      minutes: 12,
      drawing: FAST_BREAK,
      playerCount: 8,
      notes: 'Send a trailing defender three seconds after the ball.',
    },
    {
      name: 'Man-up',
      minutes: 8,
      drawing: EXTRA_PLAYER_OFFENSE,
      playerCount: 12,
      notes: 'Thirty-second penalties. Run it to both sides.',
    },
    {
      name: 'Scrimmage',
      minutes: 15,
      playerCount: 14,
      notes:
        '7-on-7 or larger. A clean clear is worth a point, and so is a ride that wins the ball.',
    },
    {
      name: 'Cool-down',
      minutes: 5,
      notes: 'Stretch, and let the goalie review the defense’s calls.',
    },
  ],
};
