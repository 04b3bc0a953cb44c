import { readFile } from 'node:fs/promises';
import { EncodedPacketSink, type Input, type InputTrack } from 'mediabunny';
import { readInput } from './read-input.js';
import type { ProbeTask, ProcessingResult } from './types.js';

// Clips are never re-encoded, so a source must use a codec that both iOS and Android decode.
const PLAYABLE_VIDEO_CODECS = ['avc', 'hevc'];

// Container metadata and packet timestamps differ slightly even in an intact file.
const DECLARED_DURATION_TOLERANCE_SECONDS = 1;

const IMAGE_SIGNATURES = [
  { contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  { contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
];

export function probeFile({ kind, path }: ProbeTask): Promise<ProcessingResult> {
  if (kind === 'thumbnail') return probeImage(path);
  return readInput(path, kind === 'video' ? probeVideo : probeAudio);
}

async function probeVideo(input: Input): Promise<ProcessingResult> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return classifyMissingTrack(input);
  const codec = await track.getCodec();
  if (!codec || !PLAYABLE_VIDEO_CODECS.includes(codec)) return { failureCode: 'unsupported_codec' };
  if (await isTruncated(track)) return { failureCode: 'damaged_file' };

  return {
    properties: {
      contentType: (await input.getFormat()).mimeType,
      durationMs: await measureDurationMs(input),
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
    },
  };
}

async function probeAudio(input: Input): Promise<ProcessingResult> {
  const track = await input.getPrimaryAudioTrack();
  if (!track) return classifyMissingTrack(input);
  if (!(await track.getCodec())) return { failureCode: 'unsupported_codec' };
  if (await isTruncated(track)) return { failureCode: 'damaged_file' };

  const { mimeType } = await input.getFormat();
  return {
    properties: {
      contentType: mimeType.replace('video/', 'audio/'),
      durationMs: await measureDurationMs(input),
    },
  };
}

async function probeImage(path: string): Promise<ProcessingResult> {
  const content = await readFile(path);
  const format = IMAGE_SIGNATURES.find(({ signature }) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  return format
    ? { properties: { contentType: format.contentType } }
    : { failureCode: 'unsupported_format' };
}

/** A container with no track at all lacks its index, which cameras write last. */
async function classifyMissingTrack(input: Input): Promise<ProcessingResult> {
  const tracks = await input.getTracks();
  return { failureCode: tracks.length === 0 ? 'damaged_file' : 'missing_track' };
}

async function isTruncated(track: InputTrack): Promise<boolean> {
  const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
  if (!lastPacket) return true;
  const declaredEnd = (await track.getDurationFromMetadata()) ?? 0;
  return (await track.input.computeDuration()) < declaredEnd - DECLARED_DURATION_TOLERANCE_SECONDS;
}

async function measureDurationMs(input: Input): Promise<number> {
  const end = await input.computeDuration();
  return Math.round((end - (await getTimelineStart(input))) * 1000);
}

/**
 * The timestamp, in seconds, that a player shows as 0:00. Transport streams start later than 0;
 * negative timestamps belong to packets that an edit list hides.
 */
export async function getTimelineStart(input: Input): Promise<number> {
  return Math.max(0, await input.getFirstTimestamp());
}
