import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Annotation } from '@/contracts/api.gen';
import { clamp } from '@/domain/math';
import {
  getPositionMs,
  getSegmentAt,
  getVideoMs,
  type ClipTimeline,
  type Segment,
} from '@/domain/video/clip-timeline';
import { addPlayedRange, sumRanges, type TimeRange } from '@/domain/video/played-ranges';
import { createTrackMixer, type VideoInput, type VoiceInput } from '@/services/video/track-mixer';

const TICK_INTERVAL_MS = 33;
/** A video that has not advanced for this long is buffering, whatever its player reports. */
const STALL_THRESHOLD_MS = 300;
/** A video time further ahead than playing explains dates from before a seek. */
const MAX_VIDEO_LEAD_MS = 500;

export interface PlaybackState {
  timeline: ClipTimeline;
  /** Null until a file has loaded. */
  video: VideoInput | null;
  /** Set as soon as a file starts to load, because a player loads only with its view mounted. */
  picture: VideoInput['track']['picture'] | null;
  positionMs: number;
  videoMs: number;
  freezeFrame: Annotation | null;
  /** The user's intent: it stays true while buffering. */
  isPlaying: boolean;
  isBuffering: boolean;
  rate: number;
  /** The share of the timeline that has played. A seek adds nothing. */
  playedFraction: number;
  /** How often playing has reached the end. */
  endCount: number;
}

export interface ClipPlayback {
  store: StoreApi<PlaybackState>;
  /** From the end, starts again. */
  play(): void;
  pause(): void;
  togglePlaying(): void;
  seek(positionMs: number): void;
  /** Pauses on a frame of the source video, which may lie outside the timeline. */
  showFrame(videoMs: number): void;
  setRate(rate: number): void;
  /** Stays on the same frame of the video where the new timeline has it. */
  setTimeline(timeline: ClipTimeline): void;
  /** Continues at the current position. Returns the detach function. */
  attachVideo(input: VideoInput): () => void;
  attachVoice(input: VoiceInput): () => void;
}

