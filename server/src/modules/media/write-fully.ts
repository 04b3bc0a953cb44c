import type { FileHandle } from 'node:fs/promises';

/**
 * Writes all of `data` at `position`. One write call may store only part of its buffer when the
 * disk is nearly full; the next call then fails with ENOSPC instead of leaving a gap.
 */
export async function writeFully(
  handle: FileHandle,
  data: Uint8Array,
  position: number,
): Promise<void> {
  let writtenLength = 0;
  while (writtenLength < data.length) {
    const { bytesWritten } = await handle.write(
      data,
      writtenLength,
      data.length - writtenLength,
      position + writtenLength,
    );
    writtenLength += bytesWritten;
  }
}
