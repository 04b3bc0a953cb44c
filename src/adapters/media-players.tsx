import { createAudioPlayer } from 'expo-audio';
import { createVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { MediaPlayers, MediaTrack, TrackStatus, VideoTrack } from '@/types/playback-adapters';

const AUDIO_STATUS_INTERVAL_MS = 100;

let openedVideoCount = 0;

function openVideo(uri: string): VideoTrack {
  const player = createVideoPlayer(uri);
  // Any other mode makes the video and its voiceover take the audio focus from each other.
  player.audioMixingMode = 'mixWithOthers';
  player.allowsExternalPlayback = false;
  const status = createStore<TrackStatus>(() => 'loading');
  let hasEnded = false;

  function updateStatus(playerStatus: VideoPlayerStatus): void {
    // Android reports `idle` at the end of the file, and no change after a later seek.
    if (playerStatus !== 'idle') {
      status.setState(playerStatus === 'readyToPlay' ? 'ready' : playerStatus, true);
    }
  }
  const subscriptions = [
    player.addListener('statusChange', (event) => updateStatus(event.status)),
    player.addListener('playToEnd', () => (hasEnded = true)),
  ];

  return {
    picture: (
      <VideoView
        // A native view never receives a second player, because the first is released by then.
        key={(openedVideoCount += 1)}
        player={player}
        nativeControls={false}
        contentFit="contain"
        // A SurfaceView ignores opacity and clipping, and shows through the screen above it.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
    ),
    getStatus: status.getState,
    subscribe: status.subscribe,
    getTimeMs: () => player.currentTime * 1000,
    hasEnded: () => hasEnded,
    play(rate) {
      // On iOS, setting the rate also starts a paused player, so it is set only here.
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek(timeMs) {
      hasEnded = false;
      player.currentTime = timeMs / 1000;
    },
    setVolume: (volume) => void (player.volume = volume),
    async captureFrames(timesMs, maxWidth) {
      const seconds = timesMs.map((timeMs) => timeMs / 1000);
      const thumbnails = await player.generateThumbnailsAsync(seconds, { maxWidth });
      return thumbnails.map((source) => ({ source, width: source.width, height: source.height }));
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      player.release();
    },
  };
}

function openAudio(uri: string): MediaTrack {
  // By default a pause deactivates the iOS audio session, which also stops the video.
  const player = createAudioPlayer(uri, {
    keepAudioSessionActive: true,
    updateInterval: AUDIO_STATUS_INTERVAL_MS,
  });
  const status = createStore<TrackStatus>(() => (player.isLoaded ? 'ready' : 'loading'));
  let isStarted = false;

  const subscription = player.addListener('playbackStatusUpdate', (event) => {
    if (event.error) status.setState('error', true);
    else if (isStarted && event.isBuffering) status.setState('loading', true);
    else if (event.isLoaded) status.setState('ready', true);
  });

  return {
    getStatus: status.getState,
    subscribe: status.subscribe,
    getTimeMs: () => player.currentTime * 1000,
    play(rate) {
      isStarted = true;
      player.setPlaybackRate(rate, 'high');
      player.play();
    },
    pause() {
      isStarted = false;
      player.pause();
    },
    seek: (timeMs) => void player.seekTo(timeMs / 1000, 0, 0),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const mediaPlayers: MediaPlayers = { openVideo, openAudio };

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
