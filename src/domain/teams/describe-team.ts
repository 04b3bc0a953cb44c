import { LEVEL_LABELS, SPORT_LABELS } from '@/constants/teams';
import type { Team } from '@/contracts/api.gen';

export function describeTeam({ sport, level }: Pick<Team, 'sport' | 'level'>): string {
  return `${SPORT_LABELS[sport]} · ${LEVEL_LABELS[level]}`;
}

export function describeMemberCount(memberCount: number): string {
  return memberCount === 1 ? '1 member' : `${memberCount} members`;
}

export function describePlayerInvite({ requiresApproval }: Team): string {
  return requiresApproval
    ? 'Players enter this code in Drillside, and join once they’re approved.'
    : 'Anyone who enters this code in Drillside joins as a player.';
}
