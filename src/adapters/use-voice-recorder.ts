import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';

import type { VoiceRecorder } from '@/types/playback-adapters';

const SILENCE_DB = -160;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // The system may purge the cache directory at any time.
  directory: 'document',
};

function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    // Music from another app would otherwise play into the microphone.
    interruptionMode: allowsRecording ? 'doNotMix' : 'mixWithOthers',
  });
}

export function useVoiceRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(
    () => ({
      requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
      async prepare() {
        await setRecordingMode(true);
        try {
          // Without options, iOS records over the previous file instead of creating a new one.
          await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        } catch (error) {
          await setRecordingMode(false);
          throw error;
        }
      },
      record: () => recorder.record(),
      pause: () => recorder.pause(),
      getStatus() {
        const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, levelDb: metering };
      },
      async stop() {
        try {
          await recorder.stop();
          return recorder.uri;
        } finally {
          await setRecordingMode(false);
        }
      },
    }),
    [recorder],
  );
}
