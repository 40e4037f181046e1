import type { ReactNode } from 'react';
import { formatCount } from '@/data/format/numbers';
import type { Routine } from '@/data/routines/routine';
import { getClosingAdvice } from '@/data/routines/routine-text';
import { toLoggedMinutes } from '@/data/routines/timeline';
import { useSpokenCue } from '@/store/routines/playback';
import { useLogRoutine } from '@/store/routines/routine-log';
import { Button } from '../ui/button';
import { MessageScreen } from '../ui/message-screen';
import { Text } from '../ui/text';
import { useCloseScreen } from '../ui/use-close-screen';
import type { PlaybackResult } from './routine-player';

export function LogOffer({ routine, result }: { routine: Routine; result: PlaybackResult }): ReactNode {
  const closeScreen = useCloseScreen();
  const minutes = toLoggedMinutes(result.playedSec);
  const logging = useLogRoutine(routine, minutes, closeScreen);
  const closingAdvice = getClosingAdvice(routine);
  const playedTime = minutes === null ? 'Less than a minute' : formatCount(minutes, 'minute');
  useSpokenCue(result.isFinished ? ['That’s the end of the routine.', closingAdvice].join(' ').trim() : null);

  return (
    <MessageScreen
      title={result.isFinished ? 'That’s the routine done' : 'Stopping is fine, too'}
      message={`${playedTime} of “${routine.title}”`}
    >
      {closingAdvice !== null && <Text isCentered>{closingAdvice}</Text>}
      <Text variant="bodyStrong" isCentered>
        Log it as movement?
      </Text>
      <Button label="Log movement" isPending={logging.isPending} onPress={logging.run} />
      <Button label="Not now" variant="tinted" onPress={closeScreen} />
    </MessageScreen>
  );
}
