import { createVideoPlayer, VideoView } from 'expo-video';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

export type VideoEvent =
  { type: 'ready' | 'buffering' | 'failed' | 'ended' } | { type: 'timeUpdate'; positionSec: number };

export interface VideoPlayer {
  /** Shows the video, filling its parent. */
  View: ComponentType;
  /** Call once per player. `listener` receives events until `release`. */
  loadSource(uri: string, listener: (event: VideoEvent) => void): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  release(): void;
}

const EVENT_TYPES_BY_STATUS = { loading: 'buffering', readyToPlay: 'ready', error: 'failed' } as const;

export function createExpoVideoPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  // The videos are silent. With the iOS default, even a muted player stops the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.keepScreenOnWhilePlaying = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  let eventListener: ((event: VideoEvent) => void) | null = null;

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'idle') eventListener?.({ type: EVENT_TYPES_BY_STATUS[status] });
    }),
    player.addListener('timeUpdate', ({ currentTime }) =>
      eventListener?.({ type: 'timeUpdate', positionSec: currentTime }),
    ),
    player.addListener('playToEnd', () => eventListener?.({ type: 'ended' })),
  ];

  return {
    View: () => (
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
    ),
    loadSource(uri, listener) {
      eventListener = listener;
      player.replaceAsync(uri).catch(() => eventListener?.({ type: 'failed' }));
    },
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    release() {
      eventListener = null;
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
