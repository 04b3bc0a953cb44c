import type { MediaUrl, SourceVideo, StorageUsage, Upload, User } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';

import {
  type FakeMediaFile,
  type FakeRequest,
  type FakeRoutes,
  type FakeState,
  createResponse,
  respondWithList,
  respondWithProblem,
} from '../route';

/** Stores a ready source video with the overrides in `fields`. */
export function storeMediaFile(
  state: FakeState,
  owner: User,
  fields: Partial<FakeMediaFile> & { id: string },
) {
  const file: FakeMediaFile = {
    kind: 'video',
    storageKey: fields.id,
    status: 'ready',
    failureCode: null,
    sizeBytes: 1024,
    durationMs: 600_000,
    width: 1280,
    height: 720,
    ownerId: owner.id,
    ownerName: owner.displayName,
    fileName: 'Game.mp4',
    teamId: null,
    thumbnailKey: null,
    thumbnailUrl: null,
    createdAt: new Date().toISOString(),
    content: Buffer.alloc(0),
    ...fields,
  };
  state.mediaFiles.set(file.id, file);
  return file;
}

function toSourceVideo({ kind: _kind, content: _content, ...video }: FakeMediaFile): SourceVideo {
  return video;
}

function createFileHandler<Body>(
  handleRequest: (
    file: FakeMediaFile,
    request: FakeRequest<Body>,
  ) => ReturnType<typeof createResponse>,
) {
  return (request: FakeRequest<Body>) => {
    const file = request.state.mediaFiles.get(request.params.id);
    return file ? handleRequest(file, request) : respondWithProblem(404, 'not_found');
  };
}

function getOffsetHeaders({ content }: FakeMediaFile) {
  return { 'Upload-Offset': String(content.length) };
}

export const videoRoutes: FakeRoutes = {
  'POST /uploads': ({
    state,
    user,
    body,
  }: FakeRequest<Partial<FakeMediaFile> & { id: string }>) => {
    if (!state.mediaFiles.has(body.id))
      storeMediaFile(state, user, { ...body, status: 'uploading' });
    return createResponse(201, { id: body.id });
  },

  'HEAD /uploads/{id}': createFileHandler((file) => ({
    status: 200,
    headers: getOffsetHeaders(file),
  })),

  'PUT /uploads/{id}': createFileHandler<Uint8Array>((file, { headers, body }) => {
    if (!headers.get('Content-Range')?.startsWith(`bytes ${file.content.length}-`)) {
      return {
        ...respondWithProblem(409, 'upload_offset_mismatch'),
        headers: getOffsetHeaders(file),
      };
    }
    file.content = Buffer.concat([file.content, body]);
    if (file.content.length === file.sizeBytes) file.status = 'ready';
    return { status: 204, headers: getOffsetHeaders(file) };
  }),

  'GET /uploads/{id}': createFileHandler((file) =>
    createResponse<Upload>(200, toSourceVideo(file)),
  ),

  'GET /videos': ({ state }) =>
    respondWithList(
      [...state.mediaFiles.values()].filter(({ kind }) => kind === 'video').map(toSourceVideo),
    ),

  'GET /videos/{id}': ({ state, params }) => {
    const file = state.mediaFiles.get(params.id);
    return file
      ? createResponse(200, toSourceVideo(file))
      : respondWithProblem(404, 'source_video_not_found');
  },

  'GET /videos/{id}/clips': ({ state, params }) =>
    respondWithList(
      [...state.items.values()].filter(
        (item) => item.itemType === 'clip' && item.sourceVideoId === params.id,
      ),
    ),

  'PATCH /videos/{id}': createFileHandler<Partial<SourceVideo>>((file, { body }) =>
    createResponse(200, toSourceVideo(Object.assign(file, body))),
  ),

  'DELETE /videos/{id}': createFileHandler(({ id }, { state }) => {
    state.mediaFiles.delete(id);
    return createResponse(204);
  }),

  'GET /me/storage': ({ state }) =>
    createResponse<StorageUsage>(200, {
      usedBytes: [...state.mediaFiles.values()].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
      quotaBytes: LIMITS.storageQuotaBytes,
    }),

  'GET /media/{id}': createFileHandler(({ id, sizeBytes }) =>
    createResponse<MediaUrl>(200, {
      url: `/media/${id}/content`,
      expiresAt: new Date().toISOString(),
      contentType: 'video/mp4',
      sizeBytes,
    }),
  ),
};
