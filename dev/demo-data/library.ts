import type { Item } from '@/contracts/api.gen';

import type { Account } from '../api/accounts';
import { saveItem, shareItem } from '../api/items';
import { PICK_AND_ROLL, THREE_PLAYER_WEAVE } from './drawings/basketball';
import { type DemoDrawing, toDrawingBody } from './drawings/diagram';
import { BREAKOUT, FULL_ICE_FLOW, POWER_PLAY, TWO_ON_ONE } from './drawings/hockey';
import { ALLEY_DODGE, EIGHT_METER_CUTS } from './drawings/lacrosse';
import {
  GIVE_AND_GO,
  HIGH_PRESS,
  NEAR_POST_CORNER,
  OVERLAP_AND_CROSS,
  RONDO,
} from './drawings/soccer';
import type { DemoTeams } from './teams';

/** The coach's drawings that the plans use. */
export type DemoDrawings = Record<
  'rondo' | 'overlap' | 'giveAndGo' | 'highPress' | 'twoOnOne' | 'breakout' | 'powerPlay' | 'flow',
  Item
>;

function saveDiagram(owner: Account, diagram: DemoDrawing): Promise<Item> {
  return saveItem(owner, toDrawingBody(diagram));
}

export async function loadLibrary(teams: DemoTeams): Promise<DemoDrawings> {
  const { coach, staff, soccerTeam, hockeyTeam } = teams;

  // Lists show the newest first, so this order mixes the sports on the first screen.
  await saveDiagram(coach, EIGHT_METER_CUTS);
  await saveDiagram(coach, THREE_PLAYER_WEAVE);
  const flow = await saveDiagram(coach, FULL_ICE_FLOW);
  const giveAndGo = await saveDiagram(coach, GIVE_AND_GO);
  const breakout = await saveDiagram(coach, BREAKOUT);
  const rondo = await saveDiagram(coach, RONDO);
  const twoOnOne = await saveDiagram(coach, TWO_ON_ONE);
  const overlap = await saveDiagram(coach, OVERLAP_AND_CROSS);
  await saveDiagram(coach, ALLEY_DODGE);
  await saveDiagram(coach, PICK_AND_ROLL);
  const powerPlay = await saveDiagram(coach, POWER_PLAY);
  const highPress = await saveDiagram(coach, HIGH_PRESS);

  await shareItem(staff, await saveDiagram(staff, NEAR_POST_CORNER), soccerTeam);
  for (const item of [rondo, overlap, highPress]) await shareItem(coach, item, soccerTeam);
  for (const item of [breakout, powerPlay]) await shareItem(coach, item, hockeyTeam);

  return { rondo, overlap, giveAndGo, highPress, twoOnOne, breakout, powerPlay, flow };
}
