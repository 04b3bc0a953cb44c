import { existsSync } from 'node:fs';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach } from '../../../test/builders.js';
import { getJson } from '../../../test/client.js';
import {
  createCutClip,
  downloadMedia,
  getMediaPath,
  readFixture,
  uploadContent,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let coach;

beforeAll(async () => {
  coach = await createCoach(server);
});

async function probeContent(content, overrides = {}) {
  const id = await uploadContent(server, coach, content, overrides);
  return getJson(coach, `/uploads/${id}`);
}

function truncateFixture(name) {
  const content = readFixture(name);
  return content.subarray(0, content.length * 0.6);
}

function openInput(content) {
  return new Input({ source: new BufferSource(content), formats: [MP4, QTFF] });
}

/** Cuts 2.5 s to 4.5 s, which starts between two key frames. */
async function cutFixture(name) {
  const clip = await createCutClip(
    server,
    coach,
    await uploadContent(server, coach, readFixture(name)),
  );
  const { rawPayload } = await downloadMedia(server, coach, clip.videoKey);
  return { clip, content: rawPayload, input: openInput(rawPayload) };
}

async function readFrame(input, seconds) {
  const packet = await new EncodedPacketSink(await input.getPrimaryVideoTrack()).getPacket(seconds);
  return Buffer.from(packet.data).toString('hex');
}

describe('probing', () => {
  test('measures the duration itself', async () => {
    const upload = await probeContent(readFixture('silent.mp4'), { durationMs: 60_000 });
    expect(upload).toMatchObject({ status: 'ready', durationMs: 6000, failureCode: null });
  });

  test("keeps a phone's duration that is a few frames longer", async () => {
    const upload = await probeContent(readFixture('silent.mp4'), { durationMs: 6040 });
    expect(upload.durationMs).toBe(6040);
  });

  const playlist = '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nsegment.ts\n#EXT-X-ENDLIST\n';

  test.each([
    ['a text file', Buffer.from('Line-up for Saturday'), 'unsupported_format'],
    ['an HLS playlist', Buffer.from(playlist), 'unsupported_format'],
    ['an MP4 that lacks its last frames', truncateFixture('h264-gps.mp4'), 'damaged_file'],
    ['an MP4 that lacks its index', truncateFixture('silent.mp4'), 'damaged_file'],
    ['a truncated Matroska file', truncateFixture('matroska.mkv'), 'damaged_file'],
    ['MPEG-4 part 2', readFixture('mpeg4-part2.mp4'), 'unsupported_codec'],
    ['an audio file', readFixture('voiceover.m4a'), 'missing_track'],
    ['61 minutes', readFixture('61-minutes.mp4'), 'too_long'],
  ])('fails %s named game.mp4 and deletes its file', async (_name, content, failureCode) => {
    const upload = await probeContent(content, { fileName: 'game.mp4' });
    expect(upload).toMatchObject({ status: 'failed', failureCode });
    expect(existsSync(getMediaPath(server, upload.id))).toBe(false);
  });

  test.each([
    ['voiceover', 'voiceover.m4a', 'audio/mp4'],
    ['thumbnail', 'thumbnail.jpg', 'image/jpeg'],
  ])('detects the content type of a %s', async (kind, name, contentType) => {
    const { storageKey } = await probeContent(readFixture(name), { kind });
    expect((await downloadMedia(server, coach, storageKey)).headers['content-type']).toBe(
      contentType,
    );
  });

  test.each(['voiceover', 'thumbnail'])('fails a %s that is an HTML page', async (kind) => {
    const upload = await probeContent(Buffer.from('<html><body>Hello</body></html>'), { kind });
    expect(upload.failureCode).toBe('unsupported_format');
  });
});

describe('cutting', () => {
  test.each(['h264-gps.mp4', 'portrait-hevc.mov', 'variable-frame-rate.mp4', 'silent.mp4'])(
    'puts the requested frames of %s at the start and end',
    async (name) => {
      const { input } = await cutFixture(name);
      const source = openInput(readFixture(name));

      expect(await readFrame(input, 0.01)).toBe(await readFrame(source, 2.51));
      expect(await readFrame(input, 1.99)).toBe(await readFrame(source, 4.49));
      expect(await input.computeDuration()).toBeLessThan(2.3);
    },
  );

  test.each(['camcorder.m2ts', 'matroska.mkv'])('turns %s into an MP4 with sound', async (name) => {
    const { input } = await cutFixture(name);
    expect(await input.getMimeType()).toMatch(/^video\/mp4; codecs="avc1.*(mp4a|ac-3)/);
    expect(await input.computeDuration()).toBeCloseTo(2, 0);
  });

  test('keeps the rotation of a portrait video', async () => {
    const { clip, content, input } = await cutFixture('portrait-hevc.mov');
    expect(await (await input.getPrimaryVideoTrack()).getDisplayHeight()).toBe(160);
    expect(clip.video).toEqual({
      width: 90,
      height: 160,
      sizeBytes: content.length,
      failureCode: null,
    });
  });

  test.each(['h264-gps.mp4', 'android-gps.mp4'])('drops the GPS location of %s', async (name) => {
    const { content } = await cutFixture(name);
    expect(readFixture(name).includes('+45.5017')).toBe(true);
    expect(content.includes('+45.5017')).toBe(false);
  });
});
