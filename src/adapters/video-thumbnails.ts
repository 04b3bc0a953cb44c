import { Image } from 'expo-image';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoThumbnails } from '@/types/media-adapters';

const JPEG_QUALITY = 0.6;

export const videoThumbnails: VideoThumbnails = {
  async createThumbnail(videoUri, timeMs) {
    const options = { time: Math.round(timeMs), quality: JPEG_QUALITY };
    return (await getThumbnailAsync(videoUri, options)).uri;
  },
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
