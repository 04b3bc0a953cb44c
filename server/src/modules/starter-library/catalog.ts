import { BASKETBALL_ITEMS } from './content/basketball/items.js';
import { HOCKEY_ITEMS } from './content/hockey/items.js';
import { LACROSSE_ITEMS } from './content/lacrosse/items.js';
import { SOCCER_ITEMS } from './content/soccer/items.js';
import type { StarterItem } from './starter-item.js';

/** In the order of the Discover feed. The sports alternate, so its first screen shows all four. */
export const STARTER_ITEMS: StarterItem[] = [
  HOCKEY_ITEMS,
  SOCCER_ITEMS,
  BASKETBALL_ITEMS,
  LACROSSE_ITEMS,
]
  .flatMap((sportItems) => [...sportItems.entries()])
  .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
  .map(([, item]) => item);
