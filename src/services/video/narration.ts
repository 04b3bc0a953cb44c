import type { ClipPlayback } from '@/services/video/clip-playback';
import type { VoiceTrack } from '@/services/video/track-mixer';
import type { RecorderStatus, VoiceRecorder } from '@/types/playback-adapters';

const STATUS_INTERVAL_MS = 80;

interface Take {
  uri: string | null;
  durationMs: number;
}

/**
 * Plays the clip from its start, silently, and records until playback stops for any reason: the
 * end of the clip, the Stop button, the background or a phone call. The recorder is the voice
 * track of the playback, so it pauses while the video buffers and the take stays in sync.
 */
export async function recordNarration(
  playback: ClipPlayback,
  recorder: VoiceRecorder,
  onLevel: (levelDb: number) => void,
): Promise<Take> {
  const { durationMs: clipMs } = playback.store.getState().timeline;
  let isStarted = false;
  let peakDb = -Infinity;

  // Android reports the peak since the previous read, whoever made that read.
  function readStatus(): RecorderStatus {
    const status = recorder.getStatus();
    peakDb = Math.max(peakDb, status.levelDb);
    return status;
  }

  const track: VoiceTrack = {
    getStatus: () => 'ready',
    subscribe: () => () => undefined,
    getTimeMs: () => readStatus().durationMs,
    seek: () => undefined,
    play() {
      recorder.record();
      isStarted = true;
    },
    pause() {
      if (readStatus().isRecording) recorder.pause();
      isStarted = false;
    },
  };

  playback.seek(0);
  playback.setRate(1);
  const detach = playback.attachVoice({ track, gameVolume: 0 });
  const timer = setInterval(() => {
    const { isRecording, durationMs } = readStatus();
    onLevel(peakDb);
    peakDb = -Infinity;
    const isInterrupted = isStarted && !isRecording;
    if (isInterrupted || durationMs >= clipMs) playback.pause();
  }, STATUS_INTERVAL_MS);

  let durationMs: number;
  let uri: string | null;
  try {
    playback.play();
    await waitUntilPaused(playback);
    const hasReachedEnd = playback.store.getState().positionMs >= clipMs;
    durationMs = hasReachedEnd ? clipMs : Math.min(clipMs, Math.round(track.getTimeMs()));
  } finally {
    clearInterval(timer);
    detach();
    playback.pause();
    uri = await recorder.stop();
  }
  return { uri, durationMs };
}

function waitUntilPaused({ store }: ClipPlayback): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ isPlaying }) => {
      if (isPlaying) return;
      unsubscribe();
      resolve();
    });
  });
}
