import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { RoutineMedia } from '@/data/routines/library';
import { useAction, type Action } from '../actions';
import { useServices } from '../services';
import { useSettings, useUpdateSettings } from '../settings';
import { createPlaybackStore, type PlaybackState } from './playback-store';

/** Plays the first `media` that it is given until unmount, and pauses when the app goes to the background. */
export function usePlayback(media: RoutineMedia): PlaybackState {
  const { appLifecycle, createVideoPlayer } = useServices();
  const [store] = useState(() => createPlaybackStore(media, createVideoPlayer));
  const playback = useStore(store);
  const { loadVideo, releaseVideo, pausePlayback } = playback;

  useEffect(() => {
    loadVideo();
    return releaseVideo;
  }, [loadVideo, releaseVideo]);

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'background') pausePlayback();
      }),
    [appLifecycle, pausePlayback],
  );

  return playback;
}

/** Speaks `text` each time it changes, unless cues are muted. `null`, unmount and the background stop the speech. */
export function useSpokenCue(text: string | null): void {
  const { appLifecycle, crashReporter, speech } = useServices();
  const { spokenCues } = useSettings();
  useEffect(() => {
    if (text === null || !spokenCues) return;
    const stopSpeaking = (): void => void speech.stopSpeaking().catch(crashReporter.reportError);
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'background') stopSpeaking();
    });
    speech.speakText(text);
    return () => {
      unsubscribe();
      stopSpeaking();
    };
  }, [appLifecycle, crashReporter, speech, spokenCues, text]);
}

export function useToggleSpokenCues(): Action<[]> {
  const { spokenCues } = useSettings();
  const updateSettings = useUpdateSettings();
  return useAction(() => updateSettings({ spokenCues: !spokenCues }));
}
