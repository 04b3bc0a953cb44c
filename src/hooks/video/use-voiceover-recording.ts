import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useAdapters, useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { clamp } from '@/domain/math';
import type { Voiceover } from '@/domain/video/clip-editing';
import type { ClipPlayback } from '@/services/video/clip-playback';
import { recordNarration } from '@/services/video/narration';

const COUNTDOWN_SECONDS = 3;
const MIN_TAKE_MS = 500;
/** The level of a quiet room, where the meter starts. */
const METER_FLOOR_DB = -55;

export type RecordingPhase =
  { name: 'countdown'; secondsLeft: number } | { name: 'idle' | 'starting' | 'recording' };

interface RecordingOptions {
  playback: ClipPlayback;
  /** Owned by the caller, whose timeline depends on it. */
  phase: RecordingPhase;
  setPhase: (phase: RecordingPhase) => void;
  onTake: (take: Voiceover) => void;
}

export interface VoiceoverRecording {
  phase: RecordingPhase;
  isMicrophoneDenied: boolean;
  /** The microphone's level, from 0 to 1. */
  level: SharedValue<number>;
  startTake: () => Promise<void>;
  /** Cancels the countdown, or ends the recording and keeps it. */
  stopTake: () => void;
}

export function useVoiceoverRecording({
  playback,
  phase,
  setPhase,
  onTake,
}: RecordingOptions): VoiceoverRecording {
  const { useVoiceRecorder, mediaFileStore } = useAdapters();
  const { uploads } = useServices();
  const showToast = useShowToast();
  const isScreenFocused = useIsFocused();
  const recorder = useVoiceRecorder();
  const level = useSharedValue(0);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  async function recordTake(): Promise<void> {
    setPhase({ name: 'starting' });
    await recorder.prepare();
    setPhase({ name: 'recording' });
    const { uri, durationMs } = await recordNarration(playback, recorder, (levelDb) =>
      level.set(clamp(1 - levelDb / METER_FLOOR_DB, 0, 1)),
    );
    if (!uri || durationMs < MIN_TAKE_MS) {
      showToast('That was too short to keep. Try again.', { tone: 'info' });
      if (uri) await mediaFileStore.discardFile(uri);
      return;
    }
    const voiceoverKey = await uploads.addFile('voiceover', uri, { durationMs });
    onTake({ voiceoverKey, voiceoverMs: durationMs });
  }

  const advanceCountdown = useEffectEvent(async (secondsLeft: number) => {
    // A tapped notification can open another screen above the editor.
    if (!isScreenFocused) return setPhase({ name: 'idle' });
    if (secondsLeft > 0) return setPhase({ name: 'countdown', secondsLeft });
    try {
      await recordTake();
    } catch {
      showToast('Couldn’t record. End any call, check your storage and try again.', {
        tone: 'error',
      });
    }
    level.set(0);
    setPhase({ name: 'idle' });
  });

  useEffect(() => {
    if (phase.name !== 'countdown') return;
    const timer = setTimeout(() => void advanceCountdown(phase.secondsLeft - 1), 1000);
    const unsubscribe = focusManager.subscribe(
      (isFocused) => !isFocused && setPhase({ name: 'idle' }),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [phase, setPhase]);

  return {
    phase,
    isMicrophoneDenied,
    level,
    async startTake() {
      playback.pause();
      const isGranted = await recorder.requestPermission();
      setIsMicrophoneDenied(!isGranted);
      if (!isGranted) return;
      playback.seek(0);
      setPhase({ name: 'countdown', secondsLeft: COUNTDOWN_SECONDS });
    },
    stopTake() {
      if (phase.name === 'countdown') setPhase({ name: 'idle' });
      playback.pause();
    },
  };
}
