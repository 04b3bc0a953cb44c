import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createAuthenticator } from '../../../test/authenticator.js';
import {
  addPlayer,
  createCoach,
  createPlayer,
  createStaffCode,
  createTeam,
  createTeamWithMembers,
  createUser,
  logIn,
  requestSignInOptions,
} from '../../../test/builders.js';
import { createEvent } from '../../../test/calendar-builders.js';
import { postMessages } from '../../../test/chat-socket.js';
import { createClient, expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { createPlan, shareItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { LIMITS } from '../../limits.js';

const FINGERPRINTS = ['AA', 'BB'].map((byte) => Array(32).fill(byte).join(':'));
const server = setUpTestServer({
  IOS_APP_IDS: 'ABCDE12345.app.drillside',
  ANDROID_PACKAGE_NAME: 'app.drillside',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', '),
});

async function addPasskey(user, authenticator = createAuthenticator(), challengeOwner = user) {
  const { challengeId, options } = expectStatus(
    await challengeOwner.post('/me/passkeys/options'),
    200,
  );
  return user.post('/me/passkeys', {
    challengeId,
    credential: authenticator.createCredential(options),
    passkeyName: 'Tablet',
  });
}

const listPasskeys = async (user) => (await getJson(user, '/me/passkeys')).data;

async function findTablesContaining(text) {
  const { rows } = await server.database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const names = [];
  for (const { tablename } of rows) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(tablename)} record where strpos(record::text, ${text}) > 0`,
    );
    if (rowCount > 0) names.push(tablename);
  }
  return names;
}

describe('PATCH /me', () => {
  test('changes the display name', async () => {
    const coach = await createCoach(server);
    expectStatus(await coach.patch('/me', { displayName: ' Zoë ' }), 200);
    expect(await getJson(coach, '/me')).toMatchObject({
      displayName: 'Zoë',
      role: 'coach',
    });
  });

  test('keeps the team role when a player account becomes a coach account', async () => {
    const { team, player } = await createTeamWithMembers(server);
    expect(expectStatus(await player.patch('/me', { role: 'coach' }), 200).role).toBe('coach');
    expect((await getJson(player, `/teams/${team.id}`)).role).toBe('player');
  });

  test("refuses the player role for a team's staff", async () => {
    const { staff } = await createTeamWithMembers(server);
    expectProblem(await staff.patch('/me', { role: 'player' }), 409, 'account_coaches_team');
  });

  test('allows either a switch to player or a simultaneous new team, never both', async () => {
    const coach = await createCoach(server);
    const responses = await Promise.all([
      coach.patch('/me', { role: 'player' }),
      coach.post('/teams', { name: 'Red', sport: 'hockey', level: 'club' }),
    ]);
    expect(responses.filter((response) => response.statusCode < 300)).toHaveLength(1);
  });
});

describe('passkeys', () => {
  test('signs in with an added passkey', async () => {
    const coach = await createCoach(server);
    const authenticator = createAuthenticator();
    expect(expectStatus(await addPasskey(coach, authenticator), 201).name).toBe('Tablet');
    expectStatus(await logIn(server, { email: coach.email, authenticator }), 200);
  });

  test("refuses another user's challenge", async () => {
    const [coach, otherCoach] = [await createCoach(server), await createCoach(server)];
    expectProblem(
      await addPasskey(coach, createAuthenticator(), otherCoach),
      400,
      'challenge_invalid',
    );
  });

  test('refuses a passkey that the account already has', async () => {
    const coach = await createCoach(server);
    expectProblem(await addPasskey(coach, coach.authenticator), 409, 'passkey_already_registered');
  });

  test('refuses a passkey over the limit', async () => {
    const coach = await createCoach(server);
    for (let passkeyCount = 1; passkeyCount < LIMITS.passkeyMaxCount; passkeyCount += 1)
      await addPasskey(coach);
    expectProblem(await coach.post('/me/passkeys/options'), 409, 'passkey_limit_reached');
  });

  test('no longer signs in with a removed passkey', async () => {
    const coach = await createCoach(server);
    const [first] = await listPasskeys(coach);
    await addPasskey(coach);
    expectStatus(await coach.delete(`/me/passkeys/${first.id}`), 204);
    expectProblem(await logIn(server, coach), 401, 'passkey_unknown');
  });

  test('keeps the last passkey when two are removed simultaneously', async () => {
    const coach = await createCoach(server);
    await addPasskey(coach);
    const responses = await Promise.all(
      (await listPasskeys(coach)).map(({ id }) => coach.delete(`/me/passkeys/${id}`)),
    );
    expectProblem(
      responses.find((response) => response.statusCode !== 204),
      409,
      'last_passkey',
    );
    expect(await listPasskeys(coach)).toHaveLength(1);
  });

  test("does not remove another user's passkey", async () => {
    const [coach, otherCoach] = [await createCoach(server), await createCoach(server)];
    const { id } = expectStatus(await addPasskey(otherCoach), 201);
    expectProblem(await coach.delete(`/me/passkeys/${id}`), 404, 'not_found');
  });
});

describe('DELETE /me', () => {
  test('is refused while an owned team has other members, and deletes nothing', async () => {
    const coach = await createCoach(server);
    await createTeam(coach);
    await addPlayer(server, await createTeam(coach));
    expectProblem(await coach.delete('/me'), 409, 'account_owns_team');
    expect((await getJson(coach, '/teams')).data).toHaveLength(2);
  });

  test('lets the same address start again with an empty account', async () => {
    const coach = await createCoach(server);
    await createTeam(coach);
    expectStatus(await coach.delete('/me'), 204);
    expectProblem(await coach.get('/me'), 401, 'unauthenticated');
    const newCoach = await createUser(server, coach);
    expect((await getJson(newCoach, '/teams')).data).toEqual([]);
  });

  test('leaves no row that mentions the user', async () => {
    const { team, owner, staff } = await createTeamWithMembers(server);
    const plan = await createPlan(staff);
    await shareItem(staff, plan, team);
    const event = await createEvent(staff, team, { planId: plan.id });
    await staff.put(`/events/${event.id}/rsvp`, { status: 'yes' });
    await staff.post(`/teams/${team.id}/calendar-feed`);
    await staff.post('/teams/join', { code: 'ZZZZZZ' });
    await createStaffCode(staff, await createTeam(staff));
    await requestSignInOptions(server, staff.email);
    await postMessages(server, staff, team, ['Hello']);
    await staff.put('/me/push-token', { token: 'push-token', platform: 'ios' });
    await staff.put(`/teams/${team.id}/notification-settings`, { isMuted: true });
    await staff.put(`/me/blocks/${owner.id}`);
    expect(await findTablesContaining(staff.id)).toEqual(
      expect.arrayContaining(['rsvps', 'messages', 'user_blocks']),
    );

    expectStatus(await staff.delete('/me'), 204);
    expect(await findTablesContaining(staff.id)).toEqual([]);
    expect(await findTablesContaining(staff.email)).toEqual([]);
    expect((await getJson(owner, `/events/${event.id}`)).planId).toBeNull();
  });

  test('allows either the deletion or a simultaneous join of the owned team, never both', async () => {
    const [coach, player] = [await createCoach(server), await createPlayer(server)];
    const team = await createTeam(coach);
    const responses = await Promise.all([
      coach.delete('/me'),
      player.post('/teams/join', { code: team.inviteCode }),
    ]);
    expect([
      [204, 404],
      [409, 200],
    ]).toContainEqual(responses.map((response) => response.statusCode));
  });
});

describe('domain association files', () => {
  test('names the iOS app', async () => {
    const response = await createClient(server).get('/.well-known/apple-app-site-association');
    expect(expectStatus(response, 200)).toEqual({
      webcredentials: { apps: ['ABCDE12345.app.drillside'] },
    });
  });

  test('names the Android app and its certificates', async () => {
    const [statement] = expectStatus(
      await createClient(server).get('/.well-known/assetlinks.json'),
      200,
    );
    expect(statement.relation).toContain('delegate_permission/common.get_login_creds');
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'app.drillside',
      sha256_cert_fingerprints: FINGERPRINTS,
    });
  });
});
