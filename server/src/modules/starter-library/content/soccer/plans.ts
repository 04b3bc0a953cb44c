import type { StarterPlan } from '../../starter-item.js';
import { COUNTERATTACK, CUTBACK_FINISHING } from './attacking.js';
import { DELAY_DEFENDING } from './defending.js';
import { FOUR_GOAL_GAME, POSITIONAL_POSSESSION } from './games.js';
import { BUILD_UP } from './systems.js';
import { DRIBBLING_GATES, Y_PASSING } from './warm-ups.js';

export const YOUTH_DRIBBLING_PRACTICE: StarterPlan = {
  key: 'soccer-youth-dribbling-practice',
  title: 'Dribble, defend and play',
  kind: 'plan',
  sport: 'soccer',
  level: 'youth',
  tags: ['dribbling', '1v1', 'small-sided game'],
  description:
    'An hour for ages 8 to 11 that starts and ends with a game. Bring a ball for each player, 24 cones, bibs and four small goals.',
  targetMinutes: 60,
  blocks: [
    {
      name: 'Arrival games',
      minutes: 8,
      notes: 'Start 2v2 as soon as four players are there, and add the others as they come.',
    },
    {
      name: 'Gates',
      minutes: 10,
      drawing: DRIBBLING_GATES,
      playerCount: 4,
      notes: 'Four rounds. Players try to beat their own score, not each other’s.',
    },
    {
      name: '1v1 channels',
      minutes: 12,
      drawing: DELAY_DEFENDING,
      playerCount: 4,
      notes: 'Use two or three channels so that nobody waits more than two turns.',
    },
    {
      name: 'Water',
      minutes: 3,
      notes: 'Ask: when is the best moment to tackle?',
    },
    {
      name: 'Four-goal game',
      minutes: 12,
      drawing: FOUR_GOAL_GAME,
      playerCount: 8,
      notes: 'Three rounds. Freeze play once to show the empty goal.',
    },
    {
      name: 'Free game',
      minutes: 12,
      playerCount: 8,
      notes: '4v4 or 5v5 with normal rules. Stay quiet and let them play.',
    },
    {
      name: 'Wrap-up',
      minutes: 3,
      notes: 'Each player shows one move to try at home.',
    },
  ],
};

export const BUILD_AND_FINISH_PRACTICE: StarterPlan = {
  key: 'soccer-build-and-finish-practice',
  title: 'From the goal kick to the finish',
  kind: 'plan',
  sport: 'soccer',
  level: 'high_school',
  tags: ['build-up', 'transition', 'finishing'],
  description:
    'A 90-minute midweek session that follows one attack up the pitch. It needs half a pitch, a full goal, two small goals and three sets of bibs.',
  targetMinutes: 90,
  blocks: [
    {
      name: 'Movement warm-up',
      minutes: 10,
      notes: 'Jog, lunges, hip openers, single-leg landings, then three sprints that build up.',
    },
    {
      name: 'Y passing',
      minutes: 10,
      drawing: Y_PASSING,
      playerCount: 6,
      notes: 'Five minutes each way. Keepers join in with their feet.',
    },
    {
      name: '4v4 plus 3',
      minutes: 14,
      drawing: POSITIONAL_POSSESSION,
      playerCount: 11,
      notes: 'Four rounds. Use your center backs and holding midfielder as the neutrals.',
    },
    {
      name: 'Building out',
      minutes: 18,
      drawing: BUILD_UP,
      playerCount: 12,
      notes:
        'Start every rep with a goal kick. Score by dribbling over halfway; the pressers attack the big goal.',
    },
    {
      name: '3v2 counterattack',
      minutes: 10,
      drawing: COUNTERATTACK,
      playerCount: 11,
      notes: 'Count the eight seconds aloud. Change the defenders every four reps.',
    },
    {
      name: 'Cutbacks',
      minutes: 10,
      drawing: CUTBACK_FINISHING,
      playerCount: 9,
      notes: 'Left side against right side. Only first-time finishes count.',
    },
    {
      name: 'Game',
      minutes: 13,
      playerCount: 14,
      notes: '7v7, with every restart from a keeper. A goal from a cutback counts double.',
    },
    {
      name: 'Cool-down',
      minutes: 5,
      notes: 'Walk and stretch. Ask the back line what told them to go long.',
    },
  ],
};
