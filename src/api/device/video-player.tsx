import { createVideoPlayer } from 'expo-video';

export interface VideoPlayer {
  release(): void;
}

export function createExpoVideoPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  return { release: () => player.release() };
}
