import type { Membership } from '@/contracts/api.gen';
import { foldText } from '@/domain/fold-text';
import { isTeamCoach } from '@/domain/teams/roles';

export type RosterRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'member'; key: string; member: Membership; isFirst: boolean; isLast: boolean };

/** The owner first, then by jersey number with unnumbered members last, then by name. */
function compareMembers(a: Membership, b: Membership): number {
  return (
    Number(b.role === 'owner') - Number(a.role === 'owner') ||
    (a.jerseyNumber ?? Number.MAX_SAFE_INTEGER) - (b.jerseyNumber ?? Number.MAX_SAFE_INTEGER) ||
    a.displayName.localeCompare(b.displayName)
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
