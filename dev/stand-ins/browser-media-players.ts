import { mediaPlayers } from '@/adapters/media-players';
import type { MediaPlayers, VideoFrame, VideoTrack } from '@/types/playback-adapters';

import { browserVideoThumbnails } from './browser-video-thumbnails';

async function captureFrame(videoUri: string, timeMs: number): Promise<VideoFrame> {
  const image = new Image();
  image.src = await browserVideoThumbnails.createThumbnail(videoUri, timeMs);
  await image.decode();
  return { source: { uri: image.src }, width: image.naturalWidth, height: image.naturalHeight };
}

/**
 * The web players drop the promise of `play()`. It rejects when a pause follows closely, and when
 * the source cannot load, which the player's status also reports.
 */
function ignoreRejectedPlay(event: PromiseRejectionEvent): void {
  if (
    event.reason instanceof DOMException &&
    /play\(\) request|no supported source/.test(event.reason.message)
  ) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}

/** At the end of its file, a browser's `play()` restarts from 0 where a phone reports the end. */
function reportRestartAsEnd(track: VideoTrack): VideoTrack {
  let hasRestarted = false;
  return {
    ...track,
    hasEnded: () => hasRestarted || track.hasEnded(),
    play(rate) {
      const previousTimeMs = track.getTimeMs();
      track.play(rate);
      if (track.getTimeMs() < previousTimeMs) hasRestarted = true;
    },
    seek(timeMs) {
      hasRestarted = false;
      track.seek(timeMs);
    },
  };
}

/** Expo's own players, except that the web one cannot capture frames. */
export const browserMediaPlayers: MediaPlayers = {
  ...mediaPlayers,
  openVideo(uri) {
    window.addEventListener('unhandledrejection', ignoreRejectedPlay, { capture: true });
    return {
      ...reportRestartAsEnd(mediaPlayers.openVideo(uri)),
      async captureFrames(timesMs) {
        const frames: VideoFrame[] = [];
        // One at a time: a browser opens only six connections to a host.
        for (const timeMs of timesMs) frames.push(await captureFrame(uri, timeMs));
        return frames;
      },
    };
  },
};
