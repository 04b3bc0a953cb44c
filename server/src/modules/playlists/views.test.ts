import { beforeAll, describe, expect, test } from 'vitest';
import {
  addPlayer,
  addStaff,
  createCoach,
  createTeam,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { expectStatus, getJson } from '../../../test/client.js';
import { createPlaylist, shareItem } from '../../../test/item-builders.js';
import { createClip, createUpload } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeAll(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
});

async function createSharedPlaylist(coach = owner) {
  const sourceId = await createUpload(coach, Buffer.alloc(1));
  const clips = [await createClip(coach, sourceId), await createClip(coach, sourceId)];
  const playlist = await createPlaylist(coach, clips);
  await shareItem(coach, playlist, team);
  return playlist;
}

function markWatched(user, playlist, clipId = playlist.clipIds[0]) {
  return user.put(`/playlists/${playlist.id}/views/${clipId}`);
}

async function listViews(user, playlist, query = `teamId=${team.id}`) {
  return getJson(user, `/playlists/${playlist.id}/views?${query}`);
}

async function findTeamSummary(user, predicate) {
  return (await getJson(user, `/teams/${team.id}/items`)).data.find(predicate);
}

describe('PUT /playlists/:id/views/:clipId', () => {
  test('is idempotent', async () => {
    const playlist = await createSharedPlaylist();
    expectStatus(await markWatched(player, playlist), 204);
    const firstPage = await listViews(player, playlist);

    expectStatus(await markWatched(player, playlist), 204);

    expect(firstPage.data).toMatchObject([{ userId: player.id, clipId: playlist.clipIds[0] }]);
    expect(await listViews(player, playlist)).toEqual(firstPage);
  });

  test('refuses a user who cannot read the playlist', async () => {
    expectStatus(await markWatched(await createCoach(server), await createSharedPlaylist()), 403);
  });

  test('refuses a clip that is not in the playlist', async () => {
    const [playlist, otherPlaylist] = [await createSharedPlaylist(), await createSharedPlaylist()];
    expectStatus(await markWatched(player, playlist, otherPlaylist.clipIds[0]), 404);
  });

  test('refuses a player a clip that is for coaches only', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist.clips[0], team, 'staff');
    expectStatus(await markWatched(player, playlist), 403);
  });

  test("counts in the viewer's own summary of the playlist", async () => {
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
  describe('with viewers in two teams', () => {
    let playlist, otherTeam, teammate;

    beforeAll(async () => {
      playlist = await createSharedPlaylist();
      otherTeam = await createTeam(owner);
      await shareItem(owner, playlist, otherTeam);
      teammate = await addPlayer(server, team);
      for (const viewer of [player, teammate, await addPlayer(server, otherTeam)])
        expectStatus(await markWatched(viewer, playlist), 204);
    });

    async function listViewerIds(user) {
      return (await listViews(user, playlist)).data.map(({ userId }) => userId);
    }

    test("shows a coach their team's marks", async () => {
      expect(await listViewerIds(staff)).toEqual([player.id, teammate.id].sort());
    });

    test('shows a player only their own marks', async () => {
      expect(await listViewerIds(player)).toEqual([player.id]);
    });

    test('refuses the teamId of another team', async () => {
      expectStatus(await staff.get(`/playlists/${playlist.id}/views?teamId=${otherTeam.id}`), 403);
    });
  });

  test('continues from a cursor', async () => {
    const playlist = await createSharedPlaylist();
    for (const clipId of playlist.clipIds) await markWatched(player, playlist, clipId);

    const firstPage = await listViews(player, playlist, 'limit=1');
    const secondPage = await listViews(player, playlist, `cursor=${firstPage.nextCursor}`);

    expect([...firstPage.data, ...secondPage.data].map(({ clipId }) => clipId)).toEqual(
      [...playlist.clipIds].sort(),
    );
  });

  test("has the marks on the copy that replaces a departed coach's playlist", async () => {
    const departingCoach = await addStaff(server, owner, team);
    const playlist = await createSharedPlaylist(departingCoach);
    await markWatched(player, playlist);

    expectStatus(await owner.delete(`/teams/${team.id}/members/${departingCoach.id}`), 204);

    const [{ id: copyId }] = (await getJson(owner, '/items?itemType=playlist&limit=1')).data;
    const copy = await getJson(owner, `/items/${copyId}`);
    expect((await listViews(owner, copy)).data).toMatchObject([
      { userId: player.id, clipId: copy.clipIds[0] },
    ]);
  });
});

describe('GET /playlists/:id/progress', () => {
  async function listTeamProgress(user, playlist) {
    return (await getJson(user, `/playlists/${playlist.id}/progress`)).teams;
  }

  test('lists the players, with and without marks, and no coach', async () => {
    const playlist = await createSharedPlaylist();
    const newPlayer = await addPlayer(server, team);
    await markWatched(player, playlist, playlist.clipIds[1]);

    const [{ clipIds, players }] = await listTeamProgress(staff, playlist);

    const indexesByUserId = Object.fromEntries(
      players.map((row) => [row.userId, row.watchedIndexes]),
    );
    expect(clipIds).toEqual(playlist.clipIds);
    expect(indexesByUserId).toMatchObject({ [player.id]: [1], [newPlayer.id]: [] });
    expect(indexesByUserId).not.toHaveProperty(owner.id);
  });

  test('leaves out a clip that is for coaches only', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist.clips[0], team, 'staff');
    expect(await listTeamProgress(owner, playlist)).toMatchObject([
      { clipIds: [playlist.clipIds[1]] },
    ]);
  });

  test('leaves out a team whose players do not have the playlist', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist, team, 'staff');
    expect(await listTeamProgress(owner, playlist)).toEqual([]);
  });

  test('leaves out a team that the caller does not coach', async () => {
    const playlist = await createSharedPlaylist();
    await shareItem(owner, playlist, await createTeam(owner));
    expect(await listTeamProgress(staff, playlist)).toMatchObject([{ teamId: team.id }]);
  });

  test('refuses a player', async () => {
    expectStatus(await player.get(`/playlists/${(await createSharedPlaylist()).id}/progress`), 403);
  });
});
