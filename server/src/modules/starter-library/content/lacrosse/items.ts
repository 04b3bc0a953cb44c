import type { StarterItem } from '../../starter-item.js';
import { CREASE_ROLL, SPLIT_DODGE } from './attacking.js';
import { CREASE_SLIDE, SAVE_AND_OUTLET } from './defending.js';
import { FAST_BREAK, PICK_GAME } from './games.js';
import { CLEAR_AND_BREAK_PRACTICE, YOUTH_STICK_PRACTICE } from './plans.js';
import { EXTRA_PLAYER_OFFENSE, SETTLED_CLEAR } from './systems.js';
import { GROUND_BALLS, STAR_PASSING } from './warm-ups.js';

export const LACROSSE_ITEMS: StarterItem[] = [
  FAST_BREAK,
  CREASE_ROLL,
  EXTRA_PLAYER_OFFENSE,
  GROUND_BALLS,
  CLEAR_AND_BREAK_PRACTICE,
  PICK_GAME,
  CREASE_SLIDE,
  SETTLED_CLEAR,
  SPLIT_DODGE,
  YOUTH_STICK_PRACTICE,
  SAVE_AND_OUTLET,
  STAR_PASSING,
];
