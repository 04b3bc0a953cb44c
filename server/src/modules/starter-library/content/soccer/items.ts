import type { StarterItem } from '../../starter-item.js';
import { COUNTERATTACK, CUTBACK_FINISHING } from './attacking.js';
import { CLAIM_AND_COUNTER, DELAY_DEFENDING } from './defending.js';
import { FOUR_GOAL_GAME, POSITIONAL_POSSESSION } from './games.js';
import { BUILD_AND_FINISH_PRACTICE, YOUTH_DRIBBLING_PRACTICE } from './plans.js';
import { BUILD_UP, MID_BLOCK } from './systems.js';
import { DRIBBLING_GATES, Y_PASSING } from './warm-ups.js';

export const SOCCER_ITEMS: StarterItem[] = [
  CUTBACK_FINISHING,
  BUILD_AND_FINISH_PRACTICE,
  FOUR_GOAL_GAME,
  COUNTERATTACK,
  BUILD_UP,
  Y_PASSING,
  YOUTH_DRIBBLING_PRACTICE,
  POSITIONAL_POSSESSION,
  MID_BLOCK,
  DELAY_DEFENDING,
  CLAIM_AND_COUNTER,
  DRIBBLING_GATES,
];
