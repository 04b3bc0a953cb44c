import { ApiError, NO_RESPONSE_STATUS } from '@/services/api/api-error';
import type { Adapters } from '@/types/adapters';

const JSON_TIMEOUT_MS = 30_000;
const UPLOAD_CHUNK_TIMEOUT_MS = 180_000;

/** On Android, Expo's `text()` never settles once the connection drops or the request is aborted. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new Error('Aborted while reading the response body'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

/**
 * Sends `request` and buffers its response, so that the timeout also covers a stalled body.
 * Throws ApiError with code `timeout` or `network_error` when no complete response arrives.
 */
export async function fetchWithTimeout(
  fetch: Adapters['fetch'],
  request: Request,
): Promise<Response> {
  const isUploadChunk = request.headers.has('Content-Range');
  const timeoutMs = isUploadChunk ? UPLOAD_CHUNK_TIMEOUT_MS : JSON_TIMEOUT_MS;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await readText(response, controller.signal);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw controller.signal.aborted
      ? new ApiError(NO_RESPONSE_STATUS, 'timeout', `No response within ${timeoutMs} ms`)
      : new ApiError(NO_RESPONSE_STATUS, 'network_error', String(error));
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
