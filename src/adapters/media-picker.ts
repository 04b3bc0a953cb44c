import * as ImagePicker from 'expo-image-picker';

import { LIMITS } from '@/contracts/limits.gen';
import type { MediaPicker, PickedVideo } from '@/types/media-adapters';

const VIDEO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['videos'],
  // iPhones record Dolby Vision HEVC, which some Android phones cannot decode.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  shouldDownloadFromNetwork: true,
};

function toPickedVideo({ assets }: ImagePicker.ImagePickerResult): PickedVideo | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, fileName: asset.fileName ?? null, durationMs: asset.duration ?? null };
}

export const mediaPicker: MediaPicker = {
  async pickVideo() {
    return toPickedVideo(await ImagePicker.launchImageLibraryAsync(VIDEO_OPTIONS));
  },
  async recordVideo() {
    const result = await ImagePicker.launchCameraAsync({
      ...VIDEO_OPTIONS,
      videoMaxDuration: LIMITS.videoMaxDurationMs / 1000,
    });
    return toPickedVideo(result);
  },
  async takePendingVideo() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedVideo(result) : null;
  },
  async isCameraDenied() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },
};
