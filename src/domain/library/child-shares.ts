import type { Item, ItemType, TeamSharing } from '@/contracts/api.gen';
import { getEmbeddedChildren } from '@/domain/library/item-body';
import { getTeamAudience, listTitles } from '@/domain/library/share-consequences';

/** The shares that would show a coach's own children to one team that has their parent. */
export interface MissingShare {
  teamId: string;
  teamName: string;
  audience: 'staff' | 'team';
  children: { id: string; itemType: ItemType; title: string | null }[];
}

/** The children of `parent` that `userId` owns and that inherit no access, as another coach owns it. */
export function listOwnChildIds(parent: Item | undefined, userId: string | null): string[] {
  if (parent?.ownerId === userId) return [];
  return getEmbeddedChildren(parent)
    .filter(({ ownerId }) => ownerId === userId)
    .map(({ id }) => id);
}

export function listMissingShares(teams: TeamSharing[], ownChildIds: string[]): MissingShare[] {
  return teams.flatMap((team) => {
    const { teamId, teamName } = team;
    const audience = getTeamAudience(team);
    const children = team.children.filter(
      ({ id, visibility }) => visibility === 'needs_own_share' && ownChildIds.includes(id),
    );
    return audience !== 'none' && children.length > 0
      ? [{ teamId, teamName, audience, children }]
      : [];
  });
}

/** Describes what the share makes visible, and to whom. */
export function describeMissingShare({ teamName, audience, children }: MissingShare): string {
  const titles = listTitles(children);
  return audience === 'team'
    ? `Everyone on ${teamName} will see ${titles}. Only coaches can edit.`
    : `The coaches of ${teamName} will see and can edit ${titles}. Players won’t.`;
}
