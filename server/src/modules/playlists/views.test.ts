import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import {
  addPlayer,
  addStaff,
  createCoach,
  createTeam,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { expectStatus } from '../../../test/client.js';
import { createUpload, saveClip } from '../../../test/media.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeAll(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
});

function shareItem(coach, { id, itemType }, teamId, audience = 'team') {
  return coach.post('/shares', { itemType, itemId: id, teamId, audience });
}

async function createSharedPlaylist(coach = owner) {
  const sourceId = await createUpload(coach, Buffer.alloc(1));
  const clipIds = [randomUUID(), randomUUID()];
  for (const clipId of clipIds) expectStatus(await saveClip(coach, sourceId, {}, clipId), 201);
  const body = { itemType: 'playlist', title: 'Film session', sport: 'soccer', clipIds };
  const playlist = expectStatus(await coach.put(`/items/${randomUUID()}`, body), 201);
  expectStatus(await shareItem(coach, playlist, team.id), 201);
  return playlist;
}

function markWatched(user, playlist, clipId = playlist.clipIds[0]) {
  return user.put(`/playlists/${playlist.id}/views/${clipId}`);
}

async function listViews(user, playlist, query = `teamId=${team.id}`) {
  return expectStatus(await user.get(`/playlists/${playlist.id}/views?${query}`), 200);
}

async function findTeamSummary(user, matches) {
  return expectStatus(await user.get(`/teams/${team.id}/items`), 200).data.find(matches);
}

describe('PUT /playlists/:id/views/:clipId', () => {
  it('is idempotent', async () => {
    const playlist = await createSharedPlaylist();
    expectStatus(await markWatched(player, playlist), 204);
    const firstPage = await listViews(player, playlist);

    expectStatus(await markWatched(player, playlist), 204);

    expect(firstPage.data).toMatchObject([{ userId: player.id, clipId: playlist.clipIds[0] }]);
    expect(await listViews(player, playlist)).toEqual(firstPage);
  });

  it('refuses a user who cannot read the playlist', async () => {
    expectStatus(await markWatched(await createCoach(server), await createSharedPlaylist()), 403);
  });

  it('refuses a clip that is not in the playlist', async () => {
    const [playlist, otherPlaylist] = [await createSharedPlaylist(), await createSharedPlaylist()];
    expectStatus(await markWatched(player, playlist, otherPlaylist.clipIds[0]), 404);
  });

  it('refuses a player a clip that is for coaches only', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist.clips[0], team.id, 'staff');
    expectStatus(await markWatched(player, playlist), 403);
  });

  it("counts in the viewer's own summary of the playlist", async () => {
    const playlist = await createSharedPlaylist();
    await markWatched(player, playlist);
    const isPlaylist = ({ id }) => id === playlist.id;
    expect(await findTeamSummary(player, isPlaylist)).toMatchObject({
      watchedCount: 1,
      clipCount: 2,
    });
    expect(await findTeamSummary(staff, isPlaylist)).toMatchObject({ watchedCount: 0 });
  });
});

describe('GET /playlists/:id/views', () => {
  it("shows a coach their team's marks and a player only their own", async () => {
    const playlist = await createSharedPlaylist();
    const otherTeam = await createTeam(owner);
    await shareItem(owner, playlist, otherTeam.id);
    const [teammate, otherPlayer] = [
      await addPlayer(server, team),
      await addPlayer(server, otherTeam),
    ];
    for (const viewer of [player, teammate, otherPlayer])
      expectStatus(await markWatched(viewer, playlist), 204);
    const listViewerIds = async (user) =>
      (await listViews(user, playlist)).data.map(({ userId }) => userId);

    expect(await listViewerIds(staff)).toEqual([player.id, teammate.id].sort());
    expect(await listViewerIds(player)).toEqual([player.id]);
    expectStatus(await staff.get(`/playlists/${playlist.id}/views?teamId=${otherTeam.id}`), 403);
  });

  it('continues from a cursor', async () => {
    const playlist = await createSharedPlaylist();
    for (const clipId of playlist.clipIds) await markWatched(player, playlist, clipId);

    const firstPage = await listViews(player, playlist, 'limit=1');
    const secondPage = await listViews(player, playlist, `cursor=${firstPage.nextCursor}`);

    expect([...firstPage.data, ...secondPage.data].map(({ clipId }) => clipId)).toEqual(
      [...playlist.clipIds].sort(),
    );
  });

  it("has the marks on the copy that replaces a departed coach's playlist", async () => {
    const leaver = await addStaff(server, owner, team);
    const playlist = await createSharedPlaylist(leaver);
    await markWatched(player, playlist);

    expectStatus(await owner.delete(`/teams/${team.id}/members/${leaver.id}`), 204);

    const [{ id: copyId }] = expectStatus(
      await owner.get('/items?itemType=playlist&limit=1'),
      200,
    ).data;
    const copy = expectStatus(await owner.get(`/items/${copyId}`), 200);
    expect((await listViews(owner, copy)).data).toMatchObject([
      { userId: player.id, clipId: copy.clipIds[0] },
    ]);
  });
});

describe('GET /playlists/:id/progress', () => {
  async function listTeamProgress(user, playlist) {
    return expectStatus(await user.get(`/playlists/${playlist.id}/progress`), 200).teams;
  }

  it('lists the players, with and without marks, and no coach', async () => {
    const playlist = await createSharedPlaylist();
    const newcomer = await addPlayer(server, team);
    await markWatched(player, playlist, playlist.clipIds[1]);

    const [{ clipIds, players }] = await listTeamProgress(staff, playlist);

    const indexesByUserId = Object.fromEntries(
      players.map((row) => [row.userId, row.watchedIndexes]),
    );
    expect(clipIds).toEqual(playlist.clipIds);
    expect(indexesByUserId).toMatchObject({ [player.id]: [1], [newcomer.id]: [] });
    expect(indexesByUserId).not.toHaveProperty(owner.id);
  });

  it('leaves out a clip that is for coaches only', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist.clips[0], team.id, 'staff');
    expect(await listTeamProgress(owner, playlist)).toMatchObject([
      { clipIds: [playlist.clipIds[1]] },
    ]);
  });

  it('leaves out a team whose players do not have the playlist', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist, team.id, 'staff');
    expect(await listTeamProgress(owner, playlist)).toEqual([]);
  });

  it('leaves out a team that the caller does not coach', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist, (await createTeam(owner)).id);
    expect(await listTeamProgress(staff, playlist)).toMatchObject([{ teamId: team.id }]);
  });

  it('refuses a player', async () => {
    expectStatus(await player.get(`/playlists/${(await createSharedPlaylist()).id}/progress`), 403);
  });
});
