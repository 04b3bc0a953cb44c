import { describeUpload } from '@/domain/video/describe-upload';
import { formatBytes } from '@/domain/video/format-media';
import { findExceededLimit } from '@/domain/video/import-limits';
import { planUploadSteps } from '@/domain/video/local-upload';

const WIFI = { isOnline: true, isCellular: false };
const CELLULAR = { isOnline: true, isCellular: true };
const OFFLINE = { isOnline: false, isCellular: false };
const GIBIBYTE = 1024 ** 3;

function buildUpload(id, overrides = {}) {
  const defaults = {
    kind: 'video',
    status: 'queued',
    isRegistered: true,
    allowsCellular: false,
    thumbnailKey: null,
  };
  return {
    id,
    createdAt: id,
    sizeBytes: GIBIBYTE,
    uploadedBytes: GIBIBYTE / 4,
    ...defaults,
    ...overrides,
  };
}

function getPlan(uploads, connection = WIFI) {
  return Object.fromEntries(planUploadSteps(uploads, connection));
}

describe('planUploadSteps', () => {
  test('transfers the oldest video that is not paused', () => {
    const uploads = [buildUpload('3'), buildUpload('2'), buildUpload('1', { status: 'paused' })];
    expect(getPlan(uploads)).toEqual({ 2: 'transfer' });
  });

  test('transfers a voiceover concurrently with a video', () => {
    const uploads = [buildUpload('1'), buildUpload('2', { kind: 'voiceover' })];
    expect(getPlan(uploads)).toEqual({ 1: 'transfer', 2: 'transfer' });
  });

  test('transfers over mobile data only a video that the coach allowed', () => {
    expect(
      getPlan([buildUpload('1'), buildUpload('2', { allowsCellular: true })], CELLULAR),
    ).toEqual({ 2: 'transfer' });
  });

  test('registers a paused video, so that its clips can sync', () => {
    expect(getPlan([buildUpload('1', { status: 'paused', isRegistered: false })])).toEqual({
      1: 'register',
    });
  });

  test('holds a voiceover until its clip is saved', () => {
    expect(getPlan([buildUpload('1', { kind: 'voiceover', status: 'paused' })])).toEqual({});
  });

  test('plans nothing offline', () => {
    expect(getPlan([buildUpload('1')], OFFLINE)).toEqual({});
  });
});

test.each([
  [{ step: 'transfer', bytesPerSecond: 1024 ** 2 }, WIFI, 'Uploading, 13 min left'],
  [{ step: 'transfer', bytesPerSecond: 100 * 1024 }, WIFI, 'Uploading, 2 h 11 min left'],
  [{ step: 'transfer', retryCode: 'timeout' }, WIFI, 'Connection lost. Trying again'],
  [undefined, WIFI, 'Waiting for its turn'],
  [undefined, CELLULAR, 'Waiting for Wi-Fi'],
  [undefined, OFFLINE, 'Waiting for a connection'],
])('describes activity %j on connection %j', (activity, connection, state) => {
  expect(describeUpload(buildUpload('1'), activity, connection)).toEqual({
    state,
    amount: '256 MB of 1 GB',
  });
});

test.each([
  [2 * GIBIBYTE, 3_600_180, null],
  [2 * GIBIBYTE + 1, null, 'upload_too_large'],
  [1, 3_601_000, 'upload_too_long'],
])('checks %i bytes and %j ms against the limits', (sizeBytes, durationMs, expected) => {
  expect(findExceededLimit(sizeBytes, durationMs)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [20, '1 KB'],
  [1023 * 1024, '1 MB'],
  [1.25 * GIBIBYTE, '1.3 GB'],
  [100 * GIBIBYTE, '100 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
