import { useState, type ReactNode } from 'react';
import { useAction } from '@/store/actions';
import { RestoreSheet } from '../backup/restore-sheet';
import { PortalHost } from '../overlay/portal';
import { ToastView } from '../overlay/toast-view';
import { Button } from '../ui/button';
import { MessageScreen } from '../ui/message-screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useHideSplashScreen } from './use-hide-splash-screen';

const MESSAGES = {
  newerVersion:
    'They were saved by a newer version of Lulltide. Update the app to open them. Nothing has been changed.',
  unreadable: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
};

const RETRY_FAILED_MESSAGE = 'They still won’t open. Restarting your phone or updating Lulltide may help.';

interface RecoveryScreenProps {
  reason: keyof typeof MESSAGES;
  /** A successful retry unmounts this screen. */
  onRetry: () => Promise<unknown>;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactNode {
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const retry = useAction(async () => {
    setHasRetryFailed(false);
    await onRetry();
    setHasRetryFailed(true);
  });
  useHideSplashScreen();
  useAnnouncement(hasRetryFailed ? RETRY_FAILED_MESSAGE : null);

  return (
    <>
      <PortalHost>
        <MessageScreen title="We couldn’t open your entries" message={MESSAGES[reason]}>
          {hasRetryFailed && (
            <Text role="alert" variant="secondary" color="danger" isCentered>
              {RETRY_FAILED_MESSAGE}
            </Text>
          )}
          <Button label="Try again" isPending={retry.isPending} onPress={retry.run} />
          <Button label="Restore from a backup" variant="tinted" onPress={() => setIsRestoreOpen(true)} />
        </MessageScreen>
      </PortalHost>
      {isRestoreOpen && <RestoreSheet mode="replace" onClose={() => setIsRestoreOpen(false)} />}
      <ToastView />
    </>
  );
}
