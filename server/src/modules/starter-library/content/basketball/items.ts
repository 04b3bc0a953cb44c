import type { StarterItem } from '../../starter-item.js';
import { DRIVE_AND_KICK, PIN_DOWN_READS } from './attacking.js';
import { BOX_OUT, SHELL_DEFENSE } from './defending.js';
import { FAST_BREAK_GAME, PASS_AND_CUT_GAME } from './games.js';
import { STOPS_PRACTICE, YOUTH_FUNDAMENTALS_PRACTICE } from './plans.js';
import { BOX_INBOUND, ZONE_DEFENSE } from './systems.js';
import { TWO_LINE_LAYUPS, ZIGZAG } from './warm-ups.js';

export const BASKETBALL_ITEMS: StarterItem[] = [
  DRIVE_AND_KICK,
  BOX_INBOUND,
  SHELL_DEFENSE,
  STOPS_PRACTICE,
  PASS_AND_CUT_GAME,
  FAST_BREAK_GAME,
  ZONE_DEFENSE,
  PIN_DOWN_READS,
  YOUTH_FUNDAMENTALS_PRACTICE,
  TWO_LINE_LAYUPS,
  BOX_OUT,
  ZIGZAG,
];
