import type { Readable } from 'node:stream';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';

// The unit of buffering and locking. An interrupted request loses less than one block.
const BLOCK_BYTES = 2 * 1024 ** 2;

export interface ChunkRange {
  start: number;
  length: number;
}

/** `contentRange` has already been validated to have the form `bytes first-last/total`. */
export function parseChunkRange(contentRange: string, sizeBytes: number): ChunkRange {
  const [start = 0, end = 0, totalBytes] = contentRange
    .slice('bytes '.length)
    .split(/[-/]/)
    .map(Number);
  const length = end - start + 1;
  if (totalBytes !== sizeBytes || length < 1 || end >= totalBytes) {
    throw createValidationError(
      'content-range',
      `expected a range within ${sizeBytes} bytes, got ${contentRange}`,
    );
  }
  if (length > LIMITS.uploadChunkMaxBytes) {
    throw new ApiError(
      'payload_too_large',
      `A chunk must not exceed ${LIMITS.uploadChunkMaxBytes} bytes, got ${length}`,
    );
  }
  return { start, length };
}

export function checkBodyLength(actualLength: number, expectedLength: number): void {
  if (actualLength === expectedLength) return;
  throw createValidationError(
    'content-range',
    `the range has ${expectedLength} bytes, the body ${actualLength}`,
  );
}

/** Regroups the network's small buffers. Yields the last block only if the length is correct. */
export async function* readBlocks(body: Readable, expectedLength: number): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let receivedLength = 0;
  let yieldedLength = 0;
  // Destroying the request on an error would close the socket before the response is sent.
  for await (const buffer of body.iterator({ destroyOnReturn: false })) {
    buffers.push(buffer);
    receivedLength += buffer.length;
    if (receivedLength > expectedLength) break;
    if (receivedLength - yieldedLength >= BLOCK_BYTES && receivedLength < expectedLength) {
      yield Buffer.concat(buffers);
      buffers = [];
      yieldedLength = receivedLength;
    }
  }
  checkBodyLength(receivedLength, expectedLength);
  yield Buffer.concat(buffers);
}
