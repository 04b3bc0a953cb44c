import { randomUUID } from 'node:crypto';

import type { Item, PlanBlockInput } from '@/contracts/api.gen';

import { getTeamDay } from '../api/calendar';
import { saveItem, shareItem } from '../api/items';
import type { DemoDrawings } from './library';
import type { DemoTeams } from './teams';
import type { DemoClips } from './video';

/** Their dates, in days from today: last -3, next +1, staff +6, hockey +2. */
export type DemoPlans = Record<
  'lastPractice' | 'nextPractice' | 'staffOnly' | 'hockeyPractice',
  Item
>;

export function createBlock(
  name: string,
  minutes: number,
  notes: string,
  drawing?: Item,
): PlanBlockInput {
  return { id: randomUUID(), name, minutes, notes, drawingId: drawing?.id };
}

export async function loadPlans(
  teams: DemoTeams,
  drawings: DemoDrawings,
  clips: DemoClips,
): Promise<DemoPlans> {
  const { coach, soccerTeam, hockeyTeam } = teams;
  const soccerPlan = { itemType: 'plan', sport: 'soccer', targetMinutes: 75 } as const;

  const lastPractice = await saveItem(coach, {
    ...soccerPlan,
    title: 'Finishing under pressure',
    date: getTeamDay(soccerTeam, -3),
    tags: ['finishing'],
    blocks: [
      createBlock('Ball mastery', 10, 'A ball each. Both feet, eyes up.'),
      createBlock('Give and go', 25, 'Two lines. Keep score between them.', drawings.giveAndGo),
      createBlock('Crossing', 20, 'Switch sides after ten minutes.', drawings.overlap),
      createBlock('7v7', 20, 'A first-time finish counts double.'),
    ],
  });
  const staffOnly = await saveItem(coach, {
    ...soccerPlan,
    title: 'Cup squad assessment',
    date: getTeamDay(soccerTeam, 6),
    targetMinutes: 60,
    tags: ['selection'],
    blocks: [
      createBlock('First touch', 15, 'Marcus notes who scans before receiving.', drawings.rondo),
      createBlock('Pressing roles', 20, 'Try Naomi and Chloé at the 9.', drawings.highPress),
      createBlock('Full game', 25, 'Mix the back four at half-time.'),
    ],
  });
  const hockeyPractice = await saveItem(coach, {
    itemType: 'plan',
    sport: 'hockey',
    title: 'Breakouts and special teams',
    date: getTeamDay(hockeyTeam, 2),
    targetMinutes: 60,
    tags: ['breakout'],
    blocks: [
      createBlock('Flow warm-up', 10, 'Shoot at the pads to warm up Theo.', drawings.flow),
      createBlock('2-on-1s', 15, 'Defense takes away the pass.', drawings.twoOnOne),
      createBlock('Breakouts', 20, 'Add a second forechecker after five reps.', drawings.breakout),
      createBlock('Power play', 15, '45-second shifts.', drawings.powerPlay),
    ],
  });
  const nextPractice = await saveItem(coach, {
    ...soccerPlan,
    title: 'Press high, attack wide',
    date: getTeamDay(soccerTeam, 1),
    tags: ['pressing', 'crossing'],
    description: 'Our last session before Lakeview. They like to play out from the back.',
    blocks: [
      createBlock('Warm-up', 10, 'Jog, dynamic stretches, three short sprints.'),
      {
        ...createBlock(
          'Rondos',
          12,
          'Two grids. Ten passes in a row wins a point.',
          drawings.rondo,
        ),
        leaderName: teams.staff.displayName,
        playerCount: 7,
      },
      {
        ...createBlock(
          'Pressing triggers',
          18,
          'Walk through it first, then go live.',
          drawings.highPress,
        ),
        clipId: clips.press.id,
      },
      createBlock(
        'Overlap and cross',
        15,
        'Time the runs; do not stand in the box.',
        drawings.overlap,
      ),
      {
        ...createBlock('Small-sided game', 15, 'Win it in their half and score for three points.'),
        playerCount: 12,
      },
      createBlock('Cool-down', 5, 'Stretch, and go over the meeting time for the game.'),
    ],
  });

  await shareItem(coach, lastPractice, soccerTeam);
  await shareItem(coach, staffOnly, soccerTeam, 'staff');
  await shareItem(coach, hockeyPractice, hockeyTeam);
  await shareItem(coach, nextPractice, soccerTeam);
  return { lastPractice, nextPractice, staffOnly, hockeyPractice };
}
