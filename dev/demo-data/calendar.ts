import type { CalendarEvent, EventBodyInput, RsvpStatus, Team } from '@/contracts/api.gen';
import { getFirstDay } from '@/domain/calendar/event-days';
import { getWeekday } from '@/domain/calendar/wall-clock';

import type { Account } from '../api/accounts';
import { createEvent, getTeamDay, listEvents, setRsvp, updateEvent } from '../api/calendar';
import type { DemoPlans } from './plans';
import type { DemoTeams } from './teams';

const SATURDAY = 6;
const STATUS_BY_LETTER: Record<string, RsvpStatus> = { y: 'yes', m: 'maybe', n: 'no' };

/** Opponents by the game's offset in days from today. */
const SOCCER_OPPONENTS: [number, string][] = [
  [-25, 'Oakridge'],
  [-18, 'Millbrook'],
  [-4, 'Harbor City'],
  [3, 'Lakeview'],
  [10, 'Westfield'],
  [24, 'Cedar Hill'],
  [31, 'Oakridge'],
  [45, 'Millbrook'],
  [52, 'Lakeview'],
];

function getTimes(
  team: Team,
  dayOffset: number,
  start: string,
  end: string,
): Pick<EventBodyInput, 'startsAt' | 'endsAt'> {
  const day = getTeamDay(team, dayOffset);
  return { startsAt: `${day}T${start}`, endsAt: `${day}T${end}` };
}

/** `letters` has one answer for each of `members`: y, m, n, or a dash for none. */
async function setRsvps(event: CalendarEvent, members: Account[], letters: string): Promise<void> {
  await Promise.all(
    members.map(async (member, index) => {
      const status = STATUS_BY_LETTER[letters.charAt(index)];
      if (status) await setRsvp(member, event, status);
    }),
  );
}

/** Creates twice-weekly practices, and returns a function that finds one by its offset in days. */
async function createPractices(
  coach: Account,
  team: Team,
  dayOffsets: number[],
  fields: Partial<EventBodyInput>,
): Promise<(dayOffset: number) => CalendarEvent> {
  const weekdays = dayOffsets.map((dayOffset) => getWeekday(getTeamDay(team, dayOffset)));
  await createEvent(coach, team, {
    ...fields,
    recurrence: { weekdays, until: getTeamDay(team, 70) },
  });
  const practices = await listEvents(coach, team);
  return (dayOffset) => {
    const practice = practices.find((event) => getFirstDay(event) === getTeamDay(team, dayOffset));
    if (!practice) throw new Error(`No demo practice has dayOffset ${dayOffset}`);
    return practice;
  };
}

async function loadSoccerCalendar(teams: DemoTeams, plans: DemoPlans): Promise<void> {
  const { coach, staff, player, soccerTeam: team, soccerPlayers } = teams;
  const location = 'Riverside Park, Field 2';
  const members = [coach, staff, player, ...soccerPlayers];

  const findPractice = await createPractices(coach, team, [1, 4], {
    ...getTimes(team, -35, '18:00', '19:15'),
    location,
  });
  await updateEvent(coach, findPractice(-3), { planId: plans.lastPractice.id });
  await updateEvent(coach, findPractice(1), {
    planId: plans.nextPractice.id,
    notes:
      'Bring both kits and a full water bottle. The gate on Mill Lane is closed, so use the main entrance.',
  });
  await updateEvent(coach, findPractice(11), {
    isCancelled: true,
    notes: 'The field is being reseeded.',
  });
  await setRsvps(findPractice(-3), members, 'yyyyyyynyyyyyyny');
  await setRsvps(findPractice(1), members, 'yy-yyyynyym-yy-y');
  await setRsvps(findPractice(4), members, 'y--y-y--y--n-y--');

  for (const [index, [dayOffset, opponent]] of SOCCER_OPPONENTS.entries()) {
    const isHome = index % 2 === 1;
    const game = await createEvent(coach, team, {
      title: `${isHome ? 'vs' : 'At'} ${opponent}`,
      type: 'game',
      ...getTimes(team, dayOffset, '17:30', '19:00'),
      location: isHome ? 'Riverside Park, Main Field' : `${opponent} Sports Complex`,
      notes: `Meet at 16:45 for the warm-up. ${isHome ? 'Green' : 'White'} kit.`,
    });
    if (dayOffset === 3) await setRsvps(game, members, 'yyyyyyyyyymyyny-');
  }

  await createEvent(coach, team, {
    title: 'Cup squad session',
    ...getTimes(team, 6, '16:00', '17:00'),
    location,
    planId: plans.staffOnly.id,
  });
  await createEvent(coach, team, {
    title: 'Parents’ meeting',
    type: 'meeting',
    ...getTimes(team, 8, '19:30', '20:15'),
    location: 'Riverside clubhouse',
    notes: 'Travel and rooms for the Harbor Cup.',
  });
  await createEvent(coach, team, {
    title: 'Team photos',
    type: 'other',
    ...getTimes(team, 15, '17:15', '17:45'),
    location,
  });
  const saturdayOffset = 14 + SATURDAY - getWeekday(getTeamDay(team, 0));
  await createEvent(coach, team, {
    title: 'Harbor Cup',
    type: 'game',
    startsAt: `${getTeamDay(team, saturdayOffset)}T09:00`,
    endsAt: `${getTeamDay(team, saturdayOffset + 1)}T16:00`,
    location: 'Harbor City Sports Complex',
    notes: 'Three group games on Saturday, finals on Sunday. The bus leaves the clubhouse at 7:00.',
  });
}

async function loadHockeyCalendar(teams: DemoTeams, plans: DemoPlans): Promise<void> {
  const { coach, hockeyTeam: team, hockeyPlayers } = teams;
  const location = 'Northgate Arena';
  const findPractice = await createPractices(coach, team, [2, 5], {
    title: 'Ice time',
    ...getTimes(team, -21, '06:30', '07:30'),
    location,
  });
  await updateEvent(coach, findPractice(2), { planId: plans.hockeyPractice.id });
  await setRsvps(findPractice(2), hockeyPlayers, 'yyy-ymyy-');
  for (const [index, opponent] of ['Eastside Kings', 'Polar Bay', 'Summit Prep'].entries()) {
    const times = getTimes(team, 6 + index * 14, '19:00', '21:00');
    await createEvent(coach, team, { title: `vs ${opponent}`, type: 'game', ...times, location });
  }
}

export async function loadCalendar(teams: DemoTeams, plans: DemoPlans): Promise<void> {
  await Promise.all([loadSoccerCalendar(teams, plans), loadHockeyCalendar(teams, plans)]);
}
