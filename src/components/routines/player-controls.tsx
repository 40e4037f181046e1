import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import type { PlaybackState } from '@/store/routines/playback-store';
import { IconButton } from '../ui/icon-button';

const PLAY_BUTTON_SIZE = 72;

export function PlayerControls({ playback, isLastStep }: { playback: PlaybackState; isLastStep: boolean }): ReactNode {
  const { isPaused, pausePlayback, resumePlayback, skipSteps } = playback;
  return (
    <View style={styles.controls}>
      <IconButton icon={SkipBack} label="Previous step" size={SIZES.button} onPress={() => skipSteps(-1)} />
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        variant="filled"
        tone="primary"
        size={PLAY_BUTTON_SIZE}
        onPress={isPaused ? resumePlayback : pausePlayback}
      />
      <IconButton
        icon={SkipForward}
        label="Next step"
        size={SIZES.button}
        disabled={isLastStep}
        onPress={() => skipSteps(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    marginBottom: SPACING.xs,
  },
});
