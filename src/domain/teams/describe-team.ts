import { LEVEL_LABELS, SPORT_LABELS } from '@/constants/teams';
import type { Team } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';

export function describeTeam({ sport, level }: Pick<Team, 'sport' | 'level'>): string {
  return `${SPORT_LABELS[sport]} · ${LEVEL_LABELS[level]}`;
}

export function describeMemberCount(memberCount: number): string {
  return formatCount(memberCount, 'member');
}

export function describePlayerInvite({ requiresApproval }: Team): string {
  return requiresApproval
    ? 'Players join with this code, once approved.'
    : 'Anyone with this code joins as a player.';
}
