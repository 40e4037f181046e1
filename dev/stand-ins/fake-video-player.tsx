import type { VideoEvent, VideoPlayer } from '@/api/device/video-player';
import type { FakeNetwork } from './fake-network';

export interface FakeVideoPlayer extends VideoPlayer {
  state: { uri: string | null; positionSec: number; isPlaying: boolean; isReleased: boolean };
  emitEvent(event: VideoEvent): void;
  /** Plays `durationSec` seconds of video. Does nothing while paused. */
  advancePlayback(durationSec: number): void;
}

/** Becomes ready at once, and advances only when told to. */
export function createFakeVideoPlayer(): FakeVideoPlayer {
  const state: FakeVideoPlayer['state'] = { uri: null, positionSec: 0, isPlaying: false, isReleased: false };
  let eventListener: ((event: VideoEvent) => void) | null = null;
  const emitEvent = (event: VideoEvent): void => eventListener?.(event);

  function updateState(changes: Partial<typeof state>): void {
    if (state.isReleased) throw new Error('The player was used after release');
    Object.assign(state, changes);
  }

  return {
    state,
    emitEvent,
    advancePlayback(durationSec) {
      for (let elapsedSec = 0; elapsedSec < durationSec && state.isPlaying; elapsedSec += 1) {
        state.positionSec += 1;
        emitEvent({ type: 'timeUpdate', positionSec: state.positionSec });
      }
    },
    View: () => null,
    loadSource(uri, listener) {
      updateState({ uri });
      eventListener = listener;
      setTimeout(() => emitEvent({ type: 'ready' }));
    },
    play: () => updateState({ isPlaying: true }),
    pause: () => updateState({ isPlaying: false }),
    seekTo: (positionSec) => updateState({ positionSec }),
    release() {
      updateState({ isPlaying: false, isReleased: true });
      eventListener = null;
    },
  };
}

/** Makes a stream in `player` fail whenever `network` is offline. A local file is unaffected. */
export function connectPlayerToNetwork(player: VideoPlayer, network: FakeNetwork): VideoPlayer {
  let unsubscribe: (() => void) | undefined;
  return {
    ...player,
    loadSource(uri, listener) {
      if (!uri.startsWith('http')) return player.loadSource(uri, listener);
      const failStream = (): void => listener({ type: 'failed' });
      if (!network.isOnline()) {
        const timeout = setTimeout(failStream);
        unsubscribe = () => clearTimeout(timeout);
        return;
      }
      unsubscribe = network.subscribe((isConnected) => !isConnected && failStream());
      player.loadSource(uri, listener);
    },
    release() {
      unsubscribe?.();
      player.release();
    },
  };
}
