import { open, type FileHandle } from 'node:fs/promises';
import {
  Conversion,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type Input,
  type StreamTargetChunk,
} from 'mediabunny';
import { writeFully } from '../write-fully.js';
import { getTimelineStart } from './probe.js';
import { readInput } from './read-input.js';
import type { CutTask, ProcessingResult } from './types.js';

/**
 * Copies the packets from `startMs` to `endMs` into a new MP4 file without re-encoding. The copy
 * begins at the previous key frame, and an edit list starts playback on the requested frame.
 */
export async function cutClip(task: CutTask): Promise<ProcessingResult> {
  const handle = await open(task.outputPath, 'wx');
  try {
    return await readInput(task.sourcePath, (input) => copyRange(input, handle, task));
  } finally {
    await handle.close();
  }
}

async function copyRange(
  input: Input,
  handle: FileHandle,
  { startMs, endMs }: CutTask,
): Promise<ProcessingResult> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) return { failureCode: 'missing_track' };
  // Recent iPhones add a spatial audio track in a codec that cannot be copied.
  const audioTrack = await input.getPrimaryAudioTrack({
    filter: async (track) => (await track.getCodec()) !== null,
  });
  const timelineStart = await getTimelineStart(input);

  const conversion = await Conversion.init({
    input,
    output: createOutput(handle),
    video: (track) => ({ discard: track !== videoTrack }),
    audio: (track) => ({ discard: track !== audioTrack }),
    trim: { start: timelineStart + startMs / 1000, end: timelineStart + endMs / 1000 },
    copy: { mode: 'forced' },
    // The default copies the source's tags, which include the GPS location.
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.includes(videoTrack)) return { failureCode: 'unsupported_codec' };
  await conversion.execute();

  return {
    properties: {
      contentType: 'video/mp4',
      sizeBytes: (await handle.stat()).size,
      durationMs: endMs - startMs,
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
    },
  };
}

// FilePathTarget ignores a partial write, which would turn a full disk into a corrupt clip.
function createOutput(handle: FileHandle): Output {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => writeFully(handle, data, position),
  });
  return new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(stream, { chunked: true }),
  });
}
