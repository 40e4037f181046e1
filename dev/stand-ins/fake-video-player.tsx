import type { VideoPlayer } from '@/api/device/video-player';

export function createFakeVideoPlayer(): VideoPlayer {
  return { release: () => undefined };
}
