import type { Upload } from '@/contracts/api.gen';
import type { LocalUpload } from '@/domain/video/local-upload';
import { ApiError, isUnavailableError, NO_RESPONSE_STATUS } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';

function readOffset(response: Response): number {
  const header = response.headers.get('Upload-Offset');
  // A captive portal answers 200 to every request.
  if (!header) throw new ApiError(NO_RESPONSE_STATUS, 'network_error', 'No Upload-Offset header');
  return Number(header);
}

/** Idempotent. Also restarts an upload that the server has deleted as abandoned. */
export async function registerUpload(
  api: Api,
  { id, kind, sizeBytes, durationMs, fileName }: LocalUpload,
  thumbnailKey: string | null,
  signal: AbortSignal,
): Promise<void> {
  const body = { id, kind, sizeBytes, durationMs, fileName, thumbnailKey };
  await unwrap(api.POST('/uploads', { body, signal }));
}

export async function fetchUploadOffset(
  api: Api,
  id: string,
  signal: AbortSignal,
): Promise<number> {
  const request = api.HEAD('/uploads/{id}', { params: { path: { id } }, signal });
  await unwrap(request);
  return readOffset((await request).response);
}

/** Returns the server's offset, which after a 409 is not the end of `chunk`. */
export async function sendChunk(
  api: Api,
  { id, sizeBytes }: Pick<LocalUpload, 'id' | 'sizeBytes'>,
  offset: number,
  chunk: Uint8Array<ArrayBuffer>,
  signal?: AbortSignal,
): Promise<number> {
  const contentRange = `bytes ${offset}-${offset + chunk.length - 1}/${sizeBytes}`;
  const request = api.PUT('/uploads/{id}', {
    params: { path: { id }, header: { 'content-range': contentRange } },
    headers: { 'Content-Type': 'application/octet-stream' },
    // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
    body: '',
    bodySerializer: () => chunk,
    signal,
  });
  const { response } = await request;
  if (response.status !== 409) await unwrap(request);
  return readOffset(response);
}

export function fetchUpload(api: Api, id: string, signal?: AbortSignal): Promise<Upload> {
  return unwrap(api.GET('/uploads/{id}', { params: { path: { id } }, signal }));
}

/** Succeeds when the video is already deleted. */
export async function deleteSourceVideo(api: Api, id: string, signal?: AbortSignal): Promise<void> {
  try {
    await unwrap(api.DELETE('/videos/{id}', { params: { path: { id } }, signal }));
  } catch (error) {
    if (!isUnavailableError(error)) throw error;
  }
}
