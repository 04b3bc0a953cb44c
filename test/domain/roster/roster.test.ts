import type { Membership } from '@/contracts/api.gen';
import { memberFormSchema } from '@/domain/roster/member-form';
import { createRosterRows, searchMembers } from '@/domain/roster/roster-rows';

function buildMember(
  displayName: string,
  role: Membership['role'],
  jerseyNumber: number | null = null,
): Membership {
  return {
    teamId: 'team',
    userId: displayName,
    displayName,
    role,
    accountRole: 'coach',
    jerseyNumber,
    joinedAt: '',
  };
}

test.each([
  [' ZOE ', ['Zoë']],
  ['#1', ['Zoë']],
  ['10', ['Bo']],
  ['', ['Zoë', 'Bo', 'Cy']],
])('searching the roster for "%s" finds %j', (searchText, expectedNames) => {
  const members = [
    buildMember('Zoë', 'player', 1),
    buildMember('Bo', 'player', 10),
    buildMember('Cy', 'staff'),
  ];
  expect(searchMembers(members, searchText).map(({ displayName }) => displayName)).toEqual(
    expectedNames,
  );
});

test('lists the owner, the staff, and then players by number with unnumbered ones last', () => {
  const rows = createRosterRows([
    buildMember('Ada', 'player'),
    buildMember('Bo', 'player', 10),
    buildMember('Cy', 'staff'),
    buildMember('Di', 'player', 0),
    buildMember('Ed', 'owner'),
  ]);
  expect(rows.map((row) => (row.type === 'title' ? row.title : row.key))).toEqual([
    'Coaches · 2',
    'Ed',
    'Cy',
    'Players · 3',
    'Di',
    'Bo',
    'Ada',
  ]);
});

test.each([
  ['7', 7],
  [' #07 ', 7],
  ['0', 0],
  ['', null],
])('reads the jersey number %j as %j', (jerseyNumber, expected) => {
  expect(memberFormSchema.parse({ jerseyNumber }).jerseyNumber).toBe(expected);
});

test.each(['100', '-1', '7.5', 'seven'])('refuses the jersey number %j', (jerseyNumber) => {
  expect(memberFormSchema.safeParse({ jerseyNumber }).error?.issues).toMatchObject([
    { message: 'Enter a number from 0 to 99' },
  ]);
});