/** Plays a timeline. The video is the clock while it runs, and a timer during a freeze-frame. */
export function createClipPlayback(initialTimeline: ClipTimeline): ClipPlayback {
  const store = createStore<PlaybackState>(() => ({
    timeline: initialTimeline,
    video: null,
    picture: null,
    ...getLocation(initialTimeline, 0),
    isPlaying: false,
    isBuffering: false,
    rate: 1,
    playedFraction: 0,
    endCount: 0,
  }));
  const { getState, setState } = store;
  const mixer = createTrackMixer();
  let voice: VoiceInput | null = null;
  let playedRanges: TimeRange[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastTickAt = 0;
  let stalledMs = 0;

  function seekVideo(): void {
    const { video, videoMs } = getState();
    stalledMs = 0;
    video?.track.seek(videoMs - video.fileStartMs);
  }

  function isVoiceLoading(): boolean {
    const { positionMs, timeline } = getState();
    return positionMs < timeline.voiceoverMs && voice?.track.getStatus() !== 'ready';
  }

  /** A track that buffers is left playing, so that it resumes; the other one waits for it. */
  function synchronizeTracks(): void {
    const { video, timeline, positionMs, freezeFrame, isPlaying, rate } = getState();
    const isStalled = video?.track.getStatus() !== 'ready' || stalledMs > STALL_THRESHOLD_MS;
    const isVideoLoading = !video || (!freezeFrame && isStalled);
    const hasVoice = positionMs < timeline.voiceoverMs;
    mixer.applyMix(video?.track, voice, {
      videoRate: isPlaying && !freezeFrame && !isVoiceLoading() ? rate : 0,
      voiceRate: isPlaying && hasVoice && (!isVideoLoading || isVoiceLoading()) ? rate : 0,
      hasVoice,
      positionMs,
    });
    setState({ isBuffering: isPlaying && (isVideoLoading || isVoiceLoading()) });
  }

  /** The position that the clock of `segment` has reached. It may lie past the segment's end. */
  function readClock(segment: Segment, { track, fileStartMs }: VideoInput, stepMs: number): number {
    const { positionMs, videoMs, rate } = getState();
    if (segment.freezeFrame) return positionMs + stepMs * rate;
    if (track.hasEnded()) return Infinity;
    const leadMs = track.getTimeMs() + fileStartMs - videoMs;
    const hasAdvanced = leadMs > 0 && leadMs <= (stalledMs + stepMs) * rate + MAX_VIDEO_LEAD_MS;
    stalledMs = hasAdvanced ? 0 : stalledMs + stepMs;
    return hasAdvanced ? positionMs + leadMs : positionMs;
  }

  function advancePosition(video: VideoInput, stepMs: number): void {
    const { timeline, positionMs: previousMs, endCount } = getState();
    const segment = getSegmentAt(timeline, previousMs);
    const segmentEndMs = segment.positionMs + segment.durationMs;
    let positionMs = Math.min(readClock(segment, video, stepMs), segmentEndMs);

    const nextSegment = getSegmentAt(timeline, positionMs);
    const isFreezing = nextSegment !== segment && nextSegment.freezeFrame !== null;
    if (isFreezing) {
      // The video lags a little at every restart. The hold absorbs that, so the voice never skips.
      const voiceMs = mixer.getVoiceMs(voice, positionMs) ?? positionMs;
      positionMs = clamp(voiceMs, positionMs, positionMs + nextSegment.durationMs / 2);
    }

    playedRanges = addPlayedRange(playedRanges, { startMs: previousMs, endMs: positionMs });
    setState({
      ...getLocation(timeline, positionMs),
      playedFraction: sumRanges(playedRanges) / timeline.durationMs,
    });
    if (isFreezing) {
      // The video has run past the frame that the shapes were drawn on.
      synchronizeTracks();
      seekVideo();
    }
    if (positionMs >= timeline.durationMs) {
      pause();
      setState({ endCount: endCount + 1 });
    }
  }

  function handleTick(): void {
    const now = performance.now();
    const stepMs = now - lastTickAt;
    lastTickAt = now;
    const { video } = getState();
    if (video && !isVoiceLoading()) advancePosition(video, stepMs);
    synchronizeTracks();
  }

  function play(): void {
    const { timeline, positionMs, videoMs, isPlaying } = getState();
    if (isPlaying) return;
    if (positionMs >= timeline.durationMs) seek(0);
    else if (videoMs !== getVideoMs(timeline, positionMs)) seek(positionMs);
    lastTickAt = performance.now();
    stalledMs = 0;
    timer = setInterval(handleTick, TICK_INTERVAL_MS);
    setState({ isPlaying: true });
    synchronizeTracks();
  }

  function pause(): void {
    clearInterval(timer);
    setState({ isPlaying: false });
    synchronizeTracks();
  }

  function seek(positionMs: number): void {
    const { timeline } = getState();
    setState(getLocation(timeline, clamp(positionMs, 0, timeline.durationMs)));
    seekVideo();
    synchronizeTracks();
  }

  return {
    store,
    pause,
    seek,

    play,
    togglePlaying: () => (getState().isPlaying ? pause() : play()),

    showFrame(videoMs) {
      pause();
      const { timeline } = getState();
      const location = getLocation(timeline, getPositionMs(timeline, videoMs));
      const freezeFrame = location.videoMs === videoMs ? location.freezeFrame : null;
      setState({ ...location, videoMs, freezeFrame });
      seekVideo();
    },

    setRate(rate) {
      setState({ rate });
      synchronizeTracks();
    },

    setTimeline(timeline) {
      const { timeline: previous, videoMs, positionMs } = getState();
      const isSameLength = timeline.durationMs === previous.durationMs;
      if (!isSameLength) playedRanges = [];
      // Within a hold, the frame alone does not determine the elapsed time.
      const canKeepPosition = isSameLength && getVideoMs(timeline, positionMs) === videoMs;
      const nextMs = canKeepPosition ? positionMs : getPositionMs(timeline, videoMs);
      setState({ timeline, ...getLocation(timeline, nextMs) });
      if (getState().videoMs !== videoMs) seekVideo();
      synchronizeTracks();
    },

    attachVideo(input) {
      function handleStatus(): void {
        if (!getState().video && input.track.getStatus() === 'ready') {
          setState({ video: input });
          seekVideo();
        }
        synchronizeTracks();
      }
      setState({ picture: input.track.picture });
      handleStatus();
      const unsubscribe = input.track.subscribe(handleStatus);
      return () => {
        unsubscribe();
        setState({ video: null, picture: null });
        synchronizeTracks();
      };
    },

    attachVoice(input) {
      voice = input;
      synchronizeTracks();
      const unsubscribe = input.track.subscribe(synchronizeTracks);
      return () => {
        unsubscribe();
        if (voice === input) voice = null;
        synchronizeTracks();
      };
    },
  };
}

function getLocation(
  timeline: ClipTimeline,
  positionMs: number,
): Pick<PlaybackState, 'positionMs' | 'videoMs' | 'freezeFrame'> {
  const { freezeFrame } = getSegmentAt(timeline, positionMs);
  return { positionMs, videoMs: getVideoMs(timeline, positionMs), freezeFrame };
}
