import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { MessageScreen } from '../ui/message-screen';
import { useHideSplashScreen } from './use-hide-splash-screen';

const MESSAGES = {
  newerVersion:
    'They were saved by a newer version of Lulltide. Update the app to open them. Nothing has been changed.',
  unreadable: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
};

interface RecoveryScreenProps {
  reason: keyof typeof MESSAGES;
  onRetry: () => Promise<unknown>;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactNode {
  useHideSplashScreen();
  return (
    <MessageScreen title="We couldn’t open your entries" message={MESSAGES[reason]}>
      <Button label="Try again" onPress={() => void onRetry()} />
    </MessageScreen>
  );
}
