import type { MediaTrack, VideoTrack } from '@/types/playback-adapters';

/** Lip sync does not apply to narration, and every correction is an audible skip. */
const MAX_VOICE_DRIFT_MS = 350;

export type VoiceTrack = Omit<MediaTrack, 'release'>;

export interface VideoInput {
  track: VideoTrack;
  /** The time in the source video at which this file begins. */
  fileStartMs: number;
}

export interface VoiceInput {
  track: VoiceTrack;
  /** The volume of the game's own sound while the voice lasts. */
  gameVolume: number;
}

interface Mix {
  /** 0 pauses. */
  videoRate: number;
  /** 0 pauses. */
  voiceRate: number;
  hasVoice: boolean;
  positionMs: number;
}

export interface TrackMixer {
  /** Brings both tracks to `mix`. Safe to call on every tick. */
  applyMix(video: VideoTrack | undefined, voice: VoiceInput | null, mix: Mix): void;
  /** The time of a playing voice that is in sync with `positionMs`, otherwise null. */
  getVoiceMs(voice: VoiceInput | null, positionMs: number): number | null;
}

/** Sends a native player only the commands that change its state. */
export function createTrackMixer(): TrackMixer {
  const rates = new WeakMap<VoiceTrack, number>();
  const volumes = new WeakMap<VideoTrack, number>();

  function setRate(track: VoiceTrack, rate: number): void {
    if (rate === (rates.get(track) ?? 0)) return;
    rates.set(track, rate);
    if (rate > 0) track.play(rate);
    else track.pause();
  }

  function isInSync(timeMs: number, positionMs: number): boolean {
    return Math.abs(timeMs - positionMs) <= MAX_VOICE_DRIFT_MS;
  }

  return {
    applyMix(video, voice, { videoRate, voiceRate, hasVoice, positionMs }) {
      if (video) {
        const volume = hasVoice && voice ? voice.gameVolume : 1;
        if (volume !== volumes.get(video)) video.setVolume(volume);
        volumes.set(video, volume);
        setRate(video, videoRate);
      }
      if (voice) {
        const { track } = voice;
        const canSeek = voiceRate > 0 && track.getStatus() === 'ready';
        if (canSeek && !isInSync(track.getTimeMs(), positionMs)) track.seek(positionMs);
        setRate(track, voiceRate);
      }
    },

    getVoiceMs(voice, positionMs) {
      if (!voice || !rates.get(voice.track)) return null;
      const timeMs = voice.track.getTimeMs();
      return isInSync(timeMs, positionMs) ? timeMs : null;
    },
  };
}
