import { createStore, type StoreApi } from 'zustand';
import type { VideoEvent, VideoPlayer } from '@/api/device/video-player';
import type { RoutineMedia } from '@/data/routines/library';
import { getTimelinePoint } from '@/data/routines/timeline';
import { createStallTimer } from './stall-timer';

/** After a seek, a time update further than this beyond the target is from before the seek. */
const SEEK_TOLERANCE_SEC = 3;

export interface PlaybackState {
  player: VideoPlayer | null;
  status: 'loading' | 'ready' | 'failed' | 'ended';
  isPaused: boolean;
  isBuffering: boolean;
  positionSec: number;
  /** Excludes paused and skipped time, and includes repeated steps. */
  playedSec: number;
  /** Loads the video into a new player and plays from `positionSec`. Also retries after a failure. */
  loadVideo: () => void;
  releaseVideo: () => void;
  pausePlayback: () => void;
  resumePlayback: () => void;
  /** Seeks to the start of the step `offset` steps away. Before the first step, it restarts that step. */
  skipSteps: (offset: number) => void;
}

export function createPlaybackStore(
  { routine, videoUri }: RoutineMedia,
  createVideoPlayer: () => VideoPlayer,
): StoreApi<PlaybackState> {
  return createStore<PlaybackState>((set, get) => {
    // The native players have no timeout of their own, and can buffer forever without an error.
    const stallTimer = createStallTimer(() => endPlayback('failed'));
    let isSeeking = false;

    function isActive(): boolean {
      return get().status === 'loading' || get().status === 'ready';
    }

    function resetStallTimer(): void {
      if (isActive() && !get().isPaused) stallTimer.restart();
      else stallTimer.stop();
    }

    function endPlayback(status: 'failed' | 'ended'): void {
      stallTimer.stop();
      get().player?.pause();
      set({ status, isBuffering: false });
    }

    /** Until the player is ready, it is given no command: `handleReady` applies the state. */
    function getReadyPlayer(): VideoPlayer | null {
      return get().status === 'ready' ? get().player : null;
    }

    function seekPlayer(): void {
      isSeeking = true;
      getReadyPlayer()?.seekTo(get().positionSec);
    }

    function handleReady(): void {
      const isFirstEvent = get().status === 'loading';
      set({ status: 'ready', isBuffering: false });
      if (!isFirstEvent) return;
      if (get().positionSec > 0) seekPlayer();
      if (!get().isPaused) get().player?.play();
      resetStallTimer();
    }

    function handleTimeUpdate(positionSec: number): void {
      const advanceSec = positionSec - get().positionSec;
      if (advanceSec <= 0 || (isSeeking && advanceSec > SEEK_TOLERANCE_SEC)) return;
      isSeeking = false;
      set({ positionSec, playedSec: get().playedSec + advanceSec, isBuffering: false });
      resetStallTimer();
    }

    function handleEvent(event: VideoEvent): void {
      if (!isActive()) return;
      if (event.type === 'ready') return handleReady();
      if (event.type === 'failed') return endPlayback('failed');
      // Android reports the end for a player that has no source yet.
      if (get().status === 'loading') return;
      if (event.type === 'timeUpdate') handleTimeUpdate(event.positionSec);
      else if (event.type === 'buffering') set({ isBuffering: true });
      else endPlayback('ended');
    }

    return {
      player: null,
      status: 'loading',
      isPaused: false,
      isBuffering: false,
      positionSec: 0,
      playedSec: 0,
      loadVideo() {
        get().releaseVideo();
        const player = createVideoPlayer();
        player.loadSource(videoUri, handleEvent);
        set({ player, status: 'loading', isPaused: false });
        resetStallTimer();
      },
      releaseVideo() {
        stallTimer.stop();
        get().player?.release();
        set({ player: null });
      },
      pausePlayback() {
        stallTimer.stop();
        getReadyPlayer()?.pause();
        set({ isPaused: true });
      },
      resumePlayback() {
        getReadyPlayer()?.play();
        set({ isPaused: false });
        resetStallTimer();
      },
      skipSteps(offset) {
        const { stepIndex } = getTimelinePoint(routine, get().positionSec);
        const step = routine.steps[Math.max(0, stepIndex + offset)];
        if (!step) return;
        set({ positionSec: step.startSec });
        seekPlayer();
        resetStallTimer();
      },
    };
  });
}
