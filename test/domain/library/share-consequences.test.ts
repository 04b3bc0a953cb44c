import type { PublicSharing, TeamSharing } from '@/contracts/api.gen';
import {
  describePublishConsequences,
  describeShareConsequences,
} from '@/domain/library/share-consequences';

function describeShare(audience, overrides) {
  const team = { teamName: 'U14 Red', children: [], parents: [], ...overrides } as TeamSharing;
  return describeShareConsequences(team, audience).join(' ');
}

const children = [
  { itemType: 'drawing', title: 'Rondo', visibility: 'visible' },
  { itemType: 'clip', title: 'Press', visibility: 'visible' },
  { itemType: 'drawing', title: 'Set piece', visibility: 'coaches_only' },
  { itemType: 'drawing', title: null, visibility: 'needs_own_share' },
];
const parents = [{ title: 'Tuesday', audience: 'team' }];

test('a team share names what players see and what stays hidden', () => {
  expect(describeShare('team', { children })).toBe(
    'Everyone on U14 Red can see this, with its 1 drill and 1 clip. Only coaches can edit. ' +
      'Still for coaches only: “Set piece”. Not included: a private item. ' +
      'Each coach has to share their own drills and clips.',
  );
});

test('a staff share counts the children that only coaches see', () => {
  expect(describeShare('staff', { children })).toContain('with its 2 drills and 1 clip');
});

test('a staff share warns that it hides the item in a plan that players see', () => {
  expect(describeShare('staff', { parents })).toContain('hidden from players in “Tuesday”');
});

test('removing a share warns that a shared plan still shows the item', () => {
  expect(describeShare('none', { parents })).toContain('“Tuesday” can still see it');
});

test('publishing counts the children that become public and names the others', () => {
  const sharing = { share: null, children, parents } as PublicSharing;
  const text = describePublishConsequences(sharing).join(' ');

  expect(text).toContain('with its 1 drill and 1 clip');
  expect(text).toContain('Not included: “Set piece”, a private item.');
});
