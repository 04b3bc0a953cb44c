import { mediaPicker } from '@/adapters/media-picker';
import type { MediaPicker, PickedVideo } from '@/types/media-adapters';

/** Expo's picker reports seconds in a browser and milliseconds on a phone. */
function convertDuration(video: PickedVideo | null): PickedVideo | null {
  return video && { ...video, durationMs: video.durationMs && video.durationMs * 1000 };
}

/** Expo's picker always reports the camera as granted in a browser. */
async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

export const browserMediaPicker: MediaPicker = {
  pickVideo: async () => convertDuration(await mediaPicker.pickVideo()),
  recordVideo: async () => convertDuration(await mediaPicker.recordVideo()),
  takePendingVideo: mediaPicker.takePendingVideo,
  isCameraDenied,
  requestCameraPermission: async () => !(await isCameraDenied()),
};
