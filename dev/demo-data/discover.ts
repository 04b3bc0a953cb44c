import type { Item, Level } from '@/contracts/api.gen';

import { type Account, signInAccount } from '../api/accounts';
import { saveCopy } from '../api/discover';
import { publishItem, saveItem } from '../api/items';
import { type Diagram, toDrawingBody } from './drawings/diagram';
import {
  CORNER_CYCLE,
  DRIVE_AND_KICK,
  FORECHECK,
  GROUND_BALL_TO_GOAL,
} from './drawings/published-other-sports';
import {
  BUILD_UP,
  COMPACT_BLOCK,
  DRIBBLING_GATES,
  PASSING_DIAMOND,
  TWO_V_ONE_TO_GOAL,
} from './drawings/published-soccer';
import { createBlock } from './plans';

async function publishDiagram(author: Account, diagram: Diagram, level: Level): Promise<Item> {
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
  const gates = await publishDiagram(ines, DRIBBLING_GATES, 'youth');
  const forecheck = await publishDiagram(annika, FORECHECK, 'junior');
  const compactBlock = await publishDiagram(kwame, COMPACT_BLOCK, 'high_school');
  await publishDiagram(wes, DRIVE_AND_KICK, 'college');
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
      createBlock('Gates', 10, 'Players join in as they arrive.', gates),
      createBlock('Passing', 15, 'One diamond for every five players.', diamond),
      createBlock('2v1', 15, 'Praise the decision, not only the goal.', twoVOne),
      createBlock('4v4', 20, 'Let them play.'),
    ],
  });
  await publishItem(ines, soccerPlan, 'youth');
  const buildUp = await publishDiagram(kwame, BUILD_UP, 'club');
  await publishItem(ines, twoVOne, 'youth');

  const saves: [Account, Item[]][] = [
    [ines, [buildUp, compactBlock]],
    [kwame, [diamond, soccerPlan, twoVOne, gates, groundBall]],
    [annika, [diamond, soccerPlan, buildUp]],
    [wes, [diamond, cycle, forecheck, hockeyPlan]],
  ];
  for (const [coach, items] of saves) await Promise.all(items.map((item) => saveCopy(coach, item)));
}
