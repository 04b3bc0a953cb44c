import type { TeamSharing } from '@/contracts/api.gen';
import { findDefaultTeam } from '@/domain/library/share-choice';

const teams = [
  { teamId: 'hockey-a', sport: 'hockey' },
  { teamId: 'soccer-a', sport: 'soccer' },
  { teamId: 'soccer-b', sport: 'soccer' },
] as TeamSharing[];

test.each([
  ['soccer', 'soccer-b', 'soccer-b'],
  ['soccer', 'hockey-a', 'soccer-a'],
  ['lacrosse', 'soccer-b', 'soccer-b'],
] as const)('a %s item with current team %s defaults to %s', (sport, currentTeamId, expectedId) => {
  expect(findDefaultTeam(teams, sport, currentTeamId)?.teamId).toBe(expectedId);
});
