import type { Item } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../api/accounts';
import { postMessages } from '../api/chat';
import type { DemoDrawings } from './library';
import type { DemoPlans } from './plans';
import type { DemoTeams } from './teams';

/** The author's display name or account, the text, and a card. */
type Line = [author: Account | string, body: string, item?: Item];

export async function loadChat(
  teams: DemoTeams,
  drawings: DemoDrawings,
  plans: DemoPlans,
): Promise<void> {
  const { coach, staff, player, soccerTeam, hockeyTeam } = teams;
  const players = [...teams.soccerPlayers, ...teams.hockeyPlayers];

  const soccerLines: Line[] = [
    [coach, 'Good session, everyone. The second rondo was the sharpest we’ve been all season.'],
    ['Priya Raman', 'My legs agree 😅'],
    ['Imogen Park', 'Did anyone pick up a pair of orange keeper gloves?'],
    [staff, 'They’re in the ball bag. I’ll bring them next time.'],
    ['Imogen Park', 'Thank you!!'],
    [
      coach,
      'Here’s the plan for our next practice. Look at the drills before you come.',
      plans.nextPractice,
    ],
    [player, 'Are we working on the overlap again?'],
    [coach, 'Yes, on both sides this time. Lakeview leave a lot of room out wide.'],
    [staff, 'Bring both kits and a full water bottle.'],
    ['Amara Nwosu', 'I’ll be ten minutes late, I have the dentist.'],
    ['Amara Nwosu', 'Coming straight from there!'],
  ];
  const hockeyLines: Line[] = [
    [
      coach,
      'Learn this breakout before we’re on the ice. Wingers, watch where you stop.',
      drawings.breakout,
    ],
    ['Felix Gagnon', 'Does the centre swing low every time?'],
    [coach, 'Every time. Low and slow until the D has the puck.'],
    ['Theo Virtanen', 'Got it, coach 🏒'],
  ];

  for (const [team, lines] of [
    [soccerTeam, soccerLines],
    [hockeyTeam, hockeyLines],
  ] as const) {
    for (const [author, body, item] of lines) {
      const account =
        typeof author === 'string'
          ? players.find((member) => member.displayName === author)
          : author;
      if (!account) throw new Error(`No demo player is named ${author}`);
      const { sequenceNumber } = await postMessages(account, team, [body], item);
      // The app advances an author's read cursor too.
      const params = { path: { id: team.id } };
      await unwrap(
        account.api.PUT('/teams/{id}/read-cursor', { params, body: { sequenceNumber } }),
      );
    }
  }
}
