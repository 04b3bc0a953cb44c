import type { StarterItem } from '../../starter-item.js';
import { LOW_TO_HIGH_TIP, REGROUP_RUSH } from './attacking.js';
import { GAP_CONTROL, POST_TO_SLOT } from './defending.js';
import { CORNER_BATTLE, CROSS_ICE_GAME } from './games.js';
import { PRESSURE_PRACTICE, YOUTH_SKILLS_PRACTICE } from './plans.js';
import { BOX_PENALTY_KILL, FORECHECK } from './systems.js';
import { CIRCLE_CROSSOVERS, HORSESHOE } from './warm-ups.js';

export const HOCKEY_ITEMS: StarterItem[] = [
  HORSESHOE,
  CROSS_ICE_GAME,
  YOUTH_SKILLS_PRACTICE,
  FORECHECK,
  REGROUP_RUSH,
  GAP_CONTROL,
  LOW_TO_HIGH_TIP,
  PRESSURE_PRACTICE,
  CORNER_BATTLE,
  BOX_PENALTY_KILL,
  POST_TO_SLOT,
  CIRCLE_CROSSOVERS,
];
