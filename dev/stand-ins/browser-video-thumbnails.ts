import type { VideoThumbnails } from '@/types/media-adapters';

/** After `seeked`, Chromium sometimes never runs the frame callback of a detached video element. */
const FRAME_CALLBACK_TIMEOUT_MS = 500;

function seekVideo(videoUri: string, timeMs: number): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.crossOrigin = 'anonymous';
    video.onloadedmetadata = () => {
      if (video.videoWidth === 0) return reject(new Error('The file has no decodable video track'));
      video.currentTime = timeMs / 1000;
      // `seeked` can fire before the frame has arrived, and the canvas would then stay black.
      video.requestVideoFrameCallback(() => resolve(video));
    };
    video.onseeked = () => setTimeout(() => resolve(video), FRAME_CALLBACK_TIMEOUT_MS);
    video.onerror = () => reject(new Error(`Cannot decode the video: ${video.error?.message}`));
    video.src = videoUri;
  });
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
