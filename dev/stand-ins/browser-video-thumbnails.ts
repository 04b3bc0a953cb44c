import type { VideoThumbnails } from '@/types/media-adapters';

/** Chromium garbage-collects an unreferenced video element even while a frame callback is pending. */
const pendingVideos = new Set<HTMLVideoElement>();

function seekVideo(videoUri: string, timeMs: number): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  pendingVideos.add(video);
  return new Promise<HTMLVideoElement>((resolve, reject) => {
    video.crossOrigin = 'anonymous';
    video.onloadedmetadata = () => {
      if (video.videoWidth === 0) return reject(new Error('The file has no decodable video track'));
      video.currentTime = timeMs / 1000;
      // `seeked` can fire before the frame has arrived, and the canvas would then stay black.
      video.requestVideoFrameCallback(() => resolve(video));
    };
    video.onerror = () => reject(new Error(`Cannot decode the video: ${video.error?.message}`));
    video.src = videoUri;
  }).finally(() => pendingVideos.delete(video));
}

export const browserVideoThumbnails: VideoThumbnails = {
  async createThumbnail(videoUri, timeMs) {
    const video = await seekVideo(videoUri, timeMs);
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    // Releases the decoder; a browser allows only a limited number of them.
    video.removeAttribute('src');
    video.load();
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
  // A page cannot clear the browser's HTTP cache.
  clearCache: async () => undefined,
};
