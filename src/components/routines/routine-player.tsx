import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { STEP_SIDE_LABELS } from '@/constants/routines';
import { joinDetails } from '@/data/format/descriptions';
import type { RoutineMedia } from '@/data/routines/library';
import { getSpokenCue } from '@/data/routines/routine-text';
import { getTimelinePoint } from '@/data/routines/timeline';
import { usePlayback, useSpokenCue, useToggleSpokenCues } from '@/store/routines/playback';
import { useSettings } from '@/store/settings';
import { Button } from '../ui/button';
import { Header } from '../ui/header';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { useAnnouncement } from '../ui/use-announcement';
import { useDisabledBackGesture } from '../ui/use-disabled-back-gesture';
import { useDoublePressGuard } from '../ui/double-press';
import { PlayerControls } from './player-controls';
import { RoutineVideo } from './routine-video';
import { StepGuide } from './step-guide';
import { StepProgress } from './step-progress';

const FAILURE_TITLE = 'The video can’t play right now';

export interface PlaybackResult {
  playedSec: number;
  isFinished: boolean;
}

function MuteButton(): ReactNode {
  const { spokenCues } = useSettings();
  const toggling = useToggleSpokenCues();
  return (
    <IconButton
      icon={spokenCues ? Volume2 : VolumeX}
      label={spokenCues ? 'Mute spoken cues' : 'Turn on spoken cues'}
      onPress={toggling.run}
    />
  );
}

/** It appears where the start button was. */
function StopButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="Stop" icon={Square} variant="tinted" onPress={useDoublePressGuard(onPress)} />;
}

function FailureNotice({ media }: { media: RoutineMedia }): ReactNode {
  const isStream = media.videoUri === media.routine.videoUrl;
  const advice = isStream
    ? 'Check your connection. You’ll carry on from where you were.'
    : 'Try again from where you were. If it keeps happening, remove the download.';
  useAnnouncement(`${FAILURE_TITLE}. ${advice}`);
  return (
    <View role="alert">
      <Notice icon={CircleAlert} title={FAILURE_TITLE} message={advice} />
    </View>
  );
}

interface RoutinePlayerProps {
  media: RoutineMedia;
  onEnd: (result: PlaybackResult) => void;
}

export function RoutinePlayer({ media, onEnd }: RoutinePlayerProps): ReactNode {
  const { routine } = media;
  const playback = usePlayback(media);
  const { status, isPaused, playedSec, pausePlayback } = playback;
  const point = getTimelinePoint(routine, playback.positionSec);
  const isFocused = useIsFocused();
  const stopRoutine = (): void => onEnd({ playedSec, isFinished: false });
  const finishRoutine = useEffectEvent(() => onEnd({ playedSec, isFinished: true }));

  useSpokenCue(status === 'ready' && !isPaused ? getSpokenCue(point) : null);
  // Android's back button, a link or a notification stops the routine, so that its minutes can be logged.
  usePreventRemove(true, stopRoutine);
  useDisabledBackGesture(true);
  useEffect(() => {
    if (status === 'ended') finishRoutine();
  }, [status]);
  // A link or notification can open another screen over the player.
  useEffect(() => {
    if (!isFocused) pausePlayback();
  }, [isFocused, pausePlayback]);

  const stepLabels = [`Step ${point.stepIndex + 1} of ${routine.steps.length}`, STEP_SIDE_LABELS[point.step.side]];
  return (
    <Screen
      header={
        <Header
          title={routine.title}
          subtitle={joinDetails(stepLabels)}
          leading="close"
          onLeadingPress={stopRoutine}
          trailing={<MuteButton />}
        />
      }
      footer={
        <>
          {status === 'failed' ? (
            <Button label="Try again" onPress={playback.loadVideo} />
          ) : (
            <PlayerControls playback={playback} isLastStep={point.stepIndex === routine.steps.length - 1} />
          )}
          <StopButton onPress={stopRoutine} />
        </>
      }
    >
      <RoutineVideo playback={playback} thumbnailUri={media.thumbnailUri} />
      <StepProgress routine={routine} point={point} />
      {status === 'failed' ? <FailureNotice media={media} /> : <StepGuide point={point} />}
    </Screen>
  );
}
