import { joinFormSchema } from '@/domain/teams/team-forms';
import { searchTimeZones } from '@/domain/teams/time-zone-search';

test.each(['abc234', ' ABC 234\n', 'abc-234', 'ABC–234.'])('reads the invite code %j', (code) => {
  expect(joinFormSchema.parse({ code }).code).toBe('ABC234');
});

test('reads the invite code from a pasted invitation', () => {
  const invitation = 'Join U14 Red on Drillside with the code ABC234\ndrillside://join/ABC234';
  expect(joinFormSchema.parse({ code: invitation }).code).toBe('ABC234');
});

test('names the length of an incomplete invite code', () => {
  expect(joinFormSchema.safeParse({ code: 'ABC' }).error?.issues).toMatchObject([
    { message: 'A code has 6 letters and numbers' },
  ]);
});

test.each([
  ['new york', 'America/New_York'],
  ['MONTRÉAL ', 'America/Toronto'],
  ['sweden', 'Europe/Stockholm'],
])('finds the time zone for %j', (search, name) => {
  expect(searchTimeZones(search, 'UTC')).toMatchObject([{ name }]);
});

test('lists the current time zone first, also under a former name', () => {
  expect(searchTimeZones('', 'Asia/Calcutta')[0]?.name).toBe('Asia/Kolkata');
});
