import { createCoach, createStaffCode, createTeamWithMembers } from '../builders.js';
import { createEvent } from '../calendar-builders.js';
import { storeMessage } from '../chat-socket.js';
import { expectStatus, getJson } from '../client.js';
import {
  createDrawing,
  createPlan,
  createPlaylist,
  editItem,
  shareItem,
} from '../item-builders.js';
import {
  createCutClip,
  createUpload,
  uploadThumbnail,
  uploadVideo,
  uploadVoiceover,
} from '../media-builders.js';

/** In the team's name, every title and the message. */
export const PRIVATE_TEXT = 'Confidential';

async function createSharedItems(server, owner, team) {
  const text = { title: PRIVATE_TEXT, tags: [PRIVATE_TEXT] };
  const sourceVideoId = await uploadVideo(server, owner, {
    fileName: PRIVATE_TEXT,
    teamId: team.id,
  });
  const clip = await createCutClip(server, owner, sourceVideoId, text);
  const drawing = await editItem(owner, await createDrawing(owner), text);
  const plan = await createPlan(owner, [drawing, clip], text);
  const playlist = await createPlaylist(owner, [clip], text);
  const share = await shareItem(owner, drawing, team);
  await shareItem(owner, plan, team);
  await shareItem(owner, playlist, team);

  return { sourceVideoId, clip, drawing, plan, playlist, share };
}

async function createMessage(server, team, author) {
  const { inserted } = await storeMessage(server, author, team, PRIVATE_TEXT);
  return inserted[0];
}

/**
 * A team with one resource of every kind. `fieldIds` is keyed by the name of a body or query
 * field, and `pathIds` by the path segment before a parameter.
 */
export async function createScenario(server) {
  const { team, owner, staff, player } = await createTeamWithMembers(server, {
    name: PRIVATE_TEXT,
  });
  const { sourceVideoId, clip, drawing, plan, playlist, share } = await createSharedItems(
    server,
    owner,
    team,
  );
  const event = await createEvent(owner, team, { title: PRIVATE_TEXT, planId: plan.id });
  const message = await createMessage(server, team, staff);
  const reportedMessage = await createMessage(server, team, player);
  const reportBody = { targetType: 'message', targetId: reportedMessage.id, reason: 'spam' };
  const feed = expectStatus(await owner.post(`/teams/${team.id}/calendar-feed`), 200);

  const fieldIds = {
    teamId: team.id,
    userId: player.id,
    itemId: drawing.id,
    targetId: drawing.id,
    drawingId: drawing.id,
    planId: plan.id,
    clipId: clip.id,
    playlistId: playlist.id,
    sourceVideoId,
    voiceoverKey: await uploadVoiceover(server, owner),
    thumbnailKey: await uploadThumbnail(server, owner),
  };
  const pathIds = {
    teams: team.id,
    members: staff.id,
    'join-requests': player.id,
    'staff-invites': await createStaffCode(owner, team),
    'removed-members': player.id,
    events: event.id,
    'calendar-feeds': feed.url.split('/').at(-2),
    messages: message.id,
    revisions: (await getJson(owner, `/items/${drawing.id}/revisions`)).data[0].id,
    discover: drawing.id,
    playlists: playlist.id,
    views: clip.id,
    shares: share.id,
    videos: sourceVideoId,
    media: clip.videoKey,
    uploads: await createUpload(owner, Buffer.alloc(2)),
    reports: expectStatus(await owner.post('/reports', reportBody), 201).id,
    passkeys: (await getJson(owner, '/me/passkeys')).data[0].id,
    blocks: (await createCoach(server)).id,
  };
  return { team, owner, members: [owner, staff, player], fieldIds, pathIds };
}
