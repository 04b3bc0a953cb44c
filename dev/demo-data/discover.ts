import type { Item, Level } from '@/contracts/api.gen';

import { type Account, signInAccount } from '../api/accounts';
import { saveCopy } from '../api/discover';
import { publishItem, saveItem } from '../api/items';
import { type DemoDrawing, toDrawingBody } from './drawings/diagram';
import {
  CORNER_CYCLE,
  DRIBBLE_HANDOFF,
  FORECHECK,
  GROUND_BALL_TO_GOAL,
} from './drawings/published-other-sports';
import {
  PASSING_DIAMOND,
  SHARKS_AND_MINNOWS,
  THROW_IN,
  TWO_V_ONE_TO_GOAL,
  ZONAL_CORNER,
} from './drawings/published-soccer';
import { createBlock } from './plans';

async function publishDiagram(author: Account, diagram: DemoDrawing, level: Level): Promise<Item> {
  const item = await saveItem(author, toDrawingBody(diagram));
  await publishItem(author, item, level);
  return item;
}

/** Coaches from other clubs, who publish and who save each other's work. */
export async function loadDiscover(apiBaseUrl: string): Promise<void> {
  const createAuthor = (mailbox: string, displayName: string): Promise<Account> =>
    signInAccount(apiBaseUrl, { email: `${mailbox}@example.com`, displayName, role: 'coach' });
  const [ines, kwame, annika, wes] = await Promise.all([
    createAuthor('ines.carvalho', 'Inês Carvalho'),
    createAuthor('kwame.boateng', 'Kwame Boateng'),
    createAuthor('annika.salo', 'Annika Salo'),
    createAuthor('wes.hartley', 'Wes Hartley'),
  ]);

  const groundBall = await publishDiagram(wes, GROUND_BALL_TO_GOAL, 'high_school');
  const sharks = await publishDiagram(ines, SHARKS_AND_MINNOWS, 'youth');
  const forecheck = await publishDiagram(annika, FORECHECK, 'junior');
  const zonalCorner = await publishDiagram(kwame, ZONAL_CORNER, 'high_school');
  await publishDiagram(wes, DRIBBLE_HANDOFF, 'college');
  const diamond = await publishDiagram(ines, PASSING_DIAMOND, 'youth');
  const cycle = await publishDiagram(annika, CORNER_CYCLE, 'club');
  const twoVOne = await saveItem(ines, toDrawingBody(TWO_V_ONE_TO_GOAL));

  const hockeyPlan = await saveItem(annika, {
    itemType: 'plan',
    sport: 'hockey',
    title: 'Win it back, keep it low',
    targetMinutes: 50,
    tags: ['forecheck', 'cycling'],
    description: 'For half a sheet of ice and twelve skaters.',
    blocks: [
      createBlock('Edges and pucks', 10, 'Tight turns around the dots, both ways.'),
      createBlock('Cycle', 15, 'Both corners at once, alternating shots.', cycle),
      createBlock('Forecheck', 15, 'Walk through it, then go live.', forecheck),
      createBlock('Cross-ice 3-on-3', 10, '30-second shifts.'),
    ],
  });
  await publishItem(annika, hockeyPlan, 'club');
  const soccerPlan = await saveItem(ines, {
    itemType: 'plan',
    sport: 'soccer',
    title: 'Your first practice',
    targetMinutes: 60,
    tags: ['beginners'],
    description: 'All you need is a ball each and ten cones. Talk less than you think you should.',
    blocks: [
      createBlock('Sharks and minnows', 10, 'Players join in as they arrive.', sharks),
      createBlock('Passing', 15, 'One diamond for every five players.', diamond),
      createBlock('2v1', 15, 'Praise the decision, not only the goal.', twoVOne),
      createBlock('4v4', 20, 'Let them play.'),
    ],
  });
  await publishItem(ines, soccerPlan, 'youth');
  const throwIn = await publishDiagram(kwame, THROW_IN, 'club');
  await publishItem(ines, twoVOne, 'youth');

  const saves: [Account, Item[]][] = [
    [ines, [throwIn, zonalCorner]],
    [kwame, [diamond, soccerPlan, twoVOne, sharks, groundBall]],
    [annika, [diamond, soccerPlan, throwIn]],
    [wes, [diamond, cycle, forecheck, hockeyPlan]],
  ];
  for (const [coach, items] of saves) await Promise.all(items.map((item) => saveCopy(coach, item)));
}
