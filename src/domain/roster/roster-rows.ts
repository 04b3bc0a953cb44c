import type { Membership } from '@/contracts/api.gen';
import { foldText } from '@/domain/fold-text';
import { isTeamCoach } from '@/domain/teams/roles';

export type RosterRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'member'; key: string; member: Membership; isFirst: boolean; isLast: boolean };

/** The owner first, then by jersey number with unnumbered members last, then by name. */
function compareMembers(first: Membership, second: Membership): number {
  return (
    Number(second.role === 'owner') - Number(first.role === 'owner') ||
    (first.jerseyNumber ?? Number.MAX_SAFE_INTEGER) -
      (second.jerseyNumber ?? Number.MAX_SAFE_INTEGER) ||
    first.displayName.localeCompare(second.displayName)
  );
}

function createGroupRows(name: string, members: Membership[]): RosterRow[] {
  if (members.length === 0) return [];
  const memberRows = members.map((member, index): RosterRow => ({
    type: 'member',
    key: member.userId,
    member,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
  return [{ type: 'title', key: name, title: `${name} · ${members.length}` }, ...memberRows];
}

/** The members whose name contains `searchText`, or whose jersey number equals it. */
export function searchMembers(members: readonly Membership[], searchText: string): Membership[] {
  const search = foldText(searchText.trim()).replace(/^#\s*/, '');
  const searchedNumber = /^\d+$/.test(search) ? Number(search) : undefined;
  return members.filter(
    ({ displayName, jerseyNumber }) =>
      jerseyNumber === searchedNumber || foldText(displayName).includes(search),
  );
}

export function createRosterRows(members: readonly Membership[]): RosterRow[] {
  const sortedMembers = [...members].sort(compareMembers);
  return [
    ...createGroupRows('Coaches', sortedMembers.filter(isTeamCoach)),
    ...createGroupRows(
      'Players',
      sortedMembers.filter((member) => !isTeamCoach(member)),
    ),
  ];
}
