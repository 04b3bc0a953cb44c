import { randomBytes, randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { LIMITS } from '@/contracts/limits.gen';
import { importVideo } from '@/services/video/import-video';

import { createResponse, respondWithProblem } from '../../fakes/route';
import { videoRoutes } from '../../fakes/routes/video';
import { buildClipBody } from '../../support/builders';
import { startTestApp } from '../../support/test-app';

const CHUNK_BYTES = 2 * 1024 ** 2;
const CHUNK_ROUTE = 'PUT /uploads/{id}';
const content = new Uint8Array(randomBytes(CHUNK_BYTES + 1000));

function addVideo({ services, device }, bytes = content) {
  return services.uploads.addFile('video', device.createTemporaryFile(bytes));
}

function waitForRecord({ services }, id, expected) {
  return waitFor(() => expect(services.uploads.records.getState()[id]).toMatchObject(expected), {
    timeout: 10_000,
  });
}

/** Accepts a file's first chunk and never answers a later one. Returns the function that undoes it. */
function stallAfterFirstChunk({ api }) {
  return api.overrideRoute(CHUNK_ROUTE, (request) =>
    request.headers.get('Content-Range').startsWith('bytes 0-')
      ? videoRoutes[CHUNK_ROUTE](request)
      : new Promise(() => {}),
  );
}

function expectStoredContent({ api }, id) {
  expect(api.state.mediaFiles.get(id).content.equals(content)).toBe(true);
}

describe('a video upload', () => {
  test("resumes from the server's offset after a restart", async () => {
    const app = await startTestApp();
    const release = stallAfterFirstChunk(app);
    const id = await addVideo(app);
    await waitForRecord(app, id, { uploadedBytes: CHUNK_BYTES });
    app.stopServices();
    release();
    app.api.requests.length = 0;

    await waitForRecord(await startTestApp({ api: app.api, device: app.device }), id, {
      status: 'ready',
    });

    expect(app.api.listRequests(CHUNK_ROUTE)).toHaveLength(1);
    expectStoredContent(app, id);
  });

  test('retries after a server error', async () => {
    const app = await startTestApp();
    const restore = app.api.overrideRoute(CHUNK_ROUTE, () => {
      restore();
      return respondWithProblem(503, 'service_unavailable');
    });

    const id = await addVideo(app);

    await waitForRecord(app, id, { status: 'ready' });
    expectStoredContent(app, id);
  });

  test('continues from the offset of a 409', async () => {
    const app = await startTestApp();
    const restore = app.api.overrideRoute(CHUNK_ROUTE, (request) => {
      restore();
      app.api.state.mediaFiles.get(request.params.id).content = Buffer.from(
        content.subarray(0, 700),
      );
      return videoRoutes[CHUNK_ROUTE](request);
    });

    const id = await addVideo(app);

    await waitForRecord(app, id, { status: 'ready' });
    expectStoredContent(app, id);
  });

  test('keeps the screen awake only while it transfers', async () => {
    const app = await startTestApp();
    const { activate, deactivate } = app.adapters.keepAwake;
    stallAfterFirstChunk(app);
    const id = await addVideo(app);
    await waitForRecord(app, id, { uploadedBytes: CHUNK_BYTES });
    expect(activate).toHaveBeenCalledTimes(1);
    expect(deactivate).not.toHaveBeenCalled();

    app.services.uploads.pauseUpload(id);

    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  test('keeps its file when the server refuses it, so that a retry succeeds', async () => {
    const app = await startTestApp();
    const restore = app.api.overrideRoute('POST /uploads', () =>
      respondWithProblem(413, 'storage_quota_exceeded'),
    );
    const id = await addVideo(app);
    await waitForRecord(app, id, { status: 'failed', failureCode: 'storage_quota_exceeded' });

    restore();
    app.services.uploads.resumeUpload(id);

    await waitForRecord(app, id, { status: 'ready' });
  });

  test('fails when its local file is shorter than recorded', async () => {
    const app = await startTestApp();
    jest.mocked(app.adapters.mediaFileStore.getSize).mockResolvedValueOnce(content.length + 1);
    await waitForRecord(app, await addVideo(app), { failureCode: 'local_file_unreadable' });
  });

  test('is deleted from the server on reconnecting when it was cancelled offline', async () => {
    const app = await startTestApp();
    stallAfterFirstChunk(app);
    const id = await addVideo(app);
    await waitForRecord(app, id, { uploadedBytes: CHUNK_BYTES });
    app.device.setOnline(false);

    await app.services.uploads.deleteVideo(id);
    expect(app.device.mediaFiles.size).toBe(0);
    app.device.setOnline(true);

    await waitFor(() => expect(app.api.state.mediaFiles.size).toBe(0));
  });

  test('counts as unsynced work', async () => {
    const app = await startTestApp();
    app.device.setOnline(false);
    await addVideo(app);
    expect(app.services.session.countUnsyncedChanges()).toBe(1);
  });

  test('has its file deleted at sign-out', async () => {
    const app = await startTestApp();
    app.device.setOnline(false);
    await addVideo(app);

    await app.services.session.signOutUser();

    expect(app.device.mediaFiles.size).toBe(0);
  });
});

describe('importVideo', () => {
  function importFile({ services, adapters, device }, durationMs = 600_000) {
    const uri = device.createTemporaryFile(new Uint8Array(10));
    return importVideo(
      services.uploads,
      adapters,
      { uri, fileName: 'Game.mov', durationMs },
      'gallery',
    );
  }

  test('registers the video with its uploaded thumbnail', async () => {
    const app = await startTestApp();
    const id = await importFile(app);
    await waitForRecord(app, id, { status: 'ready' });

    const { mediaFiles } = app.api.state;
    expect(mediaFiles.get(mediaFiles.get(id).thumbnailKey)).toMatchObject({
      kind: 'thumbnail',
      status: 'ready',
    });
  });

  test('refuses a video over 2 GB before any request, and discards its copy', async () => {
    const app = await startTestApp();
    jest
      .mocked(app.adapters.mediaFileStore.getSize)
      .mockResolvedValueOnce(LIMITS.videoMaxBytes + 1);

    await expect(importFile(app)).rejects.toMatchObject({ code: 'upload_too_large' });

    expect(app.api.listRequests('POST /uploads')).toEqual([]);
    expect(app.device.mediaFiles.size).toBe(0);
  });

  test('runs at the next start for a recording that ended while the app was destroyed', async () => {
    const { adapters, api, device, stopServices } = await startTestApp();
    stopServices();
    const uri = device.createTemporaryFile(new Uint8Array(10));
    jest
      .mocked(adapters.mediaPicker.takePendingVideo)
      .mockResolvedValueOnce({ uri, fileName: 'Final.mp4', durationMs: 600_000 });

    await startTestApp({ api, device });

    await waitFor(() =>
      expect([...api.state.mediaFiles.values()]).toContainEqual(
        expect.objectContaining({ fileName: 'Final.mp4' }),
      ),
    );
  });

  test("reports a full phone's storage", async () => {
    const app = await startTestApp();
    jest.mocked(app.adapters.mediaFileStore.moveFile).mockRejectedValue(new Error('ENOSPC'));
    await expect(importFile(app)).rejects.toMatchObject({ code: 'storage_full' });
  });
});

describe('a clip with local media', () => {
  async function buildEdit(app) {
    const sourceVideoId = await addVideo(app);
    const voiceoverKey = await app.services.uploads.addFile(
      'voiceover',
      app.device.createTemporaryFile(new Uint8Array(10), 'm4a'),
    );
    return {
      id: randomUUID(),
      baseUpdatedAt: null,
      body: buildClipBody({ sourceVideoId, voiceoverKey, voiceoverMs: 1000 }),
    };
  }

  test('is sent after its voiceover, while its source still waits for Wi-Fi', async () => {
    const app = await startTestApp();
    app.device.setOnline(false);
    app.device.setCellular(true);
    const edit = await buildEdit(app);
    const statusesAtSave = new Promise((resolve) => {
      app.api.overrideRoute('PUT /items/{id}', ({ state: { mediaFiles } }) => {
        resolve(
          [edit.body.voiceoverKey, edit.body.sourceVideoId].map(
            (key) => mediaFiles.get(key)?.status,
          ),
        );
        return createResponse(400);
      });
    });
    await app.services.drafts.queueWrite(edit);

    app.device.setOnline(true);

    expect(await statusesAtSave).toEqual(['ready', 'uploading']);
  });

  test("keeps a draft's files across a restart and deletes the others", async () => {
    const app = await startTestApp();
    const [draft, discardedEdit] = [await buildEdit(app), await buildEdit(app)];
    await app.services.drafts.saveDraft(draft);
    await waitForRecord(app, discardedEdit.body.sourceVideoId, { status: 'ready' });
    app.stopServices();

    await startTestApp({ api: app.api, device: app.device });

    expect([...app.device.mediaFiles.keys()]).toEqual([
      expect.stringContaining(`${draft.body.sourceVideoId}.mp4`),
      expect.stringContaining(`${draft.body.voiceoverKey}.m4a`),
    ]);
  });
});
