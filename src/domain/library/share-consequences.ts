import type { PublicSharing, SharedChild, TeamSharing } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';

export type TeamAudience = 'staff' | 'team' | 'none';

export function getTeamAudience({ share }: TeamSharing): TeamAudience {
  if (!share) return 'none';
  return share.audience === 'staff' ? 'staff' : 'team';
}

/** Who `audience` reaches in `team`, in a few words. */
export function describeAudience(
  { coachCount, playerCount }: TeamSharing,
  audience: 'staff' | 'team',
): string {
  if (audience === 'staff') return coachCount === 1 ? 'Only you so far' : `${coachCount} coaches`;
  return playerCount === 0 ? 'No players yet' : `Staff and ${formatCount(playerCount, 'player')}`;
}

export function listTitles(items: { title: string | null }[]): string {
  return items.map(({ title }) => (title ? `“${title}”` : 'a private item')).join(', ');
}

/** For example ", with its 2 drills and 1 clip". */
function describeIncludedChildren(children: SharedChild[]): string {
  const clipCount = children.filter(({ itemType }) => itemType === 'clip').length;
  const drillCount = children.length - clipCount;
  const counts = [
    drillCount > 0 && formatCount(drillCount, 'drill'),
    clipCount > 0 && formatCount(clipCount, 'clip'),
  ];
  return children.length > 0 ? `, with its ${counts.filter(Boolean).join(' and ')}` : '';
}

/** The sentences that describe what `audience` makes visible in `team`, and to whom. */
export function describeShareConsequences(team: TeamSharing, audience: TeamAudience): string[] {
  const { teamName, children, parents } = team;
  const filterChildren = (...visibilities: SharedChild['visibility'][]): SharedChild[] =>
    children.filter(({ visibility }) => visibilities.includes(visibility));
  const coachesOnly = filterChildren('coaches_only');
  const hiddenChildren = filterChildren('needs_own_share', 'not_publishable');
  const hiddenSentence =
    hiddenChildren.length > 0 && `Not included: ${listTitles(hiddenChildren)}.`;
  const authorSentence =
    filterChildren('needs_own_share').length > 0 &&
    'Each coach has to share their own drills and clips.';
  const teamParents = parents.filter((parent) => parent.audience === 'team');

  const sentences = {
    team: [
      `Everyone on ${teamName} can see this${describeIncludedChildren(filterChildren('visible'))}. Only coaches can edit.`,
      coachesOnly.length > 0 && `Still for coaches only: ${listTitles(coachesOnly)}.`,
      hiddenSentence,
      authorSentence,
    ],
    staff: [
      `The coaches of ${teamName} can see and edit this${describeIncludedChildren(filterChildren('visible', 'coaches_only'))}. Players can’t see it.`,
      teamParents.length > 0 && `It is also hidden from players in ${listTitles(teamParents)}.`,
      hiddenSentence,
      authorSentence,
    ],
    none: [
      `${teamName} will no longer have this in its library.`,
      parents.length > 0 && `Anyone who can open ${listTitles(parents)} can still see it there.`,
    ],
  };
  return sentences[audience].filter((sentence) => sentence !== false);
}

/** The sentences that describe what is, or would be, public. */
export function describePublishConsequences({ share, children, parents }: PublicSharing): string[] {
  const includedChildren = children.filter(({ visibility }) => visibility === 'visible');
  const hiddenChildren = children.filter(({ visibility }) => visibility !== 'visible');
  return [
    `Every coach on Drillside can see and save this${describeIncludedChildren(includedChildren)}. It shows your name and nothing about your teams.`,
    hiddenChildren.length > 0 && `Not included: ${listTitles(hiddenChildren)}.`,
    'Saved copies stay if you unpublish.',
    share !== null && parents.length > 0 && `It also stays public in ${listTitles(parents)}.`,
  ].filter((sentence) => sentence !== false);
}
